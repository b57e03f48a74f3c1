import type { SecureStorage } from '../../platform/PlatformServices';
import type { ApiClient } from '../api/apiClient';
import { getErrorStatus } from '../api/ApiError';

const QUEUE_KEY = 'session.pendingSignOuts';
const FINAL_STATUSES = [400, 401, 422];

/** Keeps each signed-out refresh token until the server has ended its session. */
export class SignOutQueue {
  constructor(
    private readonly publicApi: ApiClient,
    private readonly secureStorage: SecureStorage,
  ) {}

  async enqueue(refreshToken: string): Promise<void> {
    await this.writeQueue([...(await this.readQueue()), refreshToken]);
  }

  /** Never rejects: a token that could not be sent stays for the next call. */
  async flush(): Promise<void> {
    try {
      for (const refreshToken of await this.readQueue()) {
        await this.sendSignOut(refreshToken);
        const queue = await this.readQueue();
        await this.writeQueue(queue.filter(token => token !== refreshToken));
      }
    } catch {
      return;
    }
  }

  private async sendSignOut(refreshToken: string): Promise<void> {
    try {
      await this.publicApi.post('/auth/logout', { body: { refreshToken } });
    } catch (error) {
      if (!FINAL_STATUSES.includes(getErrorStatus(error) ?? 0)) {
        throw error;
      }
    }
  }

  private async readQueue(): Promise<string[]> {
    return JSON.parse((await this.secureStorage.getItem(QUEUE_KEY)) ?? '[]');
  }

  private writeQueue(queue: string[]): Promise<void> {
    return this.secureStorage.setItem(QUEUE_KEY, JSON.stringify(queue));
  }
}
