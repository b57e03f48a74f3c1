import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { StatusCard } from '../../components/StatusCard';
import { Touchable } from '../../components/Touchable';
import { useCircleSummary } from '../../hooks/useCircleSummary';
import { useNow } from '../../hooks/useNow';
import type { Schemas } from '../../services/api/types';
import { useAlertsFreshness } from '../CareCircle/useAlertsFreshness';
import { describeWatchStatus } from './describeWatchStatus';

export function WatchStatusCard({ circle }: { circle: Schemas['Circle'] }) {
  const navigation = useNavigation();
  const now = useNow();
  const freshness = useAlertsFreshness(now);
  const { data: vitals = null } = useCircleSummary(
    circle.id,
    summary => summary.vitals,
  );

  const card = (
    <StatusCard {...describeWatchStatus(circle, vitals, freshness, now)} />
  );

  return (
    <>
      {circle.hasWatch && circle.rights.vitals ? (
        <Touchable
          accessibilityHint="Opens the watch vitals"
          onPress={() => navigation.navigate('Vitals')}
        >
          {card}
        </Touchable>
      ) : (
        card
      )}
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
