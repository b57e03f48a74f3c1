import { openVitals } from './support/circleSteps';
import {
  getPushes,
  postLocationRecord,
  postVitalsRecord,
} from './support/devServer';
import {
  expect,
  getButton,
  getVisibleText,
  openTab,
  test,
} from './support/fixtures';
import { addTestMember, createTestCircle } from './support/testData';

test('acceptance check 6: a GPS fix shows as a pin, and Directions opens the map app', async ({
  openApp,
}) => {
  const circle = await createTestCircle();
  const page = await openApp({ user: circle.admin });
  await openTab(page, 'Location');
  await expect(
    page.getByRole('heading', { name: 'No location yet' }),
  ).toBeVisible();

  await postLocationRecord(circle.imei);

  await expect(
    page.getByRole('img', { name: /^Satellite map with the position of Rose/ }),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Located just now')).toBeVisible();
  await expect(getVisibleText(page, 'Within 12 m')).toBeVisible();

  // The URL is recorded in place of opening it, so the test needs no network.
  await page.evaluate(() => {
    window.open = url => {
      document.body.dataset.openedUrl = String(url);
      return null;
    };
  });
  await getButton(page, 'Directions').click();
  await expect(page.locator('body')).toHaveAttribute(
    'data-opened-url',
    /destination=41\.87811,-87\.6298$/,
  );
});

test('acceptance check 7: a low battery shows on Vitals and is pushed once', async ({
  openApp,
}) => {
  const circle = await createTestCircle();
  const page = await openApp({ user: circle.admin });
  await openVitals(page);
  await expect(getVisibleText(page, 'No report yet')).toBeVisible();
  const getLowBatteryPushes = () => getPushes(circle.admin, 'battery_low');

  await postVitalsRecord(circle.imei, { batteryPct: 14 });
  await expect(getVisibleText(page, '14% battery')).toBeVisible();
  await expect.poll(getLowBatteryPushes).toHaveLength(1);

  await postVitalsRecord(circle.imei, { batteryPct: 13 });
  await expect(getVisibleText(page, '13% battery')).toBeVisible();
  expect(await getLowBatteryPushes()).toHaveLength(1);
});

test('two members share one Locate now request', async ({ openApp }) => {
  const circle = await createTestCircle();
  await postLocationRecord(circle.imei);
  const adminPage = await openApp({ user: circle.admin });
  const pages = [
    adminPage,
    await openApp({ user: await addTestMember(circle) }),
  ];
  await Promise.all(pages.map(page => openTab(page, 'Location')));

  await getButton(adminPage, 'Locate now').click();
  for (const page of pages) {
    await expect(getVisibleText(page, 'Waiting for the watch…')).toBeVisible();
    await expect(getButton(page, /^Locate now, available in/)).toBeDisabled();
  }

  await postLocationRecord(circle.imei, { lat: 41.9 });
  for (const page of pages) {
    await expect(getVisibleText(page, '41.90000, -87.62980')).toBeVisible();
    await expect(getVisibleText(page, 'Waiting for the watch…')).toBeHidden();
  }
});
