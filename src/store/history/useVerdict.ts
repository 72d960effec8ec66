import { formatVerdict, type Verdict, type VerdictExpiry } from '../../formatting/verdict';
import { useClockSelector } from '../../services/clockHooks';
import { hasExpired } from '../../storage/expiry';
import type { HistoryRecord, MeasurementRecord } from '../../storage/schemas/records';
import { useAppSelector } from '../hooks';
import { hasStartedTreatment } from '../plan/doseQueue';
import { selectLastAppliedDose } from '../plan/planSelectors';
import { selectSettings } from '../settingsSlice';
import type { RootState } from '../types';
import { selectRecords } from './historySelectors';

const EXPIRY_BY_NEWER_RECORD: Record<HistoryRecord['type'], VerdictExpiry> = {
  test: 'superseded',
  quick_check: 'superseded',
  imported: 'superseded',
  soak: 'bathed',
  addition: 'treated',
  water_change: 'water_changed',
};

/** Returns the event since `record` that invalidates its verdict, if there is one. */
export function selectEventExpiry(
  state: RootState,
  record: MeasurementRecord,
): VerdictExpiry | null {
  const newestRecord = selectRecords(state)[0] ?? record;
  if (newestRecord.id !== record.id) return EXPIRY_BY_NEWER_RECORD[newestRecord.type];
  if (record.settingsSnapshot.sanitizer !== selectSettings(state).sanitizer) {
    return 'sanitizer_changed';
  }

  const isTreated =
    record.hasMissingDoses ||
    hasStartedTreatment(record) ||
    (selectLastAppliedDose(state)?.appliedAt ?? '') > record.createdAt;
  return isTreated ? 'treated' : null;
}

/** Returns the bathing verdict of `record` as it stands now. */
export function useVerdict(record: MeasurementRecord): Verdict {
  const eventExpiry = useAppSelector((state) => selectEventExpiry(state, record));
  const timeExpiry = useClockSelector((nowMs) =>
    hasExpired(record.createdAt, nowMs) ? 'timeout' : null,
  );
  return formatVerdict(record, eventExpiry ?? timeExpiry);
}
