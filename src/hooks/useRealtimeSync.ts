import { useAlertEvents } from './useAlertEvents';
import { useCircleEvents } from './useCircles';
import { useMessageEvents } from './useMessageEvents';
import { usePlannerEvents } from './usePlannerEvents';
import { useRealtimeConnection } from './useRealtimeConnection';
import { useTelemetryEvents } from './useTelemetryEvents';

/** Connects the socket and applies its events to the query cache. */
export function useRealtimeSync(): void {
  useRealtimeConnection();
  useCircleEvents();
  useAlertEvents();
  useTelemetryEvents();
  useMessageEvents();
  usePlannerEvents();
}
