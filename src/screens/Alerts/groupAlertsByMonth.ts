import { format, isSameYear } from 'date-fns';

import type { Schemas } from '../../services/api/types';
import { formatMonth } from '../../utils/time';

interface MonthSection {
  key: string;
  data: Schemas['AlertSummary'][];
}

/** Splits `alerts`, which are ordered by press time, into sections whose key is the month's title. */
export function groupAlertsByMonth(
  alerts: Schemas['AlertSummary'][],
  now: Date,
): MonthSection[] {
  const alertsByMonth = new Map<string, Schemas['AlertSummary'][]>();
  for (const alert of alerts) {
    const title = isSameYear(alert.pressedAt, now)
      ? format(alert.pressedAt, 'MMMM')
      : formatMonth(alert.pressedAt);
    const monthAlerts = alertsByMonth.get(title) ?? [];
    monthAlerts.push(alert);
    alertsByMonth.set(title, monthAlerts);
  }
  return Array.from(alertsByMonth, ([key, data]) => ({ key, data }));
}
