import { screen } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { fillField, pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { SignUpScreen } from './SignUpScreen';

const renderSignUp = (server = new FakeServer()) =>
  renderScreen(SignUpScreen, { server, user: null });

async function submitValidDetails() {
  await fillField('Name', ' Anna  Whitfield ');
  await fillField('Email', 'Anna@example.com');
  await fillField('Phone number', '(312) 555-0142');
  await fillField('Password', 'correct horse');
  await pressControl('Create account');
}

it('sends canonical values and shows a taken email at its field', async () => {
  const { server } = await renderSignUp(
    new FakeServer().refuse('post', '/auth/signup', 409, 'email_taken'),
  );

  await submitValidDetails();

  expect(server.getRequests('post', '/auth/signup')[0]?.body).toEqual({
    name: 'Anna Whitfield',
    email: 'anna@example.com',
    phone: '+13125550142',
    password: 'correct horse',
  });
  const message = 'An account with this email already exists.';
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByHintText(message)).toBe(screen.getByLabelText('Email'));
});

it('marks a field that only the server refuses', async () => {
  await renderSignUp(
    new FakeServer().refuse('post', '/auth/signup', 400, 'invalid_request', {
      fields: { phone: 'phone must be a valid phone number' },
    }),
  );

  await submitValidDetails();

  expect(await screen.findByHintText(/can’t accept this/)).toBe(
    screen.getByLabelText('Phone number'),
  );
});

it.each([
  'Enter a name',
  'Enter a valid email address',
  'Enter a valid phone number',
  'Use at least 8 characters',
])('shows "%s" for an empty form', async message => {
  await renderSignUp();

  await pressControl('Create account');

  expect(screen.getByText(message)).toBeOnTheScreen();
});
