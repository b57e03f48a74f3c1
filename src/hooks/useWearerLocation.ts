import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useApi } from '../contexts/ServicesContext';
import { getErrorCode } from '../services/api/ApiError';
import type { Schemas } from '../services/api/types';
import { getCircleKey } from '../services/cache/queryKeys';
import { useRealtime } from './useRealtime';

export function useWearerLocation({ id, rights }: Schemas['Circle']) {
  const api = useApi();
  return useQuery({
    queryKey: getCircleKey(id, 'location'),
    queryFn: ({ signal }) =>
      api.get('/circles/{id}/location', { path: { id }, signal }),
    enabled: rights.location,
  });
}

/** Asks the watch for a fix. The mutation stays pending until the location query has the request. */
export function useRequestLocation(wearerId: string) {
  const realtime = useRealtime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      try {
        await realtime.sendRequest({
          type: 'locate:request',
          id: randomUUID(),
          payload: { wearerId },
        });
      } catch (error) {
        // Another member asked first, and the answer to that request serves both.
        if (getErrorCode(error) !== 'rate_limited') throw error;
      }
      await queryClient.invalidateQueries({
        queryKey: getCircleKey(wearerId, 'location'),
      });
    },
  });
}
