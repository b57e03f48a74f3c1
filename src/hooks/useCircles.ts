import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../contexts/ServicesContext';
import type { Schemas } from '../services/api/types';
import { purgeRevokedData } from '../services/cache/purgeRevokedData';
import { CIRCLES_KEY, getCircleKey } from '../services/cache/queryKeys';
import { useRealtimeEvent } from './useRealtime';

/** The user's circles with their rights and unresolved alerts, open alerts first. */
export function useCircles() {
  const api = useApi();
  return useQuery({
    queryKey: CIRCLES_KEY,
    queryFn: async ({ client, signal }) => {
      const { items } = await api.get('/circles', { signal });
      const previousCircles =
        client.getQueryData<Schemas['Circle'][]>(CIRCLES_KEY);
      purgeRevokedData(client, previousCircles ?? [], items);
      return items;
    },
  });
}

/** Undefined while the list loads, and when the user is not a member. */
export function useCircle(wearerId: string): Schemas['Circle'] | undefined {
  return useCircles().data?.find(circle => circle.id === wearerId);
}

/** Returns a function that refetches the circles list and one circle's data. */
export function useRefreshCircle() {
  const queryClient = useQueryClient();
  return async (wearerId: string): Promise<void> => {
    // The list goes first, so that revoked data is purged and not requested.
    await queryClient.invalidateQueries({ queryKey: CIRCLES_KEY });
    await queryClient.invalidateQueries({ queryKey: getCircleKey(wearerId) });
  };
}

export function useCircleEvents(): void {
  const refreshCircle = useRefreshCircle();
  useRealtimeEvent(
    'circle:update',
    ({ wearerId }) => void refreshCircle(wearerId),
  );
}
