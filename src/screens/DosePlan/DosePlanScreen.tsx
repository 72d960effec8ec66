import type { ReactElement } from 'react';
import { isTreatmentFinished } from '../../chemistry/planDoses';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useRootNavigation } from '../../routes/navigation';
import type { ScreenProps } from '../../routes/types';
import type { PlanRecord } from '../../storage/schemas/records';
import { selectPlanRecord } from '../../store/history/historySelectors';
import { useAppSelector } from '../../store/hooks';
import { getDoseQueue, isAerationPending } from '../../store/plan/doseQueue';
import { usePlanLock, type PlanLock } from '../../store/plan/usePlanLock';
import { useActiveTimer } from '../../store/timer/useActiveTimer';
import { AdviceList, isUrgentAdvice } from '../shared/AdviceList';
import { FollowUpActions } from '../shared/FollowUpActions';
import { TimerRow } from '../shared/TimerRow';
import { DoseList } from './DoseList';
import { FinishedSummary } from './FinishedSummary';

const LOCK_MESSAGES: Record<PlanLock, string> = {
  test: 'There is a newer test.',
  quick_check: 'There is a newer quick check.',
  imported: 'There are newer readings.',
  soak: 'Someone has soaked since. Test again before adding anything.',
  addition: 'Something else has been added since. Test again before adding more.',
  water_change: 'The water has been changed since.',
  retest_in_progress: 'Finish your re-test for a new plan.',
  expired: "It's over 12 hours old. Test again before adding anything.",
  sanitizer_changed: 'You have changed sanitizer since.',
  missing_doses: 'Some doses may not be recorded. Test again before adding anything.',
};

export function DosePlanScreen({ route }: ScreenProps<'DosePlan'>): ReactElement | null {
  const record = useAppSelector((state) => selectPlanRecord(state, route.params.recordId));
  return record ? <DosePlan record={record} /> : null;
}

function DosePlan({ record }: { record: PlanRecord }): ReactElement {
  const navigation = useRootNavigation();
  const lock = usePlanLock(record);
  const timer = useActiveTimer();

  const { advice, settingsSnapshot: settings } = record;
  const isFinished = isTreatmentFinished(record) && !record.hasMissingDoses;
  const needsFollowUp = !isFinished || advice.some(({ kind }) => kind === 'ph_needs_full_test');
  const hasPendingStep =
    lock === null && (getDoseQueue(record).length > 0 || isAerationPending(record));
  const isTimerRunning = timer !== null && !timer.hasEnded;

  return (
    <Screen
      header={<ScreenHeader title="Dose Plan" onBack={navigation.goBack} />}
      footer={
        needsFollowUp ? (
          <FollowUpActions record={record} isPrimary={!hasPendingStep && !isTimerRunning} />
        ) : (
          <Button label="Done" onPress={navigation.popToTop} />
        )
      }
    >
      {lock && (
        <Notice
          icon="lock"
          color="textSecondary"
          title="This plan is closed"
          body={LOCK_MESSAGES[lock]}
        />
      )}
      {timer?.record.id === record.id && <TimerRow timer={timer} />}
      <AdviceList advice={advice.filter(isUrgentAdvice)} settings={settings} />
      {isFinished && <FinishedSummary record={record} />}
      <DoseList record={record} isReadOnly={lock !== null} />
      <AdviceList advice={advice.filter((item) => !isUrgentAdvice(item))} settings={settings} />
    </Screen>
  );
}
