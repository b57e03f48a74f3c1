import type { Page } from '@playwright/test';

import {
  getPushes,
  postLocationRecord,
  postSosRecord,
  postVitalsRecord,
} from './support/devServer';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openTab,
  test,
} from './support/fixtures';
import { addTestMember, createTestCircle } from './support/testData';

const ACKNOWLEDGE_LABEL = 'I’m handling this';

const getAlertCard = (page: Page) => page.getByTestId('active-alert-card');

test('acceptance check 8: both members are notified of an SOS, and the second sees who is handling it', async ({
  openApp,
}) => {
  const circle = await createTestCircle();
  const member = await addTestMember(circle);
  const adminPage = await openApp({ user: circle.admin });
  const memberPage = await openApp({ user: member });
  await expect(getVisibleText(memberPage, 'No open alerts')).toBeVisible();

  await postSosRecord(circle.imei);

  for (const user of [circle.admin, member]) {
    await expect.poll(() => getPushes(user, 'alert_new')).toHaveLength(1);
  }
  for (const page of [adminPage, memberPage]) {
    await expect(getAlertCard(page)).toContainText('Emergency: Rose');
    await getButton(page, 'Open alert').click();
    await expect(getButton(page, ACKNOWLEDGE_LABEL)).toBeEnabled();
  }

  await getButton(adminPage, ACKNOWLEDGE_LABEL).click();

  await expect(
    adminPage.getByRole('heading', { name: 'You’re handling this' }),
  ).toBeVisible();
  await expect(
    memberPage.getByRole('heading', { name: 'Anna is handling this' }),
  ).toBeVisible();
  await expect(getButton(memberPage, ACKNOWLEDGE_LABEL)).toBeDisabled();
});

test('a tapped push leads to acknowledging and resolving the alert', async ({
  openApp,
}) => {
  const circle = await createTestCircle();
  await postVitalsRecord(circle.imei, { batteryPct: 78 });
  await postLocationRecord(circle.imei);
  const page = await openApp({ user: circle.admin, showsPushes: true });
  await expect(getVisibleText(page, 'No open alerts')).toBeVisible();

  await postSosRecord(circle.imei);
  await getButton(page, /^Notification: /).click();
  await getButton(page, ACKNOWLEDGE_LABEL).click();
  await expect(getVisibleText(page, /Battery 78%$/)).toBeVisible();
  await expect(getVisibleText(page, '41.87811, -87.62980')).toBeVisible();
  await expect(getButton(page, 'I need backup')).toBeVisible();

  await getButton(page, 'Mark resolved').click();
  await page.getByRole('radio', { name: 'Rose got help' }).click();
  await getField(page, 'Note for the circle (optional)').fill(
    'Slipped in the kitchen. Not hurt.',
  );
  await getButton(page.getByRole('dialog'), 'Mark resolved').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(
    getVisibleText(page, 'Slipped in the kitchen. Not hurt.'),
  ).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'No open alerts')).toBeVisible();
  await expect(
    getButton(page, 'Last alert: Today. Resolved by you'),
  ).toBeVisible();
});

test('an alert in another circle is visible from any screen', async ({
  openApp,
}) => {
  const firstCircle = await createTestCircle();
  const page = await openApp({ user: firstCircle.admin });
  await openTab(page, 'Alerts');
  await expect(getVisibleText(page, 'No alerts yet')).toBeVisible();
  const secondCircle = await createTestCircle({
    admin: firstCircle.admin,
    name: 'Walter Okafor',
  });

  await postSosRecord(secondCircle.imei, { kind: 'help' });
  await page.getByTestId('open-alert-banner').click();

  await expect(
    page.getByRole('heading', { name: 'Walter asked for help' }),
  ).toBeVisible();
  await expect(page.getByTestId('open-alert-banner')).toBeHidden();
});

test('repeated presses are handled and resolved together', async ({
  openApp,
}) => {
  const circle = await createTestCircle();
  await postSosRecord(circle.imei, { kind: 'help' });
  await postSosRecord(circle.imei);
  const page = await openApp({ user: circle.admin });

  await getButton(page, 'Open alert').click();
  await getButton(page, 'Handle both').click();
  await expect(getButton(page, 'I need backup')).toBeVisible();
  await getButton(page, 'Mark resolved').click();
  await page
    .getByRole('switch', { name: 'Also resolve 1 other alert' })
    .click();
  await getButton(page.getByRole('dialog'), 'Mark resolved').click();
  await expect(getButton(page, 'Share as text')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, 'No open alerts')).toBeVisible();
});

test('a tapped push is not hidden by an open sheet', async ({ openApp }) => {
  const circle = await createTestCircle();
  const page = await openApp({ user: circle.admin, showsPushes: true });
  await openTab(page, 'Planner');
  await getButton(page, 'Choose a date').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await postSosRecord(circle.imei);
  // A phone draws its notifications above the sheet; the preview draws them under it.
  await getButton(page, /^Notification: /).dispatchEvent('click');

  await expect(getButton(page, ACKNOWLEDGE_LABEL)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
