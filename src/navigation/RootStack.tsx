import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { PropsWithChildren } from 'react';
import { useNavigationTheme } from '../theme';
import { navigationRef } from './navigationRef';
import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** Each screen draws its own header. */
export const STACK_SCREEN_OPTIONS = { headerShown: false };

export function RootContainer({
  onReady,
  children,
}: PropsWithChildren<{ onReady?: () => void }>) {
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={() => {
        hideSplashScreen();
        onReady?.();
      }}
    >
      {children}
    </NavigationContainer>
  );
}
