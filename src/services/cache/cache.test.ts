import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { ALL_RIGHTS, buildCircle } from '../../../dev/testing/fixtures';
import { ApiError } from '../api/ApiError';
import type { Schemas } from '../api/types';
import { createPersistOptions } from './cachePersistence';
import { purgeRevokedData } from './purgeRevokedData';
import { createQueryClient } from './queryClient';
import { getCircleKey } from './queryKeys';

const SUMMARY_KEY = getCircleKey('wearer-rose', 'summary');
const SUMMARY = { fix: { lat: 41.87811 } };

let queryClient: QueryClient;

beforeEach(async () => {
  await AsyncStorage.clear();
  queryClient = createQueryClient();
  queryClient.setQueryData(SUMMARY_KEY, SUMMARY);
});

/** Saves the cache as Anna, and returns what `userId` has after a restart. */
async function restartAs(
  userId: string,
  { isSignedIn = true } = {},
): Promise<QueryClient> {
  await persistQueryClientSave({
    queryClient,
    ...createPersistOptions('user-anna', () => isSignedIn),
  });
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...createPersistOptions(userId, () => true),
  });
  return restoredClient;
}

async function failSummaryRefetch(
  code: ApiError['code'],
  status?: number,
): Promise<void> {
  const error = new ApiError({ code, message: code }, status);
  await queryClient.prefetchQuery({
    queryKey: SUMMARY_KEY,
    queryFn: () => Promise.reject(error),
    staleTime: 0,
  });
}

describe('persistence', () => {
  it('restores data as due for a refetch', async () => {
    expect(
      (await restartAs('user-anna')).getQueryState(SUMMARY_KEY),
    ).toMatchObject({ data: SUMMARY, isInvalidated: true });
  });

  it('keeps data whose last refetch failed', async () => {
    await failSummaryRefetch('network_error');

    expect(
      (await restartAs('user-anna')).getQueryState(SUMMARY_KEY),
    ).toMatchObject({ data: SUMMARY, error: null });
  });

  it('gives another account nothing', async () => {
    expect(
      (await restartAs('user-daniel')).getQueryData(SUMMARY_KEY),
    ).toBeUndefined();
  });

  it('writes nothing after a sign-out', async () => {
    await restartAs('user-anna', { isSignedIn: false });

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('skips a query that opts out', async () => {
    await queryClient.prefetchQuery({
      queryKey: ['secret'],
      queryFn: () => '4821',
      meta: { persist: false },
    });

    expect(
      (await restartAs('user-anna')).getQueryData(['secret']),
    ).toBeUndefined();
  });

  it('keeps only the first page of a list', async () => {
    queryClient.setQueryData(['list'], {
      pages: ['first', 'second'],
      pageParams: [null, 'cursor'],
    });

    expect((await restartAs('user-anna')).getQueryData(['list'])).toEqual({
      pages: ['first'],
      pageParams: [null],
    });
  });

  it.each([
    ['not_permitted', 403],
    ['not_found', 404],
  ] as const)('drops data that is refused with %s', async (code, status) => {
    await failSummaryRefetch(code, status);

    expect(queryClient.getQueryData(SUMMARY_KEY)).toBeUndefined();
    expect(
      (await restartAs('user-anna')).getQueryData(SUMMARY_KEY),
    ).toBeUndefined();
  });
});

describe('purgeRevokedData', () => {
  it.each<[string, Schemas['Circle'][]]>([
    ['a right', [buildCircle({ rights: { ...ALL_RIGHTS, location: false } })]],
    ['the admin role', [buildCircle({ role: 'member' })]],
    [
      'location sharing',
      [
        buildCircle({
          watchRights: {
            receiveMessages: true,
            sendAudio: true,
            shareLocation: false,
          },
        }),
      ],
    ],
    ['the membership', []],
  ])(
    'drops the data of a circle, on disk too, when %s is lost',
    async (_loss, circles) => {
      purgeRevokedData(queryClient, [buildCircle()], circles);

      expect(queryClient.getQueryData(SUMMARY_KEY)).toBeUndefined();
      expect(
        (await restartAs('user-anna')).getQueryData(SUMMARY_KEY),
      ).toBeUndefined();
    },
  );

  it('keeps the data when a right is gained', () => {
    purgeRevokedData(
      queryClient,
      [buildCircle({ rights: { ...ALL_RIGHTS, planEdit: false } })],
      [buildCircle()],
    );

    expect(queryClient.getQueryData(SUMMARY_KEY)).toEqual(SUMMARY);
  });

  it('keeps the data when another circle is lost', () => {
    purgeRevokedData(
      queryClient,
      [buildCircle(), buildCircle({ id: 'wearer-walter' })],
      [buildCircle()],
    );

    expect(queryClient.getQueryData(SUMMARY_KEY)).toEqual(SUMMARY);
  });
});
