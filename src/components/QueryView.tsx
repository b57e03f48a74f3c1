import type { ReactNode } from 'react';

import { useIsOffline } from '../hooks/useIsOffline';
import { getErrorStatus } from '../services/api/ApiError';
import { getErrorMessage } from '../services/api/errorMessages';
import { OfflineBar } from './OfflineBar';
import { SkeletonGroup, SkeletonRows } from './Skeleton';
import { ErrorState, NotPermittedState } from './StateViews';

/** The part of a React Query result, plain or infinite, that selects the state. */
interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  dataUpdatedAt: number;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Skeletons in the final layout. */
  skeleton?: ReactNode;
  /** False shows "Not permitted" without waiting for the server's 403. */
  isPermitted?: boolean;
  notPermittedMessage?: string;
  /** False leaves the OfflineBar to a screen that positions it itself. */
  hasOfflineBar?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders one of: not permitted, content (cached content too), offline, error or loading. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows />,
  isPermitted = true,
  notPermittedMessage,
  hasOfflineBar = true,
  children,
}: QueryViewProps<Data>) {
  const isOffline = useIsOffline();
  const retryQuery = () => void query.refetch();

  if (!isPermitted || getErrorStatus(query.error) === 403) {
    return <NotPermittedState message={notPermittedMessage} />;
  }
  if (query.data !== undefined) {
    return (
      <>
        {hasOfflineBar && (
          <OfflineBar
            updatedAt={query.dataUpdatedAt}
            hasRefreshFailed={Boolean(query.error)}
          />
        )}
        {children(query.data)}
      </>
    );
  }
  if (isOffline) {
    return (
      <ErrorState
        icon="cloud-off-outline"
        title="You’re offline"
        message="This will load as soon as Kinbell can connect."
        onRetry={retryQuery}
      />
    );
  }
  if (query.error) {
    return (
      <ErrorState
        message={getErrorMessage(query.error)}
        onRetry={retryQuery}
        isRetrying={query.isFetching}
      />
    );
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
