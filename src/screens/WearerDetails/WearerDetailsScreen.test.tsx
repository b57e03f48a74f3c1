import { screen, waitFor } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { buildCircle } from '../../../dev/testing/fixtures';
import { pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { WearerDetailsScreen } from './WearerDetailsScreen';

const params = { wearerId: 'wearer-rose' };

it('warns that alerts lose their location before turning sharing off', async () => {
  const server = new FakeServer().respond(
    'patch',
    '/circles/{id}',
    buildCircle(),
  );
  const { platform } = await renderScreen(WearerDetailsScreen, {
    params,
    server,
  });

  await pressControl('Share location', 'switch');

  await waitFor(() =>
    expect(server.getRequests('patch', '/circles/{id}')[0]?.body).toEqual({
      watchRights: { shareLocation: false },
    }),
  );
  expect(platform.dialogs.confirm.mock.calls[0]?.[0].message).toBe(
    'Nobody will see where Rose is, even in an emergency.',
  );
});

it.each([
  ['Disconnect the watch', '/circles/{id}/watch'],
  ['Delete circle', '/circles/{id}'],
  ['Leave circle', '/circles/{id}/members/{userId}'],
] as const)('sends "%s" only once it is confirmed', async (label, path) => {
  const { server, platform } = await renderScreen(WearerDetailsScreen, {
    params,
    circles: [buildCircle({ isLastAdmin: false })],
  });
  platform.dialogs.confirm.mockResolvedValueOnce(false);

  await pressControl(label);
  expect(server.getRequests('delete', path)).toHaveLength(0);

  await pressControl(label);
  await waitFor(() =>
    expect(server.getRequests('delete', path)).toHaveLength(1),
  );
});

it('is read-only for a member', async () => {
  await renderScreen(WearerDetailsScreen, {
    params,
    circles: [buildCircle({ role: 'member', isLastAdmin: false })],
  });

  expect(
    screen.getByRole('switch', { name: 'Receive messages' }),
  ).toBeDisabled();
  expect(screen.queryByText('Delete circle')).toBeNull();
});

it('offers pairing when the circle has no watch', async () => {
  const circles = [
    buildCircle({ hasWatch: false, watchImei: null, pairedAt: null }),
  ];
  const { navigationActions } = await renderScreen(WearerDetailsScreen, {
    params,
    circles,
  });

  await pressControl('Pair a watch');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'ReplaceWatch', params } },
  ]);
});
