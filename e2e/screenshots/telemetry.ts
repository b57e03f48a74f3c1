import type { Page } from '@playwright/test';
import { subMinutes } from 'date-fns';

import {
  captureLoadingAndError,
  captureScreen,
  captureWhenVisible,
  holdRequests,
} from '../support/captureScreen';
import { openVitals } from '../support/circleSteps';
import {
  advanceClock,
  getServerTime,
  postLocationRecord,
  postVitalsRecord,
} from '../support/devServer';
import { expect, getButton, openTab, test } from '../support/fixtures';
import {
  addTestMember,
  createTestCircle,
  disconnectWatch,
  updateCircle,
  updateMember,
  type TestCircle,
} from '../support/testData';

const MINUTES_PER_DAY = 1440;
const CHARGE_MINUTES = 150;

/** A week of half-hourly reports with a charge each day and two outages. */
async function postBatteryHistory({ imei }: TestCircle) {
  const now = await getServerTime();
  for (let age = 7 * MINUTES_PER_DAY; age >= 0; age -= 30) {
    const isInOutage = (age > 960 && age < 1110) || (age > 5000 && age < 5600);
    if (isInOutage) continue;
    const cycleMinute = (8 * MINUTES_PER_DAY + 480 - age) % MINUTES_PER_DAY;
    const charging = cycleMinute < CHARGE_MINUTES;
    const batteryPct = charging
      ? 28 + (72 * cycleMinute) / CHARGE_MINUTES
      : 100 - (cycleMinute - CHARGE_MINUTES) / 18;
    await postVitalsRecord(imei, {
      batteryPct: Math.round(batteryPct),
      charging,
      at: subMinutes(now, age + 2),
    });
  }
}

/** Makes an open page refetch, and so follow the advanced clock. */
async function advanceClockAndRefresh(circle: TestCircle, seconds: number) {
  await advanceClock(seconds);
  await updateCircle(circle, { birthYear: 1942 });
}

test('vitals', async ({ openApp }) => {
  const circle = await createTestCircle();
  const page = await openApp({ user: circle.admin });
  await openVitals(page);
  await captureWhenVisible(page, /^No reports in/, 'vitals-empty');

  await postBatteryHistory(circle);
  await captureWhenVisible(page, '82% battery', 'vitals');
  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(page.getByRole('img', { name: /last 7 days/ })).toBeVisible();
  await captureScreen(page, 'vitals-week');
  await page.getByRole('radio', { name: '24 hours' }).click();

  await page.context().setOffline(true);
  await captureWhenVisible(page, /^You’re offline/, 'vitals-phone-offline');
  await page.context().setOffline(false);

  await postVitalsRecord(circle.imei, { batteryPct: 12, wifi: false, bars: 1 });
  await captureWhenVisible(page, 'Battery is low', 'vitals-low');
  await advanceClockAndRefresh(circle, 3 * 3600);
  await captureWhenVisible(page, 'Offline', 'vitals-watch-offline');

  await disconnectWatch(circle);
  await captureWhenVisible(page, 'Pair a watch', 'vitals-no-watch');
});

test('location', async ({ openApp }) => {
  const circle = await createTestCircle();
  const page = await openApp({ user: circle.admin });
  await openTab(page, 'Location');
  await captureWhenVisible(page, 'Locate now', 'location-empty');

  await postLocationRecord(circle.imei);
  await captureWhenVisible(page, 'Located just now', 'location');

  await advanceClockAndRefresh(circle, 45 * 60);
  await captureWhenVisible(page, 'stale', 'location-stale');
  await getButton(page, 'Locate now').click();
  await captureWhenVisible(page, /^Waiting for the/, 'location-waiting');
  await advanceClockAndRefresh(circle, 91);
  await captureWhenVisible(page, /did not respond$/, 'location-no-response');

  await page.context().setOffline(true);
  await captureWhenVisible(page, /^You’re offline/, 'location-phone-offline');
  await page.context().setOffline(false);

  await updateCircle(circle, { watchRights: { shareLocation: false } });
  await captureWhenVisible(page, 'Open watch settings', 'location-sharing-off');
});

test('no map, and missing rights', async ({ openApp }) => {
  const circle = await createTestCircle();
  const member = await addTestMember(circle);
  await postLocationRecord(circle.imei, { source: 'wifi', accuracyM: 60 });
  const page = await openApp({ user: member, hasMap: false });
  await openTab(page, 'Location');
  await captureWhenVisible(page, 'Map unavailable', 'location-no-map');

  await updateMember(circle, member, {
    rights: { location: false, vitals: false },
  });
  await captureWhenVisible(page, /^Ask an admin of/, 'location-not-permitted');
  await openTab(page, 'Home');
  await openVitals(page);
  await captureWhenVisible(page, 'Watch vitals', 'vitals-not-permitted');
});

for (const [name, openScreen] of [
  ['vitals', openVitals],
  ['location', (page: Page) => openTab(page, 'Location')],
] as const) {
  test(`${name} loading and error`, async ({ openApp }) => {
    const circle = await createTestCircle();
    const page = await openApp({ user: circle.admin });
    const failRequests = await holdRequests(page, `**/circles/*/${name}`);
    await openScreen(page);
    await captureLoadingAndError(page, name, failRequests);
  });
}
