import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { getTestSteps, type TestStep } from '../../chemistry/testSteps';
import { useRootNavigation } from '../../routes/navigation';
import { useServices } from '../../services/ServicesContext';
import { draftDiscarded, stepConfirmed, stepOpened } from '../../store/draft/draftSlice';
import { submitDraft } from '../../store/draft/submitDraft';
import type { UnconfirmedReading } from '../../store/draft/unconfirmedReading';
import { useAppDispatch } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { selectStepValue, type WizardState } from './wizardState';

export type WizardQuestion = UnconfirmedReading | { kind: 'zero_drops'; step: TestStep };

interface WizardFlow {
  question: WizardQuestion | null;
  /** Handles Next. */
  submitStep: () => void;
  /** Accepts the questioned value and continues. */
  confirmQuestion: (question: WizardQuestion) => void;
  /** Returns to the questioned value. */
  rejectQuestion: (question: WizardQuestion) => void;
  dismissQuestion: () => void;
}

/** Moves through the steps in order, and asks about unconfirmed values on the way. */
export function useWizardFlow({
  recordId,
  type,
  isCorrection,
  step,
  settings,
}: WizardState): WizardFlow {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const navigation = useRootNavigation();
  const { haptics } = useServices();
  const [question, setQuestion] = useState<WizardQuestion | null>(null);

  const steps = isCorrection ? [step] : getTestSteps(type, settings);
  const previousStep = steps[steps.indexOf(step) - 1];
  const nextStep = steps[steps.indexOf(step) + 1];

  // The Back button and Android's back button both dispatch GO_BACK, which moves one step.
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' && previousStep) {
      dispatch(stepOpened(previousStep));
      return;
    }
    if (isCorrection) dispatch(draftDiscarded());
    navigation.dispatch(action);
  });

  function advanceWizard(): void {
    const problem = nextStep ? null : dispatch(submitDraft());
    // `TestWizardScreen` asks about a stale draft.
    setQuestion(problem?.kind === 'stale_draft' ? null : problem);
    if (nextStep) {
      dispatch(stepOpened(nextStep));
    } else if (problem) {
      haptics.playWarning();
    } else {
      haptics.playSuccess();
      if (isCorrection) navigation.goBack();
      else navigation.replace('Results', { recordId });
    }
  }

  function submitStep(): void {
    const isZeroUnlikely = step === 'alkalinity' || step === 'calcium';
    if (isZeroUnlikely && selectStepValue(store.getState(), step) === 0) {
      setQuestion({ kind: 'zero_drops', step });
    } else advanceWizard();
  }

  function confirmQuestion(answered: WizardQuestion): void {
    dispatch(stepConfirmed(answered.step));
    advanceWizard();
  }

  function rejectQuestion(answered: WizardQuestion): void {
    setQuestion(null);
    dispatch(stepOpened(answered.step));
  }

  return {
    question,
    submitStep,
    confirmQuestion,
    rejectQuestion,
    dismissQuestion: () => setQuestion(null),
  };
}
