import { startOfDay } from 'date-fns';
import { useMemo, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { OfflineBar } from '../../components/OfflineBar';
import { QueryView } from '../../components/QueryView';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SkeletonGroup, SkeletonRows } from '../../components/Skeleton';
import { EmptyState } from '../../components/StateViews';
import { Text } from '../../components/Text';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { useTabBarLayout } from '../../components/useTabBarLayout';
import { useAlertHistory } from '../../hooks/useAlerts';
import { useRefreshCircle } from '../../hooks/useCircles';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../theme';
import { alertStatusLabels } from '../../utils/alerts';
import { getFirstName } from '../../utils/names';
import { UNCHECKED_LABELS } from '../CareCircle/useAlertsFreshness';
import { AlertRow } from './AlertRow';
import { AlertStatsCard } from './AlertStatsCard';
import { groupAlertsByMonth } from './groupAlertsByMonth';

type StatusFilter = Schemas['AlertStatus'] | 'all';

const filterOptions: { value: StatusFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'open', label: alertStatusLabels.open },
  { value: 'acknowledged', label: alertStatusLabels.acknowledged },
  { value: 'resolved', label: alertStatusLabels.resolved },
];

const emptyTitles: Record<StatusFilter, string> = {
  all: 'No alerts yet',
  open: 'No open alerts',
  acknowledged: 'Nothing is being handled',
  resolved: 'No resolved alerts',
};

interface EmptyHistoryProps {
  wearerName: string;
  filter: StatusFilter;
  hasRefreshFailed: boolean;
  onShowAll: () => void;
}

function EmptyHistory({
  wearerName,
  filter,
  hasRefreshFailed,
  onShowAll,
}: EmptyHistoryProps) {
  const isOffline = useIsOffline();
  if (isOffline || hasRefreshFailed) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={UNCHECKED_LABELS.unreachable}
        message="This list was empty at the last update."
      />
    );
  }
  return filter === 'all' ? (
    <EmptyState
      icon="bell-check"
      title={emptyTitles.all}
      message={`When ${getFirstName(wearerName)} presses the button on the watch, it shows up here.`}
    />
  ) : (
    <EmptyState
      icon="filter-check"
      title={emptyTitles[filter]}
      action={{ label: 'Show all alerts', onPress: onShowAll }}
    />
  );
}

function HistoryFooter({
  query,
}: {
  query: ReturnType<typeof useAlertHistory>;
}) {
  if (!query.hasNextPage) {
    return (
      <Text variant="secondary" color="textSecondary" align="center">
        Alerts are kept for two years.
      </Text>
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <Button
        variant="secondary"
        icon="refresh"
        label="Load older alerts"
        onPress={() => void query.fetchNextPage()}
      />
    );
  }
  return (
    <SkeletonGroup>
      <SkeletonRows rowCount={2} />
    </SkeletonGroup>
  );
}

export function AlertHistory({ circle }: { circle: Schemas['Circle'] }) {
  const [filter, setFilter] = useState<StatusFilter>('all');
  const query = useAlertHistory(
    circle.id,
    filter === 'all' ? undefined : filter,
  );
  const refreshCircle = useRefreshCircle();
  const refreshControl = usePullToRefresh(() => refreshCircle(circle.id));
  const { clearance } = useTabBarLayout();
  // Rows name days, not ages, so they change only at midnight.
  const todayMs = startOfDay(useNow()).getTime();
  const sections = useMemo(
    () => groupAlertsByMonth(query.data ?? [], new Date(todayMs)),
    [query.data, todayMs],
  );

  async function loadNextPage() {
    if (!query.hasNextPage) return;
    // A page request would cancel a running refetch and lose its new alerts, so it waits for it.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <SectionList
      testID="alert-history"
      tabIndex={0}
      sections={sections}
      keyExtractor={alert => alert.id}
      stickySectionHeadersEnabled={false}
      initialNumToRender={14}
      onEndReached={() => void loadNextPage()}
      refreshControl={refreshControl}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: clearance + spacing.sm },
      ]}
      ListHeaderComponent={
        <View style={styles.header}>
          {query.data && (
            <OfflineBar
              updatedAt={query.dataUpdatedAt}
              hasRefreshFailed={query.isRefetchError}
            />
          )}
          <AlertStatsCard wearerId={circle.id} />
          <SegmentedControl
            label="Show alerts"
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        </View>
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.month}>
          <SectionLabel>{section.key}</SectionLabel>
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <AlertRow
          alert={item}
          todayMs={todayMs}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
        />
      )}
      ListEmptyComponent={
        <View style={styles.empty}>
          <QueryView
            query={query}
            hasOfflineBar={false}
            skeleton={<SkeletonRows rowCount={6} />}
          >
            {() => (
              <EmptyHistory
                wearerName={circle.name}
                filter={filter}
                hasRefreshFailed={query.isError}
                onShowAll={() => setFilter('all')}
              />
            )}
          </QueryView>
        </View>
      }
      ListFooterComponent={
        sections.length > 0 ? <HistoryFooter query={query} /> : null
      }
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
  header: { gap: spacing.md },
  month: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  empty: { flexGrow: 1, paddingTop: spacing.lg },
  footer: { paddingTop: spacing.lg },
});
