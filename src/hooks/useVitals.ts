import { useQuery } from '@tanstack/react-query';

import { useApi } from '../contexts/ServicesContext';
import type { Schemas } from '../services/api/types';
import { getCircleKey } from '../services/cache/queryKeys';

// Records of other types move the last report time without a vitals event.
export const VITALS_REFETCH_INTERVAL_MS = 60_000;

export function useVitals({ id, rights }: Schemas['Circle']) {
  const api = useApi();
  return useQuery({
    queryKey: getCircleKey(id, 'vitals', 'current'),
    queryFn: ({ signal }) =>
      api.get('/circles/{id}/vitals', { path: { id }, signal }),
    enabled: rights.vitals,
    refetchInterval: VITALS_REFETCH_INTERVAL_MS,
  });
}

export function useBatteryHistory(id: string, range: Schemas['HistoryRange']) {
  const api = useApi();
  return useQuery({
    queryKey: getCircleKey(id, 'vitals', 'history', range),
    queryFn: ({ signal }) =>
      api.get('/circles/{id}/vitals/history', {
        path: { id },
        query: { range },
        signal,
      }),
    refetchInterval: 5 * VITALS_REFETCH_INTERVAL_MS,
  });
}
