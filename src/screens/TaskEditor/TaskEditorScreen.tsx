import { BackHeader } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { EmptyState } from '../../components/StateViews';
import { useSelectedCircle } from '../../contexts/SelectedCircleContext';
import { usePlannerDay, useTask } from '../../hooks/usePlanner';
import type { RootScreenProps } from '../../navigation/types';
import { getErrorCode } from '../../services/api/ApiError';
import { radii } from '../../theme';
import { isOccurrenceEditable } from '../../utils/planner';
import { TaskForm } from './TaskForm';

const SKELETON_FIELD_HEIGHTS = [52, 76, 52, 44, 84];

const skeleton = SKELETON_FIELD_HEIGHTS.flatMap((height, index) => [
  <Skeleton key={`label-${index}`} width={72} height={14} />,
  <Skeleton key={`input-${index}`} height={height} radius={radii.input} />,
]);

export function TaskEditorScreen({
  navigation,
  route,
}: RootScreenProps<'TaskEditor'>) {
  const { date, taskId } = route.params;
  const circle = useSelectedCircle();
  const { query: todayQuery, clock } = usePlannerDay(circle.id);
  const taskQuery = useTask(circle.id, taskId);
  const isTaskPending = taskId !== undefined && !taskQuery.data;

  if (circle.rights.planEdit && clock && !isTaskPending) {
    const isTodayFixed = (todayQuery.data?.items ?? []).some(
      item => item.taskId === taskId && !isOccurrenceEditable(item, clock.now),
    );
    return (
      <TaskForm
        circle={circle}
        clock={clock}
        task={taskQuery.data}
        visibleDate={date}
        isTodayFixed={isTodayFixed}
      />
    );
  }

  return (
    <Screen
      header={
        <BackHeader
          title={taskId ? 'Edit task' : 'New task'}
          backIcon="close"
        />
      }
    >
      {getErrorCode(taskQuery.error) === 'not_found' ? (
        <EmptyState
          icon="calendar-remove"
          tone="neutral"
          title="This task was deleted"
          message="Someone in the circle has removed it from the planner."
          action={{ label: 'Back to planner', onPress: navigation.goBack }}
        />
      ) : (
        <QueryView<unknown>
          query={isTaskPending ? taskQuery : todayQuery}
          skeleton={skeleton}
          isPermitted={circle.rights.planEdit}
          notPermittedMessage="An admin of this circle can let you change the planner."
        >
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
