import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFakePlatformServices } from '../../../dev/testing/fakePlatformServices';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { pressControl } from '../../../dev/testing/interactions';
import {
  renderScreen,
  setServerReachable,
} from '../../../dev/testing/renderScreen';
import type { NotificationPermission } from '../../platform/PlatformServices';
import { ProfileScreen } from './ProfileScreen';

const getSwitch = (name: string) => screen.getByRole('switch', { name });

function renderWithPermission(permission: NotificationPermission) {
  const platform = createFakePlatformServices();
  platform.notifications.getPermission.mockResolvedValue(permission);
  return renderScreen(ProfileScreen, { platform });
}

it('shows preference changes while they are saved, one request at a time', async () => {
  const server = new FakeServer().respond(
    'patch',
    '/me',
    () => new Promise(() => undefined),
  );
  await renderScreen(ProfileScreen, { server });

  await pressControl('Low battery', 'switch');
  await pressControl('Messages', 'switch');

  await waitFor(() => expect(getSwitch('Messages')).not.toBeChecked());
  expect(getSwitch('Low battery')).not.toBeChecked();
  expect(server.getRequests('patch', '/me').map(({ body }) => body)).toEqual([
    { notificationPreferences: { lowBattery: false } },
  ]);
});

it('restores a preference that was not saved, and says so', async () => {
  const server = new FakeServer().refuse('patch', '/me', 500, 'internal_error');
  await renderScreen(ProfileScreen, { server });

  await pressControl('Messages', 'switch');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  await waitFor(() => expect(getSwitch('Messages')).toBeChecked());
});

it('disables writes but not sign-out while offline', async () => {
  const { server } = await renderScreen(ProfileScreen);

  await setServerReachable(server, false);

  expect(getSwitch('Messages')).toBeDisabled();
  expect(screen.getByRole('button', { name: /test alert/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /Sign out/ })).toBeEnabled();
});

it('links to the settings when notifications are denied', async () => {
  const { platform } = await renderWithPermission({
    isGranted: false,
    canAskAgain: false,
    canBypassMute: false,
  });

  await pressControl('Settings');

  expect(platform.notifications.openSettings).toHaveBeenCalled();
});

it('links to the Do Not Disturb override on Android only', async () => {
  await renderWithPermission({
    isGranted: true,
    canAskAgain: true,
    canBypassMute: false,
  });

  await waitFor(() =>
    expect(
      screen.queryAllByRole('button', { name: /It can silence alerts/ }),
    ).toHaveLength(Platform.OS === 'android' ? 1 : 0),
  );
});

it('explains a test alert that has no device to reach', async () => {
  const server = new FakeServer().refuse(
    'post',
    '/me/test-alert',
    409,
    'no_device',
  );
  await renderScreen(ProfileScreen, { server });

  await pressControl(/Send me a test alert/);

  expect(await screen.findByText(/can’t get alerts yet/)).toBeOnTheScreen();
});

it('stays signed in when the sign-out is not confirmed', async () => {
  const { server, platform } = await renderScreen(ProfileScreen);
  platform.dialogs.confirm.mockResolvedValue(false);

  await pressControl(/Sign out/);

  expect(platform.dialogs.confirm).toHaveBeenCalled();
  expect(server.getRequests('post', '/auth/logout')).toEqual([]);
});
