import { screen, waitFor } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { buildUser } from '../../../dev/testing/fixtures';
import { fillField, pressControl } from '../../../dev/testing/interactions';
import { renderWithProviders } from '../../../dev/testing/renderScreen';
import { RootNavigator } from '../../navigation/RootNavigator';

const TERMS = {
  version: '2',
  publishedAt: '2027-01-15T12:00:00Z',
  body: '## Privacy\nFirst paragraph.\n\nSecond paragraph.',
};

const createServer = () =>
  new FakeServer()
    .respond('get', '/terms', TERMS)
    .respond('post', '/terms/accept', () => new Promise(() => undefined))
    .respond('post', '/auth/logout');

const renderTerms = (termsVersion: string | null, server = createServer()) =>
  renderWithProviders(<RootNavigator />, {
    server,
    user: buildUser({ termsVersion, hasAcceptedCurrentTerms: false }),
  });

it('shows the version, headings and paragraphs', async () => {
  await renderTerms(null);

  expect(await screen.findByText('Version 2 · January 2027')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
  expect(screen.getByText('First paragraph.')).toBeOnTheScreen();
  expect(screen.getByText('Second paragraph.')).toBeOnTheScreen();
});

it('accepts the version that is shown', async () => {
  const { server } = await renderTerms(null);

  await pressControl('Accept');

  expect(
    await screen.findByRole('button', { name: 'Accept', busy: true }),
  ).toBeOnTheScreen();
  expect(server.getRequests('post', '/terms/accept')).toMatchObject([
    { body: { version: '2' } },
  ]);
});

it('shows the newer version when the shown one is outdated', async () => {
  const { server } = await renderTerms(null);
  await screen.findByText(/^Version 2/);
  server
    .refuse('post', '/terms/accept', 409, 'terms_outdated')
    .respond('get', '/terms', { ...TERMS, version: '3' });

  await pressControl('Accept');

  expect(await screen.findByText(/^Version 3/)).toBeOnTheScreen();
  expect(await screen.findByText(/have just changed/)).toBeOnTheScreen();
});

it('signs a new user out on Decline', async () => {
  const { server, platform } = await renderTerms(null);

  await pressControl('Decline');

  await waitFor(() =>
    expect(server.getRequests('post', '/auth/logout')).toHaveLength(1),
  );
  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
  expect(platform.dialogs.confirm).not.toHaveBeenCalled();
});

it('warns an existing user that declining stops alerts', async () => {
  const { server, platform } = await renderTerms('1');
  platform.dialogs.confirm.mockResolvedValue(false);

  await pressControl('Decline');

  expect(platform.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({
      message: 'This phone will stop getting alerts.',
    }),
  );
  expect(server.getRequests('post', '/auth/logout')).toEqual([]);
});

it('deletes the account of a user who does not accept', async () => {
  const { server } = await renderTerms(
    '1',
    createServer().respond('delete', '/me'),
  );

  await pressControl('Delete my account instead');
  await fillField('Password', 'correct horse');
  await pressControl('Delete my account');

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
  expect(server.getRequests('delete', '/me')).toMatchObject([
    { body: { password: 'correct horse' } },
  ]);
});

it('tells the only admin of a circle how to delete the account', async () => {
  await renderTerms(
    '1',
    createServer().refuse('delete', '/me', 409, 'last_admin'),
  );

  await pressControl('Delete my account instead');
  await fillField('Password', 'correct horse');
  await pressControl('Delete my account');

  expect(
    await screen.findByText(/Accept the terms, make someone else an admin/),
  ).toBeOnTheScreen();
});

it('offers no Accept for terms that did not load', async () => {
  await renderTerms(
    null,
    createServer().refuse('get', '/terms', 429, 'rate_limited'),
  );

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});
