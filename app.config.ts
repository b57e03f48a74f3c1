import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'com.kinbell.app';
const BRAND_COLOR = '#0D4C92';

const isRelease = process.env.APP_VARIANT === 'release';
const hasCriticalAlerts = process.env.IOS_CRITICAL_ALERTS === 'true';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;
const googleServicesFile = process.env.GOOGLE_SERVICES_FILE;
const apiUrl = process.env.EXPO_PUBLIC_API_URL;

if (isRelease && !apiUrl?.startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must start with https:// when APP_VARIANT is release, got ${apiUrl}`,
  );
}

const config: ExpoConfig = {
  name: 'Kinbell',
  slug: 'kinbell',
  scheme: 'kinbell',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      ...(hasCriticalAlerts && {
        'com.apple.developer.usernotifications.critical-alerts': true,
      }),
    },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !isRelease,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile,
    // The offline cache holds health and location data.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-asset',
    'expo-font',
    'expo-localization',
    [
      'expo-audio',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: !isRelease }],
    [
      'expo-notifications',
      {
        icon: './src/assets/notification-icon.png',
        color: BRAND_COLOR,
        defaultChannel: 'updates_v1',
        mode: isRelease ? 'production' : 'development',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './src/assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F4F7FB',
        dark: { backgroundColor: '#0B1220' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
  extra: {
    hasCriticalAlerts,
    hasGoogleMapsKey: {
      android: Boolean(androidGoogleMapsApiKey),
      ios: Boolean(iosGoogleMapsApiKey),
    },
  },
};

export default config;
