import type { QueryKey } from '@tanstack/react-query';

export const CIRCLES_KEY = ['circles'] as const;

/** Prefix of every key from `getCircleKey`. */
export const CIRCLE_DATA_KEY = ['circle'] as const;

export type CircleArea =
  | 'summary'
  | 'alerts'
  | 'location'
  | 'vitals'
  | 'messages'
  | 'planner'
  | 'members'
  | 'invites'
  | 'emergencyInfo';

/**
 * Key of data that belongs to one circle. Everything under such a key is
 * purged when the user loses a right or the membership.
 */
export function getCircleKey(
  wearerId: string,
  ...parts: [] | [CircleArea, ...unknown[]]
): QueryKey {
  return [...CIRCLE_DATA_KEY, wearerId, ...parts];
}

export function isCircleKey([prefix]: QueryKey): boolean {
  return prefix === CIRCLE_DATA_KEY[0];
}

/** Matches `area` in any circle. */
export function isInCircleArea(queryKey: QueryKey, area: CircleArea): boolean {
  return isCircleKey(queryKey) && queryKey[2] === area;
}
