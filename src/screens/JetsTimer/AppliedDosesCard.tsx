import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardCaption } from '../../components/CardCaption';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { CHEMICAL_NAMES } from '../../formatting/chemicals';
import { formatAppliedAmount } from '../../formatting/doses';
import { isDoseApplied } from '../../storage/appliedAmount';
import type { PlanRecord } from '../../storage/schemas/records';

export function AppliedDosesCard({ record }: { record: PlanRecord }): ReactElement {
  const appliedDoses = record.doses.filter(isDoseApplied);
  return (
    <Card>
      <CardCaption>Added this round</CardCaption>
      {appliedDoses.length === 0 && <AppText>No chemicals, only air.</AppText>}
      {appliedDoses.map((dose) => (
        <Row key={dose.id} isSpread accessible>
          <Row gap="sm">
            <Icon name="check" color="ok" size={20} />
            <AppText>{CHEMICAL_NAMES[dose.chemical]}</AppText>
          </Row>
          <AppText variant="bodyStrong">
            {formatAppliedAmount(dose, record.settingsSnapshot.volumeUnit)}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}
