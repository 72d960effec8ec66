import type { Clock } from './types';

/** Under one second, so that timer drift never skips a displayed second. */
const TICK_INTERVAL_MS = 250;

/** Returns the wall clock. All subscribers share one interval, which runs only while any exist. */
export function createSystemClock(): Clock {
  const listeners = new Set<() => void>();
  let intervalId: ReturnType<typeof setInterval>;

  return {
    getNowMs: () => Date.now(),
    subscribeToTicks(listener) {
      if (listeners.size === 0) {
        intervalId = setInterval(() => listeners.forEach((notify) => notify()), TICK_INTERVAL_MS);
      }
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearInterval(intervalId);
      };
    },
  };
}
