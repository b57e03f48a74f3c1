import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  setNotificationChannelAsync,
  type NotificationChannelInput,
} from 'expo-notifications';

// Android freezes a channel's settings at creation, so the ids carry a version.
// The server's push sender names the same ids.
export const ALERT_CHANNEL_ID = 'alerts_v1';

const CHANNELS: Record<string, NotificationChannelInput> = {
  [ALERT_CHANNEL_ID]: {
    name: 'Alerts',
    description: 'When the button on the watch is pressed',
    importance: AndroidImportance.MAX,
    bypassDnd: true,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    enableVibrate: true,
    vibrationPattern: [0, 800, 300, 800, 300, 800],
    audioAttributes: {
      usage: AndroidAudioUsage.ALARM,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
  },
  messages_v1: {
    name: 'Messages',
    description: 'New and acknowledged messages',
    importance: AndroidImportance.HIGH,
  },
  updates_v1: {
    name: 'Updates',
    description: 'Battery, connection, planner and circle changes',
    importance: AndroidImportance.DEFAULT,
  },
};

export async function createNotificationChannels(): Promise<void> {
  await Promise.all(
    Object.entries(CHANNELS).map(([id, channel]) =>
      setNotificationChannelAsync(id, channel),
    ),
  );
}
