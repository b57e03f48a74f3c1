import Constants from 'expo-constants';
import { Platform } from 'react-native';

// `app.config.ts` derives these from the build's environment.
const extra = Constants.expoConfig?.extra;

export const buildSettings = {
  hasGoogleMapsKey: extra?.hasGoogleMapsKey?.[Platform.OS] === true,
  hasCriticalAlerts: extra?.hasCriticalAlerts === true,
};
