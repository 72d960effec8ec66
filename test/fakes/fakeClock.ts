import { NOW_MS } from '../builders';

/** Returns a `Clock` that moves only when `advanceTime` is called. */
export function createFakeClock(startMs = NOW_MS) {
  let nowMs = startMs;
  const listeners = new Set();
  return {
    getNowMs: () => nowMs,
    subscribeToTicks(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    advanceTime(durationMs) {
      nowMs += durationMs;
      listeners.forEach((listener) => listener());
    },
  };
}
