import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function CirclesScreen() {
  return <Screen header={<BackHeader title="Circles" />}>{null}</Screen>;
}
