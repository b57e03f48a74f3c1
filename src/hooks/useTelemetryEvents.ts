import { useQueryClient } from '@tanstack/react-query';
import { getCircleKey } from '../services/cache/queryKeys';
import { useRealtimeEvent } from './useRealtime';

export function useTelemetryEvents(): void {
  const queryClient = useQueryClient();
  useRealtimeEvent('vitals:new', ({ wearerId }) => {
    void queryClient.invalidateQueries({
      queryKey: getCircleKey(wearerId, 'vitals'),
    });
  });
}
