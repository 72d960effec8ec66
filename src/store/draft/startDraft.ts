import {
  READING_FIELDS,
  TEST_STEPS,
  type TestStep,
  type TestType,
} from '../../chemistry/testSteps';
import type { MeasurementRecord, TestRecord } from '../../storage/schemas/records';
import { createTimestamp } from '../../storage/timestamps';
import { createId } from '../history/createRecord';
import { selectLatestTest, selectTest } from '../history/historySelectors';
import { selectSettings } from '../settingsSlice';
import { clearJetsTimer } from '../timer/timerThunks';
import type { AppThunk } from '../types';
import { selectWaterState } from '../water/waterState';
import { draftStarted } from './draftSlice';
import { DEFAULT_TEMP_F, FIRST_STEPS, getInitialValues, getRecordedValues } from './initialValues';

/** Replaces any draft with a new one, prefilled from `parentId` if given, and stops the timer. */
export function startTest(type: TestType, parentId: string | null = null): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const parent = selectTest(state, parentId);
    const settings = selectSettings(state);
    const { fcSampleMl } = parent?.settingsSnapshot ?? settings;
    const lastTempF = selectLatestTest(state)?.tempF ?? DEFAULT_TEMP_F;

    dispatch(clearJetsTimer());
    dispatch(
      draftStarted({
        id: createId(),
        type,
        status: 'in_progress',
        createdAt: createTimestamp(clock.getNowMs()),
        parentSessionId: parent?.id ?? null,
        isCorrection: false,
        settingsSnapshot: { ...settings, fcSampleMl },
        currentStep: FIRST_STEPS[type],
        values: parent
          ? getRecordedValues(parent, settings)
          : getInitialValues(lastTempF, selectWaterState(state).lastCyaPpm, settings),
        confirmedSteps: [],
      }),
    );
  };
}

/** A re-test value that equals that of `parent` may be an untouched prefill, so it is unconfirmed. */
function listConfirmedSteps(record: MeasurementRecord, parent: TestRecord | undefined): TestStep[] {
  return TEST_STEPS.filter((step) => {
    if (step === 'ph') return record.isPhConfirmed;
    if (record.type !== 'test') return true;
    if (step === 'cyanuricAcid') return record.isCyaConfirmed;
    return !parent || record[READING_FIELDS[step]] !== parent[READING_FIELDS[step]];
  });
}

/** Replaces any draft with one that edits the readings of `record`, opened at `step`. */
export function startCorrection(record: MeasurementRecord, step: TestStep): AppThunk {
  return (dispatch, getState) => {
    const parentSessionId = record.type === 'test' ? record.parentSessionId : null;
    dispatch(
      draftStarted({
        id: record.id,
        type: record.type,
        status: 'in_progress',
        createdAt: record.createdAt,
        parentSessionId,
        isCorrection: true,
        settingsSnapshot: record.settingsSnapshot,
        currentStep: step,
        values: getRecordedValues(record, record.settingsSnapshot),
        confirmedSteps: listConfirmedSteps(record, selectTest(getState(), parentSessionId)),
      }),
    );
  };
}
