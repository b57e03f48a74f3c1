import type { Schemas } from '../../src/services/api/types';

export const ALL_RIGHTS: Schemas['Rights'] = {
  message: true,
  location: true,
  vitals: true,
  alerts: true,
  planEdit: true,
};

let tokenCount = 0;

/** An unsigned JWT, distinct on each call; the app reads only its expiry. */
export function buildAccessToken(lifetimeSec = 900): string {
  const claims = {
    exp: Math.floor(Date.now() / 1000) + lifetimeSec,
    jti: ++tokenCount,
  };
  return `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}

export function buildUser(
  overrides: Partial<Schemas['User']> = {},
): Schemas['User'] {
  return {
    id: 'user-anna',
    name: 'Anna Whitfield',
    email: 'anna@example.com',
    phone: '+13125550142',
    termsVersion: '1',
    termsAcceptedAt: '2026-11-02T10:00:00Z',
    hasAcceptedCurrentTerms: true,
    notificationPreferences: {
      messages: true,
      lowBattery: true,
      watchOffline: true,
      missedMedication: true,
    },
    createdAt: '2026-11-02T10:00:00Z',
    ...overrides,
  };
}

export function buildSession(user = buildUser()): Schemas['Session'] {
  return {
    accessToken: buildAccessToken(),
    refreshToken: `refresh-${tokenCount}`,
    user,
  };
}

export function buildCircle(
  overrides: Partial<Schemas['Circle']> = {},
): Schemas['Circle'] {
  return {
    id: 'wearer-rose',
    name: 'Rose Whitfield',
    birthYear: 1941,
    phone: '+13125550188',
    timeZone: 'America/Chicago',
    hasWatch: true,
    watchImei: '490154203237518',
    pairedAt: '2026-11-02T10:05:00Z',
    lastReportAt: new Date().toISOString(),
    watchRights: {
      receiveMessages: true,
      sendAudio: true,
      shareLocation: true,
    },
    role: 'admin',
    rights: ALL_RIGHTS,
    isLastAdmin: true,
    activeAlerts: [],
    ...overrides,
  };
}

export function buildMember(
  overrides: Partial<Schemas['Member']> = {},
): Schemas['Member'] {
  return {
    userId: 'user-priya',
    name: 'Priya Nair',
    phone: '+13125550177',
    role: 'member',
    rights: { ...ALL_RIGHTS, planEdit: false },
    joinedAt: '2026-11-12T10:00:00Z',
    reachability: {
      status: 'reachable',
      canGetAlerts: true,
      lastSeenAt: new Date().toISOString(),
    },
    ...overrides,
  };
}

export function buildAlertSummary(
  overrides: Partial<Schemas['AlertSummary']> = {},
): Schemas['AlertSummary'] {
  const now = new Date().toISOString();
  return {
    id: 'alert-1',
    wearerId: 'wearer-rose',
    wearerName: 'Rose Whitfield',
    type: 'emergency',
    status: 'open',
    pressedAt: now,
    receivedAt: now,
    handledByUserId: null,
    handler: null,
    acknowledgedAt: null,
    resolver: null,
    resolvedAt: null,
    outcome: null,
    isHandlerGone: false,
    // The wearer shares the zone of the test process.
    wearerUtcOffsetMinutes: -new Date(
      overrides.pressedAt ?? now,
    ).getTimezoneOffset(),
    ...overrides,
  };
}

export function buildInvite(
  overrides: Partial<Schemas['Invite']> = {},
): Schemas['Invite'] {
  return {
    id: 'invite-1',
    wearerId: 'wearer-rose',
    code: 'K7QM2XPD',
    target: 'lee@example.com',
    channel: 'email',
    rights: { ...ALL_RIGHTS, planEdit: false },
    status: 'pending',
    createdAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + 7 * 24 * 60 * 60 * 1000).toISOString(),
    ...overrides,
  };
}

export function buildEmergencyInfo(
  overrides: Partial<Schemas['EmergencyInfo']> = {},
): Schemas['EmergencyInfo'] {
  return {
    homeAddress: '12 Alder Street, Chicago',
    doorCode: 'Key safe 4821',
    conditions: 'Type 2 diabetes',
    medicines: 'Metformin',
    allergies: '',
    emergencyNumber: '911',
    defaultEmergencyNumber: '911',
    ...overrides,
  };
}
