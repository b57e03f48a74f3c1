import { Notice } from '../../components/Notice';
import type { WearerClock } from '../../hooks/usePlanner';
import type { Schemas } from '../../services/api/types';
import { formatCalendarDate } from '../../utils/calendarDate';
import { getFirstName } from '../../utils/names';
import { formatClockTimeAtOffset, formatTimeZoneCity } from '../../utils/time';

interface TimeZoneNoteProps {
  circle: Schemas['Circle'];
  clock: WearerClock;
}

/** Renders nothing while the phone's clock reads the same as the wearer's. */
export function TimeZoneNote({ circle, clock }: TimeZoneNoteProps) {
  const { now, today, utcOffsetMinutes } = clock;
  if (-now.getTimezoneOffset() === utcOffsetMinutes) return null;

  const time = formatClockTimeAtOffset(now, utcOffsetMinutes);
  const weekday = formatCalendarDate(today, 'EEEE');
  return (
    <Notice
      icon="earth"
      title={`Shown in ${getFirstName(circle.name)}’s time`}
      message={`It’s ${time} on ${weekday} in ${formatTimeZoneCity(circle.timeZone)}.`}
    />
  );
}
