import { differenceInMilliseconds, minutesToMilliseconds } from 'date-fns';

import type { Schemas } from '../../services/api/types';

const RESPONSE_TIMEOUT_MS = 90_000;
/** An unanswered request older than this no longer describes the watch. */
const FAILURE_DISPLAY_MS = minutesToMilliseconds(15);

export interface LocateStatus {
  phase: 'idle' | 'waiting' | 'timedOut';
  /** Seconds until any member may ask again. */
  cooldownSec: number;
}

export function getLocateStatus(
  request: Schemas['LocateRequest'] | null,
  now: Date,
): LocateStatus {
  if (!request) return { phase: 'idle', cooldownSec: 0 };

  // `now` advances in steps, so it can precede a request that has just been made.
  const elapsedMs = Math.max(
    0,
    differenceInMilliseconds(now, request.requestedAt),
  );
  const cooldownMs =
    differenceInMilliseconds(request.nextAllowedAt, request.requestedAt) -
    elapsedMs;
  const cooldownSec = Math.max(0, Math.ceil(cooldownMs / 1000));
  if (request.isAnswered || elapsedMs >= FAILURE_DISPLAY_MS) {
    return { phase: 'idle', cooldownSec };
  }
  return {
    phase: elapsedMs < RESPONSE_TIMEOUT_MS ? 'waiting' : 'timedOut',
    cooldownSec,
  };
}
