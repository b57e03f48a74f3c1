import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function EditEmergencyInfoScreen() {
  return (
    <Screen header={<BackHeader title="EditEmergencyInfo" />}>{null}</Screen>
  );
}
