import { screen, waitFor } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { buildInvite } from '../../../dev/testing/fixtures';
import { fillField, pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { Linking, Platform } from 'react-native';
import { InviteScreen } from './InviteScreen';

const params = { wearerId: 'wearer-rose' };
const PHONE_INVITE = buildInvite({ channel: 'phone', target: '+13125550142' });

const renderInvite = (invite = buildInvite()) =>
  renderScreen(InviteScreen, {
    params,
    server: new FakeServer().respond('post', '/circles/{id}/invites', invite),
  });

async function inviteByPhone() {
  await pressControl('Text message', 'radio');
  await fillField('Their phone number', '(312) 555-0142');
  await pressControl('Send invitation');
  await screen.findByText('Invitation ready');
}

it('invites a cleaned email address with the chosen rights', async () => {
  const { server } = await renderInvite();

  await fillField('Their email', ' Name@Example.COM ');
  await pressControl('See location', 'switch');
  await pressControl('Send invitation');

  expect(await screen.findByText('K7QM 2XPD')).toBeOnTheScreen();
  expect(server.getRequests('post', '/circles/{id}/invites')[0]?.body).toEqual({
    target: 'name@example.com',
    rights: {
      alerts: true,
      message: true,
      location: false,
      vitals: true,
      planEdit: false,
    },
  });
});

it('opens the SMS composer for a phone number', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { server } = await renderInvite(PHONE_INVITE);

  await inviteByPhone();

  expect(
    server.getRequests('post', '/circles/{id}/invites')[0]?.body,
  ).toMatchObject({ target: '+13125550142' });
  const [recipient, body = ''] =
    openUrl.mock.calls[0]?.[0].split('body=') ?? [];
  expect(recipient).toBe(
    Platform.OS === 'ios' ? 'sms:+13125550142&' : 'sms:+13125550142?',
  );
  expect(decodeURIComponent(body)).toContain('kinbell://join/K7QM2XPD');
});

it('opens the share sheet when there is no SMS composer', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no handler'));
  const { platform } = await renderInvite(PHONE_INVITE);

  await inviteByPhone();

  await waitFor(() =>
    expect(platform.dialogs.shareText).toHaveBeenCalledWith(
      expect.stringContaining('K7QM 2XPD'),
    ),
  );
});

it('keeps typed text when the user declines to discard it', async () => {
  const { platform } = await renderInvite();
  platform.dialogs.confirm.mockResolvedValue(false);
  await fillField('Their email', 'lee@');

  await pressControl('Back');

  expect(platform.dialogs.confirm).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('Their email')).toHaveDisplayValue('lee@');
});
