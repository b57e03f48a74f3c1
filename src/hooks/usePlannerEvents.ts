import { useQueryClient } from '@tanstack/react-query';

import { invalidatePlannerDays } from './usePlanner';
import { useRealtimeEvent } from './useRealtime';

export function usePlannerEvents(): void {
  const queryClient = useQueryClient();
  useRealtimeEvent('task:update', ({ wearerId }) =>
    invalidatePlannerDays(queryClient, wearerId),
  );
}
