import { getLinkDestination, getPushDestination } from './destinations';

const wearerId = 'wearer-rose';

it.each([
  [
    'alert_reminder',
    'alert-1',
    { name: 'AlertDetail', params: { wearerId, alertId: 'alert-1' } },
  ],
  [
    'message_acknowledged',
    undefined,
    { name: 'Tabs', params: { screen: 'Messages' } },
  ],
  ['battery_low', undefined, { name: 'Vitals' }],
  ['task_missed', undefined, { name: 'Tabs', params: { screen: 'Planner' } }],
  [
    'member_unreachable',
    undefined,
    { name: 'CircleMembers', params: { wearerId } },
  ],
  [
    'type_from_a_newer_server',
    undefined,
    { name: 'Tabs', params: { screen: 'Home' } },
  ],
])('routes a %s push', (type, alertId, expectedRoute) => {
  expect(getPushDestination({ type, wearerId, alertId })).toEqual({
    wearerId,
    route: expectedRoute,
  });
});

it.each([
  { type: 'alert_test' },
  { type: 'circle_deleted', wearerId },
  { wearerId: 7 },
  {},
])('opens no screen for the push %j', data => {
  expect(getPushDestination(data)).toBeUndefined();
});

it.each(['kinbell://join/K7QM2XPD', 'KINBELL:///join/K7QM2XPD/?from=mail'])(
  'reads the code of %s',
  url => {
    expect(getLinkDestination(url)?.route).toEqual({
      name: 'Circles',
      params: { inviteCode: 'K7QM2XPD' },
    });
  },
);

it.each(['kinbell://join/', 'kinbell://expo-development-client/?url=x'])(
  'ignores the link %s',
  url => {
    expect(getLinkDestination(url)).toBeUndefined();
  },
);
