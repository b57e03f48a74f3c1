import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function EditWearerScreen() {
  return <Screen header={<BackHeader title="EditWearer" />}>{null}</Screen>;
}
