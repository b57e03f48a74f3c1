import { useQuery } from '@tanstack/react-query';

import { useApi } from '../contexts/ServicesContext';
import type { Schemas } from '../services/api/types';
import { getCircleKey } from '../services/cache/queryKeys';

/**
 * One part of everything that Home shows. All callers share one request, and each
 * re-renders only when the part that its `select` returns has changed.
 */
export function useCircleSummary<Part>(
  wearerId: string,
  select: (summary: Schemas['CircleSummary']) => Part,
) {
  const api = useApi();
  return useQuery({
    queryKey: getCircleKey(wearerId, 'summary'),
    queryFn: ({ signal }) =>
      api.get('/circles/{id}/summary', { path: { id: wearerId }, signal }),
    select,
  });
}
