import { screen } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';

const renderForgotPassword = (server: FakeServer) =>
  renderScreen(ForgotPasswordScreen, {
    server,
    user: null,
    params: { email: 'Anna@example.com' },
  });

it('confirms the request without saying that the account exists', async () => {
  await renderForgotPassword(new FakeServer().respond('post', '/auth/reset'));

  await pressControl('Send reset link');

  expect(
    await screen.findByText(/^If anna@example.com has a Kinbell account/),
  ).toBeOnTheScreen();
});

it('says when a limited request can be repeated', async () => {
  await renderForgotPassword(
    new FakeServer().refuse('post', '/auth/reset', 429, 'rate_limited', {
      retryAfterSec: 600,
    }),
  );

  await pressControl('Send reset link');

  expect(
    await screen.findByText('Too many tries. Try again in 10 min.'),
  ).toBeOnTheScreen();
});
