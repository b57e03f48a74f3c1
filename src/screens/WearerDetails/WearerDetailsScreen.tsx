import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function WearerDetailsScreen() {
  return <Screen header={<BackHeader title="WearerDetails" />}>{null}</Screen>;
}
