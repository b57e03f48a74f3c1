import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function InviteScreen() {
  return <Screen header={<BackHeader title="Invite" />}>{null}</Screen>;
}
