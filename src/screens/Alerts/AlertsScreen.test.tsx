import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { DANIEL } from '../../../dev/testing/alertFixtures';
import { FakeServer } from '../../../dev/testing/FakeServer';
import {
  ALL_RIGHTS,
  buildAlertSummary,
  buildCircle,
} from '../../../dev/testing/fixtures';
import {
  emitServerFrame,
  renderScreen,
  setServerReachable,
} from '../../../dev/testing/renderScreen';
import type { Schemas } from '../../services/api/types';
import { AlertsScreen } from './AlertsScreen';

const LIST_PATH = '/circles/{id}/alerts';

function buildResolvedAlert(
  id: string,
  pressedAt: string,
  overrides: Partial<Schemas['AlertSummary']> = {},
) {
  return buildAlertSummary({
    id,
    pressedAt,
    status: 'resolved',
    resolver: DANIEL,
    ...overrides,
  });
}

const marchAlert = buildResolvedAlert('alert-march', '2025-03-15T12:00:00', {
  outcome: 'false_alarm',
});
const februaryAlert = buildResolvedAlert(
  'alert-february',
  '2025-02-14T18:12:00',
  { type: 'help' },
);

function createServer(
  items: Schemas['AlertSummary'][],
  nextCursor: string | null = null,
) {
  return new FakeServer()
    .respond('get', '/circles/{id}/alert-stats', {
      alertCount: 4,
      medianAcknowledgeSec: 48,
      falseAlarmCount: 2,
    })
    .respond('get', LIST_PATH, { items, nextCursor });
}

test('a row shows the wearer’s time when the zones differ', async () => {
  const alert = buildResolvedAlert('alert-1', '2025-03-15T12:00:00Z', {
    wearerUtcOffsetMinutes: 345,
  });
  await renderScreen(AlertsScreen, { server: createServer([alert]) });

  expect(await screen.findByText(/5:45.PM for Rose/)).toBeOnTheScreen();
});

test('groups alerts by month, newest first', async () => {
  await renderScreen(AlertsScreen, {
    server: createServer([marchAlert, februaryAlert]),
  });

  const texts = await screen.findAllByText(/2025|Daniel/);

  expect(texts.map(text => text.props.children)).toEqual([
    'March 2025',
    'Mar 15, 12:00 PM · Daniel',
    'February 2025',
    'Feb 14, 6:12 PM · Daniel',
  ]);
});

test('shows the figures of the last 30 days', async () => {
  await renderScreen(AlertsScreen, { server: createServer([marchAlert]) });

  expect(await screen.findByText('48 sec')).toBeOnTheScreen();
  expect(screen.getByText('4')).toBeOnTheScreen();
  expect(screen.getByText('2')).toBeOnTheScreen();
});

test('an empty list is not presented as current while offline', async () => {
  const server = createServer([]);
  await renderScreen(AlertsScreen, { server });
  await screen.findByText('No alerts yet');

  await setServerReachable(server, false);

  expect(screen.getByText('Can’t check now')).toBeOnTheScreen();
});

test('a filter requests its status', async () => {
  const server = createServer([marchAlert]);
  await renderScreen(AlertsScreen, { server });
  await screen.findByText('March 2025');
  server.respond('get', LIST_PATH, { items: [], nextCursor: null });

  await userEvent.press(screen.getByRole('radio', { name: 'Being handled' }));

  expect(await screen.findByText('Nothing is being handled')).toBeOnTheScreen();
  expect(server.getRequests('get', LIST_PATH).at(-1)?.query).toEqual({
    status: 'acknowledged',
  });
});

test('the end of the list loads the next page', async () => {
  const server = createServer([marchAlert], 'cursor-1');
  await renderScreen(AlertsScreen, { server });
  await screen.findByText('March 2025');
  server.respond('get', LIST_PATH, {
    items: [februaryAlert],
    nextCursor: null,
  });

  fireEvent(screen.getByTestId('alert-history'), 'endReached');

  expect(await screen.findByText('February 2025')).toBeOnTheScreen();
  expect(server.getRequests('get', LIST_PATH).at(-1)?.query).toEqual({
    cursor: 'cursor-1',
  });
});

test('a page that failed to load can be retried', async () => {
  const server = createServer([marchAlert], 'cursor-1');
  await renderScreen(AlertsScreen, { server });
  await screen.findByText('March 2025');
  server.refuse('get', LIST_PATH, 429, 'rate_limited');
  fireEvent(screen.getByTestId('alert-history'), 'endReached');
  const retryButton = await screen.findByRole('button', {
    name: 'Load older alerts',
  });
  server.respond('get', LIST_PATH, {
    items: [februaryAlert],
    nextCursor: null,
  });

  await userEvent.press(retryButton);

  expect(await screen.findByText('February 2025')).toBeOnTheScreen();
});

test('a new alert appears without a reload', async () => {
  const server = createServer([]);
  await renderScreen(AlertsScreen, { server });
  await screen.findByText('No alerts yet');
  const alert = buildAlertSummary();
  server.respond('get', LIST_PATH, { items: [alert], nextCursor: null });

  await emitServerFrame({ type: 'alert:new', payload: alert });

  expect(await screen.findByText('Emergency')).toBeOnTheScreen();
});

test('5,000 alerts mount only a window of rows', async () => {
  const alerts = Array.from({ length: 5_000 }, (_, index) =>
    buildResolvedAlert(`alert-${index}`, '2025-03-15T12:00:00'),
  );
  await renderScreen(AlertsScreen, { server: createServer(alerts) });

  expect((await screen.findAllByText('Emergency')).length).toBeLessThan(50);
});

test('without the alerts right it shows "Not permitted" and requests nothing', async () => {
  const server = createServer([marchAlert]);
  await renderScreen(AlertsScreen, {
    server,
    circles: [buildCircle({ rights: { ...ALL_RIGHTS, alerts: false } })],
  });

  expect(screen.getByText('Not permitted')).toBeOnTheScreen();
  expect(server.getRequests('get', LIST_PATH)).toEqual([]);
});
