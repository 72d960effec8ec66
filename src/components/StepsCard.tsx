import type { ReactElement } from 'react';
import { Card } from './Card';
import { NumberedList } from './NumberedList';

export function StepsCard({ steps }: { steps: string[] }): ReactElement {
  return (
    <Card>
      <NumberedList items={steps} />
    </Card>
  );
}
