import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ReplaceWatchScreen() {
  return <Screen header={<BackHeader title="ReplaceWatch" />}>{null}</Screen>;
}
