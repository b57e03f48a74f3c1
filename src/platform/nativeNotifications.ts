import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { buildSettings } from './buildSettings';
import {
  ALERT_CHANNEL_ID,
  createNotificationChannels,
} from './notificationChannels';
import type {
  DevicePushToken,
  NotificationPermission,
  NotificationService,
} from './PlatformServices';

const PUSH_TOKEN_TIMEOUT_MS = 5_000;

/** A user can make the channel silent, which Do Not Disturb access does not undo. */
function canSoundInDoNotDisturb(channel: Notifications.NotificationChannel) {
  return (
    channel.bypassDnd &&
    channel.sound !== null &&
    channel.importance >= Notifications.AndroidImportance.DEFAULT
  );
}

async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain, ios } =
    await Notifications.getPermissionsAsync();
  if (Platform.OS === 'ios') {
    return {
      isGranted: granted,
      canAskAgain,
      canBypassMute: granted && ios?.allowsCriticalAlerts === true,
    };
  }

  // Android 13 shows its permission prompt only after a channel exists.
  await createNotificationChannels();
  const channel =
    await Notifications.getNotificationChannelAsync(ALERT_CHANNEL_ID);
  // A user can block the alert channel while the app as a whole stays allowed.
  const isChannelBlocked =
    channel?.importance === Notifications.AndroidImportance.NONE;
  const isGranted = granted && !isChannelBlocked;
  return {
    isGranted,
    canAskAgain: canAskAgain && !isChannelBlocked,
    canBypassMute:
      isGranted && channel !== null && canSoundInDoNotDisturb(channel),
  };
}

function toDevicePushToken(
  token: Notifications.DevicePushToken,
): DevicePushToken {
  return {
    platform: token.type === 'ios' ? 'ios' : 'android',
    value: token.data,
  };
}

/** iOS answers only once it reaches APNs, which a network can block for good. */
function getPushToken(): Promise<DevicePushToken> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`no push token in ${PUSH_TOKEN_TIMEOUT_MS} ms`)),
      PUSH_TOKEN_TIMEOUT_MS,
    );
    Notifications.getDevicePushTokenAsync()
      .finally(() => clearTimeout(timer))
      .then(token => resolve(toDevicePushToken(token)), reject);
  });
}

export function createNativeNotifications(): NotificationService {
  // Without a handler, a notification that arrives in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,

    requestPermission: async () => {
      await Notifications.requestPermissionsAsync({
        ios: {
          allowAlert: true,
          allowSound: true,
          allowCriticalAlerts: buildSettings.hasCriticalAlerts,
        },
      });
      return getPermission();
    },

    getPushToken,

    addPushTokenListener: listener => {
      const subscription = Notifications.addPushTokenListener(token =>
        listener(toDevicePushToken(token)),
      );
      return () => subscription.remove();
    },

    addReceiveListener: listener => {
      const subscription = Notifications.addNotificationReceivedListener(
        ({ request }) => listener(request.content.data ?? {}),
      );
      return () => subscription.remove();
    },

    addTapListener: listener => {
      let lastTapKey: string | undefined;
      const handleResponse = ({
        notification,
      }: Notifications.NotificationResponse) => {
        // The launching tap can arrive by both routes. Reminders reuse the
        // identifier of the push that they replace, so the key adds the date.
        const tapKey = `${notification.request.identifier}@${notification.date}`;
        Notifications.clearLastNotificationResponse();
        if (tapKey !== lastTapKey) {
          lastTapKey = tapKey;
          listener(notification.request.content.data ?? {});
        }
      };

      const subscription =
        Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      return () => subscription.remove();
    },

    openSettings: () => Linking.openSettings(),

    openDoNotDisturbSettings: () =>
      Platform.OS === 'ios'
        ? Linking.openSettings()
        : Linking.sendIntent('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [
            {
              key: 'android.provider.extra.APP_PACKAGE',
              value: Constants.expoConfig?.android?.package ?? '',
            },
            {
              key: 'android.provider.extra.CHANNEL_ID',
              value: ALERT_CHANNEL_ID,
            },
          ]).catch(() => Linking.openSettings()),
  };
}
