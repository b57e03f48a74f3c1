import { screen, waitFor } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { buildUser } from '../../../dev/testing/fixtures';
import { fillField, pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { EditProfileScreen } from './EditProfileScreen';

it('refuses an invalid phone number without saving', async () => {
  const { server } = await renderScreen(EditProfileScreen);
  await fillField('Phone number', '12345');

  await pressControl('Save');

  expect(screen.getByText('Enter a valid phone number')).toBeOnTheScreen();
  expect(server.getRequests('patch', '/me')).toEqual([]);
});

it('saves a foreign number in E.164 form and closes without a prompt', async () => {
  const server = new FakeServer().respond('patch', '/me', buildUser());
  const { platform } = await renderScreen(EditProfileScreen, { server });
  await fillField('Phone number', '+44 20 7946-0958');

  await pressControl('Save');

  await waitFor(() => expect(screen.queryByText('Edit profile')).toBeNull());
  expect(server.getRequests('patch', '/me')[0]?.body).toEqual({
    name: 'Anna Whitfield',
    phone: '+442079460958',
  });
  expect(platform.dialogs.confirm).not.toHaveBeenCalled();
});

it('asks before discarding an edit', async () => {
  const { platform } = await renderScreen(EditProfileScreen);
  platform.dialogs.confirm.mockResolvedValue(false);
  await fillField('Name', 'Anna Reed');

  await pressControl('Close');

  expect(platform.dialogs.confirm).toHaveBeenCalled();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Anna Reed');
});
