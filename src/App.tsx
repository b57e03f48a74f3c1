import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { AppProviders, type AppProps } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { useAppFonts } from './theme';

// The splash stays until the first screen is ready, with its cached data.
void preventAutoHideAsync();

export function App(props: AppProps) {
  const areFontsReady = useAppFonts();
  return (
    <AppProviders {...props}>
      <StatusBar style="auto" />
      {areFontsReady && <RootNavigator />}
    </AppProviders>
  );
}
