import { useQueryClient } from '@tanstack/react-query';
import { getCircleKey } from '../services/cache/queryKeys';
import { useRealtimeEvent } from './useRealtime';

export function useMessageEvents(): void {
  const queryClient = useQueryClient();
  useRealtimeEvent('message:new', ({ wearerId }) => {
    void queryClient.invalidateQueries({
      queryKey: getCircleKey(wearerId, 'messages'),
    });
  });
}
