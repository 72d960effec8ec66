import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardCaption } from '../../components/CardCaption';
import { DoseOutcomeHeader } from '../../components/DoseHeader';
import { Touchable } from '../../components/Touchable';
import { formatTime } from '../../formatting/dates';
import { formatDoseOutcome, formatDoseTitle } from '../../formatting/doses';
import { isDoseApplied } from '../../storage/appliedAmount';
import type { Dose } from '../../storage/schemas/dose';
import type { PlanRecord } from '../../storage/schemas/records';
import { CorrectAmountSheet } from '../shared/CorrectAmountSheet';

/** The status of each dose of `record`. */
export function DoseHistory({ record }: { record: PlanRecord }): ReactElement | null {
  const [doseToCorrect, setDoseToCorrect] = useState<Dose | null>(null);
  const { doses, aerationStartedAt, hasMissingDoses } = record;
  const { volumeUnit } = record.settingsSnapshot;
  if (doses.length === 0 && !hasMissingDoses) return null;

  return (
    <Card>
      <CardCaption>Doses</CardCaption>
      {hasMissingDoses && <AppText>Some doses may not be recorded.</AppText>}
      {aerationStartedAt !== null && (
        <DoseOutcomeHeader
          title="Jets with air"
          outcome={{
            kind: 'applied',
            label: 'Done',
            detail: `Started at ${formatTime(aerationStartedAt)}`,
          }}
        />
      )}
      {doses.map((dose) => {
        const header = (
          <DoseOutcomeHeader
            key={dose.id}
            title={formatDoseTitle(dose)}
            outcome={formatDoseOutcome(dose, volumeUnit)}
          />
        );
        return isDoseApplied(dose) ? (
          <Touchable
            key={dose.id}
            accessibilityHint="Change the amount"
            onPress={() => setDoseToCorrect(dose)}
          >
            {header}
          </Touchable>
        ) : (
          header
        );
      })}
      {doses.some(isDoseApplied) && (
        <AppText variant="caption">Tap an added dose to change its amount</AppText>
      )}
      {doseToCorrect && (
        <CorrectAmountSheet
          dose={doseToCorrect}
          volumeUnit={volumeUnit}
          onClose={() => setDoseToCorrect(null)}
        />
      )}
    </Card>
  );
}
