import { Badge } from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import type { Schemas } from '../../services/api/types';
import { formatCellSignal } from '../../utils/watchState';

const SIGNAL_ICONS: IconName[] = [
  'network-strength-outline',
  'network-strength-1',
  'network-strength-2',
  'network-strength-3',
  'network-strength-4',
];

interface ConnectionRowsProps {
  report: Schemas['VitalsReport'];
  isLive: boolean;
}

export function ConnectionRows({ report, isLive }: ConnectionRowsProps) {
  const describeConnection = (isConnected: boolean) => {
    const isActive = isLive && isConnected;
    const connectedLabel = isLive ? 'Connected' : 'Was connected';
    return {
      iconTone: isActive ? 'accent' : 'neutral',
      detail: (
        <Badge
          tone={isActive ? 'success' : 'neutral'}
          label={isConnected ? connectedLabel : 'Not connected'}
        />
      ),
    } as const;
  };
  return (
    <RowGroup label={isLive ? undefined : 'Last known'}>
      <Row
        title="Wi-Fi"
        subtitle={(report.wifiConnected && report.wifiName) || undefined}
        icon={report.wifiConnected ? 'wifi' : 'wifi-off'}
        {...describeConnection(report.wifiConnected)}
      />
      <Row
        title="Cellular"
        subtitle={formatCellSignal(report)}
        icon={
          report.cellConnected
            ? SIGNAL_ICONS[report.cellBars]
            : 'network-strength-off-outline'
        }
        {...describeConnection(report.cellConnected)}
      />
    </RowGroup>
  );
}
