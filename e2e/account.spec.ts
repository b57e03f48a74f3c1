import {
  openProfileRow,
  submitNewPassword,
  submitSignIn,
  submitSignUp,
  waitForResetLink,
} from './support/accountSteps';
import { getPushes } from './support/devServer';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  pressDialogButton,
  test,
} from './support/fixtures';
import {
  addTestMember,
  createRandomEmail,
  createTestCircle,
  createTestUser,
  publicApi,
  TEST_PASSWORD,
  updateMember,
} from './support/testData';

const EMPTY_CIRCLES_TEXT = 'Pair a watch or accept an invitation';
const NEW_PASSWORD = 'a different passphrase';

test('acceptance check 1: Decline signs out, and Accept leads to the empty circles list', async ({
  openApp,
}) => {
  const credentials = { email: createRandomEmail(), password: TEST_PASSWORD };
  const page = await openApp();
  await submitSignUp(page, credentials);

  await getButton(page, 'Decline').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await page.reload();
  await submitSignIn(page, credentials);
  await getButton(page, 'Accept').click();

  await expect(getVisibleText(page, EMPTY_CIRCLES_TEXT)).toBeVisible();
});

test('acceptance check 12: an invalid phone number is not saved, and each keyboard shows Done', async ({
  openApp,
}) => {
  const user = await createTestUser();
  const page = await openApp({ user });
  await openProfileRow(page, /^Edit profile/);

  await getField(page, 'Phone number').fill('12345');
  await getButton(page, 'Save').click();

  await expect(
    getVisibleText(page, 'Enter a valid phone number'),
  ).toBeVisible();
  expect((await user.api.get('/me')).phone).toBe('+13125550142');
  for (const label of ['Name', 'Phone number']) {
    await expect(getField(page, label)).toHaveAttribute('enterkeyhint', 'done');
  }
});

test('a phone number of another country is saved in E.164 form', async ({
  openApp,
}) => {
  const user = await createTestUser();
  const page = await openApp({ user });
  await openProfileRow(page, /^Edit profile/);

  await getField(page, 'Phone number').fill('+44 20 7946 0958');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '+44 20 7946 0958')).toBeVisible();
  expect((await user.api.get('/me')).phone).toBe('+442079460958');
});

test('a reset link sets a new password once and signs out the other phone', async ({
  openApp,
  page: mailPage,
}) => {
  const user = await createTestUser();
  const otherPhone = await openApp({ user });
  const page = await openApp();
  await getField(page, 'Email').fill(user.email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send reset link').click();
  const link = await waitForResetLink(user.email);

  await mailPage.goto(link);
  await submitNewPassword(mailPage, NEW_PASSWORD);

  await expect(mailPage.getByText('Your password is changed')).toBeVisible();
  await expect(
    getVisibleText(otherPhone, 'You’ve been signed out'),
  ).toBeVisible();
  await mailPage.goto(link);
  await expect(mailPage.getByText('This link no longer works')).toBeVisible();
  await getButton(page, 'Back to sign in').click();
  await submitSignIn(page, { email: user.email, password: NEW_PASSWORD });
  await expect(getVisibleText(page, EMPTY_CIRCLES_TEXT)).toBeVisible();
});

test('a changed password keeps this phone signed in and works after sign-out', async ({
  openApp,
}) => {
  const user = await createTestUser();
  const page = await openApp({ user });
  await openProfileRow(page, 'Change password');
  await getField(page, 'Current password').fill(user.password);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();

  await page.getByRole('button', { name: 'Send me a test alert' }).click();
  await expect.poll(() => getPushes(user, 'alert_test')).toHaveLength(1);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await pressDialogButton(page, 'Sign out');
  await submitSignIn(page, { email: user.email, password: NEW_PASSWORD });
  await expect(getVisibleText(page, EMPTY_CIRCLES_TEXT)).toBeVisible();
});

test('a notification preference is stored on the server', async ({
  openApp,
}) => {
  const user = await createTestUser();
  const page = await openApp({ user });
  await getButton(page, 'Profile').click();

  await page.getByRole('switch', { name: 'Low battery' }).click();

  await expect
    .poll(async () => (await user.api.get('/me')).notificationPreferences)
    .toMatchObject({ lowBattery: false, messages: true });
});

test('the only admin can delete their account after handing over the circle', async ({
  openApp,
}) => {
  const circle = await createTestCircle();
  const { admin } = circle;
  const member = await addTestMember(circle);
  const page = await openApp({ user: admin });
  await openProfileRow(page, 'Delete account');
  await getButton(page, 'Choose a new admin for Rose').click();
  await expect(getVisibleText(page, member.name)).toBeVisible();
  await updateMember(circle, member, { role: 'admin' });
  await getButton(page, 'Back').click();

  await getField(page, 'Password').fill(admin.password);
  await getButton(page, 'Delete my account').click();
  await pressDialogButton(page, 'Delete');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(
    publicApi.post('/auth/login', {
      body: { email: admin.email, password: admin.password },
    }),
  ).rejects.toMatchObject({ code: 'invalid_credentials' });
});

test('the FAQ is searchable and readable offline', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser() });
  await openProfileRow(page, 'FAQ');
  await getField(page, 'Search').fill('do not disturb');
  await page.context().setOffline(true);

  await getButton(page, /Do Not Disturb\?$/).click();

  await expect(page.getByText(/^Only if your phone allows it/)).toBeVisible();
  await expect(getButton(page, 'Who sees what?')).toBeHidden();
});
