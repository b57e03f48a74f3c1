import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function AlertsScreen() {
  return <Screen header={<BackHeader title="Alerts" />}>{null}</Screen>;
}
