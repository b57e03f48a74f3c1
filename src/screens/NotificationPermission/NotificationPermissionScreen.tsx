import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function NotificationPermissionScreen() {
  return (
    <Screen header={<BackHeader title="NotificationPermission" />}>
      {null}
    </Screen>
  );
}
