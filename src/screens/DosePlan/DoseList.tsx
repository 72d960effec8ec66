import type { ReactElement } from 'react';
import { isDoseApplied } from '../../storage/appliedAmount';
import type { Dose } from '../../storage/schemas/dose';
import type { PlanRecord } from '../../storage/schemas/records';
import { getDoseQueue, isAerationPending } from '../../store/plan/doseQueue';
import { AerationCard } from './AerationCard';
import { InactiveDoseCard } from './InactiveDoseCard';
import { PendingDoseCard } from './PendingDoseCard';

/** Lists the resolved doses, then the steps still to do in order, then the doses not to be applied. */
export function DoseList({
  record,
  isReadOnly,
}: {
  record: PlanRecord;
  isReadOnly: boolean;
}): ReactElement {
  const resolvedDoses = record.doses.filter(
    (dose) => isDoseApplied(dose) || dose.status === 'skipped',
  );
  const queue = isReadOnly ? [] : getDoseQueue(record);
  const otherDoses = record.doses.filter(
    (dose) => !resolvedDoses.includes(dose) && !queue.includes(dose),
  );

  const renderInactiveDose = (dose: Dose): ReactElement => (
    <InactiveDoseCard
      key={dose.id}
      dose={dose}
      volumeUnit={record.settingsSnapshot.volumeUnit}
      isReadOnly={isReadOnly}
    />
  );

  return (
    <>
      {resolvedDoses.map(renderInactiveDose)}
      {queue.map((dose, index) => (
        <PendingDoseCard
          key={dose.id}
          dose={dose}
          record={record}
          stepNumber={resolvedDoses.length + index + 1}
          precedingDose={queue[index - 1]}
        />
      ))}
      {!isReadOnly && record.type === 'test' && isAerationPending(record) && (
        <AerationCard test={record} isActive={queue.length === 0} />
      )}
      {otherDoses.map(renderInactiveDose)}
    </>
  );
}
