import { screen, waitFor } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/testing/FakeServer';
import {
  buildCircle,
  buildInvite,
  buildMember,
} from '../../../dev/testing/fixtures';
import { pressControl } from '../../../dev/testing/interactions';
import {
  renderScreen,
  setServerReachable,
} from '../../../dev/testing/renderScreen';
import type { Schemas } from '../../services/api/types';
import { CircleMembersScreen } from './CircleMembersScreen';

const params = { wearerId: 'wearer-rose' };

function createServer(
  members = [buildMember()],
  invites: Schemas['Invite'][] = [],
) {
  return new FakeServer()
    .respond('get', '/circles/{id}/members', {
      items: members,
      nextCursor: null,
    })
    .respond('get', '/circles/{id}/invites', {
      items: invites,
      nextCursor: null,
    });
}

it('counts who can get alerts and gives the reason for the others', async () => {
  const reachability = {
    status: 'notifications_off',
    canGetAlerts: false,
    lastSeenAt: null,
  } as const;
  const members = [
    buildMember(),
    buildMember({ userId: 'user-sam', name: 'Sam Okafor', reachability }),
  ];
  await renderScreen(CircleMembersScreen, {
    params,
    server: createServer(members),
  });

  expect(await screen.findByText('1 of 2 can get alerts')).toBeOnTheScreen();
  expect(
    screen.getByText('Sam has notifications turned off.'),
  ).toBeOnTheScreen();
});

it.each([
  ['may_be_silent', 'May be silent'],
  ['device_inactive', 'Last seen Mar 4, 2020'],
  ['no_device', 'Not signed in on a phone'],
  ['no_alerts_right', 'Doesn’t get alerts'],
] as const)('labels a member who is %s', async (status, expectedText) => {
  const member = buildMember({
    reachability: {
      status,
      canGetAlerts: false,
      lastSeenAt: '2020-03-04T12:00:00',
    },
  });
  await renderScreen(CircleMembersScreen, {
    params,
    server: createServer([member]),
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows "Not permitted" to a member who is not an admin', async () => {
  const { server } = await renderScreen(CircleMembersScreen, {
    params,
    circles: [buildCircle({ role: 'member' })],
  });

  expect(screen.getByText('Not permitted')).toBeOnTheScreen();
  expect(server.getRequests('get', '/circles/{id}/members')).toEqual([]);
});

it('shows a pending invite that is past its time as expired', async () => {
  await renderScreen(CircleMembersScreen, {
    params,
    server: createServer(undefined, [
      buildInvite({ expiresAt: '2020-01-01T00:00:00Z' }),
    ]),
  });

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});

it('sends an invite again', async () => {
  const server = createServer(undefined, [buildInvite()]).respond(
    'post',
    '/invites/{id}/resend',
    buildInvite(),
  );
  await renderScreen(CircleMembersScreen, { params, server });

  await pressControl(/lee@example.com/);
  await pressControl('Send again');

  expect(
    await screen.findByText('Invitation sent to lee@example.com.'),
  ).toBeOnTheScreen();
});

it('revokes an invite after a confirmation', async () => {
  const server = createServer(undefined, [buildInvite()]).respond(
    'delete',
    '/invites/{id}',
  );
  const { platform } = await renderScreen(CircleMembersScreen, {
    params,
    server,
  });

  await pressControl(/lee@example.com/);
  await pressControl('Revoke invitation');

  await waitFor(() =>
    expect(server.getRequests('delete', '/invites/{id}')).toMatchObject([
      { url: '/invites/invite-1' },
    ]),
  );
  expect(platform.dialogs.confirm).toHaveBeenCalledTimes(1);
});

it('keeps the list and disables inviting while offline', async () => {
  const { server } = await renderScreen(CircleMembersScreen, {
    params,
    server: createServer(),
  });
  await screen.findByText('Priya Nair');

  await setServerReachable(server, false);

  expect(screen.getByText(/Updated just now/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Invite someone' })).toBeDisabled();
});
