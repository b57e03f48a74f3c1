import { useQueryClient } from '@tanstack/react-query';

import { getCircleKey, type CircleArea } from '../services/cache/queryKeys';
import { useRealtimeEvent } from './useRealtime';

/** Refetches what a watch record or a locate request has changed. */
export function useTelemetryEvents(): void {
  const queryClient = useQueryClient();
  const invalidate = (wearerId: string, areas: CircleArea[]) =>
    areas.forEach(
      area =>
        void queryClient.invalidateQueries({
          queryKey: getCircleKey(wearerId, area),
        }),
    );

  useRealtimeEvent('vitals:new', ({ wearerId }) =>
    invalidate(wearerId, ['vitals', 'summary']),
  );
  // A fix also moves the last report time.
  useRealtimeEvent('fix:new', ({ wearerId }) =>
    invalidate(wearerId, ['location', 'vitals', 'summary']),
  );
  useRealtimeEvent('locate:update', ({ wearerId }) =>
    invalidate(wearerId, ['location']),
  );
  // The coordinates of an SOS are stored as a fix.
  useRealtimeEvent('alert:new', ({ wearerId }) =>
    invalidate(wearerId, ['location', 'vitals']),
  );
}
