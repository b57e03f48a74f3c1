import { getCalendars } from 'expo-localization';

import {
  formatClockTime,
  formatDayAndTime,
  formatRelativeTime,
  formatTimer,
  formatTimeZoneCity,
  formatWallClockTime,
} from './time';

jest.mock('expo-localization');

const now = new Date(2027, 0, 10, 9, 41);

function setUses24HourClock(uses24hourClock: boolean) {
  jest
    .mocked(getCalendars)
    .mockReturnValue([
      { uses24hourClock, calendar: null, firstWeekday: null, timeZone: null },
    ]);
}

beforeEach(() => setUses24HourClock(false));

test.each([
  [-90, 'just now'],
  [59, 'just now'],
  [60, '1 min ago'],
  [3_599, '59 min ago'],
  [3_600, '1 h ago'],
  [172_799, '47 h ago'],
  [172_800, '2 days ago'],
])(
  'formatRelativeTime formats an age of %d seconds as "%s"',
  (ageSec, expected) => {
    expect(formatRelativeTime(now.getTime() - ageSec * 1000, now)).toBe(
      expected,
    );
  },
);

test.each([
  [false, '6:05 PM'],
  [true, '18:05'],
])('clock times follow uses24hourClock=%s', (uses24HourClock, expected) => {
  setUses24HourClock(uses24HourClock);
  expect(formatClockTime(new Date(2027, 0, 10, 18, 5))).toBe(expected);
  expect(formatWallClockTime('18:05')).toBe(expected);
});

test.each([
  [new Date(2027, 0, 10, 0, 1), 'Today, 12:01 AM'],
  [new Date(2027, 0, 9, 23, 59), 'Yesterday, 11:59 PM'],
  [new Date(2027, 0, 4, 18, 12), 'Jan 4, 6:12 PM'],
  [new Date(2026, 11, 28, 7, 5), 'Dec 28, 2026, 7:05 AM'],
])('formatDayAndTime formats %s as "%s"', (instant, expected) => {
  expect(formatDayAndTime(instant, now)).toBe(expected);
});

test.each([
  [-3, '0:00'],
  [9.8, '0:09'],
  [725, '12:05'],
])('formatTimer formats %d seconds as %s', (seconds, expected) => {
  expect(formatTimer(seconds)).toBe(expected);
});

test('formatTimeZoneCity returns the last segment with spaces', () => {
  expect(formatTimeZoneCity('America/Argentina/Buenos_Aires')).toBe(
    'Buenos Aires',
  );
});
