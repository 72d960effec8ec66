import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Settings } from '../../chemistry/settings';
import { convertToGallons, VOLUME_LIMITS } from '../../chemistry/units';
import { getDisplayVolume, isVolumeValid } from '../../chemistry/volume';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stepper } from '../../components/Stepper';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatRange } from '../../formatting/numbers';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { VolumeEstimateSheet } from './VolumeEstimateSheet';

const UNIT_OPTIONS = [
  { value: 'gal', label: 'Gallons' },
  { value: 'L', label: 'Liters' },
] as const;

interface Props {
  settings: Settings;
  /** Whether an invalid volume shows its error. */
  isValidated: boolean;
  onChange: (changes: Partial<Settings>) => void;
}

export function VolumeCard({
  settings: { volume, volumeUnit },
  isValidated,
  onChange,
}: Props): ReactElement {
  const [isEstimating, setIsEstimating] = useState(false);
  const limits = VOLUME_LIMITS[volumeUnit];
  const error =
    isValidated && !isVolumeValid(volume) ? `Enter ${formatRange(limits)} ${volumeUnit}` : null;
  useAnnouncement(error);

  function setDisplayVolume(displayVolume: number): void {
    setIsEstimating(false);
    onChange({ volume: convertToGallons(displayVolume, volumeUnit) });
  }

  return (
    <Card style={[styles.card, error !== null && styles.invalidCard]}>
      <Stepper
        fieldName="volume"
        value={getDisplayVolume(volume, volumeUnit)}
        unit={volumeUnit === 'gal' ? 'gallons' : 'liters'}
        range={{ min: 0, max: limits.max }}
        increment={10}
        holdIncrement={100}
        onChange={setDisplayVolume}
      />
      {error !== null && <Notice icon="warning" color="danger" title={error} />}
      <SegmentedControl
        isOnSurface
        label="Volume unit"
        options={UNIT_OPTIONS}
        value={volumeUnit}
        onChange={(unit) => onChange({ volumeUnit: unit })}
      />
      <Row isSpread style={styles.helpRow}>
        <AppText variant="caption">Hold for ±100</AppText>
        <Touchable onPress={() => setIsEstimating(true)} style={styles.link}>
          <AppText variant="bodyStrong" color="accent">
            Not sure?
          </AppText>
        </Touchable>
      </Row>
      {isEstimating && (
        <VolumeEstimateSheet
          unit={volumeUnit}
          onAccept={setDisplayVolume}
          onCancel={() => setIsEstimating(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  invalidCard: { borderColor: colors.danger },
  helpRow: { marginTop: -spacing.md, paddingHorizontal: spacing.xs },
  link: { justifyContent: 'center' },
});
