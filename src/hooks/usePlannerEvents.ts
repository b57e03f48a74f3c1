import { useQueryClient } from '@tanstack/react-query';
import { getCircleKey } from '../services/cache/queryKeys';
import { useRealtimeEvent } from './useRealtime';

export function usePlannerEvents(): void {
  const queryClient = useQueryClient();
  useRealtimeEvent('task:update', ({ wearerId }) => {
    void queryClient.invalidateQueries({
      queryKey: getCircleKey(wearerId, 'planner'),
    });
  });
}
