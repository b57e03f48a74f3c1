import { format } from 'date-fns';

import type { Schemas } from '../../services/api/types';
import {
  alertTypeLabels,
  formatAnswerTime,
  formatWearerTime,
  getOutcomeLabel,
} from '../../utils/alerts';
import {
  formatAccuracy,
  formatCoordinates,
  formatFixSource,
} from '../../utils/location';
import { getFirstName } from '../../utils/names';
import { joinDetails } from '../../utils/text';
import {
  formatClockTime,
  formatClockTimeAtOffset,
  formatTimeZoneCity,
} from '../../utils/time';

type Alert = Schemas['Alert'];

/** Returns "9:40 AM for Rose in Chicago" when the zones differ. */
export function describeWearerPressTime(alert: Alert): string | undefined {
  const wearerTime = formatWearerTime(alert, alert.pressedAt);
  return (
    wearerTime &&
    `${wearerTime} for ${getFirstName(alert.wearerName)} in ${formatTimeZoneCity(alert.wearerTimeZone)}`
  );
}

export function describeBattery({ batteryPct }: Alert): string {
  return batteryPct === null ? 'Battery unknown' : `Battery ${batteryPct}%`;
}

export function describeFixQuality({
  source,
  accuracyM,
}: Schemas['Fix']): string {
  return joinDetails(
    source ? formatFixSource(source) : 'Sent with the alert',
    accuracyM !== null && formatAccuracy(accuracyM),
  );
}

/** A plain-text record of the alert for a reader outside the app. All times are the wearer's. */
export function buildShareText(alert: Alert): string {
  const formatEventTime = (instant: string) =>
    formatClockTimeAtOffset(instant, alert.wearerUtcOffsetMinutes);
  const pressedAt = `${format(alert.wearerLocalPressedAt, 'MMMM d, yyyy')}, ${formatClockTime(alert.wearerLocalPressedAt)}`;
  const lines = [
    `Kinbell alert: ${alert.wearerName}`,
    `Type: ${alertTypeLabels[alert.type]}`,
    `Pressed: ${pressedAt} (${formatTimeZoneCity(alert.wearerTimeZone)} time)`,
    alert.handler &&
      `Handled by: ${joinDetails(alert.handler.name, formatAnswerTime(alert))}`,
    alert.resolver && `Resolved by: ${alert.resolver.name}`,
    alert.outcome &&
      `Outcome: ${getOutcomeLabel(alert.outcome, alert.wearerName)}`,
    alert.resolvedNote && `Note: ${alert.resolvedNote}`,
    `Watch: ${describeBattery(alert)}`,
    alert.fix &&
      `Position: ${formatCoordinates(alert.fix)} (${describeFixQuality(alert.fix)})`,
  ].filter(Boolean);
  const timeline = alert.events.map(
    event => `${formatEventTime(event.at)}  ${event.text}`,
  );
  return [...lines, '', 'Timeline', ...timeline].join('\n');
}
