import {
  InfiniteQueryObserver,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { buildMessage } from '../../../dev/testing/messageFixtures';
import type { Schemas } from '../api/types';
import { createQueryClient } from '../cache/queryClient';
import { getCircleKey } from '../cache/queryKeys';
import { cacheMessage, cacheStatusChange } from './threadCache';

type Page = Schemas['MessagePage'];

const queryKey = getCircleKey('wearer-rose', 'messages');
const buildAtHour = (hour: number) =>
  buildMessage({ id: `${hour}`, createdAt: `2027-01-10T${hour}:00:00Z` });

function createClient(...pages: Page[]): QueryClient {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, { pages, pageParams: [''] });
  return queryClient;
}

function getMessages(queryClient: QueryClient) {
  return queryClient
    .getQueryData<InfiniteData<Page>>(queryKey)
    ?.pages.flatMap(page => page.items);
}

const getIds = (queryClient: QueryClient) =>
  getMessages(queryClient)?.map(({ id }) => id);

it('inserts each message once, by its time, into the loaded pages only', () => {
  const queryClient = createClient(
    { items: [buildAtHour(18)], nextCursor: 'second' },
    { items: [buildAtHour(16), buildAtHour(14)], nextCursor: 'third' },
  );

  [20, 15, 20, 10].forEach(hour =>
    cacheMessage(queryClient, buildAtHour(hour)),
  );

  expect(getIds(queryClient)).toEqual(['20', '18', '16', '15', '14']);
});

it('never moves a status backward', () => {
  const message = buildMessage();
  const queryClient = createClient({ items: [message], nextCursor: null });

  cacheStatusChange(queryClient, { ...message, status: 'acknowledged' });
  cacheStatusChange(queryClient, { ...message, status: 'delivered' });
  cacheMessage(queryClient, message);

  expect(getMessages(queryClient)?.[0]?.status).toBe('acknowledged');
});

it('keeps a thread invalid that missed earlier events', async () => {
  const queryClient = createClient({ items: [], nextCursor: null });
  await queryClient.invalidateQueries();

  cacheMessage(queryClient, buildMessage());

  await waitFor(() =>
    expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true),
  );
});

it('discards a response that was requested before the message arrived', async () => {
  const queryClient = createClient({ items: [], nextCursor: null });
  const responders: ((page: Page) => void)[] = [];
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey,
    queryFn: () => new Promise<Page>(resolve => responders.push(resolve)),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
  });
  const unsubscribe = observer.subscribe(jest.fn());
  void observer.refetch();
  await waitFor(() => expect(responders).toHaveLength(1));

  cacheMessage(queryClient, buildAtHour(12));
  responders[0]?.({ items: [], nextCursor: null });

  await waitFor(() => expect(responders).toHaveLength(2));
  expect(getIds(queryClient)).toEqual(['12']);
  unsubscribe();
});
