import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ProfileScreen() {
  return <Screen header={<BackHeader title="Profile" />}>{null}</Screen>;
}
