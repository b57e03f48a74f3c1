import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function MessagesScreen() {
  return <Screen header={<BackHeader title="Messages" />}>{null}</Screen>;
}
