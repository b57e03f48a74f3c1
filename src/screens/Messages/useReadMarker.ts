import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useUnreadMessageCount } from '../../contexts/MessageQueueContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMarkMessagesRead } from '../../hooks/useMessages';

/** Marks the thread as read up to `newestMessageId` while the screen is showing. */
export function useReadMarker(
  wearerId: string,
  newestMessageId: string | undefined,
): void {
  const { mutate: markRead } = useMarkMessagesRead(wearerId);
  const unreadCount = useUnreadMessageCount();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isFocused && !isOffline && unreadCount > 0 && newestMessageId) {
      markRead(newestMessageId);
    }
  }, [isFocused, isOffline, unreadCount, newestMessageId, markRead]);
}
