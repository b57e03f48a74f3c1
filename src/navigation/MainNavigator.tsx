import { useState } from 'react';
import { MessageQueueProvider } from '../contexts/MessageQueueContext';
import { SelectedCircleProvider } from '../contexts/SelectedCircleContext';
import { useRealtimeSync } from '../hooks/useRealtimeSync';
import { OpenAlertBanner } from '../screens/AlertBanner/OpenAlertBanner';
import { AlertDetailScreen } from '../screens/AlertDetail/AlertDetailScreen';
import { ChangePasswordScreen } from '../screens/ChangePassword/ChangePasswordScreen';
import { CircleMembersScreen } from '../screens/CircleMembers/CircleMembersScreen';
import { CirclesScreen } from '../screens/Circles/CirclesScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { EditEmergencyInfoScreen } from '../screens/EditEmergencyInfo/EditEmergencyInfoScreen';
import { EditProfileScreen } from '../screens/EditProfile/EditProfileScreen';
import { EditWearerScreen } from '../screens/EditWearer/EditWearerScreen';
import { EmergencyInfoScreen } from '../screens/EmergencyInfo/EmergencyInfoScreen';
import { FaqScreen } from '../screens/Faq/FaqScreen';
import { InviteScreen } from '../screens/Invite/InviteScreen';
import { MemberRightsScreen } from '../screens/MemberRights/MemberRightsScreen';
import { NotificationPermissionScreen } from '../screens/NotificationPermission/NotificationPermissionScreen';
import { PairWatchScreen } from '../screens/PairWatch/PairWatchScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { ReplaceWatchScreen } from '../screens/ReplaceWatch/ReplaceWatchScreen';
import { TaskEditorScreen } from '../screens/TaskEditor/TaskEditorScreen';
import { TermsOfUseScreen } from '../screens/TermsOfUse/TermsOfUseScreen';
import { VitalsScreen } from '../screens/Vitals/VitalsScreen';
import { WearerDetailsScreen } from '../screens/WearerDetails/WearerDetailsScreen';
import { RootContainer, Stack, STACK_SCREEN_OPTIONS } from './RootStack';
import { renderSelectedCircleLayout } from './SelectedCircleLayout';
import { TabNavigator } from './TabNavigator';
import { useDestinationNavigation } from './useDestinationNavigation';
import { useLostCircleExit } from './useLostCircleExit';

/** Everything that requires a session and the current terms. */
export function MainNavigator() {
  return (
    <SelectedCircleProvider>
      <MessageQueueProvider>
        <MainStack />
      </MessageQueueProvider>
    </SelectedCircleProvider>
  );
}

function MainStack() {
  const [isReady, setIsReady] = useState(false);
  useRealtimeSync();
  useDestinationNavigation(isReady);
  useLostCircleExit();

  return (
    <RootContainer onReady={() => setIsReady(true)}>
      <OpenAlertBanner>
        <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Group screenLayout={renderSelectedCircleLayout}>
            <Stack.Screen name="Vitals" component={VitalsScreen} />
            <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
          </Stack.Group>
          <Stack.Screen
            name="AlertDetail"
            component={AlertDetailScreen}
            getId={({ params }) => params.alertId}
          />
          <Stack.Screen name="CircleMembers" component={CircleMembersScreen} />
          <Stack.Screen name="MemberRights" component={MemberRightsScreen} />
          <Stack.Screen name="Invite" component={InviteScreen} />
          <Stack.Screen name="WearerDetails" component={WearerDetailsScreen} />
          <Stack.Screen name="EditWearer" component={EditWearerScreen} />
          <Stack.Screen name="ReplaceWatch" component={ReplaceWatchScreen} />
          <Stack.Screen name="EmergencyInfo" component={EmergencyInfoScreen} />
          <Stack.Screen
            name="EditEmergencyInfo"
            component={EditEmergencyInfoScreen}
          />
          <Stack.Screen name="Circles" component={CirclesScreen} />
          <Stack.Screen name="PairWatch" component={PairWatchScreen} />
          <Stack.Screen
            name="NotificationPermission"
            component={NotificationPermissionScreen}
          />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen
            name="ChangePassword"
            component={ChangePasswordScreen}
          />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Faq" component={FaqScreen} />
          <Stack.Screen name="TermsOfUse" component={TermsOfUseScreen} />
        </Stack.Navigator>
      </OpenAlertBanner>
    </RootContainer>
  );
}
