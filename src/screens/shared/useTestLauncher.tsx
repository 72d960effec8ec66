import { useState, type ReactElement } from 'react';
import type { TestStep, TestType } from '../../chemistry/testSteps';
import { openAboveHome, useRootNavigation } from '../../routes/navigation';
import type { Dose } from '../../storage/schemas/dose';
import type { MeasurementRecord, PlanRecord } from '../../storage/schemas/records';
import { startCorrection, startTest } from '../../store/draft/startDraft';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getDoseQueue, isUnresolvedDose } from '../../store/plan/doseQueue';
import { resolvePendingDoses } from '../../store/plan/planThunks';
import { useIsMixing } from '../../store/plan/useIsMixing';
import { useActiveTimer } from '../../store/timer/useActiveTimer';
import { LaunchSheet, type LaunchQuestion } from './LaunchSheet';

type LaunchRequest =
  /** A full test that follows the plan of another full test is its re-test. */
  | { type: TestType; previousPlan?: PlanRecord }
  | { type: 'correction'; record: MeasurementRecord; step: TestStep; previousPlan?: undefined };

interface PendingLaunch {
  request: LaunchRequest;
  /** The first one is on screen. */
  questions: LaunchQuestion[];
}

interface TestLauncher {
  launchTest: (request: LaunchRequest) => void;
  /** The current question, which the caller renders. */
  launchSheet: ReactElement | undefined;
}

function getUnansweredDoses({ previousPlan }: LaunchRequest): Dose[] {
  return previousPlan ? getDoseQueue(previousPlan).filter(isUnresolvedDose) : [];
}

/** Opens the Test Wizard, after asking whichever questions the current state raises. */
export function useTestLauncher(): TestLauncher {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const hasDraft = useAppSelector((state) => state.draft !== null);
  const timer = useActiveTimer();
  const isMixing = useIsMixing();
  const [pending, setPending] = useState<PendingLaunch | null>(null);

  function continueLaunch(launch: PendingLaunch, appliedDoseIds: string[] = []): void {
    const { request, questions } = launch;
    setPending(questions.length > 0 ? launch : null);
    if (questions.length > 0) return;

    if (request.type === 'correction') {
      dispatch(startCorrection(request.record, request.step));
      navigation.navigate('TestWizard');
      return;
    }
    const { type, previousPlan } = request;
    if (previousPlan) dispatch(resolvePendingDoses(previousPlan.id, appliedDoseIds));
    dispatch(startTest(type, type === 'test' ? previousPlan?.id : null));
    if (previousPlan) openAboveHome(navigation, 'TestWizard');
    else navigation.navigate('TestWizard');
  }

  function launchTest(request: LaunchRequest): void {
    const questions: LaunchQuestion[] = [];
    if (hasDraft) questions.push('unfinished_test');
    if (request.type !== 'correction') {
      if (timer && !timer.hasEnded) questions.push('running_timer');
      else if (isMixing) questions.push('recent_dose');
    }
    if (getUnansweredDoses(request).length > 0) questions.push('pending_doses');
    continueLaunch({ request, questions });
  }

  function resumeTest(): void {
    setPending(null);
    openAboveHome(navigation, 'TestWizard');
  }

  return {
    launchTest,
    launchSheet: pending?.questions[0] && (
      <LaunchSheet
        question={pending.questions[0]}
        doses={getUnansweredDoses(pending.request)}
        onContinue={(appliedDoseIds) =>
          continueLaunch({ ...pending, questions: pending.questions.slice(1) }, appliedDoseIds)
        }
        onResume={resumeTest}
        onCancel={() => setPending(null)}
      />
    ),
  };
}
