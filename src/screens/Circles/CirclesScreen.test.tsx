import { screen, waitFor } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/testing/FakeServer';
import {
  ALL_RIGHTS,
  buildAlertSummary,
  buildCircle,
} from '../../../dev/testing/fixtures';
import { fillField, pressControl } from '../../../dev/testing/interactions';
import {
  renderScreen,
  setServerReachable,
} from '../../../dev/testing/renderScreen';
import { createFakePlatformServices } from '../../../dev/testing/fakePlatformServices';
import { CirclesScreen } from './CirclesScreen';

const createServer = () =>
  new FakeServer().respond('post', '/invites/accept', buildCircle());

it('shows the next step when there is no circle', async () => {
  await renderScreen(CirclesScreen, { circles: [] });

  expect(
    screen.getByText('Pair a watch or accept an invitation'),
  ).toBeOnTheScreen();
});

it.each([
  ['Emergency', { activeAlerts: [buildAlertSummary()] }],
  [
    'Daniel is handling an alert',
    {
      activeAlerts: [
        buildAlertSummary({
          status: 'acknowledged',
          handler: { id: 'id', name: 'Daniel W' },
        }),
      ],
    },
  ],
  ['No watch', { hasWatch: false, lastReportAt: null }],
  ['Watch offline', { lastReportAt: '2020-01-01T00:00:00Z' }],
  ['No open alerts', {}],
  ['You don’t get alerts', { rights: { ...ALL_RIGHTS, alerts: false } }],
])('shows the state "%s"', async (expectedText, overrides) => {
  await renderScreen(CirclesScreen, { circles: [buildCircle(overrides)] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('does not claim that there are no alerts while offline', async () => {
  const { server } = await renderScreen(CirclesScreen);

  await setServerReachable(server, false);

  expect(screen.getByText('Can’t check now')).toBeOnTheScreen();
});

it('joins with a loosely typed code', async () => {
  const { server } = await renderScreen(CirclesScreen, {
    server: createServer(),
    circles: [],
  });

  await fillField('Have an invite code?', ' k7qm-2xpd ');
  await pressControl('Join circle');

  await waitFor(() =>
    expect(server.getRequests('post', '/invites/accept')[0]?.body).toEqual({
      code: 'K7QM2XPD',
    }),
  );
});

it('fills in the code of a link without joining by itself', async () => {
  const { server } = await renderScreen(CirclesScreen, {
    server: createServer(),
    params: { inviteCode: 'K7QM2XPD' },
  });

  expect(screen.getByLabelText('Have an invite code?')).toHaveDisplayValue(
    'K7QM2XPD',
  );
  expect(server.getRequests('post', '/invites/accept')).toEqual([]);
});

it('explains notifications after joining while they are not allowed', async () => {
  const platform = createFakePlatformServices();
  platform.notifications.getPermission.mockResolvedValue({
    isGranted: false,
    canAskAgain: true,
    canBypassMute: false,
  });
  const { navigationActions } = await renderScreen(CirclesScreen, {
    server: createServer(),
    platform,
    params: { inviteCode: 'K7QM2XPD' },
  });

  await pressControl('Join circle');

  await waitFor(() =>
    expect(navigationActions).toMatchObject([
      {
        payload: {
          routes: [{ name: 'Tabs' }, { name: 'NotificationPermission' }],
        },
      },
    ]),
  );
});

it('explains an expired invitation beside the field', async () => {
  const server = new FakeServer().refuse(
    'post',
    '/invites/accept',
    409,
    'invite_expired',
  );
  await renderScreen(CirclesScreen, {
    server,
    params: { inviteCode: 'K7QM2XPD' },
  });

  await pressControl('Join circle');

  expect(
    await screen.findByText('This invitation has expired. Ask for a new one.'),
  ).toBeOnTheScreen();
});
