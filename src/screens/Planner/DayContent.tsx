import { EmptyState } from '../../components/StateViews';
import { Text } from '../../components/Text';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { WearerClock } from '../../hooks/usePlanner';
import type { Schemas } from '../../services/api/types';
import { getFirstName } from '../../utils/names';
import { getDisplayStatus } from '../../utils/planner';
import { DayProgress } from './DayProgress';
import { OccurrenceRow } from './OccurrenceRow';

const READ_ONLY_REASON =
  'You can view the planner. An admin of this circle can let you change it.';
const OFFLINE_REASON = 'Connect to add or change tasks.';

interface DayContentProps {
  circle: Schemas['Circle'];
  day: Schemas['PlannerDay'];
  clock: WearerClock;
  onOpenEditor: (taskId?: string) => void;
}

export function DayContent({
  circle,
  day,
  clock,
  onOpenEditor,
}: DayContentProps) {
  const isOffline = useIsOffline();
  const blockedReason = !circle.rights.planEdit
    ? READ_ONLY_REASON
    : isOffline
      ? OFFLINE_REASON
      : undefined;

  if (day.items.length === 0) {
    return day.date < clock.today ? (
      <EmptyState
        icon="calendar-blank"
        tone="neutral"
        title="Nothing was planned"
        message="This day had no tasks."
      />
    ) : (
      <EmptyState
        icon="calendar-check"
        title="Nothing planned yet"
        message={
          blockedReason ??
          `Add medication, a glass of water or a walk, and the watch will remind ${getFirstName(circle.name)}.`
        }
        action={
          blockedReason
            ? undefined
            : { label: 'Add a task', icon: 'plus', onPress: onOpenEditor }
        }
      />
    );
  }

  return (
    <>
      <DayProgress
        statuses={day.items.map(item => getDisplayStatus(item, clock.now))}
        isFutureDay={day.date > clock.today}
      />
      {day.items.map(item => (
        <OccurrenceRow
          key={item.taskId}
          occurrence={item}
          status={getDisplayStatus(item, clock.now)}
          onPress={
            blockedReason || item.isTaskDeleted
              ? undefined
              : () => onOpenEditor(item.taskId)
          }
        />
      ))}
      {blockedReason && (
        <Text variant="secondary" color="textSecondary" align="center">
          {blockedReason}
        </Text>
      )}
    </>
  );
}
