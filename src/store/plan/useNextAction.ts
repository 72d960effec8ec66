import { formatNextAction } from '../../formatting/jets';
import type { PlanRecord } from '../../storage/schemas/records';
import { useIsMixing } from './useIsMixing';
import { usePlanLock } from './usePlanLock';

/** Returns what to do once the timer of `record` has ended. */
export function useNextAction(record: PlanRecord): string {
  const isLocked = usePlanLock(record) !== null;
  return formatNextAction(record, { isLocked, isMixing: useIsMixing() });
}
