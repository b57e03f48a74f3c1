import {
  onlineManager,
  QueryCache,
  type QueryClient,
} from '@tanstack/react-query';
import { getErrorCode, getErrorStatus } from '../api/ApiError';
import { EventSafeQueryClient } from './EventSafeQueryClient';
import { CIRCLES_KEY, isCircleKey } from './queryKeys';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;
const ERROR_REFETCH_INTERVAL_MS = 15_000;

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: false` keeps a query's data off the disk. */
    queryMeta: { persist?: boolean };
  }
}

/** A refusal would only be repeated, and an offline query is refetched on reconnect. */
function isRetryable(error: Error | null): boolean {
  return (
    error !== null &&
    (getErrorStatus(error) ?? 500) >= 500 &&
    onlineManager.isOnline()
  );
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new EventSafeQueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        const code = getErrorCode(error);
        if (code !== 'not_permitted' && code !== 'not_found') {
          return;
        }
        query.setState({ data: undefined, dataUpdatedAt: 0 });
        if (isCircleKey(query.queryKey)) {
          void queryClient.invalidateQueries({ queryKey: CIRCLES_KEY });
        }
      },
    }),
    defaultOptions: {
      queries: {
        // A request is always tried: the online state can be wrong in an emergency.
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && isRetryable(error),
        refetchInterval: ({ state }) =>
          isRetryable(state.error) && ERROR_REFETCH_INTERVAL_MS,
        // `subscribeToResync` also covers queries that are not mounted.
        refetchOnWindowFocus: false,
      },
      // The default mode would queue offline writes and replay them later.
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  return queryClient;
}
