import { act } from '@testing-library/react-native';

const MAX_TIMER_SECONDS = 15;

/** Call before rendering. Microtasks stay real, so that requests and renders still complete. */
export function installFakeTime(): void {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

/** Moves the clock by `seconds`, running the timers of only the last 15. */
export async function advanceFakeTime(seconds: number): Promise<void> {
  const timerSeconds = Math.min(seconds, MAX_TIMER_SECONDS);
  jest.setSystemTime(Date.now() + (seconds - timerSeconds) * 1000);
  await act(async () => jest.advanceTimersByTime(timerSeconds * 1000));
}
