import { ApiError, getErrorCode } from '../api/ApiError';
import type { Schemas } from '../api/types';
import { syncServerClock } from '../serverClock';
import type {
  ClientFrame,
  EventPayload,
  EventType,
  ServerFrame,
} from './frames';
import { PendingRequests } from './PendingRequests';

const SUBPROTOCOL = 'kinbell.v1';
const CONNECT_TIMEOUT_MS = 10_000;
/** Two of the server's 25-second heartbeats, and a margin. */
const HEARTBEAT_TIMEOUT_MS = 55_000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

/** `failed` is a lost or refused connection; `stopped` is a call to `stop`. */
export type ConnectionEvent = 'connected' | 'failed' | 'stopped';

/** One WebSocket that reconnects between `start` and `stop`. */
export class RealtimeClient {
  private socket?: WebSocket;
  private isStarted = false;
  private isConnected = false;
  private failureCount = 0;
  /** Identifies the current attempt, so that an abandoned one opens no socket. */
  private attemptId = 0;
  /** The connect timeout, heartbeat timeout or reconnect delay, whichever applies. */
  private timer?: ReturnType<typeof setTimeout>;
  private readonly pendingRequests = new PendingRequests();
  private readonly frameListeners = new Set<(frame: ServerFrame) => void>();
  private readonly connectionListeners = new Set<
    (event: ConnectionEvent) => void
  >();

  constructor(
    private readonly url: string,
    private readonly getAccessToken: () => Promise<string>,
  ) {}

  start(): void {
    if (!this.isStarted) {
      this.isStarted = true;
      this.failureCount = 0;
      void this.connect();
    }
  }

  stop(): void {
    if (this.isStarted) {
      this.isStarted = false;
      this.disconnect('stopped');
    }
  }

  getIsConnected = (): boolean => this.isConnected;

  subscribeToConnection = (
    listener: (event: ConnectionEvent) => void,
  ): (() => void) => {
    this.connectionListeners.add(listener);
    return () => this.connectionListeners.delete(listener);
  };

  subscribeToEvent<Type extends EventType>(
    type: Type,
    listener: (payload: EventPayload<Type>) => void,
  ): () => void {
    const frameListener = (frame: ServerFrame) => {
      if (frame.type === type) {
        listener(frame.payload as EventPayload<Type>);
      }
    };
    this.frameListeners.add(frameListener);
    return () => this.frameListeners.delete(frameListener);
  }

  /**
   * Resolves with the server's ack. Rejects with an `ApiError`: the server's
   * refusal, `not_connected` when nothing was sent, or `ack_timeout` or
   * `network_error` when the outcome is unknown.
   */
  async sendRequest(frame: ClientFrame): Promise<Schemas['RequestResult']> {
    if (!this.socket || !this.isConnected) {
      throw new ApiError({
        code: 'not_connected',
        message: `cannot send ${frame.type}: socket is not connected`,
      });
    }
    const { socket } = this;
    const ack = this.pendingRequests.waitForAck(frame.id);
    socket.send(JSON.stringify(frame));
    try {
      return await ack;
    } catch (error) {
      // A missing ack usually means that the connection died silently.
      if (getErrorCode(error) === 'ack_timeout' && socket === this.socket) {
        this.reconnectAfterDelay();
      }
      throw error;
    }
  }

  private async connect(): Promise<void> {
    const attemptId = ++this.attemptId;
    const accessToken = await this.getAccessToken().catch(() => null);
    if (attemptId !== this.attemptId) {
      return;
    }
    if (accessToken === null) {
      this.reconnectAfterDelay();
      return;
    }
    this.socket = new WebSocket(this.url, [SUBPROTOCOL, accessToken]);
    this.socket.onmessage = event => this.handleFrame(JSON.parse(event.data));
    this.socket.onclose = () => this.reconnectAfterDelay();
    this.setTimer(() => this.reconnectAfterDelay(), CONNECT_TIMEOUT_MS);
  }

  private handleFrame(frame: ServerFrame): void {
    this.setTimer(() => this.reconnectAfterDelay(), HEARTBEAT_TIMEOUT_MS);
    if (frame.type === 'connection:heartbeat') {
      syncServerClock(frame.payload.serverTime);
    }
    // The first frame, not `open`, shows that the server has subscribed the socket.
    if (!this.isConnected) {
      this.isConnected = true;
      this.failureCount = 0;
      this.connectionListeners.forEach(listener => listener('connected'));
    }
    if (frame.type === 'request:ack') {
      this.pendingRequests.settleRequest(frame.id, frame.payload);
    } else {
      this.frameListeners.forEach(listener => listener(frame));
    }
  }

  private reconnectAfterDelay(): void {
    this.disconnect('failed');
    if (this.isStarted) {
      const delayMs = Math.min(
        MAX_RECONNECT_DELAY_MS,
        MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount++,
      );
      // Jitter spreads the reconnects that follow a server restart.
      this.setTimer(
        () => void this.connect(),
        delayMs * (0.5 + Math.random() / 2),
      );
    }
  }

  private disconnect(event: ConnectionEvent): void {
    this.attemptId++;
    clearTimeout(this.timer);
    const { socket } = this;
    if (socket) {
      socket.onmessage = null;
      socket.onclose = null;
      // Android ignores `close` during the handshake, and then opens the socket.
      socket.onopen = () => socket.close();
      socket.close();
      this.socket = undefined;
    }
    this.isConnected = false;
    this.pendingRequests.rejectAll();
    this.connectionListeners.forEach(listener => listener(event));
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
