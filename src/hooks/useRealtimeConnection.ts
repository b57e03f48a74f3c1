import {
  focusManager,
  onlineManager,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  CIRCLE_DATA_KEY,
  CIRCLES_KEY,
  isInCircleArea,
} from '../services/cache/queryKeys';
import { useRealtime } from './useRealtime';

/** A change between a response and the socket's subscription has no event. */
function refetchEventData(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: CIRCLES_KEY });
  void queryClient.invalidateQueries({ queryKey: CIRCLE_DATA_KEY });
}

/**
 * A socket reports no reason for a failure. These requests find an unreachable
 * server or an ended session, and keep alerts current on a network that blocks
 * WebSockets.
 */
function pollAlerts(queryClient: QueryClient): void {
  const options = { cancelRefetch: false };
  void queryClient.invalidateQueries({ queryKey: CIRCLES_KEY }, options);
  void queryClient.invalidateQueries(
    { predicate: ({ queryKey }) => isInCircleArea(queryKey, 'alerts') },
    options,
  );
}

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
          refetchEventData(queryClient);
        } else if (event === 'failed') {
          pollAlerts(queryClient);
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
