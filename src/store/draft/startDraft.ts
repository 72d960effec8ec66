import {
  isDropCountStep,
  READING_FIELDS,
  SAMPLE_SIZE_STEPS,
  TEST_STEPS,
  type TestStep,
  type TestType,
} from '../../chemistry/testSteps';
import type { MeasurementRecord, TestRecord } from '../../storage/schemas/records';
import { createTimestamp } from '../../storage/timestamps';
import { createId } from '../history/createRecord';
import { selectLatestTest, selectTest } from '../history/historySelectors';
import { selectRetestableId } from '../plan/planSelectors';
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

/** Discards the values of the draft, and starts the same kind of test again. */
export function restartTest(): AppThunk {
  return (dispatch, getState) => {
    const { draft } = getState();
    if (!draft) return;
    const isRetestable = draft.parentSessionId === selectRetestableId(getState());
    dispatch(startTest(draft.type, isRetestable ? draft.parentSessionId : null));
  };
}

/** A re-test value that equals that of `parent` may be an untouched prefill, so it is unconfirmed. */
function isStepConfirmed(
  record: MeasurementRecord,
  step: TestStep,
  parent: TestRecord | undefined,
): boolean {
  if (step === 'ph') return record.isPhConfirmed;
  if (record.type !== 'test') return true;
  if (step === 'cyanuricAcid') return record.isCyaConfirmed;
  if (!parent) return true;

  // A change of sample size rescales a prefilled count, so its reading may differ though untouched.
  const mayBeRescaled =
    SAMPLE_SIZE_STEPS.includes(step) &&
    record.settingsSnapshot.fcSampleMl !== parent.settingsSnapshot.fcSampleMl;
  return !mayBeRescaled && record[READING_FIELDS[step]] !== parent[READING_FIELDS[step]];
}

/**
 * Replaces any draft with one that edits the readings of `record`, opened at `step`. A drop count
 * at `step` is confirmed, so that the keys adjust it instead of counting from 0.
 */
export function startCorrection(record: MeasurementRecord, step: TestStep): AppThunk {
  return (dispatch, getState) => {
    const parentSessionId = record.type === 'test' ? record.parentSessionId : null;
    const parent = selectTest(getState(), parentSessionId);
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
        confirmedSteps: TEST_STEPS.filter(
          (testStep) =>
            (testStep === step && isDropCountStep(step)) ||
            isStepConfirmed(record, testStep, parent),
        ),
      }),
    );
  };
}
