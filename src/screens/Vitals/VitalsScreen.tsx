import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function VitalsScreen() {
  return <Screen header={<BackHeader title="Vitals" />}>{null}</Screen>;
}
