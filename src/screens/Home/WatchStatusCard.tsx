import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { StatusCard } from '../../components/StatusCard';
import { useCircles } from '../../hooks/useCircles';
import { useCircleSummary } from '../../hooks/useCircleSummary';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import type { Schemas } from '../../services/api/types';
import { toServerTime } from '../../services/serverClock';
import { describeWatchStatus, type Freshness } from './describeWatchStatus';

/** A cached list older than this is not trusted while its refetch runs, as after a cold start. */
const MAX_UNCHECKED_AGE_MS = 60_000;

function useAlertsFreshness(now: Date): Freshness {
  const isOffline = useIsOffline();
  const { isError, isFetching, dataUpdatedAt } = useCircles();
  if (isOffline || isError) return 'unreachable';
  const ageMs = now.getTime() - toServerTime(dataUpdatedAt).getTime();
  return isFetching && ageMs > MAX_UNCHECKED_AGE_MS ? 'checking' : 'current';
}

export function WatchStatusCard({ circle }: { circle: Schemas['Circle'] }) {
  const navigation = useNavigation();
  const now = useNow();
  const freshness = useAlertsFreshness(now);
  const { data: vitals = null } = useCircleSummary(
    circle.id,
    summary => summary.vitals,
  );

  return (
    <>
      <StatusCard {...describeWatchStatus(circle, vitals, freshness, now)} />
      {!circle.hasWatch && circle.role === 'admin' && (
        <Button
          label="Pair a watch"
          icon="watch"
          onPress={() =>
            navigation.navigate('ReplaceWatch', { wearerId: circle.id })
          }
        />
      )}
    </>
  );
}
