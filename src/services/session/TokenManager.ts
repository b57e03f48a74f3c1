import { jwtDecode } from 'jwt-decode';
import type { SecureStorage } from '../../platform/PlatformServices';
import type { ApiClient } from '../api/apiClient';
import { ApiError, getErrorCode } from '../api/ApiError';
import { getServerNow } from '../serverClock';
import { TOKENS_KEY } from './storageKeys';

const EXPIRY_MARGIN_MS = 60_000;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

interface Dependencies {
  publicApi: ApiClient;
  secureStorage: SecureStorage;
  /** Called when the server refuses the refresh token, or none is stored. */
  onRefused(): void;
}

function isExpiring(accessToken: string): boolean {
  const { exp = 0 } = jwtDecode(accessToken);
  return exp * 1000 - EXPIRY_MARGIN_MS < getServerNow().getTime();
}

/** Holds and rotates the tokens of one session. */
export class TokenManager {
  private tokens?: Tokens;
  private pendingRefresh?: Promise<string>;
  private isClosed = false;

  constructor(private readonly dependencies: Dependencies) {}

  async storeTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
    this.tokens = { accessToken, refreshToken };
    await this.dependencies.secureStorage.setItem(
      TOKENS_KEY,
      JSON.stringify(this.tokens),
    );
  }

  /** Returns an access token that is valid for at least another minute. */
  async getAccessToken(): Promise<string> {
    const { accessToken } = await this.requireTokens();
    return isExpiring(accessToken)
      ? this.replaceAccessToken(accessToken)
      : accessToken;
  }

  /** Returns the successor of `staleToken`. Concurrent calls share one refresh. */
  async replaceAccessToken(staleToken: string): Promise<string> {
    const { accessToken, refreshToken } = await this.requireTokens();
    if (accessToken !== staleToken) {
      return accessToken;
    }
    this.pendingRefresh ??= this.refreshTokens(refreshToken).finally(() => {
      this.pendingRefresh = undefined;
    });
    return this.pendingRefresh;
  }

  /** Reads the keychain on first use, so a locked one fails only that request. */
  async loadTokens(): Promise<Tokens | undefined> {
    if (!this.tokens) {
      const storedTokens =
        await this.dependencies.secureStorage.getItem(TOKENS_KEY);
      this.tokens ??= storedTokens ? JSON.parse(storedTokens) : undefined;
    }
    return this.tokens;
  }

  /** Keeps a refresh that is still in flight from storing its result. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.dependencies.secureStorage.removeItem(TOKENS_KEY);
  }

  private async requireTokens(): Promise<Tokens> {
    const tokens = this.isClosed ? undefined : await this.loadTokens();
    if (!tokens) {
      this.reportRefusal();
      throw new ApiError(
        { code: 'unauthorized', message: 'session has no tokens' },
        401,
      );
    }
    return tokens;
  }

  private async refreshTokens(refreshToken: string): Promise<string> {
    try {
      const tokens = await this.dependencies.publicApi.post('/auth/refresh', {
        body: { refreshToken },
      });
      if (!this.isClosed) {
        await this.storeTokens(tokens);
      }
      return tokens.accessToken;
    } catch (error) {
      if (getErrorCode(error) === 'invalid_refresh_token') {
        this.reportRefusal();
      }
      throw error;
    }
  }

  private reportRefusal(): void {
    if (!this.isClosed) {
      this.dependencies.onRefused();
    }
  }
}
