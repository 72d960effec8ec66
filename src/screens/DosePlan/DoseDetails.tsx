import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFullDisplayUnits } from '../../chemistry/dose';
import { isAcid } from '../../chemistry/rateTable';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { formatDualAmount } from '../../formatting/amounts';
import { formatStrength } from '../../formatting/chemicals';
import { formatDoseLimit, formatExpectedReading } from '../../formatting/doses';
import { formatFixed } from '../../formatting/numbers';
import { formatVolume } from '../../formatting/readings';
import { keepQuantitiesWhole } from '../../formatting/text';
import type { Dose } from '../../storage/schemas/dose';
import type { PlanRecord } from '../../storage/schemas/records';
import { spacing } from '../../theme/layout';

/** States what the amount relies on, so that the owner can spot a wrong setting or reading. */
function formatAssumptions({ chemical }: Dose, record: PlanRecord): string {
  const settings = record.settingsSnapshot;
  const strength = formatStrength(chemical, settings);
  const product = strength === null ? '' : ` at ${strength} strength`;
  const readings =
    isAcid(chemical) && record.type === 'test'
      ? `, alkalinity ${record.taPpm} and pH ${formatFixed(record.ph, 1)}`
      : '';
  return `For ${formatVolume(settings.volume, settings.volumeUnit)}${product}${readings}. Follow the label.`;
}

/** The full amount, the expected reading, and what the staged amount assumes or omits. */
export function DoseDetails({ dose, record }: { dose: Dose; record: PlanRecord }): ReactElement {
  const { volumeUnit } = record.settingsSnapshot;
  const limitText = formatDoseLimit(dose, volumeUnit);
  return (
    <View style={styles.details}>
      <Row isSpread>
        <AppText variant="caption">
          Full {formatDualAmount(getFullDisplayUnits(dose), volumeUnit)}
        </AppText>
        <AppText variant="caption">{formatExpectedReading(dose)}</AppText>
      </Row>
      <AppText variant="caption">{keepQuantitiesWhole(formatAssumptions(dose, record))}</AppText>
      {limitText !== null && <AppText variant="caption">{keepQuantitiesWhole(limitText)}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs },
});
