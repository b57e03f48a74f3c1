import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/StateViews';
import { useCircleSelection } from '../../contexts/SelectedCircleContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { getFirstName } from '../../utils/names';
import { useAction } from '../../hooks/useAction';
import { useTestAlertButton } from '../CareCircle/useTestAlertButton';

export function NotificationPermissionScreen() {
  const { permission } = useNotificationPermission();
  return permission?.isGranted ? <GrantedView /> : <RequestView />;
}

function RequestView() {
  const navigation = useNavigation();
  const runAction = useAction();
  const { selectedCircle } = useCircleSelection();
  const { permission, enableNotifications } = useNotificationPermission();
  const wearerName = selectedCircle
    ? getFirstName(selectedCircle.name)
    : 'the wearer';
  const isBlocked = permission?.canAskAgain === false;

  return (
    <Screen
      backdrop="washed"
      footer={
        <>
          <Button
            label={isBlocked ? 'Open settings' : 'Allow notifications'}
            icon={isBlocked ? 'cog-outline' : 'bell-ring-outline'}
            onPress={() => runAction(enableNotifications)}
          />
          <Button
            label="Not now"
            variant="text"
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <EmptyState
        icon={isBlocked ? 'bell-off' : 'bell-ring'}
        tone={isBlocked ? 'warning' : 'primary'}
        title={
          isBlocked
            ? 'Notifications are off'
            : `Know when ${wearerName} needs you`
        }
        message={`Without notifications, this phone stays silent when ${wearerName} presses the button on the watch.`}
      />
      <RowGroup>
        <Row
          icon="alarm-light-outline"
          iconTone="danger"
          title="Alerts"
          subtitle="They repeat until someone answers"
        />
        <Row
          icon="message-text-outline"
          title="Messages and watch updates"
          subtitle="You choose which ones in Profile"
        />
      </RowGroup>
    </Screen>
  );
}

function GrantedView() {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const testAlertButton = useTestAlertButton();

  return (
    <Screen
      backdrop="washed"
      footer={
        <>
          <Button label="Send me a test alert" {...testAlertButton} />
          <Button
            label="Done"
            variant="text"
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <EmptyState
        icon="bell-check"
        tone="success"
        title="Notifications are on"
        message={
          isOffline
            ? 'Once you’re back online, send a test alert to hear how it sounds.'
            : 'Send a test alert to hear how it sounds on this phone.'
        }
      />
    </Screen>
  );
}
