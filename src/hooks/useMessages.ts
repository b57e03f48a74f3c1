import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useApi } from '../contexts/ServicesContext';
import type { Schemas } from '../services/api/types';
import { getCircleKey } from '../services/cache/queryKeys';

function flattenPages({ pages }: InfiniteData<Schemas['MessagePage']>) {
  return pages.flatMap(page => page.items);
}

/** The loaded part of the thread, newest first. The next page holds older messages. */
export function useMessages(circle: Schemas['Circle']) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: getCircleKey(circle.id, 'messages'),
    queryFn: ({ pageParam, signal }) =>
      api.get('/circles/{id}/messages', {
        path: { id: circle.id },
        query: { cursor: pageParam || undefined },
        signal,
      }),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    enabled: circle.rights.message,
  });
}

/** The mutation marks the thread as read up to a message id. */
export function useMarkMessagesRead(wearerId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (messageId: string) =>
      api.post('/circles/{id}/messages/read', {
        path: { id: wearerId },
        body: { messageId },
      }),
    onSuccess: () =>
      queryClient.invalidateQueries({
        queryKey: getCircleKey(wearerId, 'summary'),
      }),
  });
}
