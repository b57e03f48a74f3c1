import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { getAccountStorageKey } from '../accountStorage';

/** Android fails to read an AsyncStorage value over 2 MB. */
const MAX_PERSISTED_QUERY_COUNT = 100;

const getCacheKey = (userId: string) =>
  getAccountStorageKey(userId, 'queryCache');

/** A failed refetch keeps its data, so the status is not consulted. */
function shouldDehydrateQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.persist !== false;
}

function keepFirstPage(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Record<string, unknown>;
  return Array.isArray(pages) && Array.isArray(pageParams)
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}

function serializeNewestQueries(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    .map(query => ({
      ...query,
      // Restored data is shown at once, and refetched whatever its age.
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** `isSignedIn` stops a throttled write from recreating a removed cache. */
export function createPersistOptions(
  userId: string,
  isSignedIn: () => boolean,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      key: getCacheKey(userId),
      serialize: serializeNewestQueries,
      storage: {
        getItem: key => AsyncStorage.getItem(key),
        setItem: async (key, value) =>
          isSignedIn() && AsyncStorage.setItem(key, value),
        removeItem: key => AsyncStorage.removeItem(key),
      },
    }),
    maxAge: Infinity,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery, serializeData: keepFirstPage },
  };
}

export function removePersistedCache(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getCacheKey(userId));
}
