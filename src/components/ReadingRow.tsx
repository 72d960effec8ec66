import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampToRange, interpolateLinearly, type Range } from '../chemistry/numbers';
import type { Sanitizer, TemperatureUnit } from '../chemistry/settings';
import { getReadingLevel } from '../chemistry/targets';
import type { TestStep } from '../chemistry/testSteps';
import { formatRange } from '../formatting/numbers';
import {
  formatReading,
  formatReadingValue,
  getReadingUnit,
  getShortReadingName,
  LEVEL_LABELS,
} from '../formatting/readings';
import { applyOpacity, colors } from '../theme/colors';
import { radii, spacing, targetSizes } from '../theme/layout';
import { maxFontScales } from '../theme/typography';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface Props {
  step: TestStep;
  value: number;
  target: Range | null;
  sanitizer: Sanitizer | null;
  tempUnit: TemperatureUnit;
  onPress?: () => void;
}

/** One reading against its target. */
export function ReadingRow({
  step,
  value,
  target,
  sanitizer,
  tempUnit,
  onPress,
}: Props): ReactElement {
  const name = getShortReadingName(step, sanitizer);
  const valueWithUnit = formatReading(step, value, tempUnit);
  const level = target && getReadingLevel(value, target);
  const targetText = target && `${formatRange(target)} ${getReadingUnit(step, tempUnit)}`.trim();
  const label = `${name} ${valueWithUnit}${level ? `, ${LEVEL_LABELS[level]}, target ${targetText}` : ''}`;

  const content = (
    <>
      <Row gap="sm">
        <View style={styles.name}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={maxFontScales.control}>
            {name}
          </AppText>
          {targetText !== null && <AppText variant="caption">{targetText}</AppText>}
        </View>
        <AppText variant="heading" maxFontSizeMultiplier={maxFontScales.control}>
          {target ? formatReadingValue(step, value, tempUnit) : valueWithUnit}
        </AppText>
        {level && <Badge label={LEVEL_LABELS[level]} color={level} />}
      </Row>
      {target && <RangeBar value={value} target={target} />}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={label}
      accessibilityHint="Correct this reading"
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

/** The target range occupies the same part of every bar, in percent of its width. */
const TARGET_SPAN: Range = { min: 36, max: 64 };
const MARKER_SPAN: Range = { min: 2, max: 98 };
const MARKER_SIZE = 16;

function RangeBar({ value, target }: { value: number; target: Range }): ReactElement {
  const percent = interpolateLinearly(
    value,
    [target.min, TARGET_SPAN.min],
    [target.max, TARGET_SPAN.max],
  );
  const backgroundColor = colors[getReadingLevel(value, target)];
  return (
    <View style={styles.track}>
      <View style={styles.targetSpan} />
      <View
        style={[styles.marker, { left: `${clampToRange(percent, MARKER_SPAN)}%`, backgroundColor }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: targetSizes.minimum,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  track: {
    height: 6,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  targetSpan: {
    flex: 1,
    left: `${TARGET_SPAN.min}%`,
    width: `${TARGET_SPAN.max - TARGET_SPAN.min}%`,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.ok, 0.5),
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surface,
  },
});
