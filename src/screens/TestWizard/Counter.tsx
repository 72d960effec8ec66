import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getReadingLevel, TARGETS } from '../../chemistry/targets';
import { convertStepValue, getStepTarget, isDropCountStep } from '../../chemistry/testSteps';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatFixed, formatRange } from '../../formatting/numbers';
import { formatReading, getReadingUnit, LEVEL_LABELS } from '../../formatting/readings';
import { countReset, isValuePrefilled } from '../../store/draft/draftSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { radii, spacing, useIsCompact } from '../../theme/layout';
import { maxFontScales } from '../../theme/typography';
import { selectStepValue, type WizardState } from './wizardState';

/** The value of the current step: the only component that a drop tap re-renders. */
export function Counter({ wizard }: { wizard: WizardState }): ReactElement {
  const { step, settings } = wizard;
  const dispatch = useAppDispatch();
  const isCompact = useIsCompact();
  const value = useAppSelector((state) => selectStepValue(state, step));
  const isPrefilled = useAppSelector(
    ({ draft }) => draft !== null && isValuePrefilled(draft, step),
  );

  const isDropCount = isDropCountStep(step);
  const valueText = formatFixed(value, step === 'ph' ? 1 : 0);
  const dropUnit = value === 1 ? 'drop' : 'drops';
  const unit = isDropCount ? dropUnit : getReadingUnit(step, settings.tempUnit);
  const valueLabel = `${valueText} ${unit}`.trim();
  useAnnouncement(valueLabel);

  // A three-digit value shares its row with the target, which temperature lacks.
  const variants = isCompact ? (['score', 'figure'] as const) : (['counter', 'score'] as const);
  const valueVariant = variants[step !== 'temperature' && value >= 100 ? 1 : 0];

  return (
    <Row gap="sm" style={isCompact ? styles.compactReadout : styles.readout}>
      <View
        accessible
        role="group"
        aria-label={isPrefilled ? `Last time, ${valueLabel}` : valueLabel}
        style={styles.value}
      >
        <AppText
          variant={valueVariant}
          color={isPrefilled ? 'textSecondary' : 'textPrimary'}
          isNumeric
          style={styles.digits}
        >
          {valueText}
        </AppText>
        <View style={valueVariant === 'counter' ? styles.unit : styles.compactUnit}>
          {isPrefilled && (
            <AppText
              variant="captionStrong"
              color="high"
              maxFontSizeMultiplier={maxFontScales.tile}
            >
              Last time
            </AppText>
          )}
          {unit !== '' && (
            <AppText
              variant={isCompact ? 'bodyStrong' : 'heading'}
              color="textSecondary"
              maxFontSizeMultiplier={maxFontScales.tile}
            >
              {unit}
            </AppText>
          )}
        </View>
      </View>
      {isPrefilled && isDropCount ? (
        <Touchable onPress={() => dispatch(countReset())} style={styles.resetButton}>
          <AppText
            variant={isCompact ? 'captionStrong' : 'bodyStrong'}
            color="textOnAccent"
            isCentered
            maxFontSizeMultiplier={maxFontScales.tile}
          >
            Count from 0
          </AppText>
        </Touchable>
      ) : (
        <ReadingSummary wizard={wizard} value={value} />
      )}
    </Row>
  );
}

/** A running drop count gets no low or high label, which could bias when the owner stops. */
function ReadingSummary({
  wizard: { step, settings },
  value,
}: {
  wizard: WizardState;
  value: number;
}): ReactElement | null {
  const isCompact = useIsCompact();
  const target = getStepTarget(step, TARGETS[settings.sanitizer]);
  if (target === null) return null;

  const reading = convertStepValue(step, value, settings);
  const level = getReadingLevel(reading, target);
  return (
    <View accessible style={styles.summary}>
      {isDropCountStep(step) ? (
        <AppText
          variant={isCompact ? 'heading' : 'subtitle'}
          isNumeric
          maxFontSizeMultiplier={maxFontScales.tile}
        >
          {formatReading(step, reading, settings.tempUnit)}
        </AppText>
      ) : (
        <Badge label={LEVEL_LABELS[level]} color={level} />
      )}
      <AppText variant="caption" maxFontSizeMultiplier={maxFontScales.tile}>
        Target {formatRange(target)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { minHeight: 124 },
  compactReadout: { minHeight: 76, marginTop: -spacing.sm },
  value: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  digits: { flexShrink: 0, paddingRight: 2 },
  unit: { paddingBottom: spacing.lg },
  compactUnit: { paddingBottom: spacing.sm },
  summary: { flexShrink: 1, alignItems: 'flex-end', gap: 2 },
  resetButton: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.medium,
    backgroundColor: colors.high,
  },
});
