import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { subscribeToResync } from '../services/cache/subscribeToResync';

/** Reloads the user at launch, foreground and reconnect, which finds new terms. */
export function useUserSync(): void {
  const { session } = useServices();

  useEffect(() => {
    // After a failure the stored user stays in use until the next resync.
    const reloadUser = () => void session.reloadUser().catch(() => undefined);
    reloadUser();
    return subscribeToResync(reloadUser);
  }, [session]);
}
