import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  buildAcknowledgement,
  DANIEL,
} from '../../../dev/testing/alertFixtures';
import { buildAlertSummary, buildCircle } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { OpenAlertBanner } from './OpenAlertBanner';

const walterAlert = buildAlertSummary({
  id: 'alert-walter',
  wearerId: 'wearer-walter',
  wearerName: 'Walter Okafor',
});
const circles = [
  buildCircle(),
  buildCircle({
    id: 'wearer-walter',
    name: 'Walter Okafor',
    activeAlerts: [walterAlert],
  }),
];

test('an open alert of another circle leads to its detail', async () => {
  const { navigationActions } = await renderScreen(OpenAlertBanner, {
    circles,
  });

  await userEvent.press(await screen.findByText('Emergency: Walter'));

  expect(navigationActions).toMatchObject([
    {
      payload: {
        name: 'AlertDetail',
        params: { wearerId: 'wearer-walter', alertId: 'alert-walter' },
      },
    },
  ]);
});

test('an open alert is announced once', async () => {
  await renderScreen(OpenAlertBanner, { circles });

  expect(
    jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls,
  ).toEqual([['Emergency: Walter. Nobody is handling this yet.']]);
});

test.each([
  ['alert-walter', 0],
  ['alert-resolved-last-week', 1],
])('viewing %s shows %d banners', async (alertId, expectedCount) => {
  await renderScreen(OpenAlertBanner, {
    circles,
    params: { wearerId: 'wearer-walter', alertId },
  });

  expect(screen.queryAllByTestId('open-alert-banner')).toHaveLength(
    expectedCount,
  );
});

test('an acknowledged alert shows no banner', async () => {
  const activeAlerts = [buildAlertSummary(buildAcknowledgement(DANIEL))];
  await renderScreen(OpenAlertBanner, {
    circles: [buildCircle({ activeAlerts })],
  });

  expect(screen.queryByTestId('open-alert-banner')).toBeNull();
});
