import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { CIRCLES_KEY } from '../services/cache/queryKeys';
import { useRealtime } from './useRealtime';

/** Keeps the socket open while the app is online and in the foreground. */
export function useRealtimeConnection(): void {
  const realtime = useRealtime();
  const queryClient = useQueryClient();

  useEffect(() => {
    const updateConnection = () =>
      onlineManager.isOnline() && focusManager.isFocused()
        ? realtime.start()
        : realtime.stop();

    const unsubscribers = [
      onlineManager.subscribe(updateConnection),
      focusManager.subscribe(updateConnection),
      realtime.subscribeToConnection(event => {
        if (event === 'connected') {
          // Events sent while the socket was closed are lost.
          void queryClient.invalidateQueries();
        } else if (event === 'failed') {
          // A socket reports no reason for a failure. This request finds an
          // unreachable server or an ended session, and keeps open alerts
          // current on a network that blocks WebSockets.
          void queryClient.invalidateQueries(
            { queryKey: CIRCLES_KEY },
            { cancelRefetch: false },
          );
        }
      }),
    ];
    updateConnection();

    return () => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      realtime.stop();
    };
  }, [realtime, queryClient]);
}
