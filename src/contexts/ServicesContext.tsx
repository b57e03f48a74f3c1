import { useEffect, useState, type PropsWithChildren } from 'react';
import type { ApiClient } from '../services/api/apiClient';
import { createAppServices, type AppServices } from '../services/appServices';
import { subscribeToResync } from '../services/cache/subscribeToResync';
import { startConnectivityMonitor } from '../services/connectivity';
import { createRequiredContext } from './createRequiredContext';
import { usePlatform } from './PlatformContext';

const [ServicesContext, useServices] =
  createRequiredContext<AppServices>('ServicesProvider');

export { useServices };

export function ServicesProvider({ children }: PropsWithChildren) {
  const { secureStorage } = usePlatform();
  const [services] = useState(() => createAppServices(secureStorage));
  const { session } = services;

  useEffect(() => startConnectivityMonitor(session.publicApi), [session]);

  useEffect(() => {
    void session.restoreSession();
    void session.signOutQueue.flush();
    return subscribeToResync(() => void session.signOutQueue.flush());
  }, [session]);

  return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** The typed client, authorized as the signed-in user if there is one. */
export function useApi(): ApiClient {
  return useServices().session.api;
}
