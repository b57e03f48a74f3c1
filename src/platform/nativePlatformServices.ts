import { SafeAreaProvider } from 'react-native-safe-area-context';
import { buildSettings } from './buildSettings';
import { nativeAudio } from './nativeAudio';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeDialogs } from './nativeDialogs';
import { nativeLinks } from './nativeLinks';
import { NativeMapView } from './NativeMapView';
import { createNativeNotifications } from './nativeNotifications';
import { nativeSecureStorage } from './nativeSecureStorage';
import type { PlatformServices } from './PlatformServices';

export const nativePlatformServices: PlatformServices = {
  // Mounting a Google map without a key crashes the app.
  MapView: buildSettings.hasGoogleMapsKey ? NativeMapView : null,
  DateTimePicker: NativeDateTimePicker,
  SafeAreaProvider,
  secureStorage: nativeSecureStorage,
  notifications: createNativeNotifications(),
  dialogs: nativeDialogs,
  links: nativeLinks,
  audio: nativeAudio,
};
