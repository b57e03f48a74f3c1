import { postLocationRecord, postVitalsRecord } from './support/devServer';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  test,
} from './support/fixtures';
import { sendMessage } from './support/messageSteps';
import { createTestCircle } from './support/testData';

test('the tiles follow the watch without a reload', async ({ openApp }) => {
  const circle = await createTestCircle();
  const page = await openApp({ user: circle.admin });
  await expect(getVisibleText(page, 'No report yet')).toBeVisible();

  await postVitalsRecord(circle.imei, { batteryPct: 14, bars: 2 });
  await postLocationRecord(circle.imei);

  await expect(
    getButton(page, 'Battery and signal: 14%. Low · 2 of 4 bars'),
  ).toBeVisible();
  await expect(
    getButton(page, 'Location: Just now. GPS · within 12 m'),
  ).toBeVisible();
});

test('a message queued offline shows on its tile', async ({ openApp }) => {
  const circle = await createTestCircle();
  const page = await openApp({ user: circle.admin });
  await getButton(page, /^Latest message/).click();
  await expect(getField(page, 'Message')).toBeEditable();
  await page.context().setOffline(true);

  await sendMessage(page, 'See you tonight');
  await getButton(page, 'Back').click();

  await expect(
    getButton(page, 'Latest message: See you tonight. Waiting to send'),
  ).toBeVisible();
});
