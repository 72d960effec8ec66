import type { Settings } from '../../chemistry/settings';
import type { TestStep, TestType } from '../../chemistry/testSteps';
import type { RootState } from '../../store/types';

/** The draft without its values, so that a drop tap does not re-render the whole screen. */
export interface WizardState {
  recordId: string;
  type: TestType;
  isCorrection: boolean;
  isRetest: boolean;
  step: TestStep;
  settings: Settings;
}

export function selectWizardState({ draft }: RootState): WizardState | null {
  return (
    draft && {
      recordId: draft.id,
      type: draft.type,
      isCorrection: draft.isCorrection,
      isRetest: draft.parentSessionId !== null && !draft.isCorrection,
      step: draft.currentStep,
      settings: draft.settingsSnapshot,
    }
  );
}

export function selectStepValue({ draft }: RootState, step: TestStep): number {
  return draft?.values[step] ?? 0;
}
