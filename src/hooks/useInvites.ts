import { useMutation, useQuery } from '@tanstack/react-query';
import { useApi } from '../contexts/ServicesContext';
import type { Schemas } from '../services/api/types';
import { getCircleKey } from '../services/cache/queryKeys';
import { useRefreshCircle } from './useCircles';

export function useInvites(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: getCircleKey(id, 'invites'),
    queryFn: async ({ signal }) =>
      (await api.get('/circles/{id}/invites', { path: { id }, signal })).items,
    // A code grants access to the circle.
    meta: { persist: false },
  });
}

export function useCreateInvite(id: string) {
  const api = useApi();
  const refreshCircle = useRefreshCircle();
  return useMutation({
    mutationFn: (body: Schemas['CreateInviteRequest']) =>
      api.post('/circles/{id}/invites', { path: { id }, body }),
    onSuccess: () => void refreshCircle(id),
  });
}

export function useResendInvite({ id, wearerId }: Schemas['Invite']) {
  const api = useApi();
  const refreshCircle = useRefreshCircle();
  return useMutation({
    mutationFn: () => api.post('/invites/{id}/resend', { path: { id } }),
    onSuccess: () => refreshCircle(wearerId),
  });
}

export function useRevokeInvite({ id, wearerId }: Schemas['Invite']) {
  const api = useApi();
  const refreshCircle = useRefreshCircle();
  return useMutation({
    mutationFn: () => api.delete('/invites/{id}', { path: { id } }),
    onSuccess: () => refreshCircle(wearerId),
  });
}
