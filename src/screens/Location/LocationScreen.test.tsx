import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildFix, getMinutesAgo } from '../../../dev/testing/alertFixtures';
import { createFakePlatformServices } from '../../../dev/testing/fakePlatformServices';
import { FakeServer } from '../../../dev/testing/FakeServer';
import {
  advanceFakeTime,
  installFakeTime,
} from '../../../dev/testing/fakeTime';
import { ALL_RIGHTS, buildCircle } from '../../../dev/testing/fixtures';
import { pressControl } from '../../../dev/testing/interactions';
import {
  connectSocket,
  emitServerFrame,
  renderScreen,
  setServerReachable,
  type RenderOptions,
} from '../../../dev/testing/renderScreen';
import type { Schemas } from '../../services/api/types';
import { LocationScreen } from './LocationScreen';

const LOCATION_PATH = '/circles/{id}/location';
const WEARER = { wearerId: 'wearer-rose' };
const COUNTDOWN_LABEL = /^Locate now, available in \d+ seconds$/;

function buildLocation(
  overrides: Partial<Schemas['Location']> = {},
): Schemas['Location'] {
  return {
    fix: buildFix({ takenAt: getMinutesAgo(3) }),
    isSharingEnabled: true,
    locateRequest: null,
    ...overrides,
  };
}

function buildLocateRequest(isAnswered = false): Schemas['LocateRequest'] {
  return {
    requestedAt: getMinutesAgo(0),
    nextAllowedAt: getMinutesAgo(-1),
    isAnswered,
  };
}

function renderLocation(location = buildLocation(), options?: RenderOptions) {
  const server = new FakeServer().respond('get', LOCATION_PATH, location);
  return renderScreen(LocationScreen, { server, ...options });
}

/** Presses "Locate now", answers it with `result`, and returns the frames that the app sent. */
async function pressLocateNow(result: Schemas['RequestResult']) {
  const { server } = await renderLocation();
  const socket = await connectSocket();
  await pressControl('Locate now');
  server.respond(
    'get',
    LOCATION_PATH,
    buildLocation({ locateRequest: buildLocateRequest() }),
  );
  for (const { id } of socket.sentFrames) {
    await emitServerFrame({ type: 'request:ack', id, payload: result });
  }
  return socket.sentFrames;
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('shows the fix on the map and as text', async () => {
  await renderLocation();

  expect(await screen.findByText('Located 3 min ago')).toBeOnTheScreen();
  expect(screen.getByText('41.87811, -87.62980')).toBeOnTheScreen();
  expect(screen.getByText('GPS')).toBeOnTheScreen();
  expect(screen.getByText('Within 8 m')).toBeOnTheScreen();
  expect(screen.getByTestId('map-view').props).toMatchObject({
    center: { lat: 41.87811, lng: -87.6298 },
    accuracyM: 8,
    isInteractive: true,
  });
});

test('replaces "No location yet" with the first fix', async () => {
  const { server } = await renderLocation(buildLocation({ fix: null }));
  await screen.findByText('No location yet');

  const fix = buildFix({ source: 'wifi' });
  server.respond('get', LOCATION_PATH, buildLocation({ fix }));
  await emitServerFrame({ type: 'fix:new', payload: WEARER });

  expect(await screen.findByText('Located just now')).toBeOnTheScreen();
  expect(screen.getByText('Wi-Fi')).toBeOnTheScreen();
});

test('labels the fix stale by itself at 31 minutes', async () => {
  installFakeTime();
  await renderLocation(
    buildLocation({ fix: buildFix({ takenAt: getMinutesAgo(29) }) }),
  );
  await screen.findByText('Located 29 min ago');
  expect(screen.queryByText('stale')).toBeNull();

  await advanceFakeTime(120);

  expect(screen.getByText('stale')).toBeOnTheScreen();
});

test('recenters the map', async () => {
  await renderLocation();

  await pressControl('Recenter the map');

  expect(screen.getByTestId('map-view').props.recenterKey).toBe(1);
});

test('opens directions to the fix', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderLocation();

  await pressControl('Directions');

  expect(openUrl).toHaveBeenCalledWith(
    expect.stringContaining('=41.87811,-87.6298'),
  );
});

test('Locate now sends one request, then waits with a countdown', async () => {
  const sentFrames = await pressLocateNow({ ok: true });

  expect(await screen.findByText('Waiting for the watch…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: COUNTDOWN_LABEL })).toBeDisabled();
  expect(sentFrames).toMatchObject([
    { type: 'locate:request', payload: WEARER },
  ]);
});

test('Locate now joins the request of a member who was faster', async () => {
  await pressLocateNow({
    ok: false,
    error: { code: 'rate_limited', message: 'limit', retryAfterSec: 60 },
  });

  expect(await screen.findByText('Waiting for the watch…')).toBeOnTheScreen();
  expect(screen.queryByText(/^Too many tries/)).toBeNull();
});

test('Locate now shows why it was refused', async () => {
  await pressLocateNow({
    ok: false,
    error: { code: 'watch_not_paired', message: 'no watch' },
  });

  expect(
    await screen.findByText('No watch is paired with this circle.'),
  ).toBeOnTheScreen();
});

test('shows the countdown of another member’s answered request', async () => {
  const { server } = await renderLocation();
  await screen.findByRole('button', { name: 'Locate now' });

  const locateRequest = buildLocateRequest(true);
  server.respond('get', LOCATION_PATH, buildLocation({ locateRequest }));
  await emitServerFrame({ type: 'locate:update', payload: WEARER });

  expect(
    await screen.findByRole('button', { name: COUNTDOWN_LABEL }),
  ).toBeDisabled();
  expect(screen.queryByText('Waiting for the watch…')).toBeNull();
});

test('says after 90 seconds that the watch did not respond', async () => {
  installFakeTime();
  await renderLocation(buildLocation({ locateRequest: buildLocateRequest() }));
  await screen.findByText('Waiting for the watch…');

  await advanceFakeTime(91);

  expect(screen.getByText('Watch did not respond')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Locate now' })).toBeEnabled();
});

test('keeps the fix and Directions while offline, and blocks Locate now', async () => {
  const { server } = await renderLocation();
  await screen.findByText('Located 3 min ago');

  await setServerReachable(server, false);

  expect(screen.getByText(/^You’re offline\. Updated/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Locate now' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Directions' })).toBeEnabled();
});

test('shows the coordinates without a map', async () => {
  const platform = { ...createFakePlatformServices(), MapView: null };
  await renderLocation(buildLocation(), { platform });

  expect(await screen.findByText('Map unavailable')).toBeOnTheScreen();
  expect(screen.getByText('41.87811, -87.62980')).toBeOnTheScreen();
});

test('hides a loaded fix when sharing is off', async () => {
  const watchRights = { ...buildCircle().watchRights, shareLocation: false };
  await renderLocation(buildLocation(), {
    circles: [buildCircle({ watchRights })],
  });

  expect(await screen.findByText('Location sharing off')).toBeOnTheScreen();
  expect(screen.queryByTestId('map-view')).toBeNull();
});

test('requests nothing without the location right', async () => {
  const rights = { ...ALL_RIGHTS, location: false };
  const { server } = await renderLocation(buildLocation(), {
    circles: [buildCircle({ role: 'member', rights })],
  });

  expect(await screen.findByText('Not permitted')).toBeOnTheScreen();
  expect(server.getRequests('get', LOCATION_PATH)).toEqual([]);
});
