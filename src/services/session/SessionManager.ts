import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecureStorage } from '../../platform/PlatformServices';
import { clearAccountStorage } from '../accountStorage';
import { createApiClient, type ApiClient } from '../api/apiClient';
import { ApiError, getErrorCode } from '../api/ApiError';
import type { HttpRequest, SendRequest } from '../api/httpClient';
import type { Schemas } from '../api/types';
import { removePersistedCache } from '../cache/cachePersistence';
import { SignOutQueue } from './SignOutQueue';
import { TOKENS_KEY, USER_KEY } from './storageKeys';
import { TokenManager } from './TokenManager';

export interface SessionState {
  isRestoring: boolean;
  user: Schemas['User'] | null;
  /** True after the server, not the user, ended the last session. */
  hasExpired: boolean;
}

/** Owns the signed-in user and authorizes the requests made through `api`. */
export class SessionManager {
  readonly api: ApiClient;
  readonly publicApi: ApiClient;
  readonly signOutQueue: SignOutQueue;

  private state: SessionState = {
    isRestoring: true,
    user: null,
    hasExpired: false,
  };
  private tokenManager?: TokenManager;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly sendRequest: SendRequest,
    private readonly secureStorage: SecureStorage,
  ) {
    this.api = createApiClient(request => this.sendAuthorizedRequest(request));
    this.publicApi = createApiClient(sendRequest);
    this.signOutQueue = new SignOutQueue(this.publicApi, secureStorage);
  }

  getState = (): SessionState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Restores the last session from disk without waiting for the network. */
  async restoreSession(): Promise<void> {
    // A failed read shows Sign in, and leaves the session to the next launch.
    const user = await this.loadUser().catch(() => null);
    if (user) {
      this.tokenManager = this.createTokenManager();
    }
    this.setState({ isRestoring: false, user });
  }

  signIn = async (body: Schemas['SignInRequest']): Promise<void> =>
    this.startSession(await this.publicApi.post('/auth/login', { body }));

  signUp = async (body: Schemas['SignUpRequest']): Promise<void> =>
    this.startSession(await this.publicApi.post('/auth/signup', { body }));

  /** Signs out at once, and tells the server now or after the next reconnect. */
  signOut = async (): Promise<void> => {
    const { user } = this.state;
    // Signing in again is the only repair for a keychain that cannot be read.
    const tokens = await this.tokenManager?.loadTokens().catch(() => undefined);
    if (tokens) {
      await this.signOutQueue.enqueue(tokens.refreshToken);
    }
    await this.endSession({ hasExpired: false });
    void this.signOutQueue.flush();
    if (user) {
      await clearAccountStorage(user.id);
    }
  };

  acceptTerms = async (version: string): Promise<void> =>
    this.setUser(await this.api.post('/terms/accept', { body: { version } }));

  /** Stores a newer copy of the signed-in user, such as the result of an edit. */
  setUser = async (user: Schemas['User']): Promise<void> => {
    if (user.id === this.state.user?.id) {
      this.setState({ user });
      await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
    }
  };

  /** Fetches the user, unless a newer copy is stored in the meantime. */
  async reloadUser(): Promise<void> {
    const previousUser = this.state.user;
    const user = await this.api.get('/me');
    const hasChanged = JSON.stringify(user) !== JSON.stringify(previousUser);
    if (hasChanged && this.state.user === previousUser) {
      await this.setUser(user);
    }
  }

  /** For requests that bypass `api`: the WebSocket handshake and audio. */
  getAccessToken = async (): Promise<string> => {
    if (!this.tokenManager) {
      throw new ApiError({ code: 'unauthorized', message: 'no session' }, 401);
    }
    return this.tokenManager.getAccessToken();
  };

  private async loadUser(): Promise<Schemas['User'] | null> {
    const storedUser = await AsyncStorage.getItem(USER_KEY);
    if (storedUser) {
      return JSON.parse(storedUser);
    }
    // The iOS keychain can outlive a reinstall; AsyncStorage cannot.
    await this.secureStorage.removeItem(TOKENS_KEY);
    return null;
  }

  private async sendAuthorizedRequest(request: HttpRequest): Promise<unknown> {
    // Captured once, so a retry never uses the tokens of a later account.
    const { tokenManager } = this;
    if (!tokenManager) {
      return this.sendRequest(request);
    }
    const { user } = this.state;
    const accessToken = await tokenManager.getAccessToken();
    try {
      return await this.sendRequest({ ...request, accessToken });
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'unauthorized') {
        const nextToken = await tokenManager.replaceAccessToken(accessToken);
        return this.sendRequest({ ...request, accessToken: nextToken });
      }
      if (code === 'terms_required' && user && user === this.state.user) {
        await this.setUser({ ...user, hasAcceptedCurrentTerms: false });
      }
      throw error;
    }
  }

  private createTokenManager(): TokenManager {
    return new TokenManager({
      publicApi: this.publicApi,
      secureStorage: this.secureStorage,
      onRefused: () => void this.endSession({ hasExpired: true }),
    });
  }

  private async startSession(session: Schemas['Session']): Promise<void> {
    const tokenManager = this.createTokenManager();
    await tokenManager.storeTokens(session);
    await AsyncStorage.setItem(USER_KEY, JSON.stringify(session.user));
    this.tokenManager = tokenManager;
    this.setState({ user: session.user, hasExpired: false });
  }

  private async endSession({
    hasExpired,
  }: {
    hasExpired: boolean;
  }): Promise<void> {
    const { tokenManager } = this;
    const { user } = this.state;
    this.tokenManager = undefined;
    this.setState({ user: null, hasExpired });
    await Promise.all([
      tokenManager?.close(),
      AsyncStorage.removeItem(USER_KEY),
      user && removePersistedCache(user.id),
    ]);
  }

  private setState(changes: Partial<SessionState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach(listener => listener());
  }
}
