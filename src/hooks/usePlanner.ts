import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../contexts/ServicesContext';
import type { Schemas } from '../services/api/types';
import { getCircleKey } from '../services/cache/queryKeys';
import { getDateAtOffset } from '../utils/calendarDate';
import { getDisplayStatus } from '../utils/planner';
import { useIsOffline } from './useIsOffline';
import { useNow } from './useNow';

/** The current time of a wearer. */
export interface WearerClock {
  now: Date;
  today: string;
  utcOffsetMinutes: number;
}

export function invalidatePlannerDays(
  queryClient: QueryClient,
  wearerId: string,
): void {
  void queryClient.invalidateQueries({
    queryKey: getCircleKey(wearerId, 'planner', 'day'),
  });
}

function isOutdated(day: Schemas['PlannerDay'], now: Date): boolean {
  return (
    day.today !== getDateAtOffset(now, day.utcOffsetMinutes) ||
    day.items.some(item => getDisplayStatus(item, now) === 'unknown')
  );
}

/** Without `date`, the server picks the wearer's current date. */
function useDayQuery(wearerId: string, date: string | undefined, now: Date) {
  const api = useApi();
  const isOffline = useIsOffline();
  const query = useQuery({
    queryKey: getCircleKey(wearerId, 'planner', 'day', date ?? 'current'),
    queryFn: ({ signal }) =>
      api.get('/circles/{id}/occurrences', {
        path: { id: wearerId },
        query: { date },
        signal,
      }),
  });

  // No event announces the wearer's midnight, or a missed time outside medication.
  const { data, refetch } = query;
  const needsRefetch = !isOffline && data && isOutdated(data, now);
  useEffect(() => {
    if (needsRefetch) void refetch({ cancelRefetch: false });
  }, [needsRefetch, now, refetch]);

  return query;
}

/**
 * The occurrences of `selectedDate`, by default the wearer's current date.
 * `clock` and `date` are undefined until the server has sent the wearer's offset.
 */
export function usePlannerDay(wearerId: string, selectedDate?: string) {
  const now = useNow();
  const current = useDayQuery(wearerId, undefined, now).data;
  const clock: WearerClock | undefined = current && {
    now,
    today: getDateAtOffset(now, current.utcOffsetMinutes),
    utcOffsetMinutes: current.utcOffsetMinutes,
  };
  const date = selectedDate ?? clock?.today;
  // The cached current day can be an earlier date, and is then not shown as today.
  const query = useDayQuery(
    wearerId,
    date === current?.date ? undefined : date,
    now,
  );
  return { query, clock, date };
}

/** Never cached, so an edit does not start from a copy that another member has changed. */
export function useTask(wearerId: string, taskId: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: getCircleKey(wearerId, 'planner', 'task', taskId),
    queryFn: taskId
      ? ({ signal }) => api.get('/tasks/{id}', { path: { id: taskId }, signal })
      : skipToken,
    gcTime: 0,
    meta: { persist: false },
  });
}

function useTaskMutation<Variables, Result>(
  wearerId: string,
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // A timeout may hide a success, so a failure refetches too.
    onSettled: () => invalidatePlannerDays(queryClient, wearerId),
  });
}

/** Creates a task, or updates the one with `taskId`. */
export function useSaveTask(wearerId: string, taskId: string | undefined) {
  const api = useApi();
  return useTaskMutation(wearerId, (body: Schemas['TaskRequest']) =>
    taskId
      ? api.put('/tasks/{id}', { path: { id: taskId }, body })
      : api.post('/circles/{id}/tasks', { path: { id: wearerId }, body }),
  );
}

export function useDeleteTask(wearerId: string) {
  const api = useApi();
  return useTaskMutation(wearerId, (taskId: string) =>
    api.delete('/tasks/{id}', { path: { id: taskId } }),
  );
}
