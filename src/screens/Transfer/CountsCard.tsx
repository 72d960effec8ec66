import type { ReactElement } from 'react';
import { formatNumber } from '../../formatting/numbers';
import type { HistoryRecord } from '../../storage/schemas/records';
import { FactsCard } from './FactsCard';

const TYPE_NAMES: Record<HistoryRecord['type'], string> = {
  test: 'Tests',
  quick_check: 'Quick checks',
  imported: 'Imported tests',
  soak: 'Soaks',
  addition: 'Additions',
  water_change: 'Water changes',
};

interface Props {
  caption: string;
  records: HistoryRecord[];
  extraCounts?: { name: string; count: number }[];
}

/** The number of `records` of each type. A count of zero is omitted. */
export function CountsCard({ caption, records, extraCounts = [] }: Props): ReactElement | null {
  const typeCounts = Object.entries(TYPE_NAMES).map(([type, name]) => ({
    name,
    count: records.filter((record) => record.type === type).length,
  }));
  const facts = [...typeCounts, ...extraCounts]
    .filter(({ count }) => count > 0)
    .map(({ name, count }) => ({ name, value: formatNumber(count) }));
  return facts.length > 0 ? <FactsCard caption={caption} facts={facts} /> : null;
}
