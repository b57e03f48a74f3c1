import { useQueryClient } from '@tanstack/react-query';

import { invalidateCircleAreas } from '../services/cache/invalidateCircleAreas';
import { useRealtimeEvent } from './useRealtime';

/** Refetches what a watch record or a locate request has changed. */
export function useTelemetryEvents(): void {
  const queryClient = useQueryClient();

  useRealtimeEvent('vitals:new', ({ wearerId }) =>
    invalidateCircleAreas(queryClient, wearerId, ['vitals', 'summary']),
  );
  // A fix also moves the last report time.
  useRealtimeEvent('fix:new', ({ wearerId }) =>
    invalidateCircleAreas(queryClient, wearerId, [
      'location',
      'vitals',
      'summary',
    ]),
  );
  useRealtimeEvent('locate:update', ({ wearerId }) =>
    invalidateCircleAreas(queryClient, wearerId, ['location']),
  );
  // The coordinates of an SOS are stored as a fix.
  useRealtimeEvent('alert:new', ({ wearerId }) =>
    invalidateCircleAreas(queryClient, wearerId, ['location', 'vitals']),
  );
}
