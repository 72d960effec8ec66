import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { MessageCard } from '../../components/MessageCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { formatRecordSummary } from '../../formatting/records';
import { joinParts } from '../../formatting/text';
import { useRootNavigation } from '../../routes/navigation';
import type { ScreenProps } from '../../routes/types';
import type { PlanRecord } from '../../storage/schemas/records';
import { selectPlanRecord } from '../../store/history/historySelectors';
import { useAppSelector } from '../../store/hooks';
import {
  getDoseQueue,
  hasStartedTreatment,
  isAerationPending,
  isPlanFinished,
  needsFullTest,
} from '../../store/plan/doseQueue';
import { usePlanLock } from '../../store/plan/usePlanLock';
import { useActiveTimer } from '../../store/timer/useActiveTimer';
import { AdviceList, isUrgentAdvice } from '../shared/AdviceList';
import { FollowUpActions } from '../shared/FollowUpActions';
import { FutureDateNotice } from '../shared/FutureDateNotice';
import { TimerRow } from '../shared/TimerRow';
import { CycleGuide } from './CycleGuide';
import { DoseList } from './DoseList';
import { FinishedSummary } from './FinishedSummary';
import { LockNotice } from './LockNotice';

export function DosePlanScreen({ route }: ScreenProps<'DosePlan'>): ReactElement | null {
  const record = useAppSelector((state) => selectPlanRecord(state, route.params.recordId));
  return record ? <DosePlan record={record} /> : null;
}

function DosePlan({ record }: { record: PlanRecord }): ReactElement {
  const navigation = useRootNavigation();
  const lock = usePlanLock(record);
  const timer = useActiveTimer();

  const { advice, settingsSnapshot: settings } = record;
  const isFinished = isPlanFinished(record);
  const needsFollowUp = !isFinished || needsFullTest(record);
  const hasPendingDose = lock === null && getDoseQueue(record).length > 0;
  const hasPendingStep = hasPendingDose || (lock === null && isAerationPending(record));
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
      <FutureDateNotice />
      {lock && <LockNotice lock={lock} record={record} />}
      {timer?.record.id === record.id && <TimerRow timer={timer} />}
      <AdviceList advice={advice.filter(isUrgentAdvice)} settings={settings} />
      {isFinished && <FinishedSummary record={record} />}
      <DoseList record={record} isReadOnly={lock !== null} />
      <AdviceList advice={advice.filter((item) => !isUrgentAdvice(item))} settings={settings} />
      {record.type === 'soak' && lock === null && !hasStartedTreatment(record) && (
        <ListRow
          icon="edit"
          title="Soak saved"
          subtitle={joinParts(formatRecordSummary(record), 'Tap to change')}
          onPress={() => navigation.navigate('Soak', { recordId: record.id })}
        />
      )}
      {hasPendingDose && <CycleGuide />}
      {lock === null && !hasPendingStep && hasStartedTreatment(record) && (
        <MessageCard
          icon="bubbles"
          title="That's all for this round"
          body="Give the water 45 minutes to mix, then test it."
        />
      )}
    </Screen>
  );
}
