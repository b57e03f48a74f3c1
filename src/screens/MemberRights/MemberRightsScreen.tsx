import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function MemberRightsScreen() {
  return <Screen header={<BackHeader title="MemberRights" />}>{null}</Screen>;
}
