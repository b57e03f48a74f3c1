export const CIRCLES_KEY = ['circles'] as const;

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
): readonly unknown[] {
  return ['circle', wearerId, ...parts];
}
