import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { usePlatform } from '../contexts/PlatformContext';
import { useApi } from '../contexts/ServicesContext';
import type { NotificationPermission } from '../platform/PlatformServices';
import { useNotificationPermissionQuery } from './useNotificationPermission';

const RETRY_DELAY_MS = 10_000;

/** Mutations in this scope run in order, so an older report cannot overwrite a newer one. */
export const DEVICE_SCOPE = { id: 'device' };

/**
 * Reports the push token and the permission after each read of the permission
 * (launch, foreground, reconnect, prompt) and after each token rotation. A failed
 * report is repeated until one succeeds.
 */
export function useDeviceRegistration(): void {
  const api = useApi();
  const { notifications } = usePlatform();
  const { data: permission, dataUpdatedAt } = useNotificationPermissionQuery();
  const [rotatedToken, setRotatedToken] = useState<string>();

  const { mutate: registerDevice, error } = useMutation({
    mutationFn: async ({
      isGranted,
      canBypassMute,
    }: NotificationPermission) => {
      const token = await notifications.getPushToken().catch(() => undefined);
      await api.put('/me/device', {
        body: {
          pushToken: token?.value,
          platform:
            token?.platform ?? (Platform.OS === 'ios' ? 'ios' : 'android'),
          notificationsEnabled: isGranted,
          canBypassMute,
        },
      });
    },
    scope: DEVICE_SCOPE,
  });

  // Fetching a token fires this listener too; an unchanged value causes no render.
  useEffect(
    () =>
      notifications.addPushTokenListener(token => setRotatedToken(token.value)),
    [notifications],
  );

  useEffect(() => {
    if (permission) {
      registerDevice(permission);
    }
  }, [registerDevice, permission, dataUpdatedAt, rotatedToken]);

  useEffect(() => {
    if (error && permission) {
      const timer = setTimeout(
        () => registerDevice(permission),
        RETRY_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [registerDevice, permission, error]);
}
