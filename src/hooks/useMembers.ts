import { useMutation, useQuery } from '@tanstack/react-query';
import { useApi } from '../contexts/ServicesContext';
import type { Schemas } from '../services/api/types';
import { getCircleKey } from '../services/cache/queryKeys';
import { useRefreshCircle } from './useCircles';
import { usePendingVariables } from './usePendingVariables';

export function useMembers(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: getCircleKey(id, 'members'),
    queryFn: async ({ signal }) =>
      (await api.get('/circles/{id}/members', { path: { id }, signal })).items,
    // Reachability changes as time passes, with no event.
    staleTime: 0,
  });
}

export function useUpdateMember(id: string, userId: string) {
  const api = useApi();
  const refreshCircle = useRefreshCircle();
  const mutationKey = ['updateMember', id, userId];
  const mutation = useMutation({
    mutationKey,
    // Quick successive toggles must reach the server in order.
    scope: { id: `${id}/${userId}` },
    mutationFn: (body: Schemas['UpdateMemberRequest']) =>
      api.patch('/circles/{id}/members/{userId}', {
        path: { id, userId },
        body,
      }),
    onSuccess: () => refreshCircle(id),
  });
  const pendingUpdates =
    usePendingVariables<Schemas['UpdateMemberRequest']>(mutationKey);
  return { ...mutation, pendingUpdates };
}

/** Removing the signed-in user leaves the circle. */
export function useRemoveMember(id: string, userId: string) {
  const api = useApi();
  const refreshCircle = useRefreshCircle();
  return useMutation({
    mutationFn: () =>
      api.delete('/circles/{id}/members/{userId}', { path: { id, userId } }),
    onSuccess: () => void refreshCircle(id),
  });
}
