import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../contexts/ServicesContext';
import type { Schemas } from '../services/api/types';
import { getCircleKey } from '../services/cache/queryKeys';
import { applyAlertChange, invalidateAlertQueries } from './useAlertEvents';

export interface AlertReference {
  wearerId: string;
  alertId: string;
}

function getDetailKey({ wearerId, alertId }: AlertReference) {
  return getCircleKey(wearerId, 'alerts', 'detail', alertId);
}

export function useAlertHistory(
  wearerId: string,
  status: Schemas['AlertStatus'] | undefined,
) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: getCircleKey(wearerId, 'alerts', 'history', status ?? 'all'),
    queryFn: ({ pageParam, signal }) =>
      api.get('/circles/{id}/alerts', {
        path: { id: wearerId },
        query: { status, cursor: pageParam || undefined },
        signal,
      }),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
  });
}

/** The figures of the last 30 days. */
export function useAlertStats(wearerId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getCircleKey(wearerId, 'alerts', 'stats'),
    queryFn: ({ signal }) =>
      api.get('/circles/{id}/alert-stats', { path: { id: wearerId }, signal }),
  });
}

export function useAlert(reference: AlertReference) {
  const api = useApi();
  return useQuery({
    queryKey: getDetailKey(reference),
    queryFn: ({ signal }) =>
      api.get('/alerts/{id}', { path: { id: reference.alertId }, signal }),
    staleTime: 0,
  });
}

/** Adds "opened the alert" to the timeline once the user has seen an unresolved alert. */
export function useAlertViewReport(
  alertId: string,
  isUnresolved: boolean,
): void {
  const api = useApi();
  const { mutate: reportView } = useMutation({
    mutationFn: (id: string) => api.post('/alerts/{id}/view', { path: { id } }),
  });
  useEffect(() => {
    if (isUnresolved) reportView(alertId);
  }, [alertId, isUnresolved, reportView]);
}

function useAlertMutation<Body>(
  reference: AlertReference,
  mutationFn: (body: Body) => Promise<Schemas['Alert']>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: alert => {
      queryClient.setQueryData(getDetailKey(reference), alert);
      applyAlertChange(queryClient, alert);
    },
    // A conflict means that another member was first, and a timeout may hide a success.
    onError: () => invalidateAlertQueries(queryClient, reference.wearerId),
  });
}

export function useAcknowledgeAlert(reference: AlertReference) {
  const api = useApi();
  return useAlertMutation(
    reference,
    (body: Schemas['AcknowledgeAlertRequest']) =>
      api.post('/alerts/{id}/ack', { path: { id: reference.alertId }, body }),
  );
}

export function useResolveAlert(reference: AlertReference) {
  const api = useApi();
  return useAlertMutation(reference, (body: Schemas['ResolveAlertRequest']) =>
    api.post('/alerts/{id}/resolve', { path: { id: reference.alertId }, body }),
  );
}

export function useRequestBackup(reference: AlertReference) {
  const api = useApi();
  return useAlertMutation<void>(reference, () =>
    api.post('/alerts/{id}/request-backup', {
      path: { id: reference.alertId },
    }),
  );
}
