import type { SecureStorage } from '../platform/PlatformServices';
import { createHttpClient } from './api/httpClient';
import { API_URL } from './config';
import { RealtimeClient } from './realtime/RealtimeClient';
import { SessionManager } from './session/SessionManager';

export interface AppServices {
  session: SessionManager;
  realtime: RealtimeClient;
}

export function createAppServices(secureStorage: SecureStorage): AppServices {
  const session = new SessionManager(createHttpClient(API_URL), secureStorage);
  const socketUrl = `${API_URL.replace(/^http/, 'ws')}/ws`;
  return {
    session,
    realtime: new RealtimeClient(socketUrl, session.getAccessToken),
  };
}
