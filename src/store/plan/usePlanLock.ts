import { useClockSelector } from '../../services/clockHooks';
import type { HistoryRecord, PlanRecord } from '../../storage/schemas/records';
import { hasExpired } from '../history/expiry';
import { selectRecords } from '../history/historySelectors';
import { useAppSelector } from '../hooks';
import type { RootState } from '../types';
import { selectChangedInput, type ChangedInput } from './changedInput';
import { selectLatestWaterChange } from './planSelectors';

/** Why a plan is read-only. A record type means that a newer record of that type exists. */
export type PlanLock =
  HistoryRecord['type'] | 'retest_in_progress' | 'expired' | 'missing_doses' | ChangedInput;

/** The bromide reserve depends on no reading, so it stays open until the next water change. */
function isBasedOnReadings(record: PlanRecord): boolean {
  return record.type !== 'water_change';
}

export function selectEventLock(state: RootState, record: PlanRecord): PlanLock | null {
  if (record.hasMissingDoses) return 'missing_doses';
  const newestRecord = isBasedOnReadings(record)
    ? selectRecords(state)[0]
    : selectLatestWaterChange(state);
  if (newestRecord && newestRecord.id !== record.id) return newestRecord.type;
  return state.draft?.parentSessionId === record.id ? 'retest_in_progress' : null;
}

/** Returns why the plan of `record` is read-only, or null while it is open. */
export function usePlanLock(record: PlanRecord): PlanLock | null {
  const eventLock = useAppSelector((state) => selectEventLock(state, record));
  const isExpired = useClockSelector(
    (nowMs) => isBasedOnReadings(record) && hasExpired(record, nowMs),
  );
  const changedInput = useAppSelector((state) => selectChangedInput(state, record));
  return eventLock ?? (isExpired ? 'expired' : changedInput);
}
