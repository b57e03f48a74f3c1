import { screen } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { buildCircle } from '../../../dev/testing/fixtures';
import { fillField, pressControl } from '../../../dev/testing/interactions';
import {
  renderScreen,
  setServerReachable,
} from '../../../dev/testing/renderScreen';
import { EditWearerScreen } from './EditWearerScreen';

const renderEditor = () =>
  renderScreen(EditWearerScreen, {
    params: { wearerId: 'wearer-rose' },
    server: new FakeServer().respond('patch', '/circles/{id}', buildCircle()),
  });

it('saves an edit together with the unchanged details', async () => {
  const { server } = await renderEditor();

  await fillField('Birth year', '1940');
  await pressControl('Save');

  expect(await screen.findByText('Details saved.')).toBeOnTheScreen();
  expect(server.getRequests('patch', '/circles/{id}')[0]?.body).toEqual({
    name: 'Rose Whitfield',
    birthYear: 1940,
    phone: '+13125550188',
    timeZone: 'America/Chicago',
  });
});

it('blocks saving while offline and says why', async () => {
  const { server } = await renderEditor();

  await setServerReachable(server, false);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(
    screen.getByText('You’re offline. Connect to continue.'),
  ).toBeOnTheScreen();
});
