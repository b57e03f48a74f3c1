import {
  captureLoadingAndError,
  captureScreen,
  captureWhenVisible,
  holdRequests,
} from '../support/captureScreen';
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
  LONG_MEMBER_NAME,
  LONG_WEARER_NAME,
  registerTestDevice,
  updateMember,
} from '../support/testData';

test('first run', async ({ openApp }) => {
  const expiredWatch = await createUnpairedWatch();
  await advanceClock(11 * 60);
  const page = await openApp({
    user: await createTestUser(),
    permission: 'undetermined',
  });
  await captureWhenVisible(
    page,
    'Pair a watch or accept an invitation',
    'circles-empty',
  );

  await getButton(page, 'Pair a watch').click();
  await captureWhenVisible(page, 'Step 1 of 2', 'pair-watch');
  await submitWatch(page, expiredWatch);
  await captureWhenVisible(page, 'Code expired', 'pair-watch-error');

  await submitWatch(page, await createUnpairedWatch());
  await getButton(page, 'Pair watch').click();
  await captureWhenVisible(page, 'Enter a name', 'pair-wearer-invalid');
  await fillWearer(page);
  await getButton(page, /^Time zone/).click();
  await captureWhenVisible(page, 'City or country', 'pair-time-zone');
  await getButton(page, 'Close').click();

  await getButton(page, 'Pair watch').click();
  await captureWhenVisible(
    page,
    'Know when Rose needs you',
    'notifications-request',
  );
  await getButton(page, 'Allow notifications').click();
  await pressDialogButton(page, 'Don’t allow');
  await captureWhenVisible(page, 'Open settings', 'notifications-denied');
  await getButton(page, 'Open settings').click();
  await pressDialogButton(page, 'Allow');
  await captureWhenVisible(
    page,
    'Notifications are on',
    'notifications-granted',
  );
});

test('circles list', async ({ openApp }) => {
  const { admin } = await createTestCircle();
  const { imei } = await createTestCircle({ admin, name: LONG_WEARER_NAME });
  const page = await openApp({ user: admin });
  await openCirclesList(page);
  await postSosRecord(imei);
  await captureWhenVisible(page, 'Emergency', 'circles-list');

  const invitedPage = await openApp({
    user: await createTestUser(),
    link: 'kinbell://join/K7QM2XPD',
  });
  await expect(getVisibleText(invitedPage, 'You’re invited')).toBeVisible();
  await getButton(invitedPage, 'Join circle').click();
  await captureWhenVisible(
    invitedPage,
    /This code isn’t valid/,
    'circles-link-invalid',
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
  await registerTestDevice(
    await addTestMember(circle, { name: LONG_MEMBER_NAME }),
    {
      canBypassMute: false,
    },
  );
  await registerTestDevice(
    await addTestMember(circle, { name: 'Sam Okafor' }),
    { notificationsEnabled: false },
  );
  const page = await openApp({ user: circle.admin });

  await openCircleMembers(page);
  await captureWhenVisible(page, 'lee@example.com', 'members');
  await getButton(page, /Emergency info/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'members-invites');
  await getButton(page, /lee@example.com/).click();
  await captureWhenVisible(page, 'Send again', 'members-invite-sheet');
  await getButton(page, 'Close').click();

  for (const [name, memberName] of [
    ['rights', /Priya Nair/],
    ['rights-unreachable', /Bartholomew/],
    ['rights-last-admin', /\(you\)/],
  ] as const) {
    await getButton(page, memberName).click();
    await captureWhenVisible(page, 'Member rights', name);
    await getButton(page, 'Back').click();
  }

  await getButton(page, 'Invite someone').click();
  await getField(page, 'Their email').fill('morgan@example.com');
  await captureScreen(page, 'invite');
  await getButton(page, 'Send invitation').click();
  await captureWhenVisible(page, 'Invitation sent', 'invite-sent');
  await getButton(page, 'Done').click();

  await page.context().setOffline(true);
  await captureWhenVisible(page, /You’re offline/, 'members-offline');
});

test('members while loading, failing and not permitted', async ({
  openApp,
}) => {
  const circle = await createTestCircle();
  const member = await addTestMember(circle);
  const page = await openApp({ user: circle.admin });
  const failRequests = await holdRequests(page, `${API_URL}/circles/*/members`);

  await openCircleMembers(page);
  await captureLoadingAndError(page, 'members', failRequests);

  await updateMember(circle, member, { role: 'admin' });
  await updateMember(circle, circle.admin, { role: 'member' });
  await captureWhenVisible(page, 'Not permitted', 'members-not-permitted');
});

test('wearer details and emergency info', async ({ openApp }) => {
  const circle = await createTestCircle();
  const page = await openApp({ user: circle.admin });
  await openWearerDetails(page);
  await captureWhenVisible(page, 'Born in 1941', 'wearer');
  await getButton(page, 'Delete circle').scrollIntoViewIfNeeded();
  await captureScreen(page, 'wearer-watch');

  await getButton(page, 'Edit details').click();
  await captureWhenVisible(page, 'Birth year', 'wearer-edit');
  await getButton(page, 'Close').click();
  await getButton(page, 'Replace the watch').click();
  await captureWhenVisible(page, 'Pair this watch', 'wearer-replace-watch');
  await getButton(page, 'Back').click();

  await getButton(page, /Emergency info/).click();
  await captureWhenVisible(page, 'Nothing here yet', 'emergency-empty');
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
  await captureWhenVisible(page, 'Key safe 4821', 'emergency');

  const memberPage = await openApp({ user: await addTestMember(circle) });
  await openWearerDetails(memberPage);
  await captureWhenVisible(memberPage, 'Born in 1941', 'wearer-as-member');
  await getButton(memberPage, /Emergency info/).click();
  await captureWhenVisible(
    memberPage,
    'Shown only during an alert',
    'emergency-as-member',
  );
});
