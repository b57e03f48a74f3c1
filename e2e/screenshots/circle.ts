import type { Page } from '@playwright/test';
import { EventEmitter, once } from 'node:events';
import { captureScreen } from '../support/captureScreen';
import {
  fillWearer,
  openCircleMembers,
  openCirclesList,
  openWearerDetails,
  submitWatch,
} from '../support/circleSteps';
import {
  advanceClock,
  createUnpairedWatch,
  postSosRecord,
} from '../support/devServer';
import { API_URL } from '../support/environment';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  pressDialogButton,
  test,
} from '../support/fixtures';
import {
  addTestMember,
  createTestCircle,
  createTestUser,
  registerTestDevice,
} from '../support/testData';

const LONG_NAME = 'Wilhelmina Featherstonehaugh-Cholmondley';

async function captureWithText(
  page: Page,
  name: string,
  text: string | RegExp,
) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

test('first run', async ({ openApp }) => {
  const expiredWatch = await createUnpairedWatch();
  await advanceClock(11 * 60);
  const page = await openApp({
    user: await createTestUser(),
    permission: 'undetermined',
  });
  await captureWithText(
    page,
    'circles-empty',
    'Pair a watch or accept an invitation',
  );

  await getButton(page, 'Pair a watch').click();
  await captureWithText(page, 'pair-watch', 'Step 1 of 2');
  await submitWatch(page, expiredWatch);
  await captureWithText(page, 'pair-watch-error', 'Code expired');

  await submitWatch(page, await createUnpairedWatch());
  await getButton(page, 'Pair watch').click();
  await captureWithText(page, 'pair-wearer-invalid', 'Enter a name');
  await fillWearer(page);
  await getButton(page, /^Time zone/).click();
  await captureWithText(page, 'pair-time-zone', 'City or country');
  await getButton(page, 'Close').click();

  await getButton(page, 'Pair watch').click();
  await captureWithText(
    page,
    'notifications-request',
    'Know when Rose needs you',
  );
  await getButton(page, 'Allow notifications').click();
  await pressDialogButton(page, 'Don’t allow');
  await captureWithText(page, 'notifications-denied', 'Open settings');
  await getButton(page, 'Open settings').click();
  await pressDialogButton(page, 'Allow');
  await captureWithText(page, 'notifications-granted', 'Notifications are on');
});

test('circles list', async ({ openApp }) => {
  const { admin } = await createTestCircle();
  const { imei } = await createTestCircle({ admin, name: LONG_NAME });
  const page = await openApp({ user: admin });
  await openCirclesList(page);
  await postSosRecord(imei);
  await captureWithText(page, 'circles-list', 'Emergency');

  const invitedPage = await openApp({
    user: await createTestUser(),
    link: 'kinbell://join/K7QM2XPD',
  });
  await expect(getVisibleText(invitedPage, 'You’re invited')).toBeVisible();
  await getButton(invitedPage, 'Join circle').click();
  await captureWithText(
    invitedPage,
    'circles-link-invalid',
    /This code isn’t valid/,
  );
});

test('members and invites', async ({ openApp }) => {
  const circle = await createTestCircle();
  const { api } = circle.admin;
  const createInvite = (target: string) =>
    api.post('/circles/{id}/invites', {
      path: { id: circle.id },
      body: { target },
    });
  await createInvite('+13125550123');
  await advanceClock(8 * 24 * 60 * 60);
  await api.delete('/invites/{id}', {
    path: { id: (await createInvite('old.address@example.com')).id },
  });
  await createInvite('lee@example.com');
  await registerTestDevice(
    await addTestMember(circle, {
      name: 'Priya Nair',
      rights: { location: false },
    }),
  );
  await registerTestDevice(await addTestMember(circle, { name: LONG_NAME }), {
    canBypassMute: false,
  });
  await registerTestDevice(
    await addTestMember(circle, { name: 'Sam Okafor' }),
    { notificationsEnabled: false },
  );
  const page = await openApp({ user: circle.admin });

  await openCircleMembers(page);
  await captureWithText(page, 'members', 'lee@example.com');
  await getButton(page, /Emergency info/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'members-invites');
  await getButton(page, /lee@example.com/).click();
  await captureWithText(page, 'members-invite-sheet', 'Send again');
  await getButton(page, 'Close').click();

  for (const [name, memberName] of [
    ['rights', /Priya Nair/],
    ['rights-unreachable', /Wilhelmina/],
    ['rights-last-admin', /\(you\)/],
  ] as const) {
    await getButton(page, memberName).click();
    await captureWithText(page, name, 'Member rights');
    await getButton(page, 'Back').click();
  }

  await getButton(page, 'Invite someone').click();
  await getField(page, 'Their email').fill('morgan@example.com');
  await captureScreen(page, 'invite');
  await getButton(page, 'Send invitation').click();
  await captureWithText(page, 'invite-sent', 'Invitation sent');
  await getButton(page, 'Done').click();

  await page.context().setOffline(true);
  await captureWithText(page, 'members-offline', /You’re offline/);
});

test('members while loading, failing and not permitted', async ({
  openApp,
}) => {
  const circle = await createTestCircle();
  const member = await addTestMember(circle);
  const page = await openApp({ user: circle.admin });
  const failure = new EventEmitter();
  const failureSignal = once(failure, 'start');
  await page.route(`${API_URL}/circles/*/members`, async route => {
    await failureSignal;
    await route.fulfill({
      response: await route.fetch(),
      status: 500,
      json: { code: 'internal_error', message: '' },
    });
  });

  await openCircleMembers(page);
  await captureScreen(page, 'members-loading');
  failure.emit('start');
  await captureWithText(page, 'members-error', 'That didn’t load');

  const setRole = (userId: string, role: 'admin' | 'member') =>
    circle.admin.api.patch('/circles/{id}/members/{userId}', {
      path: { id: circle.id, userId },
      body: { role },
    });
  await setRole(member.id, 'admin');
  await setRole(circle.admin.id, 'member');
  await captureWithText(page, 'members-not-permitted', 'Not permitted');
});

test('wearer details and emergency info', async ({ openApp }) => {
  const circle = await createTestCircle();
  const page = await openApp({ user: circle.admin });
  await openWearerDetails(page);
  await captureWithText(page, 'wearer', 'Born in 1941');
  await getButton(page, 'Delete circle').scrollIntoViewIfNeeded();
  await captureScreen(page, 'wearer-watch');

  await getButton(page, 'Edit details').click();
  await captureWithText(page, 'wearer-edit', 'Birth year');
  await getButton(page, 'Close').click();
  await getButton(page, 'Replace the watch').click();
  await captureWithText(page, 'wearer-replace-watch', 'Pair this watch');
  await getButton(page, 'Back').click();

  await getButton(page, /Emergency info/).click();
  await captureWithText(page, 'emergency-empty', 'Nothing here yet');
  await getButton(page, 'Add emergency info').click();
  await getField(page, 'Home address').fill(
    '418 Alder Street, Apt 2B\nChicago, IL 60614',
  );
  await getField(page, 'Door or key-safe code').fill('Key safe 4821');
  await getField(page, 'Conditions').fill('Type 2 diabetes, hard of hearing');
  await getField(page, 'Medicines').fill(
    'Metformin 500 mg twice a day, warfarin 3 mg',
  );
  await captureScreen(page, 'emergency-edit');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Emergency info saved.')).toBeVisible();
  await expect(getVisibleText(page, 'Emergency info saved.')).toBeHidden();
  await captureWithText(page, 'emergency', 'Key safe 4821');

  const memberPage = await openApp({ user: await addTestMember(circle) });
  await openWearerDetails(memberPage);
  await captureWithText(memberPage, 'wearer-as-member', 'Born in 1941');
  await getButton(memberPage, /Emergency info/).click();
  await captureWithText(
    memberPage,
    'emergency-as-member',
    'Shown only during an alert',
  );
});
