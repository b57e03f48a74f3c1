import { useState, useSyncExternalStore } from 'react';
import { useServices } from '../contexts/ServicesContext';
import type { Schemas } from '../services/api/types';

export function useSession() {
  const { session } = useServices();
  const state = useSyncExternalStore(session.subscribe, session.getState);
  const { signIn, signUp, signOut, acceptTerms, setUser, getAccessToken } =
    session;
  return {
    ...state,
    signIn,
    signUp,
    signOut,
    acceptTerms,
    setUser,
    getAccessToken,
  };
}

/** The signed-in user, for screens that exist only while there is one. */
export function useCurrentUser(): Schemas['User'] {
  const { user } = useSession();
  // Covers a render between a sign-out and the unmount that follows it.
  const [userAtMount] = useState(user);
  const currentUser = user ?? userAtMount;
  if (!currentUser) {
    throw new Error('useCurrentUser requires a signed-in user');
  }
  return currentUser;
}
