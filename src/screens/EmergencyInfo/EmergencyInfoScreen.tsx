import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function EmergencyInfoScreen() {
  return <Screen header={<BackHeader title="EmergencyInfo" />}>{null}</Screen>;
}
