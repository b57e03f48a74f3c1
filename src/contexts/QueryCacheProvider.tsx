import { QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useSession } from '../hooks/useSession';
import { createPersistOptions } from '../services/cache/cachePersistence';
import { createQueryClient } from '../services/cache/queryClient';
import { subscribeToResync } from '../services/cache/subscribeToResync';
import { useServices } from './ServicesContext';

/** Gives each account its own cache. A change of account remounts `children`. */
export function QueryCacheProvider({ children }: PropsWithChildren) {
  const { isRestoring, user } = useSession();
  return isRestoring ? null : (
    <AccountCache key={user?.id} userId={user?.id}>
      {children}
    </AccountCache>
  );
}

function AccountCache({
  userId,
  children,
}: PropsWithChildren<{ userId?: string }>) {
  const { session } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(
    () =>
      userId &&
      createPersistOptions(
        userId,
        () => session.getState().user?.id === userId,
      ),
  );

  useEffect(
    () => subscribeToResync(() => void queryClient.invalidateQueries()),
    [queryClient],
  );

  if (!persistOptions) {
    return (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    );
  }
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
    >
      <AfterRestore>{children}</AfterRestore>
    </PersistQueryClientProvider>
  );
}

function AfterRestore({ children }: PropsWithChildren) {
  return useIsRestoring() ? null : children;
}
