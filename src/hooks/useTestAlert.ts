import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../contexts/ServicesContext';
import { isInCircleArea } from '../services/cache/queryKeys';
import { DEVICE_SCOPE } from './useDeviceRegistration';

/** Pushes a test alert to the user's own phones through the alert channel. */
export function useTestAlert() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/me/test-alert'),
    // Waits for the report of a permission that was just granted.
    scope: DEVICE_SCOPE,
    // Each circle's summary holds the setup checklist.
    onSuccess: () =>
      queryClient.invalidateQueries({
        predicate: ({ queryKey }) => isInCircleArea(queryKey, 'summary'),
      }),
  });
}
