import { useQueryClient } from '@tanstack/react-query';
import { getCircleKey } from '../services/cache/queryKeys';
import {
  cacheMessage,
  cacheStatusChange,
} from '../services/messages/threadCache';
import { useRealtimeEvent } from './useRealtime';

export function useMessageEvents(): void {
  const queryClient = useQueryClient();
  const refreshSummary = (wearerId: string) =>
    void queryClient.invalidateQueries({
      queryKey: getCircleKey(wearerId, 'summary'),
    });

  useRealtimeEvent('message:new', message => {
    cacheMessage(queryClient, message);
    refreshSummary(message.wearerId);
  });
  useRealtimeEvent('message:status', change => {
    cacheStatusChange(queryClient, change);
    refreshSummary(change.wearerId);
  });
}
