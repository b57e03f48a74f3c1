import { useQueryClient } from '@tanstack/react-query';
import { getCircleKey } from '../services/cache/queryKeys';
import { useRealtimeEvent } from './useRealtime';

export function useAlertEvents(): void {
  const queryClient = useQueryClient();
  useRealtimeEvent('alert:new', ({ wearerId }) => {
    void queryClient.invalidateQueries({
      queryKey: getCircleKey(wearerId, 'alerts'),
    });
  });
}
