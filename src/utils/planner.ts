import { isBefore } from 'date-fns';

import type { IconName } from '../components/Icon';
import type { Schemas } from '../services/api/types';

// These limits repeat those of the server.
export const MIN_PLANNER_DATE = '2020-01-01';
export const MAX_PLANNER_DATE = '2099-12-31';

export const TASK_CATEGORIES = {
  water: { label: 'Water', icon: 'water-outline' },
  medication: { label: 'Medication', icon: 'pill' },
  walk: { label: 'Walk', icon: 'walk' },
  other: { label: 'Other', icon: 'dots-horizontal' },
} satisfies Record<Schemas['TaskCategory'], { label: string; icon: IconName }>;

/** Indexed by the weekday number of a repeat rule. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

export type DisplayStatus = Schemas['OccurrenceStatus'] | 'unknown';

/**
 * A pending occurrence is `unknown` from its missed time on: only the server
 * can tell whether the watch has confirmed it since the last response.
 */
export function getDisplayStatus(
  { status, missedAt }: Schemas['Occurrence'],
  now: Date,
): DisplayStatus {
  return status === 'pending' && !isBefore(now, missedAt) ? 'unknown' : status;
}

/** Edits and deletions leave an occurrence that is due or done as it is. */
export function isOccurrenceEditable(
  { status, dueAt }: Schemas['Occurrence'],
  now: Date,
): boolean {
  return status === 'pending' && isBefore(now, dueAt);
}

export function formatRepeat(repeat: Schemas['Repeat']): string {
  if (repeat === 'none') return 'Once';
  if (repeat === 'daily' || repeat.length === WEEKDAY_NAMES.length)
    return 'Every day';
  if (repeat.join() === '1,2,3,4,5') return 'Mon to Fri';
  return WEEKDAY_NAMES.filter((_, weekday) => repeat.includes(weekday))
    .map(name => name.slice(0, 3))
    .join(', ');
}
