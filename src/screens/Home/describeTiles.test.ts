import {
  buildFix,
  buildSummaryVitals,
  DANIEL,
  getMinutesAgo,
} from '../../../dev/testing/alertFixtures';
import { buildAlertSummary, buildCircle } from '../../../dev/testing/fixtures';
import {
  buildAudioMessage,
  buildMessage,
} from '../../../dev/testing/messageFixtures';
import {
  describeAlertTile,
  describeLocationTile,
  describeMessageTile,
  describeVitalsTile,
} from './describeTiles';

const circle = buildCircle();

test.each([
  ['no message', null, { value: 'No messages yet' }],
  [
    'audio from the wearer',
    buildAudioMessage('audio-1'),
    { value: 'Voice message', caption: 'Rose · just now' },
  ],
  [
    'a text that never reached the watch',
    buildMessage({ status: 'failed' }),
    { caption: 'You · Not delivered' },
  ],
])('the message tile describes %s', (_name, message, expected) => {
  expect(
    describeMessageTile(circle, message, 'user-anna', new Date()),
  ).toMatchObject(expected);
});

test.each([
  ['no fix', null, { value: 'No location yet' }],
  [
    'a 31-minute-old fix',
    buildFix({ takenAt: getMinutesAgo(31) }),
    { value: '31 min ago', caption: 'Stale · GPS' },
  ],
  [
    'the fix of an SOS',
    buildFix({ source: null, accuracyM: null }),
    { value: 'Just now', caption: 'From an alert' },
  ],
])('the location tile describes %s', (_name, fix, expected) => {
  expect(describeLocationTile(circle, fix, new Date())).toMatchObject(expected);
});

test('the location tile hides a cached fix while sharing is off', () => {
  const watchRights = { ...circle.watchRights, shareLocation: false };
  expect(
    describeLocationTile({ ...circle, watchRights }, buildFix(), new Date())
      .value,
  ).toBe('Location sharing off');
});

test.each([
  [
    'no report',
    { ...buildSummaryVitals(), report: null },
    { value: 'No report yet' },
  ],
  [
    '15%',
    buildSummaryVitals({ batteryPct: 15 }),
    { caption: 'Low · 3 of 4 bars', gradient: 'warning' },
  ],
  [
    '15% while charging',
    buildSummaryVitals({ batteryPct: 15, charging: true }),
    { value: '15% charging', caption: 'Wi-Fi · 3 of 4 bars' },
  ],
  [
    'no connection',
    buildSummaryVitals({ wifiConnected: false, cellConnected: false }),
    { caption: 'No signal' },
  ],
])('the vitals tile describes %s', (_name, vitals, expected) => {
  expect(describeVitalsTile(circle, vitals, new Date())).toMatchObject(
    expected,
  );
});

test.each([
  [DANIEL, 'Resolved by Daniel'],
  [{ id: 'user-anna', name: 'Anna Whitfield' }, 'Resolved by you'],
  [{ id: null, name: 'Former member' }, 'Resolved by a former member'],
])('the alert tile names the resolver %j', (resolver, expected) => {
  const alert = buildAlertSummary({ status: 'resolved', resolver });
  expect(
    describeAlertTile(circle, alert, 'user-anna', new Date()).caption,
  ).toBe(expected);
});
