import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function LocationScreen() {
  return <Screen header={<BackHeader title="Location" />}>{null}</Screen>;
}
