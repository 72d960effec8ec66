import { useClockSelector, useHasElapsed } from '../../services/clockHooks';
import { hasExpired } from '../../storage/expiry';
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
  const endsAt = useAppSelector(({ timer }) => timer?.endsAt);
  const endsAtMs = endsAt ? parseTimestamp(endsAt) : 0;
  const hasEnded = useHasElapsed(endsAtMs);
  const isStale = useClockSelector((nowMs) => !endsAt || hasExpired(endsAt, nowMs));
  return record && !isStale ? { record, endsAtMs, hasEnded } : null;
}
