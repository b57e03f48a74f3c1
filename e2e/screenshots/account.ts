import {
  openProfileRow,
  submitNewPassword,
  submitSignIn,
  waitForResetLink,
} from '../support/accountSteps';
import {
  captureLoadingAndError,
  captureScreen,
  captureWhenVisible,
  holdRequests,
} from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { getButton, getField, test } from '../support/fixtures';
import {
  createTestCircle,
  createTestUser,
  LONG_MEMBER_NAME,
  publicApi,
} from '../support/testData';

test('sign in, sign up and forgot password', async ({ openApp }) => {
  const user = await createTestUser();
  const page = await openApp();
  await captureWhenVisible(page, 'Kinbell', 'sign-in');
  await submitSignIn(page, { email: user.email, password: 'wrong password' });
  await captureWhenVisible(page, /isn’t right/, 'sign-in-refused');

  await getButton(page, 'Forgot password?').click();
  await captureWhenVisible(page, 'Send reset link', 'forgot-password');
  await getButton(page, 'Send reset link').click();
  await captureWhenVisible(page, 'Check your email', 'forgot-password-sent');
  await getButton(page, 'Back to sign in').click();

  await getButton(page, 'Create an account').click();
  await captureWhenVisible(page, 'Create account', 'sign-up');
  await getButton(page, 'Create account').click();
  await captureWhenVisible(page, 'Enter a name', 'sign-up-invalid');
  await page.context().setOffline(true);
  await captureWhenVisible(page, /You’re offline/, 'sign-up-offline');
});

test('terms dialog', async ({ openApp }) => {
  const user = await createTestUser({ acceptsTerms: false });
  const page = await openApp({ user });
  await captureWhenVisible(page, 'Accept', 'terms');
  await getButton(page, 'Delete my account instead').click();
  await captureWhenVisible(page, 'Alerts stop', 'terms-delete-account');

  const failingPage = await openApp({
    user,
    prepare: target =>
      target.route(`${API_URL}/terms`, route =>
        route.fulfill({ status: 500, json: { code: 'internal_error' } }),
      ),
  });
  await captureWhenVisible(failingPage, 'Retry', 'terms-error');
});

test('profile', async ({ openApp }) => {
  const circle = await createTestCircle();
  const page = await openApp({ user: circle.admin, permission: 'silent' });
  const goBack = (label = 'Back') => getButton(page, label).click();
  const openRow = (name: string) => page.getByRole('button', { name }).click();

  await getButton(page, 'Profile').click();
  await captureWhenVisible(page, 'Always on', 'profile');
  await openRow('Edit profile');
  await getField(page, 'Phone number').fill('12345');
  await getButton(page, 'Save').click();
  await captureWhenVisible(page, /^Enter a valid/, 'edit-profile-invalid');
  await getField(page, 'Phone number').fill('+1 312 555 0142');
  await goBack('Close');

  await openRow('Terms of use');
  await captureWhenVisible(page, 'Not medical advice', 'terms-of-use');
  await goBack();
  await openRow('Change password');
  await captureWhenVisible(page, 'Save password', 'change-password');
  await goBack('Close');
  await openRow('Delete account');
  await captureWhenVisible(
    page,
    'Hand over first',
    'delete-account-last-admin',
  );
  await goBack();
  await page.getByText(/^Kinbell \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-end');
});

test('profile without notifications or a circle', async ({ openApp }) => {
  const user = await createTestUser({ name: LONG_MEMBER_NAME });
  const page = await openApp({ user, permission: 'denied' });
  await getButton(page, 'Profile').click();
  await captureWhenVisible(page, 'Always on', 'profile-denied');
  await page.context().setOffline(true);
  await captureWhenVisible(page, /change your settings/, 'profile-offline');
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureWhenVisible(page, 'Delete my account', 'delete-account');
});

test('FAQ', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser() });
  const failRequests = await holdRequests(page, `${API_URL}/faq`);
  await openProfileRow(page, 'FAQ');
  await captureLoadingAndError(page, 'faq', failRequests);

  await page.unroute(`${API_URL}/faq`);
  await getButton(page, 'Retry').click();
  await getButton(page, /^What happens when the SOS/).click();
  await captureScreen(page, 'faq');
  await getField(page, 'Search').fill('warranty');
  await captureWhenVisible(page, 'No answers found', 'faq-no-match');
});

test('reset page', async ({ page }) => {
  const { email } = await createTestUser();
  await publicApi.post('/auth/reset', { body: { email } });
  const link = await waitForResetLink(email);

  await page.goto(link);
  await captureScreen(page, 'reset-page');
  await submitNewPassword(page, 'a different passphrase', 'a typing error');
  await captureWhenVisible(page, /don’t match/, 'reset-page-invalid');
  await submitNewPassword(page, 'a different passphrase');
  await captureWhenVisible(page, 'Your password is changed', 'reset-page-done');
  await page.goto(link);
  await captureScreen(page, 'reset-page-expired');
});
