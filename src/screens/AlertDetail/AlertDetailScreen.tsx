import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function AlertDetailScreen() {
  return <Screen header={<BackHeader title="AlertDetail" />}>{null}</Screen>;
}
