import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ChangePasswordScreen() {
  return <Screen header={<BackHeader title="ChangePassword" />}>{null}</Screen>;
}
