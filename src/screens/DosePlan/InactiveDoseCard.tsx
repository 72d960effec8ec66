import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { VolumeUnit } from '../../chemistry/settings';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DoseOutcomeHeader } from '../../components/DoseHeader';
import { Row } from '../../components/Row';
import { CHEMICAL_NAMES } from '../../formatting/chemicals';
import { formatDoseOutcome, formatDoseTitle } from '../../formatting/doses';
import { lowercaseFirst } from '../../formatting/text';
import type { Dose } from '../../storage/schemas/dose';
import { useAppDispatch } from '../../store/hooks';
import { undoDose } from '../../store/plan/planThunks';
import { colors } from '../../theme/colors';
import { CorrectAmountSheet } from '../shared/CorrectAmountSheet';

interface Props {
  dose: Dose;
  volumeUnit: VolumeUnit;
  isReadOnly: boolean;
}

/** A dose that is not pending: applied, skipped, gated, negligible or in a read-only plan. */
export function InactiveDoseCard({ dose, volumeUnit, isReadOnly }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [openSheet, setOpenSheet] = useState<'undo' | 'amount' | null>(null);
  const name = CHEMICAL_NAMES[dose.chemical];
  const closeSheet = (): void => setOpenSheet(null);

  function revertDose(): void {
    closeSheet();
    dispatch(undoDose(dose));
  }

  return (
    <Card role="group" aria-label={name} style={dose.reason !== null && styles.gatedCard}>
      <DoseOutcomeHeader
        title={formatDoseTitle(dose)}
        outcome={formatDoseOutcome(dose, volumeUnit)}
      />
      {!isReadOnly && dose.status === 'skipped' && (
        <Button label="Undo" icon="undo" variant="secondary" onPress={revertDose} />
      )}
      {!isReadOnly && dose.status === 'applied' && (
        <Row gap="sm">
          <Button label="Undo" variant="secondary" flex={2} onPress={() => setOpenSheet('undo')} />
          <Button
            label="Change amount"
            variant="secondary"
            flex={5}
            onPress={() => setOpenSheet('amount')}
          />
        </Row>
      )}
      {openSheet === 'undo' && (
        <ConfirmSheet
          title={`Undo the ${lowercaseFirst(name)}?`}
          body="Only undo it if none went into the water. The plan will ask for this dose again."
          confirmLabel="I didn't add it"
          cancelLabel="Keep as added"
          onConfirm={revertDose}
          onCancel={closeSheet}
        />
      )}
      {openSheet === 'amount' && (
        <CorrectAmountSheet dose={dose} volumeUnit={volumeUnit} onClose={closeSheet} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  gatedCard: { borderStyle: 'dashed', borderColor: colors.border, backgroundColor: 'transparent' },
});
