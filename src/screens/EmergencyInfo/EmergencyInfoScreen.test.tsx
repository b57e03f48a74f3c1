import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/testing/FakeServer';
import {
  buildAlertSummary,
  buildCircle,
  buildEmergencyInfo,
} from '../../../dev/testing/fixtures';
import {
  emitServerFrame,
  renderScreen,
} from '../../../dev/testing/renderScreen';
import { getAccountStorageKey } from '../../services/accountStorage';
import { EmergencyInfoScreen } from './EmergencyInfoScreen';

const params = { wearerId: 'wearer-rose' };
const INFO_PATH = '/circles/{id}/emergency-info';

const createServer = (info = buildEmergencyInfo()) =>
  new FakeServer().respond('get', INFO_PATH, info);

async function waitForStoredCache(): Promise<string | null> {
  return waitFor(async () => {
    const storedCache = await AsyncStorage.getItem(
      getAccountStorageKey('user-anna', 'queryCache'),
    );
    expect(storedCache).toContain('12 Alder Street');
    return storedCache;
  });
}

it('shows the door code and never writes it to disk', async () => {
  await renderScreen(EmergencyInfoScreen, { params, server: createServer() });

  expect(await screen.findByText('Key safe 4821')).toBeOnTheScreen();
  expect(await waitForStoredCache()).not.toContain('Key safe 4821');
});

it('shows the address after a restart without a connection', async () => {
  const { server } = await renderScreen(EmergencyInfoScreen, {
    params,
    server: createServer(),
  });
  await waitForStoredCache();
  screen.unmount();

  server.isReachable = false;
  await renderScreen(EmergencyInfoScreen, {
    params,
    server,
    keepsStorage: true,
  });

  expect(
    await screen.findByText(
      'Needs a connection. It’s never kept on this phone.',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText('12 Alder Street, Chicago')).toBeOnTheScreen();
});

it('hides the door code from a member once the alert is resolved', async () => {
  const circles = [
    buildCircle({ role: 'member', activeAlerts: [buildAlertSummary()] }),
  ];
  const { server } = await renderScreen(EmergencyInfoScreen, {
    params,
    circles,
    server: createServer(),
  });
  await screen.findByText('Key safe 4821');

  server.respond('get', '/circles', {
    items: [buildCircle({ role: 'member' })],
    nextCursor: null,
  });
  server.respond('get', INFO_PATH, buildEmergencyInfo({ doorCode: null }));
  await emitServerFrame({
    type: 'alert:update',
    payload: buildAlertSummary({ status: 'resolved' }),
  });

  expect(
    await screen.findByText('Shown only during an alert'),
  ).toBeOnTheScreen();
});

it('says that a short number reaches the dispatcher of the caller', async () => {
  await renderScreen(EmergencyInfoScreen, { params, server: createServer() });

  expect(
    await screen.findByText(/^911 reaches the dispatcher where you are/),
  ).toBeOnTheScreen();
});
