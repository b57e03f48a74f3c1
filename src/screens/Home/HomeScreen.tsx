import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function HomeScreen() {
  return <Screen header={<BackHeader title="Home" />}>{null}</Screen>;
}
