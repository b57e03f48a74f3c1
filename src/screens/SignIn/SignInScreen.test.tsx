import { act, screen } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { fillField, pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { SignInScreen } from './SignInScreen';

const renderSignIn = (server = new FakeServer()) =>
  renderScreen(SignInScreen, { server, user: null });

async function submitCredentials(email: string, password: string) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

it('sends the normalized email and the password as typed', async () => {
  const { server } = await renderSignIn(
    new FakeServer().respond(
      'post',
      '/auth/login',
      () => new Promise(() => undefined),
    ),
  );

  await submitCredentials(' Anna@Example.com ', ' pass word ');

  expect(server.getRequests('post', '/auth/login')).toMatchObject([
    { body: { email: 'anna@example.com', password: ' pass word ' } },
  ]);
});

it('shows an error at each invalid field and sends nothing', async () => {
  const { server } = await renderSignIn();

  await submitCredentials('anna', '');

  expect(screen.getByText('Enter a valid email address')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  expect(server.getRequests('post', '/auth/login')).toEqual([]);
});

it('keeps the input after refused credentials', async () => {
  await renderSignIn(
    new FakeServer().refuse('post', '/auth/login', 401, 'invalid_credentials'),
  );

  await submitCredentials('anna@example.com', 'wrong');

  expect(
    await screen.findByText('The email or password isn’t right.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('anna@example.com');
});

it('passes the typed email to Forgot password', async () => {
  const { navigationActions } = await renderSignIn();
  await fillField('Email', 'anna@example.com');

  await pressControl('Forgot password?');

  expect(navigationActions).toMatchObject([
    {
      payload: {
        name: 'ForgotPassword',
        params: { email: 'anna@example.com' },
      },
    },
  ]);
});

it('says that a tapped alert opens after sign-in', async () => {
  const { platform } = await renderSignIn();

  await act(async () =>
    platform.tapNotification({
      type: 'alert_new',
      wearerId: 'wearer-rose',
      alertId: 'alert-1',
    }),
  );

  expect(screen.getByText('An alert is waiting')).toBeOnTheScreen();
});
