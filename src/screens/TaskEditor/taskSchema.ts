import { addMinutes } from 'date-fns';
import { z } from 'zod';

import type { WearerClock } from '../../hooks/usePlanner';
import type { Schemas } from '../../services/api/types';
import { getWeekday } from '../../utils/calendarDate';
import { MAX_PLANNER_DATE } from '../../utils/planner';

// These limits repeat those of the OpenAPI contract.
export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;

const fieldsSchema = z.object({
  title: z
    .string()
    // A pasted title can hold line breaks and tabs, which the server refuses.
    .overwrite(text => text.replace(/\s+/g, ' ').trim())
    .min(1, 'Enter a title')
    .max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters`),
  category: z.enum(['water', 'medication', 'walk', 'other']),
  time: z.string(),
  repeatKind: z.enum(['none', 'daily', 'weekdays']),
  weekdays: z.array(z.number()),
  date: z.string(),
  note: z
    .string()
    .trim()
    .max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters`),
});

export type TaskFormValues = z.input<typeof fieldsSchema>;

/** `isTodayFixed` means that today's occurrence is due or done, so an edit cannot change it. */
export function createTaskSchema(today: string, isTodayFixed: boolean) {
  const findDateError = (date: string) => {
    if (date < today) return 'Choose today or a later date';
    if (date === today && isTodayFixed)
      return 'Today’s reminder can’t change. Choose a later date';
    return date > MAX_PLANNER_DATE ? 'Choose an earlier date' : undefined;
  };

  return fieldsSchema
    .superRefine(({ repeatKind, weekdays, date }, context) => {
      if (repeatKind === 'weekdays' && weekdays.length === 0) {
        const message = 'Choose at least one day';
        context.addIssue({ code: 'custom', path: ['weekdays'], message });
      }
      const dateError = repeatKind === 'none' && findDateError(date);
      if (dateError) {
        context.addIssue({
          code: 'custom',
          path: ['date'],
          message: dateError,
        });
      }
    })
    .transform(
      ({
        repeatKind,
        weekdays,
        date,
        note,
        ...fields
      }): Schemas['TaskRequest'] => ({
        ...fields,
        repeat: repeatKind === 'weekdays' ? weekdays : repeatKind,
        date: repeatKind === 'none' ? date : null,
        note: note || null,
      }),
    );
}

function getNextFullHour({ now, utcOffsetMinutes }: WearerClock): string {
  const hour = addMinutes(now, utcOffsetMinutes + 60).getUTCHours();
  return `${String(hour).padStart(2, '0')}:00`;
}

/** A task that is added while a later day is visible starts as one for that day. */
export function getInitialValues(
  task: Schemas['Task'] | undefined,
  visibleDate: string,
  clock: WearerClock,
): TaskFormValues {
  const isLaterDay = visibleDate > clock.today;
  const date = task?.date ?? (isLaterDay ? visibleDate : clock.today);
  const repeat = task?.repeat ?? (isLaterDay ? 'none' : 'daily');
  return {
    title: task?.title ?? '',
    category: task?.category ?? 'medication',
    time: task?.time ?? getNextFullHour(clock),
    repeatKind: Array.isArray(repeat) ? 'weekdays' : repeat,
    weekdays: Array.isArray(repeat) ? repeat : [getWeekday(date)],
    date,
    note: task?.note ?? '',
  };
}
