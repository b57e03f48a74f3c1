import { Notice } from '../../components/Notice';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import type { Schemas } from '../../services/api/types';
import { getFirstName } from '../../utils/names';

export function NotificationsOffNotice({
  circle,
}: {
  circle?: Schemas['Circle'];
}) {
  const { permission, enableNotifications } = useNotificationPermission();
  if (!permission || permission.isGranted) return null;

  return (
    <Notice
      tone="danger"
      icon="bell-off-outline"
      title="Notifications are off"
      message={
        circle
          ? `You won’t hear ${getFirstName(circle.name)}’s ${circle.rights.alerts ? 'alerts' : 'updates'}.`
          : 'You won’t hear any alerts.'
      }
      action={{
        label: permission.canAskAgain ? 'Turn on' : 'Settings',
        onPress: () => void enableNotifications(),
      }}
    />
  );
}
