import { createTimestamp } from '../../storage/timestamps';
import { clearJetsTimer } from '../timer/timerThunks';
import type { AppThunk } from '../types';
import { selectRecord, selectRetests, selectTest } from './historySelectors';
import { recordsDeleted } from './historySlice';
import { updateRecord } from './updateRecord';

/** Deletes a record and stops its timer. Re-tests that are kept link to the record's own parent. */
export function deleteRecord(recordId: string, options: { includesRetests: boolean }): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const retests = selectRetests(state, recordId);
    const ids = options.includesRetests ? [recordId, ...retests.map(({ id }) => id)] : [recordId];

    const parentSessionId = selectTest(state, recordId)?.parentSessionId ?? null;
    const updatedAt = createTimestamp(clock.getNowMs());
    const relinkedRecords = retests
      .filter((retest) => retest.parentSessionId === recordId && !ids.includes(retest.id))
      .map((retest) => ({ ...retest, parentSessionId, updatedAt }));

    if (state.timer && ids.includes(state.timer.sessionId)) dispatch(clearJetsTimer());
    dispatch(recordsDeleted({ ids, relinkedRecords }));
  };
}

export function saveNote(recordId: string, note: string): AppThunk {
  return (dispatch, getState) => {
    const record = selectRecord(getState(), recordId);
    if (record && record.note !== note) dispatch(updateRecord({ ...record, note }));
  };
}
