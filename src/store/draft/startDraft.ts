import { TEST_STEPS, type TestStep, type TestType } from '../../chemistry/testSteps';
import type { MeasurementRecord } from '../../storage/schemas/records';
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

/** Replaces any draft with one that edits the readings of `record`, opened at `step`. */
export function startCorrection(record: MeasurementRecord, step: TestStep): AppThunk {
  const isTest = record.type === 'test';
  const isConfirmed: Partial<Record<TestStep, boolean>> = {
    ph: record.isPhConfirmed,
    cyanuricAcid: isTest && record.isCyaConfirmed,
  };

  return (dispatch) => {
    dispatch(
      draftStarted({
        id: record.id,
        type: record.type,
        status: 'in_progress',
        createdAt: record.createdAt,
        parentSessionId: isTest ? record.parentSessionId : null,
        isCorrection: true,
        settingsSnapshot: record.settingsSnapshot,
        currentStep: step,
        values: getRecordedValues(record, record.settingsSnapshot),
        confirmedSteps: TEST_STEPS.filter((testStep) => isConfirmed[testStep] ?? true),
      }),
    );
  };
}
