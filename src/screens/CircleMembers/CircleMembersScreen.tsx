import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function CircleMembersScreen() {
  return <Screen header={<BackHeader title="CircleMembers" />}>{null}</Screen>;
}
