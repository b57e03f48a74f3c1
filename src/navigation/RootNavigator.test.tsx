import { act, screen, waitFor } from '@testing-library/react-native';
import { FakeServer } from '../../dev/testing/FakeServer';
import {
  buildAlertSummary,
  buildCircle,
  buildUser,
} from '../../dev/testing/fixtures';
import {
  emitServerFrame,
  renderWithProviders,
  setServerReachable,
} from '../../dev/testing/renderScreen';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';

const ALERT_PUSH = {
  type: 'alert_new',
  wearerId: 'wearer-rose',
  alertId: 'alert-1',
};

async function waitForRoute(name: string) {
  await waitFor(() =>
    expect(
      navigationRef.isReady() && navigationRef.getCurrentRoute()?.name,
    ).toBe(name),
  );
}

it('opens Sign in without a session', async () => {
  await renderWithProviders(<RootNavigator />, { user: null });
  await waitForRoute('SignIn');
});

it('opens Home for a member of a circle', async () => {
  await renderWithProviders(<RootNavigator />);
  await waitForRoute('Home');
});

it('opens the terms when the server has a newer version', async () => {
  const server = new FakeServer().respond(
    'get',
    '/me',
    buildUser({ hasAcceptedCurrentTerms: false }),
  );
  await renderWithProviders(<RootNavigator />, { server });
  await waitForRoute('Terms');
});

it('opens the alert of a tapped push', async () => {
  const { platform } = await renderWithProviders(<RootNavigator />);
  await waitForRoute('Home');

  await act(async () => platform.tapNotification(ALERT_PUSH));

  await waitForRoute('AlertDetail');
  expect(navigationRef.getCurrentRoute()?.params).toEqual({
    wearerId: 'wearer-rose',
    alertId: 'alert-1',
  });
});

it('keeps a tapped alert until the terms are accepted', async () => {
  const user = buildUser({ hasAcceptedCurrentTerms: false });
  const { platform, server } = await renderWithProviders(<RootNavigator />, {
    user,
  });
  await act(async () => platform.tapNotification(ALERT_PUSH));
  await waitForRoute('Terms');

  server.respond('get', '/me', buildUser());
  await setServerReachable(server, false);
  await setServerReachable(server, true);

  await waitForRoute('AlertDetail');
});

it('returns to a tapped alert after terms that were found only by opening it', async () => {
  const server = new FakeServer().refuse(
    'get',
    '/alerts/{id}',
    403,
    'terms_required',
  );
  const { platform } = await renderWithProviders(<RootNavigator />, { server });
  await waitForRoute('Home');
  await act(async () => platform.tapNotification(ALERT_PUSH));
  await waitForRoute('Terms');

  server
    .refuse('get', '/alerts/{id}', 404, 'not_found')
    .respond('get', '/me', buildUser());
  await setServerReachable(server, false);
  await setServerReachable(server, true);

  await waitForRoute('AlertDetail');
});

it('opens the thread of another circle from its push', async () => {
  const circles = [
    buildCircle(),
    buildCircle({ id: 'wearer-walter', name: 'Walter Reed' }),
  ];
  const { platform } = await renderWithProviders(<RootNavigator />, {
    circles,
  });
  await waitForRoute('Home');

  await act(async () =>
    platform.tapNotification({
      type: 'message_new',
      wearerId: 'wearer-walter',
    }),
  );

  await waitForRoute('Messages');
});

it('opens the circles list with the code of a join link', async () => {
  const { platform } = await renderWithProviders(<RootNavigator />);
  await waitForRoute('Home');

  await act(async () => platform.openLink('kinbell://join/K7QM2XPD'));

  await waitForRoute('Circles');
  expect(navigationRef.getCurrentRoute()?.params).toEqual({
    inviteCode: 'K7QM2XPD',
  });
});

it('closes the screens of a circle when the user is removed from it', async () => {
  const { platform, server } = await renderWithProviders(<RootNavigator />);
  await waitForRoute('Home');
  await act(async () => platform.tapNotification(ALERT_PUSH));
  await waitForRoute('AlertDetail');

  server.respond('get', '/circles', { items: [], nextCursor: null });
  await emitServerFrame({
    type: 'circle:update',
    payload: { wearerId: 'wearer-rose' },
  });

  expect(
    await screen.findByText('Pair a watch or accept an invitation'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('You’re no longer in Rose’s circle.'),
  ).toBeOnTheScreen();
});

it('keeps the circle that replaces a lost one selected when the list is reordered', async () => {
  const walter = buildCircle({ id: 'wearer-walter', name: 'Walter Reed' });
  const edith = buildCircle({ id: 'wearer-edith', name: 'Edith Lane' });
  const { server } = await renderWithProviders(<RootNavigator />, {
    circles: [buildCircle(), walter, edith],
  });
  const updateCircles = async (items: (typeof walter)[]) => {
    server.respond('get', '/circles', { items, nextCursor: null });
    await emitServerFrame({
      type: 'circle:update',
      payload: { wearerId: walter.id },
    });
  };
  await waitForRoute('Home');
  await updateCircles([walter, edith]);
  await screen.findByLabelText('Walter Reed, switch circle');

  const alert = buildAlertSummary({
    wearerId: edith.id,
    wearerName: edith.name,
  });
  await updateCircles([{ ...edith, activeAlerts: [alert] }, walter]);

  await screen.findByText('Emergency: Edith');
  expect(screen.getByLabelText('Walter Reed, switch circle')).toBeOnTheScreen();
});
