import { useDeviceRegistration } from '../hooks/useDeviceRegistration';
import { useCurrentUser, useSession } from '../hooks/useSession';
import { useUserSync } from '../hooks/useUserSync';
import { ForgotPasswordScreen } from '../screens/ForgotPassword/ForgotPasswordScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { SignUpScreen } from '../screens/SignUp/SignUpScreen';
import { TermsScreen } from '../screens/Terms/TermsScreen';
import { MainNavigator } from './MainNavigator';
import { RootContainer, Stack, STACK_SCREEN_OPTIONS } from './RootStack';

export function RootNavigator() {
  const { user } = useSession();
  if (user) {
    return <SignedInNavigator />;
  }
  return (
    <RootContainer>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      </Stack.Navigator>
    </RootContainer>
  );
}

function SignedInNavigator() {
  const { hasAcceptedCurrentTerms } = useCurrentUser();
  useUserSync();
  // Alert pushes continue while new terms are waiting.
  useDeviceRegistration();

  if (hasAcceptedCurrentTerms) {
    return <MainNavigator />;
  }
  return (
    <RootContainer>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="Terms" component={TermsScreen} />
      </Stack.Navigator>
    </RootContainer>
  );
}
