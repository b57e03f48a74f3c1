import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type {
  ConfirmOptions,
  DateTimePickerProps,
  DevicePushToken,
  MapViewProps,
  NotificationData,
  NotificationPermission,
  PlatformServices,
  SecureStorage,
} from '../../src/platform/PlatformServices';
import { createStore } from '../preview/createStore';
import { createFakeAudio } from './fakeAudio';

export function createFakeSecureStorage() {
  const values = new Map<string, string>();
  return {
    values,
    getItem: jest.fn(async (key: string) => values.get(key) ?? null),
    setItem: jest.fn(
      async (key: string, value: string) => void values.set(key, value),
    ),
    removeItem: jest.fn(async (key: string) => void values.delete(key)),
  } satisfies SecureStorage & { values: unknown };
}

// Both views expose their props on the element that has the test id.
const FakeMapView = (props: MapViewProps) => (
  <View testID="map-view" {...props} />
);
const FakeDateTimePicker = (props: DateTimePickerProps) => (
  <View testID="date-time-picker" {...props} />
);

/** By default notifications are allowed and every dialog is confirmed. */
export function createFakePlatformServices() {
  const permission: NotificationPermission = {
    isGranted: true,
    canAskAgain: true,
    canBypassMute: true,
  };
  const pushToken: DevicePushToken = { platform: 'ios', value: 'push-token' };
  const receiveStore = createStore<NotificationData>({});
  const tapStore = createStore<NotificationData>({});
  const tokenStore = createStore(pushToken);
  const linkStore = createStore('');

  const services = {
    MapView: FakeMapView as PlatformServices['MapView'],
    DateTimePicker: FakeDateTimePicker,
    SafeAreaProvider,
    secureStorage: createFakeSecureStorage(),
    notifications: {
      getPermission: jest.fn(async () => permission),
      requestPermission: jest.fn(async () => permission),
      getPushToken: jest.fn(async () => tokenStore.getValue()),
      addPushTokenListener: tokenStore.subscribe,
      addReceiveListener: receiveStore.subscribe,
      addTapListener: tapStore.subscribe,
      openSettings: jest.fn(async () => undefined),
      openDoNotDisturbSettings: jest.fn(async () => undefined),
    },
    dialogs: {
      confirm: jest.fn(
        async (_options: ConfirmOptions): Promise<boolean> => true,
      ),
      shareText: jest.fn(async (_text: string) => undefined),
    },
    links: { addLinkListener: linkStore.subscribe },
    audio: createFakeAudio(),
  } satisfies PlatformServices;

  return {
    ...services,
    receiveNotification: receiveStore.setValue,
    tapNotification: tapStore.setValue,
    rotatePushToken: tokenStore.setValue,
    openLink: linkStore.setValue,
  };
}
