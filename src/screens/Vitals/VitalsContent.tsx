import { Notice } from '../../components/Notice';
import { StatusCard } from '../../components/StatusCard';
import { useExternalLinks } from '../../components/useExternalLinks';
import type { Schemas } from '../../services/api/types';
import { getFirstName } from '../../utils/names';
import { BatteryHistoryCard } from './BatteryHistoryCard';
import { ConnectionRows } from './ConnectionRows';
import {
  describeAdvice,
  describeBatteryCard,
  type VitalsStatus,
} from './describeVitals';

interface VitalsContentProps {
  circle: Schemas['Circle'];
  vitals: Schemas['Vitals'];
  status: VitalsStatus;
  now: Date;
}

export function VitalsContent({
  circle,
  vitals,
  status,
  now,
}: VitalsContentProps) {
  const { callPhone } = useExternalLinks();
  const firstName = getFirstName(circle.name);
  const advice = describeAdvice(vitals.report, status, firstName);
  return (
    <>
      <StatusCard {...describeBatteryCard(vitals, status, now)} />
      {advice && (
        <Notice
          tone="warning"
          {...advice}
          action={{
            label: `Call ${firstName}`,
            onPress: () => callPhone(circle.phone),
          }}
        />
      )}
      {vitals.report && (
        <ConnectionRows report={vitals.report} isLive={status === 'live'} />
      )}
      <BatteryHistoryCard wearerId={circle.id} />
    </>
  );
}
