import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, type FlatList } from 'react-native';

import { Screen } from '../../components/Screen';
import {
  useMessageQueue,
  useUnsentMessages,
} from '../../contexts/MessageQueueContext';
import { useSelectedCircle } from '../../contexts/SelectedCircleContext';
import { useMessages } from '../../hooks/useMessages';
import { useRealtimeEvent } from '../../hooks/useRealtime';
import { useCurrentUser } from '../../hooks/useSession';
import { getErrorStatus } from '../../services/api/ApiError';
import { spacing, useReducedMotion } from '../../theme';
import { buildThreadRows, type ThreadRow } from './buildThreadRows';
import { Composer } from './Composer';
import { ThreadHeader } from './ThreadHeader';
import { ThreadList } from './ThreadList';
import { ThreadPlaceholder } from './ThreadPlaceholder';
import { useReadMarker } from './useReadMarker';

function useIncomingAnnouncement(wearerId: string, viewerId: string): void {
  const isFocused = useIsFocused();
  useRealtimeEvent('message:new', message => {
    if (
      isFocused &&
      message.wearerId === wearerId &&
      message.senderUserId !== viewerId
    ) {
      AccessibilityInfo.announceForAccessibility(
        `${message.senderName}: ${message.body ?? 'Voice message'}`,
      );
    }
  });
}

export function MessagesScreen() {
  const circle = useSelectedCircle();
  const viewer = useCurrentUser();
  const queue = useMessageQueue();
  const query = useMessages(circle);
  const unsentMessages = useUnsentMessages(circle.id);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const storedMessages = query.data;

  const rows = useMemo(
    () => buildThreadRows(storedMessages ?? [], unsentMessages, viewer),
    [storedMessages, unsentMessages, viewer],
  );
  // A failed message is on the server if only its acknowledgements were lost.
  useEffect(() => {
    queue.removeMessages(storedMessages?.map(({ id }) => id) ?? []);
  }, [queue, storedMessages]);
  useReadMarker(circle.id, storedMessages?.[0]?.id);
  useIncomingAnnouncement(circle.id, viewer.id);

  const isPermitted =
    circle.rights.message && getErrorStatus(query.error) !== 403;
  const hasThread = isPermitted && rows.length > 0;
  const scrollToEnd = () =>
    listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });

  return (
    <Screen
      hasTopInset={false}
      isScrollable={!hasThread}
      contentStyle={!hasThread && styles.placeholder}
      onRefresh={isPermitted ? query.refetch : undefined}
      header={<ThreadHeader circle={circle} />}
      footer={isPermitted && <Composer circle={circle} onSend={scrollToEnd} />}
    >
      {hasThread ? (
        <ThreadList
          rows={rows}
          query={query}
          listRef={listRef}
          onScrollToEnd={scrollToEnd}
        />
      ) : (
        <ThreadPlaceholder circle={circle} query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingTop: spacing.lg },
});
