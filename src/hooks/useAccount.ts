import { useMutation, useQuery } from '@tanstack/react-query';
import { useApi, useServices } from '../contexts/ServicesContext';
import type { Schemas } from '../services/api/types';
import { usePendingVariables } from './usePendingVariables';
import { useCurrentUser, useSession } from './useSession';

const UPDATE_PROFILE_KEY = ['updateProfile'];

/** The current terms. The key keeps a cached version that is already accepted out of the dialog. */
export function useTerms() {
  const api = useApi();
  const { termsVersion, hasAcceptedCurrentTerms } = useCurrentUser();
  return useQuery({
    queryKey: ['terms', termsVersion, hasAcceptedCurrentTerms],
    queryFn: ({ signal }) => api.get('/terms', { signal }),
  });
}

export function useFaq() {
  const api = useApi();
  return useQuery({
    queryKey: ['faq'],
    queryFn: async ({ signal }) => (await api.get('/faq', { signal })).items,
  });
}

export function useUpdateProfile() {
  const api = useApi();
  const { setUser } = useSession();
  return useMutation({
    mutationKey: UPDATE_PROFILE_KEY,
    // One at a time, so that an earlier reply never overwrites a later one.
    scope: { id: 'profile' },
    mutationFn: async (body: Schemas['UpdateProfileRequest']) =>
      setUser(await api.patch('/me', { body })),
  });
}

/** The stored preferences, with the changes that are still being saved applied. */
export function useNotificationPreferences(): Schemas['NotificationPreferences'] {
  const { notificationPreferences } = useCurrentUser();
  return usePendingVariables<Schemas['UpdateProfileRequest']>(
    UPDATE_PROFILE_KEY,
  ).reduce(
    (preferences, update) => ({
      ...preferences,
      ...update.notificationPreferences,
    }),
    notificationPreferences,
  );
}

export function useChangePassword() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['ChangePasswordRequest']) =>
      api.post('/me/password', { body }),
  });
}

export function useRequestPasswordReset() {
  const { publicApi } = useServices().session;
  return useMutation({
    mutationFn: (body: Schemas['PasswordResetRequest']) =>
      publicApi.post('/auth/reset', { body }),
  });
}

export function useDeleteAccount() {
  const api = useApi();
  const { signOut } = useSession();
  return useMutation({
    mutationFn: async (body: Schemas['DeleteAccountRequest']) => {
      await api.delete('/me', { body });
      await signOut();
    },
  });
}
