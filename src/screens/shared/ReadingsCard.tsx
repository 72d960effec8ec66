import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getStepTarget, listReadings, type TestStep } from '../../chemistry/testSteps';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ReadingRow } from '../../components/ReadingRow';
import { Row } from '../../components/Row';
import { formatNumber } from '../../formatting/numbers';
import {
  getRecordSanitizer,
  getRecordTargets,
  type ReadingRecord,
} from '../../storage/readingRecords';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { spacing } from '../../theme/layout';

interface Props {
  record: ReadingRecord;
  /** Makes each row a button. */
  onCorrect?: (step: TestStep) => void;
}

/** The readings of `record`, against the targets that it was made with. */
export function ReadingsCard({ record, onCorrect }: Props): ReactElement {
  const currentSettings = useAppSelector(selectSettings);
  const { tempUnit } = record.type === 'imported' ? currentSettings : record.settingsSnapshot;
  const targets = getRecordTargets(record, currentSettings.sanitizer);

  return (
    <Card style={styles.card}>
      {moveTemperatureLast(listReadings(record)).map(({ step, value }) => (
        <ReadingRow
          key={step}
          step={step}
          value={value}
          target={getStepTarget(step, targets)}
          sanitizer={getRecordSanitizer(record)}
          tempUnit={tempUnit}
          onPress={onCorrect && (() => onCorrect(step))}
        />
      ))}
      <Row isSpread style={styles.footnotes}>
        {record.type === 'test' && record.cyaPpm !== null && (
          <AppText variant="caption">
            Corrected alkalinity {formatNumber(record.correctedTa)} ppm
          </AppText>
        )}
        {onCorrect && <AppText variant="caption">Tap a reading to correct it</AppText>}
      </Row>
    </Card>
  );
}

function moveTemperatureLast<Reading extends { step: TestStep }>(readings: Reading[]): Reading[] {
  const [first, ...others] = readings;
  return first?.step === 'temperature' ? [...others, first] : readings;
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  footnotes: { paddingBottom: spacing.sm },
});
