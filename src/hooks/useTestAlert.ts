import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../contexts/ServicesContext';

/** Pushes a test alert to the user's own phones through the alert channel. */
export function useTestAlert() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/me/test-alert'),
    // Each circle's summary holds the setup checklist.
    onSuccess: () =>
      queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[2] === 'summary',
      }),
  });
}
