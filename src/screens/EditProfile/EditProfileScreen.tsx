import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function EditProfileScreen() {
  return <Screen header={<BackHeader title="EditProfile" />}>{null}</Screen>;
}
