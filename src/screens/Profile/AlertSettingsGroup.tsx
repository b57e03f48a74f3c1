import { Platform } from 'react-native';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useAction } from '../../hooks/useAction';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useTestAlertButton } from '../CareCircle/useTestAlertButton';

/** Whether an alert can be heard on this phone, and a way to try it. */
export function AlertSettingsGroup() {
  const { permission, openDoNotDisturbSettings } = useNotificationPermission();
  const testAlertButton = useTestAlertButton();
  const runAction = useAction();

  return (
    <RowGroup>
      <Row title="Send me a test alert" {...testAlertButton} />
      {/* iOS has no override that every build can be granted. */}
      {Platform.OS !== 'ios' && permission?.isGranted && (
        <Row
          icon="moon-waning-crescent"
          title="Do Not Disturb"
          {...(permission.canBypassMute
            ? { subtitle: 'Alerts sound anyway' }
            : {
                subtitle: 'It can silence alerts. Tap to let them through.',
                subtitleColor: 'warning',
                iconTone: 'warning',
              })}
          onPress={() => runAction(openDoNotDisturbSettings)}
        />
      )}
    </RowGroup>
  );
}
