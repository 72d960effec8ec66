import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { useAppSelector } from '../../store/hooks';
import { colors, phenolRedColors } from '../../theme/colors';
import { radii, spacing, useIsCompact, useIsLarge } from '../../theme/layout';
import { selectStepValue } from './wizardState';

const FIRST_SWATCH_PH = 6.8;
const SWATCHES_PER_PH_UNIT = 10;

/** The color scale, and what to enter for a color beyond the kit's range of 7.0 to 8.0. */
export function PhComparator(): ReactElement {
  const isCompact = useIsCompact();
  const regularHeight = useIsLarge() ? 140 : 60;
  const swatchHeight = isCompact ? 34 : regularHeight;
  const ph = useAppSelector((state) => selectStepValue(state, 'ph'));
  const selectedIndex = Math.round((ph - FIRST_SWATCH_PH) * SWATCHES_PER_PH_UNIT);

  return (
    // On a small screen the text comes first, because the pH gate depends on it being read.
    <View style={[styles.comparator, isCompact && styles.reversed]}>
      <Row aria-hidden gap="xs">
        {phenolRedColors.map((backgroundColor, index) => (
          <View
            key={backgroundColor}
            style={
              index === selectedIndex
                ? [styles.selectedSlot, { height: swatchHeight * 1.6 }]
                : { flex: 1, height: swatchHeight }
            }
          >
            <View style={[styles.swatch, { backgroundColor }]} />
          </View>
        ))}
      </Row>
      <Row isSpread>
        <View accessible>
          <AppText variant="caption">Yellower than 7.0?</AppText>
          <AppText variant="captionStrong">Choose 6.8</AppText>
        </View>
        <View accessible style={styles.trailingHint}>
          <AppText variant="caption">Past 8.0?</AppText>
          <AppText variant="captionStrong">Choose 8.2</AppText>
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  comparator: { gap: spacing.sm },
  reversed: { flexDirection: 'column-reverse' },
  selectedSlot: {
    width: 40,
    padding: 3,
    borderRadius: radii.medium,
    borderWidth: 2,
    borderColor: colors.textPrimary,
  },
  swatch: { flex: 1, borderRadius: radii.small },
  trailingHint: { alignItems: 'flex-end' },
});
