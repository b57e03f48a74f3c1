/** Offset changes under this size are network latency, not a clock change. */
const OFFSET_TOLERANCE_MS = 2_000;

const listeners = new Set<() => void>();
let offsetMs = 0;

/** The current time on the server's clock, so a wrong phone clock skews no age. */
export function getServerNow(): Date {
  return toServerTime(Date.now());
}

/** Adopts an RFC 3339 `serverTime`; an unreadable value is ignored. */
export function syncServerClock(serverTime: string): void {
  const measuredOffsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) {
    offsetMs = measuredOffsetMs;
    listeners.forEach(listener => listener());
  }
}

export function subscribeToServerClock(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Converts epoch milliseconds on the phone's clock to the server's clock. */
export function toServerTime(phoneTimeMs: number): Date {
  return new Date(phoneTimeMs + offsetMs);
}
