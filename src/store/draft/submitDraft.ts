import type { Draft } from '../../storage/schemas/draft';
import { isMeasurementRecord, type MeasurementRecord } from '../../storage/schemas/records';
import { selectNextTimestamp, selectRecord, selectTestChain } from '../history/historySelectors';
import { updateRecord } from '../history/updateRecord';
import { selectSettings, updateSettings } from '../settingsSlice';
import type { AppThunk, RootState } from '../types';
import { selectWaterState } from '../water/waterState';
import { createMeasurementRecord } from './createMeasurementRecord';
import { mergeCorrection } from './mergeCorrection';
import { isDraftStale, selectDraftTimeline } from './staleDraft';
import { findUnconfirmedReading, type UnconfirmedReading } from './unconfirmedReading';

/** A reason to ask the owner before the draft becomes a record. */
type SubmitProblem = UnconfirmedReading | { kind: 'stale_draft' };

function createRecordFromDraft(state: RootState, draft: Draft, nowMs: number): MeasurementRecord {
  const original = draft.isCorrection ? selectRecord(state, draft.id) : undefined;
  const record = createMeasurementRecord(draft, {
    createdAt: original?.createdAt ?? selectNextTimestamp(state, nowMs),
    boratePpm: selectWaterState(state).boratePpm,
    parentChain: selectTestChain(state, draft.parentSessionId),
  });
  return original && isMeasurementRecord(original) ? mergeCorrection(original, record) : record;
}

/** Saves the draft as a record and returns null, or returns the first problem and saves nothing. */
export function submitDraft(): AppThunk<SubmitProblem | null> {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const { draft } = state;
    if (draft === null) return null;

    const nowMs = clock.getNowMs();
    if (isDraftStale(selectDraftTimeline(state), nowMs)) return { kind: 'stale_draft' };

    const record = createRecordFromDraft(state, draft, nowMs);
    const problem = findUnconfirmedReading(state, draft, record);
    if (problem) return problem;

    dispatch(updateRecord(record));
    const { fcSampleMl } = draft.settingsSnapshot;
    if (fcSampleMl !== selectSettings(state).fcSampleMl) dispatch(updateSettings({ fcSampleMl }));
    return null;
  };
}
