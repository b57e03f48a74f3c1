import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { ApiClient } from './api/apiClient';
import { API_URL } from './config';

const PROBE_INTERVAL_MS = 3_000;

/**
 * Feeds React Query's online and focus state, and returns the stop function.
 * The HTTP client sets the online state from the outcome of each request; this
 * adds the phone's network state, and probes the server while offline.
 */
export function startConnectivityMonitor(api: ApiClient): () => void {
  // NetInfo is not consulted: iOS sends it no events in the background, so it
  // can still report no network after the network is back.
  const probeServer = () => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) {
      // The HTTP client records the outcome.
      api.get('/readyz').catch(() => undefined);
    }
  };

  // Without this, iOS probes a Google address every minute.
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/healthz`,
    reachabilityTest: async response => response.ok,
  });
  const unsubscribeFromNetwork = NetInfo.addEventListener(state => {
    if (state.isConnected === false) {
      onlineManager.setOnline(false);
    } else {
      probeServer();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', state => {
    // iOS reports `inactive` under system dialogs, where timers still run.
    focusManager.setFocused(state !== 'background');
    probeServer();
  });
  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);

  return () => {
    clearInterval(probeTimer);
    appStateSubscription.remove();
    unsubscribeFromNetwork();
  };
}
