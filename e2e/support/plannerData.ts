import type { Schemas } from '../../src/services/api/types';
import { advanceClock, getServerTime, postWatchRecord } from './devServer';
import type { TestCircle } from './testData';

const SECONDS_PER_DAY = 86_400;

export function getCurrentDay(circle: TestCircle) {
  return circle.admin.api.get('/circles/{id}/occurrences', {
    path: { id: circle.id },
  });
}

/** Advances the shared clock to the next `time` ("HH:mm") in the wearer's zone. */
export async function advanceClockTo(
  circle: TestCircle,
  time: string,
): Promise<void> {
  const { utcOffsetMinutes } = await getCurrentDay(circle);
  const localSeconds =
    Math.floor((await getServerTime()).getTime() / 1000) +
    utcOffsetMinutes * 60;
  const targetSeconds = Date.parse(`1970-01-01T${time}:00Z`) / 1000;
  await advanceClock(
    SECONDS_PER_DAY - ((localSeconds - targetSeconds) % SECONDS_PER_DAY),
  );
}

/** By default a daily medication task at 09:00. */
export function createTestTask(
  circle: TestCircle,
  overrides: Partial<Schemas['TaskRequest']> = {},
) {
  return circle.admin.api.post('/circles/{id}/tasks', {
    path: { id: circle.id },
    body: {
      title: 'Medication',
      category: 'medication',
      time: '09:00',
      repeat: 'daily',
      ...overrides,
    },
  });
}

/** Confirms today's occurrence of the task with `title`. */
export async function postTaskDoneRecord(
  circle: TestCircle,
  title: string,
): Promise<void> {
  const { date, items } = await getCurrentDay(circle);
  await postWatchRecord(circle.imei, 'taskDone', {
    taskId: items.find(item => item.title === title)?.taskId,
    date,
    at: await getServerTime(),
  });
}
