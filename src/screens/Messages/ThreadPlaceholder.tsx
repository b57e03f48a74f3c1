import { StyleSheet } from 'react-native';

import { QueryView } from '../../components/QueryView';
import { Skeleton } from '../../components/Skeleton';
import { EmptyState } from '../../components/StateViews';
import type { useMessages } from '../../hooks/useMessages';
import type { Schemas } from '../../services/api/types';
import { radii } from '../../theme';
import { getFirstName } from '../../utils/names';

function ThreadSkeleton() {
  return (
    <>
      <Skeleton width={56} height={14} style={styles.day} />
      <Skeleton
        width="68%"
        height={64}
        radius={radii.tile}
        style={styles.own}
      />
      <Skeleton width="62%" height={64} radius={radii.tile} />
      <Skeleton width="48%" height={42} radius={radii.tile} />
      <Skeleton
        width="54%"
        height={42}
        radius={radii.tile}
        style={styles.own}
      />
    </>
  );
}

interface ThreadPlaceholderProps {
  circle: Schemas['Circle'];
  query: ReturnType<typeof useMessages>;
}

/** Stands in for a thread with no rows: loading, empty, failed, offline or not permitted. */
export function ThreadPlaceholder({ circle, query }: ThreadPlaceholderProps) {
  const name = getFirstName(circle.name);
  return (
    <QueryView
      query={query}
      isPermitted={circle.rights.message}
      skeleton={<ThreadSkeleton />}
    >
      {() => (
        <EmptyState
          icon="message-text"
          title="No messages yet"
          message={`What you write here shows on ${name}’s watch. Others in the circle can read it too.`}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  day: { alignSelf: 'center' },
  own: { alignSelf: 'flex-end' },
});
