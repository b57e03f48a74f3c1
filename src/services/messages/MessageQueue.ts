import { randomUUID } from 'expo-crypto';
import { ApiError, getErrorCode, type ApiErrorCode } from '../api/ApiError';
import type { Schemas } from '../api/types';
import type {
  ConnectionEvent,
  RealtimeClient,
} from '../realtime/RealtimeClient';
import { getServerNow } from '../serverClock';
import { limitMessageText, normalizeMessageText } from './messageText';
import type { OutgoingStore, UnsentMessage } from './OutgoingStore';

const MAX_SEND_ATTEMPTS = 3;
const RETRY_DELAY_MS = 2_000;

/** Refusals that a further try would only repeat. */
const FINAL_ERROR_CODES: (ApiErrorCode | undefined)[] = [
  'invalid_request',
  'messages_disabled',
  'not_found',
  'not_permitted',
  'watch_not_paired',
];

/** Sends the queued messages of `store` one at a time, oldest first. */
export class MessageQueue {
  private isRunning = false;
  private isRestored = false;
  private isSending = false;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private lastConnectionEvent?: ConnectionEvent;

  constructor(
    readonly store: OutgoingStore,
    private readonly realtime: RealtimeClient,
    private readonly onSent: (message: Schemas['Message']) => void,
  ) {}

  /** Returns the function that stops sending and saving. */
  start(): () => void {
    this.isRunning = true;
    const unsubscribe = this.realtime.subscribeToConnection(event => {
      this.lastConnectionEvent = event;
      if (event === 'connected') {
        this.cancelRetryDelay();
        void this.sendNextMessage();
      }
    });
    void this.store.open().then(() => {
      this.isRestored = true;
      return this.sendNextMessage();
    });
    return () => {
      this.isRunning = false;
      this.cancelRetryDelay();
      this.store.close();
      unsubscribe();
    };
  }

  setDraft(wearerId: string, text: string): void {
    const { drafts } = this.store.getState();
    this.store.updateState({
      drafts: { ...drafts, [wearerId]: limitMessageText(text) },
    });
  }

  /** Moves the draft into the queue. A blank draft stays as it is. */
  sendDraft(wearerId: string): void {
    const draft = this.store.getState().drafts[wearerId] ?? '';
    const text = normalizeMessageText(draft);
    if (text) {
      // Both changes reach the disk in the first write, which is deferred.
      this.setDraft(wearerId, '');
      this.enqueueMessage(wearerId, text);
    }
  }

  enqueueMessage(wearerId: string, text: string): void {
    const message: UnsentMessage = {
      id: randomUUID(),
      wearerId,
      text,
      createdAt: getServerNow().toISOString(),
      status: 'queued',
      failureCount: 0,
    };
    this.store.updateState({ messages: [...this.getMessages(), message] });
    void this.sendNextMessage();
  }

  /** Keeps the id, so a message whose acknowledgements were lost is not duplicated. */
  retryMessage(id: string): void {
    this.updateMessage(id, { status: 'queued', failureCount: 0 });
    void this.sendNextMessage();
  }

  removeMessages(ids: readonly string[]): void {
    const messages = this.getMessages().filter(({ id }) => !ids.includes(id));
    if (messages.length < this.getMessages().length) {
      this.store.updateState({ messages });
    }
  }

  /** Drops the messages and drafts of every circle but `wearerIds`. */
  retainCircles(wearerIds: readonly string[]): void {
    const { messages, drafts } = this.store.getState();
    const isRetained = (wearerId: string) => wearerIds.includes(wearerId);
    if (
      !messages.every(({ wearerId }) => isRetained(wearerId)) ||
      !Object.keys(drafts).every(isRetained)
    ) {
      this.store.updateState({
        messages: messages.filter(({ wearerId }) => isRetained(wearerId)),
        drafts: Object.fromEntries(
          Object.entries(drafts).filter(([wearerId]) => isRetained(wearerId)),
        ),
      });
    }
  }

  private getMessages(): UnsentMessage[] {
    return this.store.getState().messages;
  }

  private updateMessage(id: string, changes: Partial<UnsentMessage>): void {
    this.store.updateState({
      messages: this.getMessages().map(message =>
        message.id === id ? { ...message, ...changes } : message,
      ),
    });
  }

  private canSend(): boolean {
    return (
      this.isRunning &&
      this.isRestored &&
      !this.isSending &&
      this.retryTimer === undefined &&
      this.realtime.getIsConnected()
    );
  }

  private async sendNextMessage(): Promise<void> {
    const unsent = this.getMessages().find(({ status }) => status === 'queued');
    if (!unsent || !this.canSend()) {
      return;
    }
    const { id, wearerId, text } = unsent;
    this.isSending = true;
    try {
      const { message } = await this.realtime.sendRequest({
        type: 'message:send',
        id,
        payload: { wearerId, text },
      });
      if (message) {
        this.onSent(message);
      }
      this.removeMessages([id]);
    } catch (error) {
      this.handleFailure(unsent, error);
    }
    this.isSending = false;
    void this.sendNextMessage();
  }

  private handleFailure(unsent: UnsentMessage, error: unknown): void {
    const errorCode = getErrorCode(error);
    // The socket is stopped when the phone is offline or the app is in the background.
    if (!this.isRunning || this.lastConnectionEvent === 'stopped') {
      return;
    }
    if (error instanceof ApiError && error.body.retryAfterSec) {
      this.delayNextSend(error.body.retryAfterSec * 1000);
      return;
    }
    const failureCount = unsent.failureCount + 1;
    const isFinal =
      failureCount >= MAX_SEND_ATTEMPTS ||
      FINAL_ERROR_CODES.includes(errorCode);
    this.updateMessage(unsent.id, {
      status: isFinal ? 'failed' : 'queued',
      failureCount,
      errorCode,
    });
    if (!isFinal) {
      this.delayNextSend(RETRY_DELAY_MS * failureCount);
    }
  }

  private delayNextSend(delayMs: number): void {
    this.retryTimer = setTimeout(() => {
      this.retryTimer = undefined;
      void this.sendNextMessage();
    }, delayMs);
  }

  private cancelRetryDelay(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }
}
