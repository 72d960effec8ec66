import type { ReactElement, ReactNode } from 'react';
import { isSanitizerDose } from '../../chemistry/dose';
import type { TestType } from '../../chemistry/testSteps';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useRootNavigation } from '../../routes/navigation';
import type { PlanRecord } from '../../storage/schemas/records';
import { useAppSelector } from '../../store/hooks';
import {
  getDoseQueue,
  hasPendingRequiredDose,
  hasStartedTreatment,
  needsFullTest,
} from '../../store/plan/doseQueue';
import { selectRetestableId } from '../../store/plan/planSelectors';
import { useIsMixing } from '../../store/plan/useIsMixing';
import { usePlanLock } from '../../store/plan/usePlanLock';
import { useTestLauncher } from './useTestLauncher';

/** Returns the test that follows the plan of `record`, or null if none does yet. */
function getFollowUpTest(
  record: PlanRecord,
  isRetestable: boolean,
): { type: TestType; label: string } | null {
  if (record.type === 'test') return isRetestable ? { type: 'test', label: 'Done, re-test' } : null;
  if (record.type === 'water_change') {
    return getDoseQueue(record).length === 0 ? { type: 'test', label: 'Start Test' } : null;
  }
  return needsFullTest(record)
    ? { type: 'test', label: 'Start a full test' }
    : { type: 'quick_check', label: 'Quick check' };
}

interface Props {
  record: PlanRecord;
  /** Whether testing again is now the screen's main action. */
  isPrimary: boolean;
  /** A `Button` with `flex={1}` that shares the bottom row. */
  leadingButton?: ReactNode;
}

/** The buttons that lead from a plan, or its timer, to the next test. */
export function FollowUpActions({ record, isPrimary, leadingButton }: Props): ReactElement {
  const navigation = useRootNavigation();
  const { launchTest, launchSheet } = useTestLauncher();
  const isRetestable = useAppSelector(selectRetestableId) === record.id;
  const isWaitingForRequiredDose = usePlanLock(record) === null && hasPendingRequiredDose(record);
  const followUp = getFollowUpTest(record, isRetestable);
  const isMixing = useIsMixing();

  // Beside `leadingButton` it needs a row of its own, which is omitted until a test is due.
  const quickCheckButton = isRetestable &&
    !(leadingButton && isMixing) &&
    hasStartedTreatment(record) &&
    record.doses.every(isSanitizerDose) && (
      <Button
        label="Quick check"
        variant="secondary"
        flex={leadingButton ? undefined : 2}
        onPress={() => launchTest({ type: 'quick_check', previousPlan: record })}
      />
    );

  return (
    <>
      {leadingButton && quickCheckButton}
      <Row>
        {leadingButton ?? quickCheckButton}
        <Button
          label={followUp?.label ?? 'Back to Home'}
          variant={isPrimary ? 'primary' : 'secondary'}
          flex={2}
          isDisabled={isWaitingForRequiredDose}
          hint={isWaitingForRequiredDose ? 'Add the baking soda first' : undefined}
          onPress={() =>
            followUp
              ? launchTest({ type: followUp.type, previousPlan: record })
              : navigation.popToTop()
          }
        />
      </Row>
      {launchSheet}
    </>
  );
}
