import type { ReactElement } from 'react';
import { MessageCard } from '../../components/MessageCard';
import { Notice } from '../../components/Notice';
import type { PlanRecord } from '../../storage/schemas/records';
import { hasStartedTreatment, isPlanFinished } from '../../store/plan/doseQueue';
import type { PlanLock } from '../../store/plan/planLock';
import { useIsCompact } from '../../theme/layout';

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
  setup_changed: 'Its amounts were for your old setup. Test again for new ones.',
  borates_changed: 'Its acid was for another borate level. Test again for a new amount.',
  missing_doses: 'Some doses may not be recorded. Test again before adding anything.',
};

function formatLock(lock: PlanLock, record: PlanRecord): string {
  if (record.type !== 'water_change') return LOCK_MESSAGES[lock];
  // No test measures the bromide reserve, so a test cannot plan it again.
  if (lock === 'addition') {
    return 'You have logged sodium bromide since. Follow the label if the reserve needs more.';
  }
  if (lock !== 'setup_changed') return LOCK_MESSAGES[lock];
  return hasStartedTreatment(record)
    ? 'Its amounts were for your old volume. Follow the label for the rest of the bromide.'
    : 'Its amounts were for your old volume. Delete this water change in the Vault, then record it again.';
}

interface Props {
  lock: PlanLock;
  record: PlanRecord;
}

/** Takes the height that a read-only plan leaves free, unless the summary of a finished one does. */
export function LockNotice({ lock, record }: Props): ReactElement {
  const Container = useIsCompact() || isPlanFinished(record) ? Notice : MessageCard;
  return (
    <Container
      icon="lock"
      color="textSecondary"
      title="This plan is closed"
      body={formatLock(lock, record)}
    />
  );
}
