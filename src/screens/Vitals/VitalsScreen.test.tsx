import { screen } from '@testing-library/react-native';

import {
  buildSummaryVitals,
  getMinutesAgo,
} from '../../../dev/testing/alertFixtures';
import { FakeServer } from '../../../dev/testing/FakeServer';
import {
  advanceFakeTime,
  installFakeTime,
} from '../../../dev/testing/fakeTime';
import { ALL_RIGHTS, buildCircle } from '../../../dev/testing/fixtures';
import { pressControl } from '../../../dev/testing/interactions';
import {
  emitServerFrame,
  renderScreen,
  setServerReachable,
} from '../../../dev/testing/renderScreen';
import type { Schemas } from '../../services/api/types';
import { VitalsScreen } from './VitalsScreen';

const VITALS_PATH = '/circles/{id}/vitals';
const HISTORY_PATH = '/circles/{id}/vitals/history';

function createServer(vitals: Schemas['Vitals']) {
  return new FakeServer()
    .respond('get', VITALS_PATH, vitals)
    .respond('get', HISTORY_PATH, ({ query }) => ({
      from: getMinutesAgo(1440),
      to: getMinutesAgo(0),
      points: vitals.report
        ? [
            {
              at: getMinutesAgo(600),
              batteryPct: query.range === '7d' ? 40 : 95,
            },
            { at: getMinutesAgo(2), batteryPct: 82 },
          ]
        : [],
      chargingPeriods: [],
      gaps: [],
    }));
}

function renderVitals(vitals = buildSummaryVitals(), circle = buildCircle()) {
  return renderScreen(VitalsScreen, {
    server: createServer(vitals),
    circles: [circle],
  });
}

afterEach(() => jest.useRealTimers());

test('shows the battery, the time left and both connections', async () => {
  await renderVitals({ ...buildSummaryVitals(), estimatedMinutesLeft: 1150 });

  expect(await screen.findByText('82% battery')).toBeOnTheScreen();
  expect(screen.getByText('Not charging · about 19 h left')).toBeOnTheScreen();
  expect(screen.getByText('Last report 2 min ago')).toBeOnTheScreen();
  expect(screen.getByText('Whitfield Home')).toBeOnTheScreen();
  expect(screen.getByText('3 of 4 bars')).toBeOnTheScreen();
  expect(screen.getAllByText('Connected')).toHaveLength(2);
});

test('shows a new report when its event arrives', async () => {
  const { server } = await renderVitals();
  await screen.findByText('82% battery');

  server.respond('get', VITALS_PATH, buildSummaryVitals({ batteryPct: 14 }));
  await emitServerFrame({
    type: 'vitals:new',
    payload: { wearerId: 'wearer-rose' },
  });

  expect(await screen.findByText('14% battery')).toBeOnTheScreen();
  expect(screen.getByText('Battery is low')).toBeOnTheScreen();
});

test('turns to Offline by itself, with last known values and advice', async () => {
  installFakeTime();
  await renderVitals(buildSummaryVitals({ reportedAt: getMinutesAgo(59) }));
  await screen.findByText('Online');

  await advanceFakeTime(75);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Last known level, 1 h ago')).toBeOnTheScreen();
  expect(screen.getAllByText('Was connected')).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Call Rose' })).toBeOnTheScreen();
});

test('does not call the watch offline while the phone cannot check', async () => {
  installFakeTime();
  const { server } = await renderVitals();
  await screen.findByText('Online');

  await setServerReachable(server, false);
  await advanceFakeTime(2 * 3600);

  expect(screen.getByText('Last known level, 2 h ago')).toBeOnTheScreen();
  expect(screen.getByText(/Updated 2 h ago/)).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
});

test('marks an old report as last known while other records arrive', async () => {
  await renderVitals({
    ...buildSummaryVitals({ reportedAt: getMinutesAgo(180) }),
    lastReportAt: getMinutesAgo(1),
  });

  expect(
    await screen.findByText('Last known level, 3 h ago'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
});

test('warns when the watch has no cellular signal', async () => {
  await renderVitals(buildSummaryVitals({ cellConnected: false, cellBars: 0 }));

  expect(await screen.findByText('No cellular signal')).toBeOnTheScreen();
  expect(screen.getByText('Not connected')).toBeOnTheScreen();
});

test('switches the chart and its summary to 7 days', async () => {
  await renderVitals();
  await screen.findByLabelText(
    /^Battery in the last 24 hours: from 95% to 82%/,
  );

  await pressControl('7 days', 'radio');

  expect(
    await screen.findByLabelText(
      /^Battery in the last 7 days: from 40% to 82%/,
    ),
  ).toBeOnTheScreen();
});

test('says that there is no report yet', async () => {
  await renderVitals({ ...buildSummaryVitals(), report: null });

  expect(await screen.findByText('No report yet')).toBeOnTheScreen();
  expect(
    await screen.findByText('No reports in the last 24 hours'),
  ).toBeOnTheScreen();
});

test('leads an admin without a watch to pairing', async () => {
  const { navigationActions } = await renderVitals({
    ...buildSummaryVitals(),
    hasWatch: false,
    lastReportAt: null,
    report: null,
  });

  await pressControl('Pair a watch');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'ReplaceWatch', params: { wearerId: 'wearer-rose' } } },
  ]);
});

test('requests nothing without the vitals right', async () => {
  const { server } = await renderVitals(
    buildSummaryVitals(),
    buildCircle({ role: 'member', rights: { ...ALL_RIGHTS, vitals: false } }),
  );

  expect(await screen.findByText('Not permitted')).toBeOnTheScreen();
  expect(server.getRequests('get', VITALS_PATH)).toEqual([]);
});

test('loads again after an error', async () => {
  const vitals = buildSummaryVitals();
  const server = createServer(vitals).refuse(
    'get',
    VITALS_PATH,
    429,
    'rate_limited',
  );
  await renderScreen(VitalsScreen, { server });
  await screen.findByText('That didn’t load');

  server.respond('get', VITALS_PATH, vitals);
  await pressControl('Retry');

  expect(await screen.findByText('82% battery')).toBeOnTheScreen();
});
