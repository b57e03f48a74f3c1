import { useQuery, useQueryClient } from '@tanstack/react-query';
import { usePlatform } from '../contexts/PlatformContext';

const PERMISSION_KEY = ['notificationPermission'];

/** This phone's permission, read again on each foreground and reconnect. */
export function useNotificationPermissionQuery() {
  const { notifications } = usePlatform();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.getPermission(),
    meta: { persist: false },
  });
}

export function useNotificationPermission() {
  const { notifications } = usePlatform();
  const queryClient = useQueryClient();
  const { data: permission } = useNotificationPermissionQuery();

  /** Shows the system prompt, or opens the settings once it cannot be shown. */
  const enableNotifications = async (): Promise<void> => {
    if (permission?.canAskAgain === false) {
      await notifications.openSettings();
    } else {
      queryClient.setQueryData(
        PERMISSION_KEY,
        await notifications.requestPermission(),
      );
    }
  };

  return {
    /** Undefined until the first read. */
    permission,
    enableNotifications,
    openDoNotDisturbSettings: notifications.openDoNotDisturbSettings,
  };
}
