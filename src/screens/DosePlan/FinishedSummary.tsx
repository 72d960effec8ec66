import type { ReactElement } from 'react';
import { MessageCard } from '../../components/MessageCard';
import { formatCount } from '../../formatting/numbers';
import type { PlanRecord } from '../../storage/schemas/records';
import { selectTestChain } from '../../store/history/historySelectors';
import { useAppSelector } from '../../store/hooks';
import { ChangesCard } from '../shared/ChangesCard';

function formatSummary(record: PlanRecord, cycleCount: number, needsAttention: boolean): string {
  if (needsAttention) return 'No product is needed now, but see the advice below.';
  if (cycleCount > 0) return `Balanced in ${formatCount(cycleCount, 'round')}.`;
  return record.type === 'test' ? 'Your water is balanced.' : 'No product is needed now.';
}

export function FinishedSummary({ record }: { record: PlanRecord }): ReactElement {
  const [firstTest, ...retests] = useAppSelector((state) => selectTestChain(state, record.id));
  const needsAttention = record.advice.some(({ kind }) => kind !== 'cya_low');
  const color = needsAttention ? 'accent' : 'ok';

  return (
    <>
      <MessageCard
        icon={needsAttention ? 'drop' : 'check'}
        color={color}
        title={retests.length > 0 ? 'Nothing more to add' : 'Nothing to add'}
        body={formatSummary(record, retests.length, needsAttention)}
      />
      {firstTest && retests.length > 0 && record.type === 'test' && (
        <ChangesCard previous={firstTest} current={record} />
      )}
    </>
  );
}
