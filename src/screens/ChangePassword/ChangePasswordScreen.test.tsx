import { screen } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { fillField, pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';

async function submitPasswords(server: FakeServer) {
  await renderScreen(ChangePasswordScreen, { server });
  await fillField('Current password', 'old password');
  await fillField('New password', 'new password');
  await pressControl('Save password');
}

it('sends both passwords and confirms the change', async () => {
  const server = new FakeServer().respond('post', '/me/password');

  await submitPasswords(server);

  expect(await screen.findByText('Password changed.')).toBeOnTheScreen();
  expect(server.getRequests('post', '/me/password')[0]?.body).toEqual({
    currentPassword: 'old password',
    newPassword: 'new password',
  });
});

it('shows a wrong current password at its field', async () => {
  await submitPasswords(
    new FakeServer().refuse('post', '/me/password', 400, 'wrong_password'),
  );

  expect(await screen.findByHintText('That password isn’t right.')).toBe(
    screen.getByLabelText('Current password'),
  );
});
