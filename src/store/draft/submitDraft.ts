import type { TestStep } from '../../chemistry/testSteps';
import { hasExpired } from '../../storage/expiry';
import type { Draft } from '../../storage/schemas/draft';
import { isMeasurementRecord, type MeasurementRecord } from '../../storage/schemas/records';
import { createTimestamp } from '../../storage/timestamps';
import {
  selectNextTimestamp,
  selectRecord,
  selectRecords,
  selectTestChain,
} from '../history/historySelectors';
import { updateRecord } from '../history/updateRecord';
import { selectLastAppliedDose } from '../plan/planSelectors';
import { selectSettings, updateSettings } from '../settingsSlice';
import type { AppThunk, RootState } from '../types';
import { selectWaterState } from '../water/waterState';
import { createMeasurementRecord } from './createMeasurementRecord';
import { FIRST_STEPS } from './initialValues';
import { mergeCorrection } from './mergeCorrection';
import { findUnconfirmedReading, type UnconfirmedReading } from './unconfirmedReading';

/** A reason to ask the owner before the draft becomes a record, and the step to return to. */
export type SubmitProblem = UnconfirmedReading | { kind: 'stale_draft'; step: TestStep };

/** Returns whether the water may have changed since the first readings of `draft` were taken. */
function isDraftStale(state: RootState, draft: Draft, nowMs: number): boolean {
  const eventTimestamps = [
    selectRecords(state)[0]?.createdAt,
    selectLastAppliedDose(state)?.appliedAt,
  ];
  // An event dated in the future is ignored, since no renewal of `draft` could postdate it.
  const hasLaterEvent = eventTimestamps.some(
    (timestamp) => timestamp && timestamp > draft.createdAt && timestamp <= createTimestamp(nowMs),
  );
  return !draft.isCorrection && (hasExpired(draft.createdAt, nowMs) || hasLaterEvent);
}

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
    if (isDraftStale(state, draft, nowMs)) {
      return { kind: 'stale_draft', step: FIRST_STEPS[draft.type] };
    }

    const record = createRecordFromDraft(state, draft, nowMs);
    const problem = findUnconfirmedReading(state, draft, record);
    if (problem) return problem;

    dispatch(updateRecord(record));
    const { fcSampleMl } = draft.settingsSnapshot;
    if (fcSampleMl !== selectSettings(state).fcSampleMl) dispatch(updateSettings({ fcSampleMl }));
    return null;
  };
}
