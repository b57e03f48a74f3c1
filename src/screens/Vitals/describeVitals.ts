import { secondsInMinute } from 'date-fns/constants';

import type { StatusCardProps } from '../../components/StatusCard';
import type { Schemas } from '../../services/api/types';
import { joinDetails } from '../../utils/text';
import { formatDuration, formatRelativeTime } from '../../utils/time';
import {
  getWatchFace,
  isBatteryLow,
  isWatchOffline,
} from '../../utils/watchState';

/** `lastKnown`: the app could not refresh, or the watch sends records but no vitals. */
export type VitalsStatus = 'live' | 'lastKnown' | 'offline';

/** Without `isDataCurrent`, an old report time proves nothing about the watch. */
export function getVitalsStatus(
  { isOffline, lastReportAt, report }: Schemas['Vitals'],
  isDataCurrent: boolean,
  now: Date,
): VitalsStatus {
  if (isOffline || (isDataCurrent && isWatchOffline(lastReportAt, now))) {
    return 'offline';
  }
  const isReportOld = isWatchOffline(report?.reportedAt ?? null, now);
  return isDataCurrent && !isReportOld ? 'live' : 'lastKnown';
}

const CARD_STYLES = {
  live: { badge: 'Online' },
  lastKnown: {
    badge: 'Last known',
    badgeDotColor: 'signalUnknown',
    gradient: 'inactive',
  },
  offline: {
    badge: 'Offline',
    badgeDotColor: 'signalLow',
    gradient: 'warning',
  },
} satisfies Record<VitalsStatus, Partial<StatusCardProps>>;

/** Returns "about 19 h left", with a no-break space before the unit. */
function formatTimeLeft(minutes: number): string {
  const duration = formatDuration(Math.max(1, minutes) * secondsInMinute);
  return `about ${duration.replace(' ', '\u00a0')} left`;
}

export function describeBatteryCard(
  vitals: Schemas['Vitals'],
  status: VitalsStatus,
  now: Date,
): StatusCardProps {
  const { report, estimatedMinutesLeft } = vitals;
  const card = { ...CARD_STYLES[status], face: getWatchFace(vitals, now) };
  if (!report) {
    return {
      ...card,
      title: 'No report yet',
      subtitle: 'Battery and signal show here when the watch sends them',
    };
  }
  const title = `${report.batteryPct}% battery`;
  if (status !== 'live') {
    const age = formatRelativeTime(report.reportedAt, now);
    return { ...card, title, subtitle: `Last known level, ${age}` };
  }
  return {
    ...card,
    ...(isBatteryLow(report) && { gradient: 'warning' }),
    title,
    subtitle: joinDetails(
      report.charging ? 'Charging' : 'Not charging',
      estimatedMinutesLeft !== null && formatTimeLeft(estimatedMinutesLeft),
    ),
  };
}

/** What to try when the watch may fail to send an alert; null while all is well. */
export function describeAdvice(
  report: Schemas['VitalsReport'] | null,
  status: VitalsStatus,
  firstName: string,
): { title: string; message: string } | null {
  if (status === 'offline') {
    return {
      title: 'Alerts may not get through',
      message:
        report && isBatteryLow(report)
          ? `The battery was low and may have run out. Ask ${firstName} to put the watch on its charger.`
          : `Ask ${firstName} to check that the watch is on and charged, then move it near the Wi-Fi router or a window.`,
    };
  }
  if (status !== 'live' || !report) return null;
  if (isBatteryLow(report)) {
    return {
      title: 'Battery is low',
      message: `Ask ${firstName} to put the watch on its charger. It can’t send alerts once it turns off.`,
    };
  }
  if (!report.cellConnected) {
    return {
      title: 'No cellular signal',
      message: 'Away from Wi-Fi, alerts may not get through.',
    };
  }
  return null;
}
