import { screen, userEvent } from '@testing-library/react-native';

import {
  buildAcknowledgement,
  buildCircleSummary,
  buildSummaryVitals,
  DANIEL,
  getMinutesAgo,
} from '../../../dev/testing/alertFixtures';
import { createFakePlatformServices } from '../../../dev/testing/fakePlatformServices';
import { FakeServer } from '../../../dev/testing/FakeServer';
import {
  ALL_RIGHTS,
  buildAlertSummary,
  buildCircle,
  buildMember,
} from '../../../dev/testing/fixtures';
import {
  emitServerFrame,
  renderScreen,
  setServerReachable,
} from '../../../dev/testing/renderScreen';
import type { Schemas } from '../../services/api/types';
import * as homeHeaderModule from './HomeHeader';
import { HomeScreen } from './HomeScreen';
import * as tileModule from './Tile';

const SUMMARY_PATH = '/circles/{id}/summary';

async function renderHome(
  overrides: Partial<Schemas['CircleSummary']> = {},
  platform = createFakePlatformServices(),
) {
  const summary = buildCircleSummary(overrides);
  const server = new FakeServer().respond('get', SUMMARY_PATH, summary);
  const result = await renderScreen(HomeScreen, {
    server,
    platform,
    circles: [summary.circle],
  });
  await screen.findByText('Latest message');
  return { ...result, summary };
}

afterEach(() => jest.restoreAllMocks());

test('loads the whole screen with one request', async () => {
  const { server } = await renderHome();

  expect(screen.getByText('No open alerts')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Location: 3 min ago. GPS · within 8 m'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Battery and signal: 82%. Wi-Fi · 3 of 4 bars'),
  ).toBeOnTheScreen();
  expect(server.getRequests('get', SUMMARY_PATH)).toHaveLength(1);
});

test('the status card opens Vitals', async () => {
  const { navigationActions } = await renderHome();

  await userEvent.press(screen.getByText('No open alerts'));

  expect(navigationActions).toMatchObject([{ payload: { name: 'Vitals' } }]);
});

test('a vitals event re-renders only the vitals tile', async () => {
  const headerSpy = jest.spyOn(homeHeaderModule, 'HomeHeader');
  const tileSpy = jest.spyOn(tileModule, 'Tile');
  const { server, summary } = await renderHome();
  server.respond('get', SUMMARY_PATH, {
    ...summary,
    vitals: buildSummaryVitals({ batteryPct: 14 }),
  });
  headerSpy.mockClear();
  tileSpy.mockClear();

  await emitServerFrame({
    type: 'vitals:new',
    payload: { wearerId: 'wearer-rose' },
  });
  await screen.findByLabelText('Battery and signal: 14%. Low · 3 of 4 bars');

  expect(tileSpy.mock.calls.map(([props]) => props.label)).toEqual([
    'Battery and signal',
  ]);
  expect(headerSpy).not.toHaveBeenCalled();
});

test('a new alert shows before any refetch has answered', async () => {
  const { server } = await renderHome();
  server.respond('get', '/circles', () => new Promise<never>(() => undefined));

  await emitServerFrame({ type: 'alert:new', payload: buildAlertSummary() });

  expect(await screen.findByText('Emergency: Rose')).toBeOnTheScreen();
  expect(screen.queryByText('No open alerts')).toBeNull();
});

test('an open alert can be opened when the summary request fails', async () => {
  const server = new FakeServer().refuse(
    'get',
    SUMMARY_PATH,
    429,
    'rate_limited',
  );
  const circles = [
    buildCircle({ activeAlerts: [buildAlertSummary({ type: 'help' })] }),
  ];
  const { navigationActions } = await renderScreen(HomeScreen, {
    server,
    circles,
  });
  await screen.findByText('Retry');

  await userEvent.press(screen.getByRole('button', { name: 'Open alert' }));

  expect(screen.getByText('Rose asked for help')).toBeOnTheScreen();
  expect(navigationActions).toMatchObject([
    { payload: { name: 'AlertDetail', params: { alertId: 'alert-1' } } },
  ]);
});

test('an acknowledged alert names its handler', async () => {
  await renderHome({
    circle: buildCircle({
      activeAlerts: [buildAlertSummary(buildAcknowledgement(DANIEL))],
    }),
  });

  expect(screen.getByText('Daniel is handling this.')).toBeOnTheScreen();
});

test('an alert whose handler has left does not claim that it is being handled', async () => {
  const alert = buildAlertSummary({
    ...buildAcknowledgement(DANIEL),
    isHandlerGone: true,
  });
  await renderHome({ circle: buildCircle({ activeAlerts: [alert] }) });

  expect(
    screen.getByText('Nobody is handling this any more.'),
  ).toBeOnTheScreen();
});

test('offline, it gives the age of the data and does not claim that there are no alerts', async () => {
  const { server } = await renderHome();

  await setServerReachable(server, false);

  expect(
    screen.getByText('You’re offline. Updated just now'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Can’t check now')).toBeOnTheScreen();
  expect(screen.queryByText('No open alerts')).toBeNull();
});

test('a member without the alerts right is not told that there are none', async () => {
  await renderHome({
    circle: buildCircle({
      role: 'member',
      rights: { ...ALL_RIGHTS, alerts: false },
    }),
    members: null,
    setup: null,
  });

  expect(screen.queryByText('No open alerts')).toBeNull();
  expect(
    screen.getByLabelText('Last alert: Not permitted. Ask an admin'),
  ).toBeOnTheScreen();
});

test('a watch that has been silent for an hour shows as offline', async () => {
  await renderHome({
    vitals: buildSummaryVitals({ reportedAt: getMinutesAgo(61) }),
  });

  expect(screen.getByText('Watch is offline')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Battery and signal: 82%. Offline · last known'),
  ).toBeOnTheScreen();
});

test('a circle without a watch leads its admin to pairing', async () => {
  const { navigationActions } = await renderHome({
    circle: buildCircle({ hasWatch: false }),
  });

  await userEvent.press(screen.getByRole('button', { name: 'Pair a watch' }));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'ReplaceWatch' } },
  ]);
});

test('the members card says who cannot get alerts, and why', async () => {
  const reachability = {
    status: 'notifications_off',
    canGetAlerts: false,
    lastSeenAt: null,
  } as const;
  await renderHome({
    members: [
      buildMember(),
      buildMember({ userId: 'user-sam', name: 'Sam Okafor', reachability }),
    ],
  });

  expect(screen.getByText('1 of 2 can get alerts')).toBeOnTheScreen();
  expect(
    screen.getByText('Sam has notifications turned off.'),
  ).toBeOnTheScreen();
});

test('denied notifications show a warning that opens the settings', async () => {
  const platform = createFakePlatformServices();
  platform.notifications.getPermission.mockResolvedValue({
    isGranted: false,
    canAskAgain: false,
    canBypassMute: false,
  });
  await renderHome({}, platform);

  await userEvent.press(
    await screen.findByRole('button', { name: 'Settings' }),
  );

  expect(platform.notifications.openSettings).toHaveBeenCalledTimes(1);
});

test('the checklist disappears when its last step is done', async () => {
  const { server } = await renderHome({
    setup: {
      hasEmergencyInfo: true,
      hasInvited: true,
      hasSentTestAlert: false,
    },
  });
  expect(await screen.findByText('3 of 4 done')).toBeOnTheScreen();
  server
    .respond('post', '/me/test-alert')
    .respond('get', SUMMARY_PATH, buildCircleSummary());

  await userEvent.press(screen.getByText('Send a test alert'));

  expect(await screen.findByText(/^Test alert sent/)).toBeOnTheScreen();
  expect(screen.queryByText('Finish setting up')).toBeNull();
});
