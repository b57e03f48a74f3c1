import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);
const getIsOffline = () => !onlineManager.isOnline();

/** True while the phone has no network or the server cannot be reached. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribe, getIsOffline);
}
