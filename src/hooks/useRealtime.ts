import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../contexts/ServicesContext';
import type { EventPayload, EventType } from '../services/realtime/frames';
import type { RealtimeClient } from '../services/realtime/RealtimeClient';

export function useRealtime(): RealtimeClient {
  return useServices().realtime;
}

/** Calls the latest `handler` for each event of `type` while mounted. */
export function useRealtimeEvent<Type extends EventType>(
  type: Type,
  handler: (payload: EventPayload<Type>) => void,
): void {
  const realtime = useRealtime();
  const handleEvent = useEffectEvent(handler);
  useEffect(
    () => realtime.subscribeToEvent(type, payload => handleEvent(payload)),
    [realtime, type],
  );
}
