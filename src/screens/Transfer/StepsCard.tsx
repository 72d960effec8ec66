import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { NumberedList } from '../../components/NumberedList';

export function StepsCard({ steps }: { steps: string[] }): ReactElement {
  return (
    <Card>
      <NumberedList items={steps} />
    </Card>
  );
}
