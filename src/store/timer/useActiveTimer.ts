import { READING_VALIDITY_MS } from '../../chemistry/dose';
import { useClockSelector, useHasElapsed } from '../../services/clockHooks';
import type { PlanRecord } from '../../storage/schemas/records';
import { parseTimestamp } from '../../storage/timestamps';
import { selectPlanRecord } from '../history/historySelectors';
import { useAppSelector } from '../hooks';

export interface ActiveTimer {
  record: PlanRecord;
  endsAtMs: number;
  hasEnded: boolean;
}

/** Returns the timer while it runs and for 12 hours after it ends, otherwise null. */
export function useActiveTimer(): ActiveTimer | null {
  const record = useAppSelector((state) => selectPlanRecord(state, state.timer?.sessionId ?? null));
  const endsAtMs = useAppSelector(({ timer }) => (timer ? parseTimestamp(timer.endsAt) : 0));
  const hasEnded = useHasElapsed(endsAtMs);
  // The distance is absolute, because a timer started while the clock was ahead would never end.
  const isStale = useClockSelector((nowMs) => Math.abs(nowMs - endsAtMs) >= READING_VALIDITY_MS);
  return record && !isStale ? { record, endsAtMs, hasEnded } : null;
}
