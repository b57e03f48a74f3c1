import type { Schemas } from '../../src/services/api/types';
import { syncServerClock } from '../../src/services/serverClock';
import { FakeServer } from './FakeServer';
import { buildSession } from './fixtures';

export const TODAY = '2027-01-10';

/** A daily medication at 09:00 in Chicago. */
export function buildOccurrence(
  overrides: Partial<Schemas['Occurrence']> = {},
): Schemas['Occurrence'] {
  return {
    taskId: 'task-medication',
    date: TODAY,
    title: 'Medication',
    category: 'medication',
    time: '09:00',
    repeat: 'daily',
    note: null,
    status: 'pending',
    dueAt: '2027-01-10T15:00:00Z',
    missedAt: '2027-01-10T16:00:00Z',
    doneAt: null,
    doneTime: null,
    isTaskDeleted: false,
    ...overrides,
  };
}

export function respondWithDay(
  server: FakeServer,
  overrides: Partial<Schemas['PlannerDay']>,
): FakeServer {
  const today = overrides.today ?? TODAY;
  return server.respond('get', '/circles/{id}/occurrences', ({ query }) => ({
    date: query.date ?? today,
    today,
    timeZone: 'America/Chicago',
    utcOffsetMinutes: -360,
    items: [],
    ...overrides,
  }));
}

/** Sets the server clock to 08:20 on TODAY in Chicago, and serves `items` for every date. */
export function createPlannerServer(
  items: Schemas['Occurrence'][] = [buildOccurrence()],
): FakeServer {
  syncServerClock('2027-01-10T08:20:00-06:00');
  // The fixed clock can be past the expiry of the access token.
  const server = new FakeServer().respond(
    'post',
    '/auth/refresh',
    buildSession(),
  );
  return respondWithDay(server, { items });
}
