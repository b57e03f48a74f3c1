import { useEffect, useState, type RefObject } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { OfflineBar } from '../../components/OfflineBar';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { useMessages } from '../../hooks/useMessages';
import { spacing, useTheme } from '../../theme';
import type { ThreadRow } from './buildThreadRows';
import { MessageRow } from './MessageRow';
import { useClipPlayback } from './useClipPlayback';

/** Within this distance of the end, the list follows new messages. */
const FOLLOW_DISTANCE = 120;
const SCROLL_ANCHOR = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: FOLLOW_DISTANCE,
};

type MessagesQuery = ReturnType<typeof useMessages>;

/**
 * Returns the handler of `onEndReached`. The list reports its end only once,
 * so a report during a refetch is kept until the next page can be requested.
 */
function useEarlierPages(query: MessagesQuery): () => void {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const [reachedId, setReachedId] = useState<string>();
  const oldestId = data?.at(-1)?.id;
  const shouldFetch =
    reachedId === oldestId && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, fetchNextPage]);
  return () => setReachedId(oldestId);
}

/** Stands above the oldest row while earlier messages load or after that failed. */
function EarlierMessages({ query }: { query: MessagesQuery }) {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const isMissing = query.data === undefined;
  if (query.isFetchingNextPage || query.isLoading) {
    return (
      <ActivityIndicator
        aria-label="Loading earlier messages"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (isMissing || query.hasNextPage) && !isOffline ? (
    <Button
      variant="text"
      label="Load earlier messages"
      onPress={() => void (isMissing ? query.refetch() : query.fetchNextPage())}
    />
  ) : null;
}

interface ThreadListProps {
  rows: ThreadRow[];
  query: MessagesQuery;
  listRef: RefObject<FlatList<ThreadRow> | null>;
  onScrollToEnd: () => void;
}

/** The list is inverted: offset 0 is the newest message, at the bottom. */
export function ThreadList({
  rows,
  query,
  listRef,
  onScrollToEnd,
}: ThreadListProps) {
  const playback = useClipPlayback();
  const isOffline = useIsOffline();
  const handleEndReached = useEarlierPages(query);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const hasRefreshFailed = query.isError && !query.isFetchNextPageError;

  return (
    <>
      {(isOffline || hasRefreshFailed) && (
        <View style={styles.offlineBar}>
          <OfflineBar
            updatedAt={query.dataUpdatedAt}
            hasRefreshFailed={hasRefreshFailed}
          />
        </View>
      )}
      <FlatList
        ref={listRef}
        testID="message-list"
        tabIndex={0}
        inverted
        data={rows}
        keyExtractor={row => row.message.id}
        renderItem={({ item }) => <MessageRow row={item} playback={playback} />}
        ListFooterComponent={<EarlierMessages query={query} />}
        onEndReached={handleEndReached}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
        scrollEventThrottle={100}
        initialNumToRender={14}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <View style={styles.endButton}>
          <IconButton
            icon="chevron-down"
            label="Go to the latest message"
            onPress={onScrollToEnd}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offlineBar: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  content: {
    flexGrow: 1,
    // Starts a short thread at the top of the screen.
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  spinner: { padding: spacing.md },
  endButton: { position: 'absolute', alignSelf: 'center', bottom: spacing.md },
});
