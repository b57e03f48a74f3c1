import { screen } from '@testing-library/react-native';
import { createFakePlatformServices } from '../../../dev/testing/fakePlatformServices';
import { pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { NotificationPermissionScreen } from './NotificationPermissionScreen';

function renderWithoutPermission({ canAskAgain }: { canAskAgain: boolean }) {
  const platform = createFakePlatformServices();
  platform.notifications.getPermission.mockResolvedValue({
    isGranted: false,
    canAskAgain,
    canBypassMute: false,
  });
  return renderScreen(NotificationPermissionScreen, { platform });
}

it('prompts only after the explanation, then offers a test alert', async () => {
  const { platform } = await renderWithoutPermission({ canAskAgain: true });
  expect(platform.notifications.requestPermission).not.toHaveBeenCalled();

  await pressControl('Allow notifications');

  expect(
    await screen.findByRole('button', { name: 'Send me a test alert' }),
  ).toBeOnTheScreen();
});

it('opens the settings when the prompt can no longer be shown', async () => {
  const { platform } = await renderWithoutPermission({ canAskAgain: false });

  await pressControl('Open settings');

  expect(platform.notifications.openSettings).toHaveBeenCalledTimes(1);
});
