import { screen, waitFor } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { buildCircle } from '../../../dev/testing/fixtures';
import { fillField, pressControl } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { PairWatchScreen } from './PairWatchScreen';

const createServer = () =>
  new FakeServer()
    .respond('post', '/pairing/verify')
    .respond('post', '/circles', buildCircle());

async function enterWatch(imei = '490154203237518') {
  await fillField('Watch IMEI', imei);
  await fillField('Pairing code', '482 913');
  await pressControl('Continue');
}

async function enterWearer() {
  await fillField('Name', 'Rose Whitfield');
  await fillField('Birth year', '1941');
  await fillField('Phone number', '(312) 555-0188');
}

it('pairs with clean values and the time zone of the phone', async () => {
  const { server, navigationActions } = await renderScreen(PairWatchScreen, {
    server: createServer(),
    circles: [],
  });

  await enterWatch();
  await enterWearer();
  await pressControl('Pair watch');

  await waitFor(() =>
    expect(navigationActions).toMatchObject([
      { type: 'RESET', payload: { routes: [{ name: 'Tabs' }] } },
    ]),
  );
  expect(server.getRequests('post', '/circles')[0]?.body).toEqual({
    imei: '490154203237518',
    code: '482913',
    name: 'Rose Whitfield',
    birthYear: 1941,
    phone: '+13125550188',
    timeZone: 'America/Chicago',
  });
});

it('sends nothing for an IMEI with a wrong check digit', async () => {
  const { server } = await renderScreen(PairWatchScreen, {
    server: createServer(),
  });

  await enterWatch('490154203237519');

  expect(
    await screen.findByText('This isn’t a valid IMEI. Check each digit.'),
  ).toBeOnTheScreen();
  expect(server.getRequests('post', '/pairing/verify')).toEqual([]);
});

it.each([
  ['code_expired', 'Code expired'],
  ['watch_already_paired', 'Watch already paired'],
  ['watch_offline', 'Watch offline — turn it on and retry'],
] as const)('explains %s', async (code, expectedText) => {
  await renderScreen(PairWatchScreen, {
    server: createServer().refuse('post', '/pairing/verify', 409, code),
  });

  await enterWatch();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('keeps the details when the code expires during step 2', async () => {
  await renderScreen(PairWatchScreen, {
    server: createServer().refuse('post', '/circles', 409, 'code_expired'),
  });
  await enterWatch();
  await enterWearer();
  await pressControl('Pair watch');
  expect(await screen.findByText('Step 1 of 2')).toBeOnTheScreen();

  await enterWatch();

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue(
    'Rose Whitfield',
  );
});

it('goes back from step 2 to step 1', async () => {
  await renderScreen(PairWatchScreen, { server: createServer() });
  await enterWatch();
  await screen.findByText('Step 2 of 2');

  await pressControl('Back');

  expect(await screen.findByLabelText('Watch IMEI')).toHaveDisplayValue(
    '49 015420 323751 8',
  );
});

it('marks a field that only the server refuses', async () => {
  const server = createServer().refuse(
    'post',
    '/circles',
    400,
    'invalid_request',
    { fields: { phone: 'invalid' } },
  );
  await renderScreen(PairWatchScreen, { server });
  await enterWatch();
  await enterWearer();

  await pressControl('Pair watch');

  await waitFor(() =>
    expect(screen.getByLabelText('Phone number')).toHaveProp(
      'accessibilityHint',
      'Kinbell can’t accept this. Check it and try again.',
    ),
  );
});

it.each(['Watch IMEI', 'Pairing code'])(
  'gives %s a number pad with a Done key',
  async label => {
    await renderScreen(PairWatchScreen);

    expect(screen.getByLabelText(label).props).toMatchObject({
      keyboardType: 'number-pad',
      returnKeyType: 'done',
    });
  },
);

it('finds and sends a time zone other than that of the phone', async () => {
  const { server } = await renderScreen(PairWatchScreen, {
    server: createServer(),
  });
  await enterWatch();
  await enterWearer();

  await pressControl(/^Time zone/);
  await fillField('City or country', 'lisbon');
  await pressControl(/Lisbon/, 'radio');
  await pressControl('Pair watch');

  await waitFor(() =>
    expect(server.getRequests('post', '/circles')[0]?.body).toMatchObject({
      timeZone: 'Europe/Lisbon',
    }),
  );
});
