import { onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { getErrorCode, getErrorStatus } from '../api/ApiError';
import { CIRCLES_KEY } from './queryKeys';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: false` keeps a query's data off the disk. */
    queryMeta: { persist?: boolean };
  }
}

function shouldRetry(failureCount: number, error: Error): boolean {
  const isRefused = (getErrorStatus(error) ?? 500) < 500;
  // An offline query is refetched on reconnect.
  return (
    !isRefused && onlineManager.isOnline() && failureCount < MAX_RETRY_COUNT
  );
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        const code = getErrorCode(error);
        if (code !== 'not_permitted' && code !== 'not_found') {
          return;
        }
        query.setState({ data: undefined, dataUpdatedAt: 0 });
        if (query.queryKey[0] === 'circle') {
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
        retry: shouldRetry,
        // `subscribeToResync` also covers queries that are not mounted.
        refetchOnWindowFocus: false,
      },
      // The default mode would queue offline writes and replay them later.
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  return queryClient;
}
