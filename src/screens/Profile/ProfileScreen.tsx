import Constants from 'expo-constants';
import { Avatar } from '../../components/Avatar';
import { BackHeader } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { useCurrentUser, useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../services/api/errorMessages';
import { formatPhone } from '../../utils/phone';
import { joinDetails } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { NotificationsOffNotice } from '../Home/NotificationsOffNotice';
import { AlertSettingsGroup } from './AlertSettingsGroup';
import { PreferencesGroup } from './PreferencesGroup';

const SIGN_OUT_CONFIRMATION = {
  title: 'Sign out?',
  message: 'This phone will stop getting alerts until you sign in again.',
  confirmLabel: 'Sign out',
  isDestructive: true,
};

export function ProfileScreen({ navigation }: RootScreenProps<'Profile'>) {
  const user = useCurrentUser();
  const { signOut } = useSession();
  const { session } = useServices();
  const runAction = useAction();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const now = useNow();

  return (
    <Screen
      header={<BackHeader title="Profile" />}
      onRefresh={() =>
        session
          .reloadUser()
          .catch(error => showToast(getErrorMessage(error), 'error'))
      }
    >
      <NotificationsOffNotice />
      {isOffline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message="You’re offline. Connect to change your settings."
        />
      )}
      <RowGroup>
        <Row
          avatar={<Avatar name={user.name} size={48} />}
          title={user.name}
          subtitle={formatPhone(user.phone)}
          accessibilityLabel={`Edit profile, ${user.name}, ${formatPhone(user.phone)}`}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </RowGroup>
      <PreferencesGroup />
      <AlertSettingsGroup />
      <RowGroup label="Help">
        <Row
          icon="help-circle-outline"
          title="FAQ"
          onPress={() => navigation.navigate('Faq')}
        />
        <Row
          icon="file-document-outline"
          title="Terms of use"
          subtitle={joinDetails(
            `Version ${user.termsVersion}`,
            user.termsAcceptedAt &&
              `Accepted ${formatDate(user.termsAcceptedAt, now)}`,
          )}
          onPress={() => navigation.navigate('TermsOfUse')}
        />
      </RowGroup>
      <RowGroup label="Account">
        <Row
          icon="lock-outline"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <Row
          icon="logout"
          title="Sign out"
          hasChevron={false}
          onPress={() => runAction(signOut, SIGN_OUT_CONFIRMATION)}
        />
        <Row
          icon="trash-can-outline"
          title="Delete account"
          isDestructive
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {['Kinbell', Constants.expoConfig?.version].join(' ')}
      </Text>
    </Screen>
  );
}
