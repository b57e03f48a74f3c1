import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getServerNow, subscribeToServerClock } from '../services/serverClock';

/** The server's current time, updated every `intervalMs` and on foreground. */
export function useNow(intervalMs = 15_000): Date {
  const [now, setNow] = useState(getServerNow);

  useEffect(() => {
    const updateNow = () => setNow(getServerNow());
    const timer = setInterval(updateNow, intervalMs);
    const appStateSubscription = AppState.addEventListener('change', updateNow);
    const unsubscribe = subscribeToServerClock(updateNow);
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
      unsubscribe();
    };
  }, [intervalMs]);

  return now;
}
