import { useClockSelector } from '../../services/clockHooks';
import type { PlanRecord } from '../../storage/schemas/records';
import { useAppSelector } from '../hooks';
import { hasPlanExpired, selectPlanLock, type PlanLock } from './planLock';

/** Returns why the plan of `record` is read-only now, or null while it is open. */
export function usePlanLock(record: PlanRecord): PlanLock | null {
  const isExpired = useClockSelector((nowMs) => hasPlanExpired(record, nowMs));
  return useAppSelector((state) => selectPlanLock(state, record, isExpired));
}
