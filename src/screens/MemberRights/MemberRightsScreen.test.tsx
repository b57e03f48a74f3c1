import { screen, waitFor } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { buildMember } from '../../../dev/testing/fixtures';
import { pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { MemberRightsScreen } from './MemberRightsScreen';

const MEMBER_PATH = '/circles/{id}/members/{userId}';

function renderMember(member = buildMember()) {
  const server = new FakeServer()
    .respond('get', '/circles/{id}/members', {
      items: [member],
      nextCursor: null,
    })
    .respond('patch', MEMBER_PATH, member)
    .respond('delete', MEMBER_PATH);
  return renderScreen(MemberRightsScreen, {
    server,
    params: { wearerId: 'wearer-rose', userId: member.userId },
  });
}

it('shows a change at once and sends only that right', async () => {
  const { server } = await renderMember();
  server.respond('patch', MEMBER_PATH, () => new Promise(() => undefined));

  await pressControl('See location', 'switch');

  await waitFor(() =>
    expect(
      screen.getByRole('switch', { name: 'See location' }),
    ).not.toBeChecked(),
  );
  expect(server.getRequests('patch', MEMBER_PATH)[0]?.body).toEqual({
    rights: { location: false },
  });
});

it('restores the switch and says so when a change fails', async () => {
  const { server } = await renderMember();
  server.refuse('patch', MEMBER_PATH, 500, 'internal_error');

  await pressControl('See location', 'switch');

  expect(
    await screen.findByText('Something went wrong. Please try again.'),
  ).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getByRole('switch', { name: 'See location' })).toBeChecked(),
  );
});

it('does not promote without a confirmation', async () => {
  const { server, platform } = await renderMember();
  platform.dialogs.confirm.mockResolvedValue(false);

  await pressControl('Admin', 'radio');

  expect(platform.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Make Priya an admin?' }),
  );
  expect(server.getRequests('patch', MEMBER_PATH)).toEqual([]);
});

it('explains why the last admin can neither step down nor leave', async () => {
  await renderMember(buildMember({ userId: 'user-anna', role: 'admin' }));

  expect(await screen.findByText(/You’re the only admin/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Member' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Leave circle' })).toBeDisabled();
});

it('suggests changing the door code after a removal', async () => {
  const { server, navigationActions } = await renderMember();

  await pressControl('Remove from circle');

  await waitFor(() =>
    expect(navigationActions).toMatchObject([
      { payload: { name: 'EditEmergencyInfo' } },
    ]),
  );
  expect(server.getRequests('delete', MEMBER_PATH)).toMatchObject([
    { url: '/circles/wearer-rose/members/user-priya' },
  ]);
});
