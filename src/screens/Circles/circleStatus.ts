import type { Schemas } from '../../services/api/types';
import type { ColorName } from '../../theme';
import { getFirstName } from '../../utils/names';
import { isWatchOffline } from '../../utils/watchState';
import {
  UNCHECKED_LABELS,
  type Freshness,
} from '../CareCircle/useAlertsFreshness';

interface CircleStatus {
  label: string;
  color: ColorName;
}

/** The first state that applies, in the order of Home's top card. */
export function getCircleStatus(
  circle: Schemas['Circle'],
  now: Date,
  freshness: Freshness,
): CircleStatus {
  const [alert] = circle.activeAlerts;
  if (alert?.status === 'open') {
    return {
      label: alert.type === 'help' ? 'Asked for help' : 'Emergency',
      color: 'danger',
    };
  }
  if (alert) {
    return alert.handler && !alert.isHandlerGone
      ? {
          label: `${getFirstName(alert.handler.name)} is handling an alert`,
          color: 'primary',
        }
      : { label: 'An alert needs someone', color: 'warning' };
  }
  if (freshness !== 'current') {
    return { label: UNCHECKED_LABELS[freshness], color: 'textSecondary' };
  }
  if (!circle.hasWatch) {
    return { label: 'No watch', color: 'warning' };
  }
  if (circle.lastReportAt && isWatchOffline(circle.lastReportAt, now)) {
    return { label: 'Watch offline', color: 'warning' };
  }
  return {
    label: circle.rights.alerts ? 'No open alerts' : 'You don’t get alerts',
    color: 'textSecondary',
  };
}
