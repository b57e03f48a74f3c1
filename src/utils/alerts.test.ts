import { buildAlertSummary } from '../../dev/testing/fixtures';
import { mergeActiveAlert } from './alerts';

const olderAlert = buildAlertSummary({
  id: 'older',
  pressedAt: '2027-01-10T09:00:00Z',
});
const newerAlert = buildAlertSummary({
  id: 'newer',
  pressedAt: '2027-01-10T09:05:00Z',
});

test('a new alert sorts before an older one', () => {
  expect(mergeActiveAlert([olderAlert], newerAlert)).toEqual([
    newerAlert,
    olderAlert,
  ]);
});

test('an acknowledged alert sorts after an older open one', () => {
  const merged = mergeActiveAlert([newerAlert, olderAlert], {
    ...newerAlert,
    status: 'acknowledged',
  });
  expect(merged.map(alert => alert.id)).toEqual(['older', 'newer']);
});

test('a resolved alert is removed', () => {
  expect(
    mergeActiveAlert([newerAlert, olderAlert], {
      ...newerAlert,
      status: 'resolved',
    }),
  ).toEqual([olderAlert]);
});

test('a late open event does not reopen an acknowledged alert', () => {
  expect(
    mergeActiveAlert([{ ...olderAlert, status: 'acknowledged' }], olderAlert),
  ).toMatchObject([{ status: 'acknowledged' }]);
});
