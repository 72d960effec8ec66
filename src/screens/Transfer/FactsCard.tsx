import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardCaption } from '../../components/CardCaption';
import { Row } from '../../components/Row';

interface Fact {
  name: string;
  value: string;
}

export function FactsCard({ caption, facts }: { caption: string; facts: Fact[] }): ReactElement {
  return (
    <Card>
      <CardCaption>{caption}</CardCaption>
      {facts.map(({ name, value }) => (
        <Row key={name} accessible isSpread>
          <AppText>{name}</AppText>
          <AppText variant="button">{value}</AppText>
        </Row>
      ))}
    </Card>
  );
}
