import { hasExpired } from '../../storage/expiry';
import type { HistoryRecord, PlanRecord } from '../../storage/schemas/records';
import { selectRecords } from '../history/historySelectors';
import type { RootState } from '../types';
import { selectChangedInput, type ChangedInput } from './changedInput';
import { selectLatestBromideChange } from './planSelectors';

/** Why a plan is read-only. A record type means that a newer record of that type exists. */
export type PlanLock =
  HistoryRecord['type'] | 'retest_in_progress' | 'expired' | 'missing_doses' | ChangedInput;

/** The bromide reserve depends on no reading, so it stays open until the reserve itself changes. */
function isBasedOnReadings(record: PlanRecord): boolean {
  return record.type !== 'water_change';
}

export function hasPlanExpired(record: PlanRecord, nowMs: number): boolean {
  return isBasedOnReadings(record) && hasExpired(record.createdAt, nowMs);
}

export function selectEventLock(state: RootState, record: PlanRecord): PlanLock | null {
  if (record.hasMissingDoses) return 'missing_doses';
  const newestRecord = isBasedOnReadings(record)
    ? selectRecords(state)[0]
    : selectLatestBromideChange(state);
  if (newestRecord && newestRecord.id !== record.id) return newestRecord.type;
  return state.draft?.parentSessionId === record.id ? 'retest_in_progress' : null;
}

/** Returns why the plan of `record` is read-only, or null while it is open. */
export function selectPlanLock(
  state: RootState,
  record: PlanRecord,
  isExpired: boolean,
): PlanLock | null {
  return (
    selectEventLock(state, record) ?? (isExpired ? 'expired' : selectChangedInput(state, record))
  );
}
