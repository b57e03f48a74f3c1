import { Platform } from 'react-native';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useToast } from '../../components/Toast';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useTestAlert } from '../../hooks/useTestAlert';

/** Whether an alert can be heard on this phone, and a way to try it. */
export function AlertSettingsGroup() {
  const { permission, openDoNotDisturbSettings } = useNotificationPermission();
  const testAlert = useTestAlert();
  const runAction = useAction();
  const showToast = useToast();
  const isOffline = useIsOffline();

  const sendTestAlert = async () => {
    await testAlert.mutateAsync();
    showToast('Test alert sent. Only you get it.');
  };

  return (
    <RowGroup>
      <Row
        icon="bell-ring-outline"
        title="Send me a test alert"
        isBusy={testAlert.isPending}
        isDisabled={isOffline}
        onPress={() => runAction(sendTestAlert)}
      />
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
