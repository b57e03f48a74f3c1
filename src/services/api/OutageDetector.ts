import { onlineManager } from '@tanstack/react-query';

/**
 * Sets the online state from the outcomes of requests. Offline stops the socket
 * and disables the acknowledgement of alerts, so one failure is not enough: a
 * request also fails when the system suspends the app or the network changes.
 */
export class OutageDetector {
  private isProbing = false;
  private successCount = 0;

  /** `probeServer` resolves to whether the server answers, and never rejects. */
  constructor(private readonly probeServer: () => Promise<boolean>) {}

  /** `wasOffline` is the state at the time that the request was sent. */
  recordSuccess(wasOffline: boolean): void {
    this.successCount++;
    // Going online refetches everything. If a request sent before the outage
    // could do that, a partial outage would cause a tight refetch loop.
    if (wasOffline) {
      onlineManager.setOnline(true);
    }
  }

  /** Goes offline if a probe fails too and no request succeeds meanwhile. */
  async recordFailure(): Promise<void> {
    if (this.isProbing || !onlineManager.isOnline()) {
      return;
    }
    const { successCount } = this;
    this.isProbing = true;
    const isAvailable = await this.probeServer();
    this.isProbing = false;
    if (!isAvailable && successCount === this.successCount) {
      onlineManager.setOnline(false);
    }
  }
}
