import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function PairWatchScreen() {
  return <Screen header={<BackHeader title="PairWatch" />}>{null}</Screen>;
}
