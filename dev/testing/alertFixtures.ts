import type { Schemas } from '../../src/services/api/types';
import { buildAlertSummary, buildCircle, buildMember } from './fixtures';

export const DANIEL = { id: 'user-daniel', name: 'Daniel Whitfield' };

export function getMinutesAgo(minutes: number): string {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}

/** The fields of an alert that `handler` acknowledged just now. */
export function buildAcknowledgement(handler: Schemas['Person']) {
  return {
    status: 'acknowledged',
    handler,
    handledByUserId: handler.id,
    acknowledgedAt: getMinutesAgo(0),
  } as const;
}

export function buildFix(
  overrides: Partial<Schemas['Fix']> = {},
): Schemas['Fix'] {
  return {
    lat: 41.87811,
    lng: -87.6298,
    accuracyM: 8,
    source: 'gps',
    takenAt: getMinutesAgo(0),
    ...overrides,
  };
}

export function buildAlert(
  overrides: Partial<Schemas['Alert']> = {},
): Schemas['Alert'] {
  const summary = buildAlertSummary(overrides);
  return {
    resolvedNote: null,
    batteryPct: 78,
    locationAccess: 'allowed',
    fix: buildFix(),
    newerFix: null,
    events: [
      {
        kind: 'pressed',
        at: summary.pressedAt,
        text: 'Rose pressed the button',
      },
    ],
    contacts: [{ userId: DANIEL.id, name: DANIEL.name, phone: '+13125550166' }],
    wearerPhone: '+13125550188',
    wearerTimeZone: 'America/Chicago',
    wearerLocalPressedAt: '2027-01-10T09:40:00',
    emergencyNumber: '911',
    otherOpenAlertIds: [],
    otherUnresolvedAlertIds: [],
    ...summary,
  };
}

export function buildSummaryVitals(
  report: Partial<Schemas['VitalsReport']> = {},
): Schemas['Vitals'] {
  const reportedAt = report.reportedAt ?? getMinutesAgo(2);
  return {
    hasWatch: true,
    isOffline: false,
    lastReportAt: reportedAt,
    estimatedMinutesLeft: null,
    report: {
      batteryPct: 82,
      charging: false,
      wifiConnected: true,
      wifiName: 'Whitfield Home',
      cellConnected: true,
      cellBars: 3,
      reportedAt,
      ...report,
    },
  };
}

export function buildCircleSummary(
  overrides: Partial<Schemas['CircleSummary']> = {},
): Schemas['CircleSummary'] {
  return {
    circle: buildCircle(),
    latestMessage: null,
    unreadMessageCount: 0,
    fix: buildFix({ takenAt: getMinutesAgo(3) }),
    vitals: buildSummaryVitals(),
    lastAlert: null,
    members: [buildMember()],
    setup: { hasEmergencyInfo: true, hasInvited: true, hasSentTestAlert: true },
    ...overrides,
  };
}
