import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { isAfter } from 'date-fns';
import type { Schemas } from '../api/types';
import { getCircleKey } from '../cache/queryKeys';

type Message = Schemas['Message'];
type Pages = Schemas['MessagePage'][];

/** The direction in which a status moves. A failed message can still be delivered. */
const STATUS_ORDER: Schemas['MessageStatus'][] = [
  'queued',
  'sent',
  'failed',
  'delivered',
  'acknowledged',
];

function advanceStatus(
  pages: Pages,
  { id, status, acknowledgedAt }: Schemas['MessageStatusChange'],
): Pages {
  const isBehind = (message: Message) =>
    message.id === id &&
    STATUS_ORDER.indexOf(message.status) < STATUS_ORDER.indexOf(status);
  return pages.map(page => ({
    ...page,
    items: page.items.map(message =>
      isBehind(message) ? { ...message, status, acknowledgedAt } : message,
    ),
  }));
}

/** A late message that belongs to a page that is not loaded is left to that page. */
function insertMessage(pages: Pages, message: Message): Pages {
  if (pages.some(page => page.items.some(({ id }) => id === message.id))) {
    return advanceStatus(pages, message);
  }
  const isNewer = (other: Message) =>
    isAfter(other.createdAt, message.createdAt);
  const targetPage = pages.find(
    page => page.nextCursor === null || !page.items.every(isNewer),
  );
  return pages.map(page =>
    page === targetPage
      ? {
          ...page,
          items: [
            ...page.items.filter(isNewer),
            message,
            ...page.items.filter(other => !isNewer(other)),
          ],
        }
      : page,
  );
}

function updateThread(
  queryClient: QueryClient,
  wearerId: string,
  updatePages: (pages: Pages) => Pages,
): void {
  const queryKey = getCircleKey(wearerId, 'messages');
  const state = queryClient.getQueryState(queryKey);
  queryClient.setQueryData<InfiniteData<Schemas['MessagePage']>>(
    queryKey,
    thread => thread && { ...thread, pages: updatePages(thread.pages) },
    { updatedAt: state?.dataUpdatedAt },
  );
  // A response in flight can predate the change, and `setQueryData` clears an invalidation.
  if (state && (state.isInvalidated || state.fetchStatus !== 'idle')) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Adds `message` to its cached thread, unless it is there already. */
export function cacheMessage(queryClient: QueryClient, message: Message): void {
  updateThread(queryClient, message.wearerId, pages =>
    insertMessage(pages, message),
  );
}

export function cacheStatusChange(
  queryClient: QueryClient,
  change: Schemas['MessageStatusChange'],
): void {
  updateThread(queryClient, change.wearerId, pages =>
    advanceStatus(pages, change),
  );
}
