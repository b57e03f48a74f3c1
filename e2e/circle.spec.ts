import type { Page } from '@playwright/test';
import { submitSignIn } from './support/accountSteps';
import {
  fillWearer,
  openCircleMembers,
  openCirclesList,
  openWearerDetails,
  submitWatch,
} from './support/circleSteps';
import {
  advanceClock,
  createUnpairedWatch,
  postLocationRecord,
  postSosRecord,
} from './support/devServer';
import { API_URL } from './support/environment';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openTab,
  pressDialogButton,
  test,
} from './support/fixtures';
import {
  addTestMember,
  createTestCircle,
  createTestUser,
} from './support/testData';

const EMPTY_LIST_TEXT = 'Pair a watch or accept an invitation';

const readStorage = (page: Page) =>
  page.evaluate(() => JSON.stringify(localStorage));

test('acceptance check 2: pairing refuses an expired code, then makes the user an admin', async ({
  openApp,
}) => {
  const expiredWatch = await createUnpairedWatch();
  await advanceClock(11 * 60);
  const page = await openApp({ user: await createTestUser() });
  await getButton(page, 'Pair a watch').click();

  await submitWatch(page, expiredWatch);
  await expect(getVisibleText(page, 'Code expired')).toBeVisible();

  await submitWatch(page, await createUnpairedWatch());
  await fillWearer(page);
  await getButton(page, 'Pair watch').click();

  await expect(getButton(page, 'Rose Whitfield, switch circle')).toBeVisible();
  await openCircleMembers(page);
  await expect(getButton(page, /Anna Whitfield \(you\).*Admin/)).toBeVisible();
});

test('acceptance check 9: turning off the location right hides it from the member at once', async ({
  openApp,
}) => {
  const circle = await createTestCircle();
  const member = await addTestMember(circle);
  await postLocationRecord(circle.imei);
  const memberPage = await openApp({ user: member });
  await openTab(memberPage, 'Location');
  await expect(getVisibleText(memberPage, /41\.87811/)).toBeVisible();
  await expect.poll(() => readStorage(memberPage)).toContain('41.87811');

  const adminPage = await openApp({ user: circle.admin });
  await openCircleMembers(adminPage);
  await getButton(adminPage, /Daniel Whitfield/).click();
  await adminPage.getByRole('switch', { name: 'See location' }).click();

  await expect(
    memberPage.getByRole('heading', { name: 'Not permitted' }),
  ).toBeVisible();
  await expect(memberPage.getByText(/41\.87811/)).toHaveCount(0);
  await expect.poll(() => readStorage(memberPage)).not.toContain('41.87811');
  await expect(
    member.api.get('/circles/{id}/location', { path: { id: circle.id } }),
  ).rejects.toMatchObject({ status: 403 });
});

test('an invited person joins by link and is counted as reachable', async ({
  openApp,
}) => {
  const circle = await createTestCircle();
  const adminPage = await openApp({ user: circle.admin });
  await openCircleMembers(adminPage);
  await getButton(adminPage, 'Invite someone').click();
  await getField(adminPage, 'Their email').fill(' Lee@Example.COM ');
  await getButton(adminPage, 'Send invitation').click();
  const code = (await adminPage.getByTestId('invite-code').innerText()).replace(
    ' ',
    '',
  );
  await getButton(adminPage, 'Done').click();

  const user = await createTestUser({ name: 'Lee Park' });
  const page = await openApp({
    user,
    permission: 'undetermined',
    link: `kinbell://join/${code}`,
  });
  await expect(getVisibleText(page, 'You’re invited')).toBeVisible();
  await getButton(page, 'Join circle').click();
  await expect(
    getVisibleText(adminPage, '1 of 2 can get alerts'),
  ).toBeVisible();

  await getButton(page, 'Allow notifications').click();
  await pressDialogButton(page, 'Allow');
  await expect(
    getVisibleText(adminPage, '2 of 2 can get alerts'),
  ).toBeVisible();
});

test('a removed member loses the circle and its stored data without a reload', async ({
  openApp,
}) => {
  const circle = await createTestCircle();
  const member = await addTestMember(circle);
  const page = await openApp({ user: member });
  await openWearerDetails(page);
  await expect.poll(() => readStorage(page)).toContain('Rose Whitfield');

  await circle.admin.api.delete('/circles/{id}/members/{userId}', {
    path: { id: circle.id, userId: member.id },
  });

  await expect(getVisibleText(page, EMPTY_LIST_TEXT)).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain('Rose Whitfield');
});

test('the last admin hands over the role and then leaves', async ({
  openApp,
}) => {
  const circle = await createTestCircle();
  await addTestMember(circle);
  const page = await openApp({ user: circle.admin });
  await openCircleMembers(page);
  await getButton(page, /Daniel Whitfield/).click();
  await page.getByRole('radio', { name: 'Admin' }).click();
  await pressDialogButton(page, 'Make admin');
  await getButton(page, 'Back').click();

  await getButton(page, /\(you\)/).click();
  await getButton(page, 'Leave circle').click();
  await pressDialogButton(page, 'Leave');

  await expect(getVisibleText(page, EMPTY_LIST_TEXT)).toBeVisible();
});

test('a replacement watch raises alerts in the same circle', async ({
  openApp,
}) => {
  const circle = await createTestCircle();
  const page = await openApp({ user: circle.admin });
  await openWearerDetails(page);
  await getButton(page, 'Disconnect the watch').click();
  await pressDialogButton(page, 'Disconnect');
  await expect(getVisibleText(page, 'Rose can’t send alerts')).toBeVisible();

  const watch = await createUnpairedWatch();
  await getButton(page, 'Pair a watch').click();
  await submitWatch(page, watch, 'Pair this watch');
  await expect(getVisibleText(page, /^IMEI/)).toBeVisible();
  await postSosRecord(watch.imei);

  await expect(getButton(page, /Emergency: Rose/)).toBeVisible();
});

test('a tapped alert opens after a refused session is signed in again', async ({
  openApp,
}) => {
  const circle = await createTestCircle();
  const page = await openApp({ user: circle.admin, showsPushes: true });
  await expect(getVisibleText(page, 'No open alerts')).toBeVisible();
  await postSosRecord(circle.imei);
  await expect(
    getVisibleText(page, 'Nobody is handling this yet.'),
  ).toBeVisible();
  const refuseOnce = (path: string, code: string) =>
    page.route(
      `${API_URL}${path}`,
      route => route.fulfill({ status: 401, json: { code, message: code } }),
      { times: 1 },
    );
  await refuseOnce('/alerts/*', 'unauthorized');
  await refuseOnce('/auth/refresh', 'invalid_refresh_token');

  await getButton(page, /^Notification: /).click();
  await submitSignIn(page, circle.admin);

  await expect(getButton(page, /^I.m handling this$/)).toBeVisible();
});

test('the selected wearer survives a restart without the server', async ({
  openApp,
}) => {
  const { admin } = await createTestCircle();
  await createTestCircle({ admin, name: 'Walter Reed' });
  const page = await openApp({ user: admin });
  await openCirclesList(page);
  await getButton(page, /Walter Reed/).click();
  await expect(getButton(page, /^Circle members/)).toBeVisible();
  await expect
    .poll(async () => (await readStorage(page)).match(/unreadMessageCount/g))
    .toHaveLength(2);

  await page.route(`${API_URL}/**`, route => route.abort());
  await page.reload();

  await expect(getButton(page, 'Walter Reed, switch circle')).toBeVisible();
  await expect(getVisibleText(page, /You’re offline. Updated/)).toBeVisible();
});
