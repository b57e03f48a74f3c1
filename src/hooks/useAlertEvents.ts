import { useQueryClient, type QueryClient } from '@tanstack/react-query';

import type { Schemas } from '../services/api/types';
import { CIRCLES_KEY, getCircleKey } from '../services/cache/queryKeys';
import { mergeActiveAlert } from '../utils/alerts';
import { useRealtimeEvent } from './useRealtime';

export function invalidateAlertQueries(
  queryClient: QueryClient,
  wearerId: string,
): void {
  const queryKeys = [
    CIRCLES_KEY,
    getCircleKey(wearerId, 'alerts'),
    getCircleKey(wearerId, 'summary'),
    // The door code is served only during an unresolved alert.
    getCircleKey(wearerId, 'emergencyInfo'),
  ];
  queryKeys.forEach(
    queryKey => void queryClient.invalidateQueries({ queryKey }),
  );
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
}
