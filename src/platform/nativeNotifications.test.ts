import type * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativeNotifications } from './nativeNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6, MAX: 7 },
  AndroidAudioUsage: { ALARM: 4 },
  AndroidAudioContentType: { SONIFICATION: 4 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({
    remove: jest.fn(),
  })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expo =
  jest.requireMock<Record<keyof typeof Notifications, jest.Mock>>(
    'expo-notifications',
  );

function buildResponse(date: number) {
  return {
    notification: {
      date,
      request: {
        identifier: 'alert-1',
        content: { data: { alertId: 'alert-1' } },
      },
    },
  };
}

beforeEach(() => {
  expo.getPermissionsAsync.mockResolvedValue({
    granted: true,
    canAskAgain: true,
  });
  expo.getNotificationChannelAsync.mockResolvedValue({
    importance: 7,
    bypassDnd: false,
  });
});

it('shows and sounds a notification that arrives in the foreground', async () => {
  createNativeNotifications();

  const [{ handleNotification }] = expo.setNotificationHandler.mock.calls[0];
  await expect(handleNotification()).resolves.toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

it('returns the device token with its platform', async () => {
  expo.getDevicePushTokenAsync.mockResolvedValue({
    type: Platform.OS,
    data: 'device-token',
  });

  await expect(createNativeNotifications().getPushToken()).resolves.toEqual({
    platform: Platform.OS,
    value: 'device-token',
  });
});

it('stops waiting for a token after 5 seconds', async () => {
  jest.useFakeTimers();
  expo.getDevicePushTokenAsync.mockReturnValue(new Promise(() => undefined));

  const token = createNativeNotifications().getPushToken();
  jest.advanceTimersByTime(5_000);
  jest.useRealTimers();

  await expect(token).rejects.toThrow('no push token in 5000 ms');
});

it('reports the data of a push that arrives in the foreground', () => {
  const listener = jest.fn();
  createNativeNotifications().addReceiveListener(listener);

  const [emitNotification] = expo.addNotificationReceivedListener.mock.calls[0];
  emitNotification(buildResponse(1).notification);

  expect(listener.mock.calls).toEqual([[{ alertId: 'alert-1' }]]);
});

it('asks for no critical alerts in a build without the entitlement', async () => {
  await createNativeNotifications().requestPermission();

  expect(expo.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: false },
  });
});

it('reports that alerts may be silent by default', async () => {
  await expect(createNativeNotifications().getPermission()).resolves.toEqual({
    isGranted: true,
    canAskAgain: true,
    canBypassMute: false,
  });
});

it('reports critical alerts or a Do Not Disturb override as bypassing mute', async () => {
  if (Platform.OS === 'ios') {
    expo.getPermissionsAsync.mockResolvedValue({
      granted: true,
      ios: { allowsCriticalAlerts: true },
    });
  } else {
    expo.getNotificationChannelAsync.mockResolvedValue({
      importance: 7,
      bypassDnd: true,
    });
  }

  await expect(
    createNativeNotifications().getPermission(),
  ).resolves.toMatchObject({ canBypassMute: true });
});

describe('taps', () => {
  function listenAfterLaunchTap() {
    const listener = jest.fn();
    expo.getLastNotificationResponse.mockReturnValueOnce(buildResponse(1));
    createNativeNotifications().addTapListener(listener);
    return {
      listener,
      emitResponse:
        expo.addNotificationResponseReceivedListener.mock.calls[0][0],
    };
  }

  it('reports the launching tap once, and clears it', () => {
    const { listener, emitResponse } = listenAfterLaunchTap();

    emitResponse(buildResponse(1));

    expect(listener.mock.calls).toEqual([[{ alertId: 'alert-1' }]]);
    expect(expo.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports a tap on a reminder that reuses the identifier', () => {
    const { listener, emitResponse } = listenAfterLaunchTap();

    emitResponse(buildResponse(2));

    expect(listener).toHaveBeenCalledTimes(2);
  });
});

if (Platform.OS === 'android') {
  it('creates the channels that the server names, with alerts as alarms', async () => {
    await createNativeNotifications().getPermission();

    expect(
      Object.fromEntries(expo.setNotificationChannelAsync.mock.calls),
    ).toMatchObject({
      alerts_v1: {
        importance: 7,
        bypassDnd: true,
        audioAttributes: { usage: 4 },
      },
      messages_v1: { importance: 6 },
      updates_v1: { importance: 5 },
    });
  });

  it.each([
    ['a low importance', { importance: 4, sound: 'default' }],
    ['no sound', { importance: 7, sound: null }],
  ])('reports a channel with %s as possibly silent', async (_name, channel) => {
    expo.getNotificationChannelAsync.mockResolvedValue({
      ...channel,
      bypassDnd: true,
    });

    await expect(
      createNativeNotifications().getPermission(),
    ).resolves.toMatchObject({ isGranted: true, canBypassMute: false });
  });

  it('treats a blocked alert channel as notifications off', async () => {
    expo.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });

    await expect(createNativeNotifications().getPermission()).resolves.toEqual({
      isGranted: false,
      canAskAgain: false,
      canBypassMute: false,
    });
  });
}
