import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ForgotPasswordScreen() {
  return <Screen header={<BackHeader title="ForgotPassword" />}>{null}</Screen>;
}
