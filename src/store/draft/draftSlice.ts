import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Settings } from '../../chemistry/settings';
import {
  getStepLimits,
  isDropCountStep,
  SAMPLE_SIZE_STEPS,
  snapStepValue,
  type TestStep,
} from '../../chemistry/testSteps';
import type { Draft } from '../../storage/schemas/draft';
import { recordsDeleted, recordsSaved } from '../history/historySlice';
import { BLANK_VALUES } from './initialValues';

/** Returns whether the value of `step` is still that of the test which `draft` re-tests. */
export function isValuePrefilled(draft: Draft, step: TestStep): boolean {
  return draft.parentSessionId !== null && !draft.confirmedSteps.includes(step);
}

function confirmStep(draft: Draft, step: TestStep): void {
  if (!draft.confirmedSteps.includes(step)) draft.confirmedSteps.push(step);
}

function setCurrentValue(draft: Draft, value: number): void {
  draft.values[draft.currentStep] = snapStepValue(draft.currentStep, value, draft.settingsSnapshot);
  confirmStep(draft, draft.currentStep);
}

/** Without its parent nothing checks a re-test for a repeated dose, so prefilled counts are cleared. */
function detachFromParent(draft: Draft): void {
  const confirmedValues = draft.confirmedSteps.map((step) => [step, draft.values[step]]);
  draft.values = { ...draft.values, ...BLANK_VALUES, ...Object.fromEntries(confirmedValues) };
  draft.parentSessionId = null;
  draft.currentStep = 'temperature';
}

const draftSlice = createSlice({
  name: 'draft',
  initialState: null as Draft | null,
  reducers: {
    draftStarted: (_draft, action: PayloadAction<Draft>) => action.payload,
    draftDiscarded: () => null,
    stepOpened(draft, action: PayloadAction<TestStep>) {
      if (draft) draft.currentStep = action.payload;
    },
    stepConfirmed(draft, action: PayloadAction<TestStep>) {
      if (draft) confirmStep(draft, action.payload);
    },
    /** The payload is a signed number of increments. */
    valueStepped(draft, action: PayloadAction<number>) {
      if (!draft) return;
      const step = draft.currentStep;
      const { increment } = getStepLimits(step, draft.settingsSnapshot);
      // Each increase is a drop of reagent, so the first one must not add to a prefilled count.
      const isFirstDrop =
        action.payload > 0 && isDropCountStep(step) && isValuePrefilled(draft, step);
      setCurrentValue(draft, (isFirstDrop ? 0 : draft.values[step]) + action.payload * increment);
    },
    countReset(draft) {
      if (draft) setCurrentValue(draft, 0);
    },
    sampleSizeChanged(draft, action: PayloadAction<Settings['fcSampleMl']>) {
      if (!draft) return;
      const sizeRatio = action.payload / draft.settingsSnapshot.fcSampleMl;
      draft.settingsSnapshot.fcSampleMl = action.payload;
      // A prefilled count is rescaled, so that it still stands for the previous reading.
      for (const step of SAMPLE_SIZE_STEPS) {
        if (!draft.confirmedSteps.includes(step)) {
          draft.values[step] = snapStepValue(
            step,
            draft.values[step] * sizeRatio,
            draft.settingsSnapshot,
          );
        }
      }
    },
    /** The payload is the time at which the owner confirmed that the readings are current. */
    draftRenewed(draft, action: PayloadAction<string>) {
      if (draft) draft.createdAt = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(recordsSaved, (draft, action) =>
        action.payload.some(({ id }) => id === draft?.id) ? null : draft,
      )
      .addCase(recordsDeleted, (draft, action) => {
        if (draft?.parentSessionId && action.payload.ids.includes(draft.parentSessionId)) {
          detachFromParent(draft);
        }
      }),
});

export const draftReducer = draftSlice.reducer;
export const {
  draftStarted,
  draftDiscarded,
  draftRenewed,
  stepOpened,
  stepConfirmed,
  valueStepped,
  countReset,
  sampleSizeChanged,
} = draftSlice.actions;
