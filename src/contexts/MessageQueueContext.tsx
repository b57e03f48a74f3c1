import { useQueryClient } from '@tanstack/react-query';
import {
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import { useToast } from '../components/Toast';
import { useCircles } from '../hooks/useCircles';
import { useCircleSummary } from '../hooks/useCircleSummary';
import { useRealtime, useRealtimeEvent } from '../hooks/useRealtime';
import { useCurrentUser } from '../hooks/useSession';
import { MessageQueue } from '../services/messages/MessageQueue';
import {
  OutgoingStore,
  type UnsentMessage,
} from '../services/messages/OutgoingStore';
import { cacheMessage } from '../services/messages/threadCache';
import { createRequiredContext } from './createRequiredContext';
import { useSelectedCircle } from './SelectedCircleContext';

const STORAGE_ERROR_MESSAGE =
  'This phone couldn’t save your message. Keep Kinbell open until it’s sent.';

const [MessageQueueContext, useMessageQueue] =
  createRequiredContext<MessageQueue>('MessageQueueProvider');

export { useMessageQueue };

/** Sends the account's queued messages, whichever screen or circle is showing. */
export function MessageQueueProvider({ children }: PropsWithChildren) {
  const { id: userId } = useCurrentUser();
  const realtime = useRealtime();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { data: circles } = useCircles();
  const [queue] = useState(
    () =>
      new MessageQueue(
        new OutgoingStore(userId, () =>
          showToast(STORAGE_ERROR_MESSAGE, 'error'),
        ),
        realtime,
        message => cacheMessage(queryClient, message),
      ),
  );

  useEffect(() => queue.start(), [queue]);
  useEffect(() => {
    if (circles) {
      queue.retainCircles(circles.map(circle => circle.id));
    }
  }, [queue, circles]);
  // The event can arrive before the acknowledgement, or without one.
  useRealtimeEvent('message:new', ({ id }) => queue.removeMessages([id]));

  return <MessageQueueContext value={queue}>{children}</MessageQueueContext>;
}

/** The queued and failed messages of a circle, oldest first. */
export function useUnsentMessages(wearerId: string): UnsentMessage[] {
  const { store } = useMessageQueue();
  const messages = useSyncExternalStore(
    store.subscribe,
    () => store.getState().messages,
  );
  return useMemo(
    () => messages.filter(message => message.wearerId === wearerId),
    [messages, wearerId],
  );
}

export function useDraft(wearerId: string): string {
  const { store } = useMessageQueue();
  return useSyncExternalStore(
    store.subscribe,
    () => store.getState().drafts[wearerId] ?? '',
  );
}

/** Unread messages of the selected circle, for the tab badge. */
export function useUnreadMessageCount(): number {
  const { data: unreadCount = 0 } = useCircleSummary(
    useSelectedCircle().id,
    summary => summary.unreadMessageCount,
  );
  return unreadCount;
}
