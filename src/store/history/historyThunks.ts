import { READING_VALIDITY_MS } from '../../chemistry/dose';
import type { Dose } from '../../storage/schemas/dose';
import type { HistoryRecord, TestRecord } from '../../storage/schemas/records';
import { createTimestamp } from '../../storage/timestamps';
import { selectLastAppliedDose } from '../plan/planSelectors';
import { clearJetsTimer } from '../timer/timerThunks';
import type { AppThunk, RootState } from '../types';
import { selectRecord, selectRecords, selectRetests, selectTest } from './historySelectors';
import { recordsDeleted } from './historySlice';
import { markMissingDoses } from './markMissingDoses';
import { updateRecord } from './updateRecord';

/** Returns the last applied dose if it is one of `doses`. One dated after `nowMs` must delay nothing. */
function findRecentDose(state: RootState, doses: Dose[], nowMs: number): Dose | null {
  const dose = selectLastAppliedDose(state);
  return dose?.appliedAt && dose.appliedAt <= createTimestamp(nowMs) && doses.includes(dose)
    ? dose
    : null;
}

/** Deletes a record and stops its timer. Re-tests that are kept link to the record's own parent. */
export function deleteRecord(recordId: string, options: { includesRetests: boolean }): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const retests = selectRetests(state, recordId);
    const ids = options.includesRetests ? [recordId, ...retests.map(({ id }) => id)] : [recordId];

    const nowMs = clock.getNowMs();
    const parentSessionId = selectTest(state, recordId)?.parentSessionId ?? null;
    const isRetest = (record: HistoryRecord): record is TestRecord =>
      record.type === 'test' && record.parentSessionId === recordId;
    const relinkRetest = (record: HistoryRecord): HistoryRecord =>
      isRetest(record) ? { ...record, parentSessionId, updatedAt: createTimestamp(nowMs) } : record;

    const deletedDoses = ids.flatMap((id) => selectRecord(state, id)?.doses ?? []);
    // Of the expired records, only a re-test or a water change can be affected.
    const expiryTimestamp = createTimestamp(nowMs - READING_VALIDITY_MS);
    const changedRecords = selectRecords(state)
      .filter(
        (record) =>
          record.createdAt > expiryTimestamp || record.type === 'water_change' || isRetest(record),
      )
      .flatMap((record) => {
        const changedRecord = markMissingDoses(relinkRetest(record), deletedDoses, nowMs);
        return changedRecord === record || ids.includes(record.id) ? [] : changedRecord;
      });
    const recentDose = findRecentDose(state, deletedDoses, nowMs);

    if (state.timer && ids.includes(state.timer.sessionId)) dispatch(clearJetsTimer());
    dispatch(recordsDeleted({ ids, changedRecords, recentDose }));
  };
}

export function saveNote(recordId: string, note: string): AppThunk {
  return (dispatch, getState) => {
    const record = selectRecord(getState(), recordId);
    if (record && record.note !== note) dispatch(updateRecord({ ...record, note }));
  };
}
