import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { useServices } from './ServicesContext';

/** Returns a value derived from the current time, and re-renders only when that value changes. */
export function useClockSelector<Value extends string | number | boolean | null>(
  selectValue: (nowMs: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribeToTicks, () => selectValue(clock.getNowMs()));
}

/** Returns whether `deadlineMs` has been reached. */
export function useHasElapsed(deadlineMs: number): boolean {
  return useClockSelector((nowMs) => nowMs >= deadlineMs);
}

/** Returns the start of the current minute, for relative dates. It lags by up to 59.999 s. */
export function useCurrentMinuteMs(): number {
  return useClockSelector((nowMs) => nowMs - (nowMs % millisecondsInMinute));
}
