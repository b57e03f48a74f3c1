import { useQueryClient } from '@tanstack/react-query';
import { invalidateCircleAreas } from '../services/cache/invalidateCircleAreas';
import {
  cacheMessage,
  cacheStatusChange,
} from '../services/messages/threadCache';
import { useRealtimeEvent } from './useRealtime';

export function useMessageEvents(): void {
  const queryClient = useQueryClient();

  useRealtimeEvent('message:new', message => {
    cacheMessage(queryClient, message);
    invalidateCircleAreas(queryClient, message.wearerId, ['summary']);
  });
  useRealtimeEvent('message:status', change => {
    cacheStatusChange(queryClient, change);
    invalidateCircleAreas(queryClient, change.wearerId, ['summary']);
  });
}
