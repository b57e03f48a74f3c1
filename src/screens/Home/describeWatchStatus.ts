import type { StatusCardProps } from '../../components/StatusCard';
import type { Schemas } from '../../services/api/types';
import { getFirstName } from '../../utils/names';
import { formatRelativeTime } from '../../utils/time';
import { getWatchFace, isWatchOffline } from '../../utils/watchState';
import {
  UNCHECKED_LABELS,
  type Freshness,
} from '../CareCircle/useAlertsFreshness';

/** The content of Home's top card while no alert is unresolved. `vitals` is null without the vitals right. */
export function describeWatchStatus(
  circle: Schemas['Circle'],
  vitals: Schemas['Vitals'] | null,
  freshness: Freshness,
  now: Date,
): StatusCardProps {
  const firstName = getFirstName(circle.name);
  const face = vitals
    ? getWatchFace(vitals, now)
    : ({ kind: 'heart' } as const);
  const checkInAge =
    vitals?.lastReportAt && formatRelativeTime(vitals.lastReportAt, now);

  if (freshness !== 'current') {
    return {
      face,
      badge: 'Last known',
      badgeDotColor: 'signalUnknown',
      // A check is brief, so only a failed one changes the color.
      gradient: freshness === 'checking' ? 'status' : 'inactive',
      title: UNCHECKED_LABELS[freshness],
      subtitle: checkInAge
        ? `Last check-in ${checkInAge}`
        : 'Waiting for a connection',
    };
  }
  if (!circle.hasWatch) {
    return {
      face: { kind: 'unknown' },
      gradient: 'inactive',
      badge: 'Not paired',
      badgeDotColor: 'signalUnknown',
      title: 'No watch',
      subtitle: `${firstName} can’t send alerts until one is paired`,
    };
  }
  if (!vitals) {
    return circle.rights.alerts
      ? {
          face,
          badge: 'Watch paired',
          title: 'No open alerts',
          subtitle: `Alerts from ${firstName}’s watch show here`,
        }
      : {
          face,
          badge: 'Watch paired',
          title: `${firstName}’s circle`,
          subtitle: 'You don’t get alerts in this circle',
        };
  }
  if (vitals.isOffline || isWatchOffline(vitals.lastReportAt, now)) {
    return {
      face,
      gradient: 'warning',
      badge: 'Offline',
      badgeDotColor: 'signalLow',
      title: 'Watch is offline',
      subtitle: `Last check-in ${checkInAge}. Alerts may not get through.`,
    };
  }
  return {
    face,
    badge: vitals.report ? 'Online' : 'Watch paired',
    title: circle.rights.alerts ? 'No open alerts' : `${firstName}’s watch`,
    subtitle: vitals.report
      ? `Watch checked in ${checkInAge}`
      : 'Waiting for its first report',
  };
}
