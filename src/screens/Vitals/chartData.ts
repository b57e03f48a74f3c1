import {
  addHours,
  differenceInSeconds,
  eachDayOfInterval,
  eachHourOfInterval,
  format,
  isBefore,
} from 'date-fns';

import type { Schemas } from '../../services/api/types';
import { formatCount } from '../../utils/text';
import { formatDuration, is24HourClock } from '../../utils/time';

type History = Schemas['BatteryHistory'];
type Point = Schemas['BatteryPoint'];

export const RANGE_LABELS: Record<Schemas['HistoryRange'], string> = {
  '24h': '24 hours',
  '7d': '7 days',
};

const HOURS_PER_TICK = 6;

/** Maps an instant to 0 at the start of the history and 1 at its end. */
export function getTimeFraction(
  { from, to }: History,
  instant: string | Date,
): number {
  return differenceInSeconds(instant, from) / differenceInSeconds(to, from);
}

/** Splits the points wherever a gap lies between two of them. */
export function splitAtGaps({ points, gaps }: History): Point[][] {
  const segments = new Map<number, Point[]>();
  for (const point of points) {
    const gapCount = gaps.filter(gap => isBefore(gap.from, point.at)).length;
    const segment = segments.get(gapCount) ?? [];
    segment.push(point);
    segments.set(gapCount, segment);
  }
  return [...segments.values()];
}

/** Labels for every sixth hour, or for the middle of each day, in the phone's time zone. */
export function listTimeTicks(
  history: History,
  range: Schemas['HistoryRange'],
): { fraction: number; label: string }[] {
  const interval = { start: history.from, end: history.to };
  const isDayRange = range === '24h';
  const instants = isDayRange
    ? eachHourOfInterval(interval).filter(
        hour => hour.getHours() % HOURS_PER_TICK === 0,
      )
    : eachDayOfInterval(interval).map(day => addHours(day, 12));
  const hourPattern = is24HourClock() ? 'HH:mm' : 'h a';
  return instants
    .map(instant => ({
      fraction: getTimeFraction(history, instant),
      label: format(instant, isDayRange ? hourPattern : 'EEE'),
    }))
    .filter(({ fraction }) => fraction >= 0 && fraction < 1);
}

/** The chart as a sentence for screen readers. `history` must have a point. */
export function summarizeHistory(
  { points, chargingPeriods, gaps }: History,
  range: Schemas['HistoryRange'],
): string {
  const levels = points.map(point => point.batteryPct);
  const gapSeconds = gaps.reduce(
    (sum, gap) => sum + differenceInSeconds(gap.to, gap.from),
    0,
  );
  return [
    `Battery in the last ${RANGE_LABELS[range]}: from ${levels[0]}% to ${levels.at(-1)}%, lowest ${Math.min(...levels)}%.`,
    chargingPeriods.length > 0
      ? `Charged ${formatCount(chargingPeriods.length, 'time')}.`
      : 'No charging reported.',
    gaps.length > 0 && `No reports for ${formatDuration(gapSeconds)} in total.`,
  ]
    .filter(Boolean)
    .join(' ');
}
