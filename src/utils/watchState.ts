import { differenceInMilliseconds, minutesToMilliseconds } from 'date-fns';

import type { IconName } from '../components/Icon';
import type { WatchFace } from '../components/WatchIllustration';
import type { Schemas } from '../services/api/types';

const OFFLINE_THRESHOLD_MS = minutesToMilliseconds(60);
const STALE_FIX_THRESHOLD_MS = minutesToMilliseconds(30);
export const LOW_BATTERY_PCT = 15;

type BatteryState = Pick<Schemas['VitalsReport'], 'batteryPct' | 'charging'>;

/** True once the watch has sent nothing for 60 minutes. False when `lastReportAt` is unknown. */
export function isWatchOffline(
  lastReportAt: string | null,
  now: Date,
): boolean {
  return (
    lastReportAt !== null &&
    differenceInMilliseconds(now, lastReportAt) >= OFFLINE_THRESHOLD_MS
  );
}

export function isFixStale(
  fix: Pick<Schemas['Fix'], 'takenAt'>,
  now: Date,
): boolean {
  return differenceInMilliseconds(now, fix.takenAt) > STALE_FIX_THRESHOLD_MS;
}

export function isBatteryLow({ batteryPct, charging }: BatteryState): boolean {
  return batteryPct <= LOW_BATTERY_PCT && !charging;
}

export function getBatteryIcon({
  batteryPct,
  charging,
}: BatteryState): IconName {
  if (charging) return 'battery-charging';
  if (batteryPct <= LOW_BATTERY_PCT) return 'battery-alert-variant-outline';
  if (batteryPct < 40) return 'battery-30';
  if (batteryPct < 65) return 'battery-50';
  return batteryPct < 95 ? 'battery-80' : 'battery';
}

/** Returns "3 of 4 bars" or "No signal". */
export function formatCellSignal(
  report: Pick<Schemas['VitalsReport'], 'cellConnected' | 'cellBars'>,
): string {
  return report.cellConnected ? `${report.cellBars} of 4 bars` : 'No signal';
}

export function getWatchFace(
  { hasWatch, report, lastReportAt }: Schemas['Vitals'],
  now: Date,
): WatchFace {
  if (!hasWatch || !report) return { kind: 'unknown' };
  const isStale = isWatchOffline(lastReportAt, now);
  return {
    kind: 'battery',
    batteryPct: report.batteryPct,
    isCharging: report.charging && !isStale,
    isStale,
  };
}
