import {
  addMinutes,
  differenceInCalendarDays,
  differenceInSeconds,
  format,
  isSameYear,
} from 'date-fns';
import {
  secondsInDay,
  secondsInHour,
  secondsInMinute,
} from 'date-fns/constants';
import { getCalendars } from 'expo-localization';

import { formatCount } from './text';

/** A Date, an RFC 3339 string or epoch milliseconds. */
type Instant = Date | string | number;

export function is24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? false;
}

/** Returns "9:40 AM" or "09:40", following the phone's setting. */
export function formatClockTime(instant: Instant): string {
  return format(instant, is24HourClock() ? 'HH:mm' : 'h:mm a');
}

/** Formats a wall-clock "HH:mm" that belongs to no time zone. */
export function formatWallClockTime(time: string): string {
  // A date with no clock change in any zone, so every wall-clock time exists on it.
  return formatClockTime(new Date(`2001-01-10T${time}:00`));
}

/** Returns "Dec 28", with the year when it is not that of `now`. */
export function formatDate(instant: Instant, now: Instant): string {
  return format(instant, isSameYear(instant, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** Returns "Today", "Yesterday" or the date. */
export function formatDay(instant: Instant, now: Instant): string {
  const dayCount = differenceInCalendarDays(now, instant);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return formatDate(instant, now);
}

/** Returns "Today, 9:40 AM" or "Dec 28, 7:05 AM". */
export function formatDayAndTime(instant: Instant, now: Instant): string {
  return `${formatDay(instant, now)}, ${formatClockTime(instant)}`;
}

/** Returns "November 2026". */
export function formatMonth(instant: Instant): string {
  return format(instant, 'MMMM yyyy');
}

/** Returns the largest whole unit: "48 sec", "12 min", "19 h" or "3 days". */
export function formatDuration(seconds: number): string {
  if (seconds < secondsInMinute)
    return `${Math.max(0, Math.floor(seconds))} sec`;
  if (seconds < secondsInHour)
    return `${Math.floor(seconds / secondsInMinute)} min`;
  if (seconds < 2 * secondsInDay)
    return `${Math.floor(seconds / secondsInHour)} h`;
  return formatCount(Math.floor(seconds / secondsInDay), 'day');
}

/** Returns "just now" under a minute, and for an instant after `now`; otherwise "12 min ago". */
export function formatRelativeTime(instant: Instant, now: Instant): string {
  const seconds = differenceInSeconds(now, instant);
  return seconds < secondsInMinute
    ? 'just now'
    : `${formatDuration(seconds)} ago`;
}

/** Returns "0:42" or "12:05", for a timer or an audio clip. */
export function formatTimer(seconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(seconds));
  const remainder = String(wholeSeconds % secondsInMinute).padStart(2, '0');
  return `${Math.floor(wholeSeconds / secondsInMinute)}:${remainder}`;
}

/** Returns the city of an IANA zone: "New York" for "America/New_York". */
export function formatTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns the clock time of `instant` in a zone that is `utcOffsetMinutes` ahead of UTC. */
export function formatClockTimeAtOffset(
  instant: Instant,
  utcOffsetMinutes: number,
): string {
  return formatWallClockTime(
    addMinutes(instant, utcOffsetMinutes).toISOString().slice(11, 16),
  );
}
