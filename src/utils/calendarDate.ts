import {
  addDays,
  addMinutes,
  differenceInCalendarDays,
  format,
} from 'date-fns';

import { formatCount } from './text';

// A calendar date is a "YYYY-MM-DD" string that belongs to no time zone.

/** Noon exists on every date, whatever clock changes the phone's zone has. */
function parseCalendarDate(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

/** Returns the date of `instant` in a zone that is `utcOffsetMinutes` ahead of UTC. */
export function getDateAtOffset(
  instant: Date,
  utcOffsetMinutes: number,
): string {
  return addMinutes(instant, utcOffsetMinutes).toISOString().slice(0, 10);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return format(addDays(parseCalendarDate(date), dayCount), 'yyyy-MM-dd');
}

/** Negative when `date` is before `baseDate`. */
export function countDaysFrom(baseDate: string, date: string): number {
  return differenceInCalendarDays(
    parseCalendarDate(date),
    parseCalendarDate(baseDate),
  );
}

export function getWeekday(date: string): number {
  return parseCalendarDate(date).getDay();
}

/** Formats `date` with a date-fns pattern. */
export function formatCalendarDate(date: string, pattern: string): string {
  return format(parseCalendarDate(date), pattern);
}

function hasSameYear(date: string, otherDate: string): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

/** Returns "Sunday, January 10", with the year when it is not that of `today`. */
export function formatFullDate(date: string, today: string): string {
  return formatCalendarDate(
    date,
    hasSameYear(date, today) ? 'EEEE, MMMM d' : 'EEE, MMM d, yyyy',
  );
}

/** Returns "Jan 10", with the year when it is not that of `today`. */
export function formatShortDate(date: string, today: string): string {
  return formatCalendarDate(
    date,
    hasSameYear(date, today) ? 'MMM d' : 'MMM d, yyyy',
  );
}

/** Returns "Today", "Tomorrow", "Yesterday", "In 3 days" or "3 days ago". */
export function formatRelativeDate(date: string, today: string): string {
  const dayCount = countDaysFrom(today, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount === -1) return 'Yesterday';
  const distance = formatCount(Math.abs(dayCount), 'day');
  return dayCount > 0 ? `In ${distance}` : `${distance} ago`;
}
