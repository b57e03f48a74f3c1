import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function SignUpScreen() {
  return <Screen header={<BackHeader title="SignUp" />}>{null}</Screen>;
}
