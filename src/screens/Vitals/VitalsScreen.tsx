import { BackHeader } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { useSelectedCircle } from '../../contexts/SelectedCircleContext';
import { useRefreshCircle } from '../../hooks/useCircles';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { useVitals, VITALS_REFETCH_INTERVAL_MS } from '../../hooks/useVitals';
import { toServerTime } from '../../services/serverClock';
import { radii } from '../../theme';
import { formatRelativeTime } from '../../utils/time';
import { NoWatchState } from '../CareCircle/NoWatchState';
import { getVitalsStatus } from './describeVitals';
import { VitalsContent } from './VitalsContent';

function VitalsSkeleton() {
  return (
    <>
      <Skeleton height={164} radius={radii.tile} />
      <SkeletonRows rowCount={2} />
      <Skeleton height={300} />
    </>
  );
}

export function VitalsScreen() {
  const circle = useSelectedCircle();
  const query = useVitals(circle);
  const refreshCircle = useRefreshCircle();
  const isPhoneOffline = useIsOffline();
  const now = useNow();

  const dataAgeMs = now.getTime() - toServerTime(query.dataUpdatedAt).getTime();
  const isReplacingOldData =
    query.isFetching && dataAgeMs > 2 * VITALS_REFETCH_INTERVAL_MS;
  const isDataCurrent = !isPhoneOffline && !query.error && !isReplacingOldData;
  const lastReportAt = circle.rights.vitals && query.data?.lastReportAt;

  return (
    <Screen
      header={
        <BackHeader
          title="Watch vitals"
          subtitle={
            lastReportAt && query.data?.report
              ? `Last report ${formatRelativeTime(lastReportAt, now)}`
              : circle.name
          }
        />
      }
      onRefresh={() => refreshCircle(circle.id)}
    >
      <QueryView
        query={query}
        isPermitted={circle.rights.vitals}
        skeleton={<VitalsSkeleton />}
      >
        {vitals =>
          vitals.hasWatch ? (
            <VitalsContent
              circle={circle}
              vitals={vitals}
              status={getVitalsStatus(vitals, isDataCurrent, now)}
              now={now}
            />
          ) : (
            <NoWatchState circle={circle} />
          )
        }
      </QueryView>
    </Screen>
  );
}
