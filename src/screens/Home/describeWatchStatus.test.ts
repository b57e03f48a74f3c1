import {
  buildSummaryVitals,
  getMinutesAgo,
} from '../../../dev/testing/alertFixtures';
import { ALL_RIGHTS, buildCircle } from '../../../dev/testing/fixtures';
import { describeWatchStatus } from './describeWatchStatus';

const silentVitals = buildSummaryVitals({ reportedAt: getMinutesAgo(90) });

test.each([
  ['unreachable', false, silentVitals, 'Can’t check now'],
  ['checking', true, buildSummaryVitals(), 'Checking…'],
  ['current', false, silentVitals, 'No watch'],
  ['current', true, silentVitals, 'Watch is offline'],
  ['current', true, buildSummaryVitals(), 'No open alerts'],
] as const)(
  'priority case %#: freshness=%s, hasWatch=%s',
  (freshness, hasWatch, vitals, expectedTitle) => {
    expect(
      describeWatchStatus(
        buildCircle({ hasWatch }),
        vitals,
        freshness,
        new Date(),
      ).title,
    ).toBe(expectedTitle);
  },
);

test('a member with neither the alerts nor the vitals right learns about neither', () => {
  const circle = buildCircle({
    rights: { ...ALL_RIGHTS, alerts: false, vitals: false },
  });
  expect(describeWatchStatus(circle, null, 'current', new Date())).toEqual({
    face: { kind: 'heart' },
    badge: 'Watch paired',
    title: 'Rose’s circle',
    subtitle: 'You don’t get alerts in this circle',
  });
});
