import { addHours } from 'date-fns';

import type { Schemas } from '../../services/api/types';
import { listTimeTicks, splitAtGaps, summarizeHistory } from './chartData';

// Local time, because the ticks follow the phone's time zone.
const START = new Date(2027, 0, 9, 9);
const getTime = (hours: number) => addHours(START, hours).toISOString();
const buildPeriod = (fromHour: number, toHour: number) => ({
  from: getTime(fromHour),
  to: getTime(toHour),
});

const HISTORY: Schemas['BatteryHistory'] = {
  ...buildPeriod(0, 24),
  points: [
    { at: getTime(2), batteryPct: 60 },
    { at: getTime(3), batteryPct: 55 },
    { at: getTime(7), batteryPct: 20 },
    { at: getTime(23), batteryPct: 90 },
    { at: getTime(24), batteryPct: 88 },
  ],
  gaps: [buildPeriod(0, 2), buildPeriod(3, 7), buildPeriod(7, 22)],
  chargingPeriods: [buildPeriod(22, 23)],
};

test('no line crosses a gap', () => {
  const levels = splitAtGaps(HISTORY).map(segment =>
    segment.map(point => point.batteryPct),
  );

  expect(levels).toEqual([[60, 55], [20], [90, 88]]);
});

test('a day has a tick at every sixth hour', () => {
  expect(listTimeTicks(HISTORY, '24h')).toEqual([
    { fraction: 0.125, label: '12 PM' },
    { fraction: 0.375, label: '6 PM' },
    { fraction: 0.625, label: '12 AM' },
    { fraction: 0.875, label: '6 AM' },
  ]);
});

test('a week has a tick for each day whose noon it includes', () => {
  const ticks = listTimeTicks({ ...HISTORY, to: getTime(7 * 24) }, '7d');

  expect(ticks.map(tick => tick.label).join(' ')).toBe(
    'Sat Sun Mon Tue Wed Thu Fri',
  );
});

test('the summary names the levels, the charges and the time without reports', () => {
  expect(summarizeHistory(HISTORY, '24h')).toBe(
    'Battery in the last 24 hours: from 60% to 88%, lowest 20%. Charged 1 time. No reports for 21 h in total.',
  );
});
