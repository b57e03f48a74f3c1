import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAccountStorageKey } from '../accountStorage';
import type { ApiErrorCode } from '../api/ApiError';

/** A message that the server has not acknowledged. */
export interface UnsentMessage {
  id: string;
  wearerId: string;
  text: string;
  createdAt: string;
  status: 'queued' | 'failed';
  failureCount: number;
  /** The reason of the last failed try. */
  errorCode?: ApiErrorCode;
}

export interface OutgoingState {
  /** Oldest first. */
  messages: UnsentMessage[];
  /** Text by wearer id. */
  drafts: Partial<Record<string, string>>;
}

const EMPTY_STATE: OutgoingState = { messages: [], drafts: {} };

/**
 * The unsent messages and drafts of one account. They share one stored value,
 * so a crash cannot leave a text both queued and in the draft.
 */
export class OutgoingStore {
  private state = EMPTY_STATE;
  private isOpen = false;
  private restoration?: Promise<void>;
  private readonly storageKey: string;
  private readonly listeners = new Set<() => void>();

  constructor(
    userId: string,
    private readonly onStorageError: () => void,
  ) {
    this.storageKey = getAccountStorageKey(userId, 'outgoingMessages');
  }

  /** Resolves once the stored state is restored. Changes are saved until `close`. */
  open(): Promise<void> {
    this.isOpen = true;
    this.restoration ??= this.restoreState().catch(this.onStorageError);
    return this.restoration;
  }

  /** Keeps a late change from recreating the value that a sign-out removed. */
  close(): void {
    this.isOpen = false;
  }

  getState = (): OutgoingState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  updateState(changes: Partial<OutgoingState>): void {
    this.setState({ ...this.state, ...changes });
    void this.saveState().catch(this.onStorageError);
  }

  private setState(state: OutgoingState): void {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }

  private async restoreState(): Promise<void> {
    const storedText = await AsyncStorage.getItem(this.storageKey);
    if (storedText) {
      const stored: OutgoingState = JSON.parse(storedText);
      this.setState({
        messages: [...stored.messages, ...this.state.messages],
        drafts: { ...stored.drafts, ...this.state.drafts },
      });
    }
  }

  private async saveState(): Promise<void> {
    await this.restoration;
    if (this.isOpen) {
      await AsyncStorage.setItem(this.storageKey, JSON.stringify(this.state));
    }
  }
}
