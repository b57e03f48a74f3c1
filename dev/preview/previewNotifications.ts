import { focusManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type {
  NotificationData,
  NotificationPermission,
  NotificationService,
} from '../../src/platform/PlatformServices';
import { createStore } from './createStore';
import { previewDialogs } from './PreviewDialogs';
import { PREVIEW_KEYS } from './previewSettings';

export const tappedPushStore = createStore<NotificationData>({});

export function getPreviewPushToken(): string {
  const token =
    localStorage.getItem(PREVIEW_KEYS.pushToken) ?? `preview-${randomUUID()}`;
  localStorage.setItem(PREVIEW_KEYS.pushToken, token);
  return token;
}

export function getPreviewPermission(): NotificationPermission {
  const status = localStorage.getItem(PREVIEW_KEYS.notificationPermission);
  return {
    isGranted: status === 'granted' || status === 'silent',
    canAskAgain: status === null,
    canBypassMute: status === 'granted',
  };
}

async function askForPermission(title: string): Promise<void> {
  const isAllowed = await previewDialogs.confirm({
    title,
    message: 'On a phone, the operating system shows this.',
    confirmLabel: 'Allow',
    cancelLabel: 'Don’t allow',
  });
  localStorage.setItem(
    PREVIEW_KEYS.notificationPermission,
    isAllowed ? 'granted' : 'denied',
  );
}

/** The settings are another app on a phone, so this one loses and regains focus. */
async function openSettings(): Promise<void> {
  focusManager.setFocused(false);
  await askForPermission('Notification settings');
  focusManager.setFocused(true);
}

export const previewNotifications: NotificationService = {
  getPermission: async () => getPreviewPermission(),
  requestPermission: async () => {
    await askForPermission('Allow Kinbell to send notifications?');
    return getPreviewPermission();
  },
  getPushToken: async () => ({ platform: 'ios', value: getPreviewPushToken() }),
  addPushTokenListener: () => () => undefined,
  // Reporting pushes would hide a broken socket from the end-to-end tests.
  addReceiveListener: () => () => undefined,
  addTapListener: tappedPushStore.subscribe,
  openSettings,
  openDoNotDisturbSettings: openSettings,
};
