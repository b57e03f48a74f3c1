import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../contexts/ServicesContext';
import type { Schemas } from '../services/api/types';
import { CIRCLES_KEY } from '../services/cache/queryKeys';
import { useRefreshCircle } from './useCircles';
import { usePendingVariables } from './usePendingVariables';

type Circle = Schemas['Circle'];

/** Lists a new circle at once, so it can be opened before the list is refetched. */
function useAddCircle() {
  const queryClient = useQueryClient();
  return (circle: Circle) => {
    queryClient.setQueryData<Circle[]>(CIRCLES_KEY, (circles = []) => [
      ...circles.filter(({ id }) => id !== circle.id),
      circle,
    ]);
    void queryClient.invalidateQueries({ queryKey: CIRCLES_KEY });
  };
}

export function useVerifyPairing() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['PairingCredentials']) =>
      api.post('/pairing/verify', { body }),
  });
}

export function useCreateCircle() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['CreateCircleRequest']) =>
      api.post('/circles', { body }),
    onSuccess: useAddCircle(),
  });
}

export function useAcceptInvite() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['AcceptInviteRequest']) =>
      api.post('/invites/accept', { body }),
    onSuccess: useAddCircle(),
  });
}

export function useUpdateCircle(id: string) {
  const api = useApi();
  const refreshCircle = useRefreshCircle();
  const mutationKey = ['updateCircle', id];
  const mutation = useMutation({
    mutationKey,
    // Quick successive toggles must reach the server in order.
    scope: { id },
    mutationFn: (body: Schemas['UpdateCircleRequest']) =>
      api.patch('/circles/{id}', { path: { id }, body }),
    onSuccess: () => refreshCircle(id),
  });
  const pendingUpdates =
    usePendingVariables<Schemas['UpdateCircleRequest']>(mutationKey);
  return { ...mutation, pendingUpdates };
}

export function useReplaceWatch(id: string) {
  const api = useApi();
  const refreshCircle = useRefreshCircle();
  return useMutation({
    mutationFn: (body: Schemas['PairingCredentials']) =>
      api.put('/circles/{id}/watch', { path: { id }, body }),
    onSuccess: () => refreshCircle(id),
  });
}

export function useDisconnectWatch(id: string) {
  const api = useApi();
  const refreshCircle = useRefreshCircle();
  return useMutation({
    mutationFn: () => api.delete('/circles/{id}/watch', { path: { id } }),
    onSuccess: () => refreshCircle(id),
  });
}

export function useDeleteCircle(id: string) {
  const api = useApi();
  const refreshCircle = useRefreshCircle();
  return useMutation({
    mutationFn: () => api.delete('/circles/{id}', { path: { id } }),
    onSuccess: () => refreshCircle(id),
  });
}
