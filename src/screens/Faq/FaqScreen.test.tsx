import { screen } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { fillField, pressControl } from '../../../dev/testing/interactions';
import {
  renderScreen,
  setServerReachable,
} from '../../../dev/testing/renderScreen';
import { FaqScreen } from './FaqScreen';

const ALERT_ENTRY = {
  id: 'sos',
  section: 'Alerts',
  question: 'What happens after SOS?',
  answer: 'The circle is told.',
  order: 1,
};
const WATCH_ENTRY = {
  id: 'signal',
  section: 'The watch',
  question: 'Why can’t it connect?',
  answer: 'It needs Wi-Fi or a cellular signal.',
  order: 2,
};

const renderFaq = () =>
  renderScreen(FaqScreen, {
    server: new FakeServer().respond('get', '/faq', {
      items: [ALERT_ENTRY, WATCH_ENTRY],
    }),
  });

it('expands and collapses an answer', async () => {
  await renderFaq();

  await pressControl(ALERT_ENTRY.question);
  expect(screen.getByText(ALERT_ENTRY.answer)).toBeOnTheScreen();
  expect(screen.queryByText(WATCH_ENTRY.answer)).toBeNull();

  await pressControl(ALERT_ENTRY.question);
  expect(screen.queryByText(ALERT_ENTRY.answer)).toBeNull();
});

it.each(['wifi', "CAN'T", ' signal  connect? '])(
  'shows only the matching section for "%s"',
  async query => {
    await renderFaq();

    await fillField('Search', query);

    expect(screen.getByText(WATCH_ENTRY.question)).toBeOnTheScreen();
    expect(screen.queryByText(ALERT_ENTRY.section)).toBeNull();
  },
);

it('offers all questions when nothing matches', async () => {
  await renderFaq();
  await fillField('Search', 'warranty');

  await pressControl('Show all questions');

  expect(screen.getByText(ALERT_ENTRY.question)).toBeOnTheScreen();
});

it('shows the cached questions with their age while offline', async () => {
  const { server } = await renderFaq();
  await screen.findByText(ALERT_ENTRY.question);

  await setServerReachable(server, false);

  expect(screen.getByText(ALERT_ENTRY.question)).toBeOnTheScreen();
  expect(screen.getByText(/Updated just now/)).toBeOnTheScreen();
});
