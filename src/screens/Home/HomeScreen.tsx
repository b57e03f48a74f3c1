import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { OfflineBar } from '../../components/OfflineBar';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useSelectedCircle } from '../../contexts/SelectedCircleContext';
import { useRefreshCircle } from '../../hooks/useCircles';
import { useCircleSummary } from '../../hooks/useCircleSummary';
import { ActiveAlertCard } from './ActiveAlertCard';
import { CircleCard } from './CircleCard';
import { HomeHeader } from './HomeHeader';
import { HomeSkeleton } from './HomeSkeleton';
import { HomeTiles } from './HomeTiles';
import { NotificationsOffNotice } from './NotificationsOffNotice';
import { SetupChecklist } from './SetupChecklist';
import { WatchStatusCard } from './WatchStatusCard';

/** Separate from HomeScreen because `dataUpdatedAt` changes with every refetch. */
function SummaryOfflineBar({ wearerId }: { wearerId: string }) {
  const {
    data: isLoaded,
    dataUpdatedAt,
    isError,
  } = useCircleSummary(wearerId, () => true);
  return isLoaded ? (
    <OfflineBar updatedAt={dataUpdatedAt} hasRefreshFailed={isError} />
  ) : null;
}

export function HomeScreen() {
  const circle = useSelectedCircle();
  const refreshCircle = useRefreshCircle();
  // Each part selects its own data, so the screen follows only the request's state.
  const summaryQuery = useCircleSummary(circle.id, () => true);
  const scrollRef = useRef<ScrollView>(null);
  const [activeAlert] = circle.activeAlerts;
  const activeAlertId = activeAlert?.id;

  useEffect(() => {
    if (activeAlertId) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [activeAlertId]);

  return (
    <Screen
      backdrop="washed"
      hasTabBar
      header={<HomeHeader circle={circle} />}
      onRefresh={() => refreshCircle(circle.id)}
      scrollRef={scrollRef}
    >
      <SummaryOfflineBar wearerId={circle.id} />
      {/* Outside QueryView: a failed summary request must not hide an alert. */}
      {activeAlert && (
        <ActiveAlertCard
          alert={activeAlert}
          otherAlertCount={circle.activeAlerts.length - 1}
        />
      )}
      <QueryView
        query={summaryQuery}
        hasOfflineBar={false}
        skeleton={<HomeSkeleton hasStatusCard={!activeAlert} />}
      >
        {() => (
          <>
            {!activeAlert && <WatchStatusCard circle={circle} />}
            <NotificationsOffNotice circle={circle} />
            {!activeAlert && <SetupChecklist circle={circle} />}
            <HomeTiles circle={circle} />
            <CircleCard circle={circle} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
