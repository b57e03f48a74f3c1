import type {
  ClientFrame,
  ServerFrame,
} from '../../src/services/realtime/frames';

/** Stands in for the global `WebSocket`; a test plays the server. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  readonly sentFrames: ClientFrame[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;

  constructor(
    readonly url: string,
    readonly protocols: string[],
  ) {
    FakeWebSocket.instances.push(this);
  }

  static install(): void {
    FakeWebSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeWebSocket });
  }

  /** Throws when the app has no open socket, so `waitFor` can wait for one. */
  static getOpenSocket(): FakeWebSocket {
    const socket = FakeWebSocket.instances.find(instance => !instance.isClosed);
    if (!socket) {
      throw new Error('the app has no open socket');
    }
    return socket;
  }

  send(data: string): void {
    this.sentFrames.push(JSON.parse(data));
  }

  close(): void {
    this.isClosed = true;
    this.onclose?.();
  }

  /** Sends the first heartbeat, after which the app counts as connected. */
  acceptConnection(): void {
    this.emitFrame({
      type: 'connection:heartbeat',
      payload: { serverTime: new Date().toISOString() },
    });
  }

  emitFrame(frame: ServerFrame): void {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }
}
