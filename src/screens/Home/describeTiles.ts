import type { Schemas } from '../../services/api/types';
import type { UnsentMessage } from '../../services/messages/OutgoingStore';
import {
  getAlertGradient,
  getAlertStatusLabel,
  getPersonLabel,
} from '../../utils/alerts';
import { formatAccuracy, formatFixSource } from '../../utils/location';
import { getFirstName } from '../../utils/names';
import { capitalize, joinDetails } from '../../utils/text';
import {
  formatClockTime,
  formatDay,
  formatRelativeTime,
} from '../../utils/time';
import {
  formatCellSignal,
  getBatteryIcon,
  isBatteryLow,
  isFixStale,
  isWatchOffline,
} from '../../utils/watchState';
import type { TileContent } from './Tile';

type Circle = Schemas['Circle'];

const NOT_PERMITTED: TileContent = {
  icon: 'lock-outline',
  value: 'Not permitted',
  caption: 'Ask an admin',
  gradient: 'none',
};

export function describeUnsentTile({
  text,
  status,
}: UnsentMessage): TileContent {
  return status === 'queued'
    ? { icon: 'clock-outline', value: text, caption: 'Waiting to send' }
    : {
        icon: 'alert-circle-outline',
        value: text,
        caption: 'Failed to send',
        gradient: 'warning',
      };
}

export function describeMessageTile(
  circle: Circle,
  message: Schemas['Message'] | null,
  viewerId: string,
  now: Date,
): TileContent {
  if (!circle.rights.message) return NOT_PERMITTED;
  const icon = 'message-text-outline';
  if (!message)
    return {
      icon,
      value: 'No messages yet',
      caption: `Say hello to ${getFirstName(circle.name)}`,
    };

  const sender = message.isFromWearer
    ? getFirstName(circle.name)
    : capitalize(
        getPersonLabel(
          { id: message.senderUserId, name: message.senderName },
          viewerId,
        ),
      );
  return {
    icon: message.kind === 'audio' ? 'microphone-outline' : icon,
    value: message.body ?? 'Voice message',
    caption: joinDetails(
      sender,
      message.status === 'failed'
        ? 'Not delivered'
        : formatRelativeTime(message.createdAt, now),
    ),
  };
}

export function describeLocationTile(
  circle: Circle,
  fix: Schemas['Fix'] | null,
  now: Date,
): TileContent {
  if (!circle.rights.location) return NOT_PERMITTED;
  if (!circle.watchRights.shareLocation) {
    return {
      icon: 'map-marker-off-outline',
      value: 'Location sharing off',
      caption: 'Set by an admin',
      gradient: 'none',
    };
  }
  const icon = 'map-marker-outline';
  if (!fix)
    return {
      icon,
      value: 'No location yet',
      caption: circle.hasWatch ? 'Tap to locate' : 'No watch',
    };

  const value = capitalize(formatRelativeTime(fix.takenAt, now));
  const source = fix.source ? formatFixSource(fix.source) : 'From an alert';
  return isFixStale(fix, now)
    ? {
        icon: 'map-marker-question-outline',
        value,
        caption: joinDetails('Stale', source),
        gradient: 'inactive',
      }
    : {
        icon,
        value,
        caption: joinDetails(
          source,
          fix.accuracyM !== null && formatAccuracy(fix.accuracyM),
        ),
      };
}

export function describeVitalsTile(
  circle: Circle,
  vitals: Schemas['Vitals'] | null,
  now: Date,
): TileContent {
  if (!circle.rights.vitals) return NOT_PERMITTED;
  if (!circle.hasWatch)
    return {
      icon: 'watch',
      value: 'No watch',
      caption: 'Nothing to report',
      gradient: 'none',
    };
  if (!vitals?.report)
    return {
      icon: 'battery-unknown',
      value: 'No report yet',
      caption: 'Waiting for the watch',
    };

  const { report } = vitals;
  const value = `${report.batteryPct}%`;
  if (vitals.isOffline || isWatchOffline(vitals.lastReportAt, now)) {
    return {
      icon: 'battery-unknown',
      value,
      caption: 'Offline · last known',
      gradient: 'inactive',
    };
  }
  const icon = getBatteryIcon(report);
  const cellSignal = formatCellSignal(report);
  if (isBatteryLow(report))
    return {
      icon,
      value,
      caption: joinDetails('Low', cellSignal),
      gradient: 'warning',
    };
  return {
    icon,
    value: report.charging ? `${value} charging` : value,
    caption: report.wifiConnected
      ? joinDetails('Wi-Fi', report.cellConnected && cellSignal)
      : cellSignal,
  };
}

export function describeAlertTile(
  circle: Circle,
  alert: Schemas['AlertSummary'] | null,
  viewerId: string,
  now: Date,
): TileContent {
  if (!circle.rights.alerts) return NOT_PERMITTED;
  if (!alert)
    return {
      icon: 'bell-outline',
      value: 'None so far',
      caption: 'History shows here',
    };

  if (alert.status !== 'resolved') {
    return {
      icon: 'bell-ring',
      value: alert.status === 'open' ? 'Open now' : getAlertStatusLabel(alert),
      caption: `Pressed ${formatClockTime(alert.pressedAt)}`,
      gradient: getAlertGradient(alert),
    };
  }
  const resolution = alert.resolver
    ? `Resolved by ${getPersonLabel(alert.resolver, viewerId)}`
    : 'Resolved';
  return {
    icon: 'bell-outline',
    value: formatDay(alert.pressedAt, now),
    caption: alert.outcome === 'false_alarm' ? 'False alarm' : resolution,
  };
}
