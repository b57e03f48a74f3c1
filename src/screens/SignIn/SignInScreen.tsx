import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function SignInScreen() {
  return <Screen header={<BackHeader title="SignIn" />}>{null}</Screen>;
}
