import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../contexts/ServicesContext';
import type { Schemas } from '../services/api/types';
import { getCircleKey } from '../services/cache/queryKeys';
import { useRefreshCircle } from './useCircles';

const getStoredCopyKey = (wearerId: string) =>
  getCircleKey(wearerId, 'emergencyInfo', 'withoutDoorCode');

/** The server's current copy. It holds the door code, so it lives only while shown. */
export function useLiveEmergencyInfo({
  id,
  role,
  activeAlerts,
}: Schemas['Circle']) {
  const api = useApi();
  const canSeeDoorCode = role === 'admin' || activeAlerts.length > 0;
  return useQuery({
    queryKey: getCircleKey(id, 'emergencyInfo', { canSeeDoorCode }),
    queryFn: async ({ client, signal }) => {
      const info = await api.get('/circles/{id}/emergency-info', {
        path: { id },
        signal,
      });
      client.setQueryData(getStoredCopyKey(id), { ...info, doorCode: null });
      return info;
    },
    gcTime: 0,
    meta: { persist: false },
  });
}

/** Falls back on the copy that is stored for offline use, which has no door code. */
export function useEmergencyInfo(circle: Schemas['Circle']) {
  const { data, dataUpdatedAt, error, isFetching, refetch } =
    useLiveEmergencyInfo(circle);
  const storedCopy = useQueryClient().getQueryState<Schemas['EmergencyInfo']>(
    getStoredCopyKey(circle.id),
  );
  return {
    data: data ?? storedCopy?.data,
    dataUpdatedAt: dataUpdatedAt || (storedCopy?.dataUpdatedAt ?? 0),
    isStoredCopy: data === undefined,
    error,
    isFetching,
    refetch,
  };
}

export function useUpdateEmergencyInfo(id: string) {
  const api = useApi();
  const refreshCircle = useRefreshCircle();
  return useMutation({
    mutationFn: (body: Schemas['UpdateEmergencyInfoRequest']) =>
      api.put('/circles/{id}/emergency-info', { path: { id }, body }),
    onSuccess: () => refreshCircle(id),
  });
}
