import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { buildAlert } from '../../dev/testing/alertFixtures';
import { FakeServer } from '../../dev/testing/FakeServer';
import { FakeWebSocket } from '../../dev/testing/FakeWebSocket';
import { buildAlertSummary, buildCircle } from '../../dev/testing/fixtures';
import {
  connectSocket,
  emitServerFrame,
  renderWithProviders,
} from '../../dev/testing/renderScreen';
import type { Schemas } from '../services/api/types';
import { useFaq } from './useAccount';
import { useAlert } from './useAlerts';
import { useCircle } from './useCircles';
import { useRealtimeSync } from './useRealtimeSync';

const REFERENCE = { wearerId: 'wearer-rose', alertId: 'alert-1' };

function AlertState() {
  useRealtimeSync();
  useFaq();
  return (
    <>
      <Text>listed: {useCircle(REFERENCE.wearerId)?.activeAlerts.length}</Text>
      <Text>detail: {useAlert(REFERENCE).data?.status}</Text>
    </>
  );
}

function buildCircleList(...activeAlerts: Schemas['AlertSummary'][]) {
  return { items: [buildCircle({ activeAlerts })], nextCursor: null };
}

let server: FakeServer;

beforeEach(() => {
  server = new FakeServer()
    .respond('get', '/faq', { items: [] })
    .respond('get', '/alerts/{id}', buildAlert());
});

async function renderLoadedState() {
  const result = await renderWithProviders(<AlertState />, { server });
  await screen.findByText('listed: 0');
  await screen.findByText('detail: open');
  return result;
}

it('shows an alert that is raised during the first load of the circles', async () => {
  let sendOldResponse: () => void;
  server.respond(
    'get',
    '/circles',
    () =>
      new Promise(resolve => {
        sendOldResponse = () => resolve(buildCircleList());
      }),
  );
  await renderWithProviders(<AlertState />, { server });
  await connectSocket();

  server.respond('get', '/circles', buildCircleList(buildAlertSummary()));
  await emitServerFrame({ type: 'alert:new', payload: buildAlertSummary() });
  await act(async () => sendOldResponse());

  expect(await screen.findByText('listed: 1')).toBeOnTheScreen();
});

it('shows an alert that was raised before the socket connected', async () => {
  await renderLoadedState();

  server.respond('get', '/circles', buildCircleList(buildAlertSummary()));
  await connectSocket();

  expect(await screen.findByText('listed: 1')).toBeOnTheScreen();
});

it('refetches no data without events when the socket connects', async () => {
  await renderLoadedState();

  await connectSocket();

  await waitFor(() =>
    expect(server.getRequests('get', '/circles')).toHaveLength(2),
  );
  expect(server.getRequests('get', '/faq')).toHaveLength(1);
});

it('shows an alert whose push arrives while the socket is silent', async () => {
  const { platform } = await renderLoadedState();

  server.respond('get', '/circles', buildCircleList(buildAlertSummary()));
  await act(async () =>
    platform.receiveNotification({ type: 'alert_new', ...REFERENCE }),
  );

  expect(await screen.findByText('listed: 1')).toBeOnTheScreen();
});

it('updates an open alert on a network that blocks sockets', async () => {
  await renderLoadedState();

  server.respond('get', '/alerts/{id}', buildAlert({ status: 'resolved' }));
  await act(async () => FakeWebSocket.getOpenSocket().close());

  expect(await screen.findByText('detail: resolved')).toBeOnTheScreen();
});
