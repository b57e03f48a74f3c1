import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePlatform } from '../contexts/PlatformContext';
import type { Schemas } from '../services/api/types';
import { invalidateCircleAreas } from '../services/cache/invalidateCircleAreas';
import { CIRCLES_KEY, getCircleKey } from '../services/cache/queryKeys';
import { mergeActiveAlert } from '../utils/alerts';
import { useRealtimeEvent } from './useRealtime';

export function invalidateAlertQueries(
  queryClient: QueryClient,
  wearerId: string,
): void {
  void queryClient.invalidateQueries({ queryKey: CIRCLES_KEY });
  invalidateCircleAreas(queryClient, wearerId, [
    'alerts',
    'summary',
    // The door code is served only during an unresolved alert.
    'emergencyInfo',
  ]);
}

/** Shows a new or changed alert at once, then refetches everything that depends on it. */
export function applyAlertChange(
  queryClient: QueryClient,
  alert: Schemas['AlertSummary'],
): void {
  queryClient.setQueryData<Schemas['Circle'][]>(CIRCLES_KEY, circles =>
    circles?.map(circle =>
      circle.id === alert.wearerId
        ? {
            ...circle,
            activeAlerts: mergeActiveAlert(circle.activeAlerts, alert),
          }
        : circle,
    ),
  );
  invalidateAlertQueries(queryClient, alert.wearerId);
}

export function useAlertEvents(): void {
  const queryClient = useQueryClient();
  const { notifications } = usePlatform();
  const invalidateDetails = ({ wearerId }: { wearerId: string }) =>
    void queryClient.invalidateQueries({
      queryKey: getCircleKey(wearerId, 'alerts', 'detail'),
    });

  useRealtimeEvent('alert:new', alert => applyAlertChange(queryClient, alert));
  useRealtimeEvent('alert:update', alert =>
    applyAlertChange(queryClient, alert),
  );
  useRealtimeEvent('alert:timeline', invalidateDetails);
  // An unresolved alert shows the newest position.
  useRealtimeEvent('fix:new', invalidateDetails);

  // A socket that died silently is replaced only after two missed heartbeats.
  useEffect(
    () =>
      notifications.addReceiveListener(({ wearerId, alertId }) => {
        if (alertId && typeof wearerId === 'string') {
          invalidateAlertQueries(queryClient, wearerId);
        }
      }),
    [notifications, queryClient],
  );
}
