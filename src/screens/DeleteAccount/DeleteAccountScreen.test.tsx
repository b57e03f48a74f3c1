import { screen } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { buildCircle } from '../../../dev/testing/fixtures';
import { fillField, pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';

const renderAsMember = (server = new FakeServer()) =>
  renderScreen(DeleteAccountScreen, {
    server,
    circles: [buildCircle({ isLastAdmin: false })],
  });

async function submitPassword() {
  await fillField('Password', 'correct horse');
  await pressControl('Delete my account');
}

it('names only the circles that need a new admin and leads to their members', async () => {
  const { navigationActions } = await renderScreen(DeleteAccountScreen, {
    circles: [
      buildCircle({ isLastAdmin: false }),
      buildCircle({
        id: 'wearer-walter',
        name: 'Walter Reed',
        isLastAdmin: true,
      }),
    ],
  });

  await pressControl('Choose a new admin for Walter');

  expect(navigationActions).toMatchObject([
    {
      payload: { name: 'CircleMembers', params: { wearerId: 'wearer-walter' } },
    },
  ]);
  expect(screen.queryByText('Rose Whitfield')).toBeNull();
  expect(screen.queryByLabelText('Password')).toBeNull();
});

it('names a circle whose other admin has just left', async () => {
  const { server } = await renderAsMember();
  server.refuse('delete', '/me', 409, 'last_admin').respond('get', '/circles', {
    items: [buildCircle({ isLastAdmin: true })],
    nextCursor: null,
  });

  await submitPassword();

  expect(await screen.findByText('Rose Whitfield')).toBeOnTheScreen();
});

it('deletes nothing without the confirmation', async () => {
  const { server, platform } = await renderAsMember();
  platform.dialogs.confirm.mockResolvedValue(false);

  await submitPassword();

  expect(platform.dialogs.confirm).toHaveBeenCalled();
  expect(server.getRequests('delete', '/me')).toEqual([]);
});

it('stays signed in after a wrong password', async () => {
  const { server } = await renderAsMember(
    new FakeServer().refuse('delete', '/me', 400, 'wrong_password'),
  );

  await submitPassword();

  expect(
    await screen.findByText('That password isn’t right.'),
  ).toBeOnTheScreen();
  expect(server.getRequests('post', '/auth/logout')).toEqual([]);
});
