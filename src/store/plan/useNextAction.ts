import { formatNextAction } from '../../formatting/jets';
import type { PlanRecord } from '../../storage/schemas/records';
import { usePlanLock } from './usePlanLock';

/** Returns what to do once the timer of `record` has ended. A locked plan has no next dose. */
export function useNextAction(record: PlanRecord): string {
  return formatNextAction(usePlanLock(record) === null ? record : { ...record, doses: [] });
}
