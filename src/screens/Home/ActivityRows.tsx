import type { ReactElement } from 'react';
import { getTestSteps } from '../../chemistry/testSteps';
import { ListRow } from '../../components/ListRow';
import { CHEMICAL_NAMES } from '../../formatting/chemicals';
import { getReadingName } from '../../formatting/readings';
import { lowercaseFirst } from '../../formatting/text';
import { useRootNavigation } from '../../routes/navigation';
import type { PlanRecord } from '../../storage/schemas/records';
import { useAppSelector } from '../../store/hooks';
import { getDoseQueue, isAerationPending } from '../../store/plan/doseQueue';
import { selectLatestWaterChange } from '../../store/plan/planSelectors';
import { usePlanLock } from '../../store/plan/usePlanLock';
import { useActiveTimer } from '../../store/timer/useActiveTimer';
import type { RootState } from '../../store/types';
import { TimerRow } from '../shared/TimerRow';

function selectDraftProgress({ draft }: RootState): string | null {
  if (draft === null || draft.isCorrection) return null;
  const steps = getTestSteps(draft.type, draft.settingsSnapshot);
  const stepName = getReadingName(draft.currentStep, draft.settingsSnapshot.sanitizer);
  return `Step ${steps.indexOf(draft.currentStep) + 1} of ${steps.length} · ${stepName}`;
}

/** One row for each activity in progress: a test, the timer, an open plan. */
export function ActivityRows(): ReactElement {
  const navigation = useRootNavigation();
  const draftProgress = useAppSelector(selectDraftProgress);
  const timer = useActiveTimer();
  const newestRecord = useAppSelector((state) => state.records[0]);
  const waterChange = useAppSelector(selectLatestWaterChange);

  return (
    <>
      {draftProgress !== null && (
        <ListRow
          icon="drop"
          title="Resume test"
          subtitle={draftProgress}
          isHighlighted
          onPress={() => navigation.navigate('TestWizard')}
        />
      )}
      {timer && <TimerRow timer={timer} />}
      {newestRecord && newestRecord.type !== 'imported' && <OpenPlanRow record={newestRecord} />}
      {waterChange && waterChange !== newestRecord && <OpenPlanRow record={waterChange} />}
    </>
  );
}

function OpenPlanRow({ record }: { record: PlanRecord }): ReactElement | null {
  const navigation = useRootNavigation();
  const lock = usePlanLock(record);
  const isNewest = useAppSelector((state) => state.records[0] === record);
  const [nextDose] = getDoseQueue(record);
  const openPlan = (): void => navigation.navigate('DosePlan', { recordId: record.id });

  if (isNewest && (lock === 'setup_changed' || lock === 'borates_changed')) {
    return (
      <ListRow
        icon="lock"
        title="Dose plan closed"
        subtitle="Its amounts no longer fit your spa"
        onPress={openPlan}
      />
    );
  }
  if (lock !== null || !(nextDose || isAerationPending(record))) return null;

  return (
    <ListRow
      icon="file"
      title="Open dose plan"
      subtitle={`Next: ${nextDose ? lowercaseFirst(CHEMICAL_NAMES[nextDose.chemical]) : 'raise pH with air'}`}
      onPress={openPlan}
    />
  );
}
