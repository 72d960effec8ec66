import { formatNextAction } from '../../formatting/jets';
import type { PlanRecord } from '../../storage/schemas/records';
import { usePlanLock } from './usePlanLock';

/** Returns what to do once the timer of `record` has ended. */
export function useNextAction(record: PlanRecord): string {
  return formatNextAction(record, usePlanLock(record) !== null);
}
