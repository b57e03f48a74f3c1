import { differenceInSeconds } from 'date-fns';

import type { IconName } from '../components/Icon';
import type { Schemas } from '../services/api/types';
import type { GradientName } from '../theme';
import { getFirstName } from './names';
import { formatClockTimeAtOffset, formatDuration } from './time';

type AlertSummary = Schemas['AlertSummary'];

export const alertTypeLabels: Record<Schemas['AlertType'], string> = {
  emergency: 'Emergency',
  help: 'Asked for help',
};

export const alertTypeIcons = {
  emergency: 'alarm-light',
  help: 'hand-heart',
} as const;

export const alertStatusLabels: Record<Schemas['AlertStatus'], string> = {
  open: 'Open',
  acknowledged: 'Being handled',
  resolved: 'Resolved',
};

const statusGradients = {
  open: 'openAlert',
  acknowledged: 'acknowledgedAlert',
  resolved: 'resolvedAlert',
} as const;

/** An alert whose handler has left stays acknowledged, and must not look attended to. */
export function getAlertStatusLabel({
  status,
  isHandlerGone,
}: AlertSummary): string {
  return isHandlerGone ? 'No handler' : alertStatusLabels[status];
}

export function getAlertStatusIcon({
  type,
  status,
  isHandlerGone,
}: AlertSummary): IconName {
  if (status === 'open') return alertTypeIcons[type];
  if (status === 'resolved') return 'check-circle';
  return isHandlerGone ? 'account-alert' : 'account-check';
}

export function getAlertGradient({
  status,
  isHandlerGone,
}: AlertSummary): GradientName {
  return isHandlerGone ? 'warning' : statusGradients[status];
}

/** Returns "Emergency: Rose" or "Rose asked for help". */
export function getAlertTitle({ type, wearerName }: AlertSummary): string {
  const firstName = getFirstName(wearerName);
  return type === 'emergency'
    ? `Emergency: ${firstName}`
    : `${firstName} asked for help`;
}

/** Returns the first name, "you" for the viewer, or "a former member" for a deleted account. */
export function getPersonLabel(
  person: Schemas['Person'],
  viewerId: string,
): string {
  if (person.id === null) return 'a former member';
  return person.id === viewerId ? 'you' : getFirstName(person.name);
}

/** Returns "Daniel is handling this" or "You’re handling this". */
export function getHandlerTitle(
  { handler, isHandlerGone }: AlertSummary,
  viewerId: string,
): string {
  if (isHandlerGone || !handler?.id) return 'Nobody is handling this any more';
  return handler.id === viewerId
    ? 'You’re handling this'
    : `${getFirstName(handler.name)} is handling this`;
}

export function getOutcomeLabel(
  outcome: Schemas['AlertOutcome'],
  wearerName: string,
): string {
  return {
    helped: `${getFirstName(wearerName)} got help`,
    emergency_services: 'Emergency services came',
    false_alarm: 'False alarm',
  }[outcome];
}

/** Returns "Answered in 51 sec", counted from receipt, or undefined when nobody acknowledged. */
export function formatAnswerTime({
  acknowledgedAt,
  receivedAt,
}: AlertSummary): string | undefined {
  return acknowledgedAt
    ? `Answered in ${formatDuration(differenceInSeconds(acknowledgedAt, receivedAt))}`
    : undefined;
}

/** Returns the time of `instant` on the wearer's clock, or undefined when the viewer's clock shows the same. */
export function formatWearerTime(
  alert: AlertSummary,
  instant: string,
): string | undefined {
  const viewerOffsetMinutes = -new Date(alert.pressedAt).getTimezoneOffset();
  return viewerOffsetMinutes === alert.wearerUtcOffsetMinutes
    ? undefined
    : formatClockTimeAtOffset(instant, alert.wearerUtcOffsetMinutes);
}

/** Returns "42 sec ago": during an alert, seconds matter. */
export function formatPressAge({ pressedAt }: AlertSummary, now: Date): string {
  const seconds = differenceInSeconds(now, pressedAt);
  return seconds < 1 ? 'just now' : `${formatDuration(seconds)} ago`;
}

/** Adds, updates or removes `alert` in a circle's unresolved alerts, keeping open ones first, then the newest. */
export function mergeActiveAlert(
  activeAlerts: AlertSummary[],
  alert: AlertSummary,
): AlertSummary[] {
  // An alert never returns to open, so an open copy of a listed alert is never newer.
  if (alert.status === 'open' && activeAlerts.some(({ id }) => id === alert.id))
    return activeAlerts;
  return [...activeAlerts.filter(({ id }) => id !== alert.id), alert]
    .filter(({ status }) => status !== 'resolved')
    .sort(
      (first, second) =>
        Number(second.status === 'open') - Number(first.status === 'open') ||
        Date.parse(second.pressedAt) - Date.parse(first.pressedAt),
    );
}
