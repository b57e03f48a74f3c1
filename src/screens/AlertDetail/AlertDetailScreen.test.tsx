import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Linking } from 'react-native';

import {
  buildAcknowledgement,
  buildAlert,
  buildFix,
  DANIEL,
  getMinutesAgo,
} from '../../../dev/testing/alertFixtures';
import { createFakePlatformServices } from '../../../dev/testing/fakePlatformServices';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { buildAlertSummary, buildCircle } from '../../../dev/testing/fixtures';
import {
  emitServerFrame,
  renderScreen,
  setServerReachable,
} from '../../../dev/testing/renderScreen';
import type { Schemas } from '../../services/api/types';
import { AlertDetailScreen } from './AlertDetailScreen';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

const ANNA = { id: 'user-anna', name: 'Anna Whitfield' };
const params = { wearerId: 'wearer-rose', alertId: 'alert-1' };

const getButton = (name: string) => screen.getByRole('button', { name });

async function renderAlert(
  overrides: Partial<Schemas['Alert']> = {},
  platform = createFakePlatformServices(),
) {
  const server = new FakeServer()
    .respond('get', '/alerts/{id}', buildAlert(overrides))
    .respond('post', '/alerts/{id}/view');
  const result = await renderScreen(AlertDetailScreen, {
    server,
    params,
    platform,
  });
  await screen.findByText('Rose pressed the button');
  return result;
}

function respondWithChange(
  server: FakeServer,
  path:
    '/alerts/{id}/ack' | '/alerts/{id}/resolve' | '/alerts/{id}/request-backup',
  overrides: Partial<Schemas['Alert']>,
) {
  const alert = buildAlert(overrides);
  server.respond('post', path, alert).respond('get', '/alerts/{id}', alert);
}

describe('an open alert', () => {
  test('is reported as viewed once', async () => {
    const { server } = await renderAlert();
    await waitFor(() =>
      expect(server.getRequests('post', '/alerts/{id}/view')).toHaveLength(1),
    );
  });

  test('is acknowledged with haptic feedback', async () => {
    const { server } = await renderAlert();
    respondWithChange(server, '/alerts/{id}/ack', buildAcknowledgement(ANNA));

    await userEvent.press(getButton('I’m handling this'));

    expect(await screen.findByText('You’re handling this')).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  test('names the member who was first when the acknowledgement conflicts', async () => {
    const { server } = await renderAlert();
    server
      .refuse('post', '/alerts/{id}/ack', 409, 'already_handled', {
        handler: DANIEL,
      })
      .respond('get', '/alerts/{id}', buildAlert(buildAcknowledgement(DANIEL)));

    await userEvent.press(getButton('I’m handling this'));

    expect(
      await screen.findByText('Daniel is already handling this.'),
    ).toBeOnTheScreen();
    expect(
      await screen.findByText('Daniel is handling this'),
    ).toBeOnTheScreen();
  });

  test('keeps a failed acknowledgement on screen above its button', async () => {
    const { server } = await renderAlert();
    server.refuse('post', '/alerts/{id}/ack', 429, 'rate_limited');

    await userEvent.press(getButton('I’m handling this'));

    expect(
      await screen.findByText(/^Not confirmed\. Too many/),
    ).toBeOnTheScreen();
    expect(getButton('I’m handling this')).toBeEnabled();
  });

  test('disables its button when another member acknowledges', async () => {
    const { server } = await renderAlert();
    server.respond(
      'get',
      '/alerts/{id}',
      buildAlert(buildAcknowledgement(DANIEL)),
    );

    await emitServerFrame({
      type: 'alert:update',
      payload: buildAlertSummary(buildAcknowledgement(DANIEL)),
    });

    await screen.findByText('Daniel is handling this');
    expect(getButton('I’m handling this')).toBeDisabled();
  });

  test('can be answered while its details fail to load', async () => {
    const server = new FakeServer().refuse(
      'get',
      '/alerts/{id}',
      429,
      'rate_limited',
    );
    await renderScreen(AlertDetailScreen, {
      server,
      params,
      circles: [buildCircle({ activeAlerts: [buildAlertSummary()] })],
    });
    await screen.findByText('Retry');

    expect(getButton('I’m handling this')).toBeEnabled();
    expect(getButton('Call Rose')).toBeEnabled();
  });

  test('offers to handle all unanswered alerts', async () => {
    const { server } = await renderAlert({
      otherOpenAlertIds: ['alert-2', 'alert-3'],
    });
    respondWithChange(server, '/alerts/{id}/ack', buildAcknowledgement(ANNA));

    await userEvent.press(getButton('Handle all 3'));

    await screen.findByText('You’re handling this');
    expect(server.getRequests('post', '/alerts/{id}/ack')).toMatchObject([
      { body: { otherAlertIds: ['alert-2', 'alert-3'] } },
    ]);
  });

  test('blocks writes offline and says why', async () => {
    const { server } = await renderAlert();

    await setServerReachable(server, false);

    expect(getButton('I’m handling this')).toBeDisabled();
    expect(
      screen.getByText('Reconnect to answer, or try calling.'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Call Rose', 'tel:+13125550188'],
    ['Call 911', 'tel:911'],
    ['Call Daniel Whitfield', 'tel:+13125550166'],
  ])('"%s" opens %s', async (name, expectedUrl) => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await renderAlert();

    await userEvent.press(getButton(name));

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });
});

describe('the position', () => {
  test('a newer fix is mapped and is the destination, with the fix of the press as text', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await renderAlert({
      newerFix: buildFix({ lat: 41.9, lng: -87.7, accuracyM: 20 }),
    });

    await userEvent.press(getButton('Directions'));

    expect(screen.getByTestId('map-view').props).toMatchObject({
      center: { lat: 41.9, lng: -87.7 },
      accuracyM: 20,
    });
    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining('41.9,-87.7'),
    );
    expect(screen.getByText('41.87811, -87.62980')).toBeOnTheScreen();
  });

  test('a fix from long before the press is labelled as last known', async () => {
    await renderAlert({
      fix: null,
      newerFix: buildFix({ takenAt: getMinutesAgo(25.5) }),
    });

    expect(screen.getByText('Last known')).toBeOnTheScreen();
    expect(
      screen.getByText('GPS · within 8 m · 25 min before the press'),
    ).toBeOnTheScreen();
  });

  test('coordinates show without a map', async () => {
    await renderAlert({}, { ...createFakePlatformServices(), MapView: null });

    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
    expect(screen.getByText('41.87811, -87.62980')).toBeOnTheScreen();
  });

  test.each([
    ['allowed', 'No location yet'],
    ['not_permitted', 'Location not permitted'],
    ['sharing_off', 'Location sharing off'],
  ] as const)(
    'no fix with locationAccess=%s shows "%s"',
    async (locationAccess, expectedText) => {
      await renderAlert({ fix: null, locationAccess });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Directions' })).toBeNull();
    },
  );
});

describe('an acknowledged alert', () => {
  test('lets its handler ask for backup', async () => {
    const { server } = await renderAlert(buildAcknowledgement(ANNA));
    const events = [
      {
        kind: 'backup_requested' as const,
        at: new Date().toISOString(),
        text: 'Anna asked for backup',
      },
    ];
    respondWithChange(server, '/alerts/{id}/request-backup', {
      ...buildAcknowledgement(ANNA),
      events,
    });

    await userEvent.press(getButton('I need backup'));

    expect(await screen.findByText('You asked for backup')).toBeOnTheScreen();
  });

  test('is not labelled as being handled after its handler has left', async () => {
    await renderAlert({ ...buildAcknowledgement(DANIEL), isHandlerGone: true });

    expect(screen.getByText('No handler')).toBeOnTheScreen();
  });

  test('does not claim that a handler who left is handling it', async () => {
    await renderAlert({ ...buildAcknowledgement(DANIEL), isHandlerGone: true });

    expect(
      screen.getByText('Daniel can no longer handle this'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Daniel is handling this')).toBeNull();
  });
});

describe('resolving', () => {
  const NOTE_LABEL = 'Note for the circle (optional)';

  test('sends the outcome and the trimmed note', async () => {
    const { server } = await renderAlert();
    respondWithChange(server, '/alerts/{id}/resolve', {
      status: 'resolved',
      resolver: ANNA,
      outcome: 'helped',
    });

    await userEvent.press(getButton('Mark resolved'));
    await userEvent.press(screen.getByRole('radio', { name: 'Rose got help' }));
    await userEvent.paste(screen.getByLabelText(NOTE_LABEL), ' Not hurt. ');
    await userEvent.press(screen.getByTestId('confirm-resolve'));

    expect(await screen.findByText('Resolved by you')).toBeOnTheScreen();
    expect(server.getRequests('post', '/alerts/{id}/resolve')[0]?.body).toEqual(
      { outcome: 'helped', note: 'Not hurt.', otherAlertIds: [] },
    );
  });

  test('keeps the note after a failure', async () => {
    const { server } = await renderAlert();
    server.refuse('post', '/alerts/{id}/resolve', 500, 'internal_error');

    await userEvent.press(getButton('Mark resolved'));
    await userEvent.paste(screen.getByLabelText(NOTE_LABEL), 'Not hurt.');
    await userEvent.press(screen.getByTestId('confirm-resolve'));

    expect(
      await screen.findByText('Something went wrong. Please try again.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Not hurt.');
  });

  test('leaves out an alert that arrived after "Also resolve" was switched on', async () => {
    const { server } = await renderAlert({
      otherUnresolvedAlertIds: ['alert-2'],
    });
    await userEvent.press(getButton('Mark resolved'));
    await userEvent.press(
      screen.getByRole('switch', { name: 'Also resolve 1 other alert' }),
    );
    server.respond(
      'get',
      '/alerts/{id}',
      buildAlert({
        otherOpenAlertIds: ['alert-3'],
        otherUnresolvedAlertIds: ['alert-2', 'alert-3'],
      }),
    );
    await emitServerFrame({
      type: 'alert:new',
      payload: buildAlertSummary({ id: 'alert-3' }),
    });
    await screen.findByText('Handle both');
    respondWithChange(server, '/alerts/{id}/resolve', {
      status: 'resolved',
      resolver: ANNA,
    });

    await userEvent.press(screen.getByTestId('confirm-resolve'));

    await screen.findByText('Resolved by you');
    expect(server.getRequests('post', '/alerts/{id}/resolve')[0]?.body).toEqual(
      { otherAlertIds: ['alert-2'] },
    );
  });

  test('says so when another member resolves while the sheet is open', async () => {
    const { server } = await renderAlert();
    await userEvent.press(getButton('Mark resolved'));
    const resolution = { status: 'resolved', resolver: DANIEL } as const;
    server.respond('get', '/alerts/{id}', buildAlert(resolution));

    await emitServerFrame({
      type: 'alert:update',
      payload: buildAlertSummary(resolution),
    });

    expect(
      await screen.findByText('Daniel already resolved this'),
    ).toBeOnTheScreen();
  });
});

test('a resolved alert is shared as text in the wearer’s time', async () => {
  const { platform } = await renderAlert({
    ...buildAcknowledgement(DANIEL),
    status: 'resolved',
    pressedAt: '2027-01-10T15:40:00Z',
    receivedAt: '2027-01-10T15:40:00Z',
    acknowledgedAt: '2027-01-10T15:40:51Z',
    wearerUtcOffsetMinutes: -360,
    resolver: ANNA,
    outcome: 'helped',
    resolvedNote: 'Not hurt.',
    batteryPct: null,
  });

  await userEvent.press(getButton('Share as text'));

  expect(platform.dialogs.shareText).toHaveBeenCalledWith(
    [
      'Kinbell alert: Rose Whitfield',
      'Type: Emergency',
      'Pressed: January 10, 2027, 9:40 AM (Chicago time)',
      'Handled by: Daniel Whitfield · Answered in 51 sec',
      'Resolved by: Anna Whitfield',
      'Outcome: Rose got help',
      'Note: Not hurt.',
      'Watch: Battery unknown',
      'Position: 41.87811, -87.62980 (GPS · within 8 m)',
      '',
      'Timeline',
      '9:40 AM  Rose pressed the button',
    ].join('\n'),
  );
});

test('the wearer’s time shows when the zones differ', async () => {
  await renderAlert({
    pressedAt: '2027-01-10T15:40:00Z',
    wearerTimeZone: 'Asia/Kathmandu',
    wearerUtcOffsetMinutes: 345,
  });

  expect(screen.getByText('9:25 PM for Rose in Kathmandu')).toBeOnTheScreen();
});

test.each([
  [403, 'not_permitted', 'Not permitted'],
  [404, 'not_found', 'This alert is no longer available'],
] as const)(
  'status %d with %s shows "%s"',
  async (status, code, expectedText) => {
    await renderScreen(AlertDetailScreen, {
      server: new FakeServer().refuse('get', '/alerts/{id}', status, code),
      params,
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
