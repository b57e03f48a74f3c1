import { useCircles } from '../../hooks/useCircles';
import { useIsOffline } from '../../hooks/useIsOffline';
import { toServerTime } from '../../services/serverClock';

/** A cached list older than this is not trusted while its refetch runs, as after a cold start. */
const MAX_UNCHECKED_AGE_MS = 60_000;

/** Whether the app knows that the circles' unresolved alerts are current. */
export type Freshness = 'current' | 'checking' | 'unreachable';

/** What a screen says in place of "No open alerts" while it cannot know. */
export const UNCHECKED_LABELS = {
  checking: 'Checking…',
  unreachable: 'Can’t check now',
};

export function useAlertsFreshness(now: Date): Freshness {
  const isOffline = useIsOffline();
  const { isError, isFetching, dataUpdatedAt } = useCircles();
  if (isOffline || isError) return 'unreachable';
  const ageMs = now.getTime() - toServerTime(dataUpdatedAt).getTime();
  return isFetching && ageMs > MAX_UNCHECKED_AGE_MS ? 'checking' : 'current';
}
