import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function DeleteAccountScreen() {
  return <Screen header={<BackHeader title="DeleteAccount" />}>{null}</Screen>;
}
