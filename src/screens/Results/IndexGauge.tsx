import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { clampToRange, type Range } from '../../chemistry/numbers';
import {
  BALANCED_LSI,
  LSI_BANDS,
  SLIGHTLY_UNBALANCED_LSI,
  type LsiBand,
} from '../../chemistry/saturationIndex';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { BAND_LABELS, formatLsi, formatLsiCaption } from '../../formatting/readings';
import type { TestRecord } from '../../storage/schemas/records';
import { bandColorNames, colors } from '../../theme/colors';
import { radii, spacing, useIsLarge } from '../../theme/layout';

const KNOB_SIZE = 28;
const SCALE_LABEL_WIDTH = 66;

/** The index at either end of the half circle. */
const MAX_LSI = 0.85;
const SEGMENT_GAP_DEGREES = 4.5;
const SWEEP_DURATION_MS = 700;

const BAND_RANGES: Record<LsiBand, Range> = {
  corrosive: { min: -MAX_LSI, max: SLIGHTLY_UNBALANCED_LSI.min },
  slightly_corrosive: { min: SLIGHTLY_UNBALANCED_LSI.min, max: BALANCED_LSI.min },
  balanced: BALANCED_LSI,
  slightly_scaling: { min: BALANCED_LSI.max, max: SLIGHTLY_UNBALANCED_LSI.max },
  scaling: { min: SLIGHTLY_UNBALANCED_LSI.max, max: MAX_LSI },
};

/** Returns degrees clockwise from the top. The end segments reach ±90 after their gap. */
function getAngle(lsi: number): number {
  return (lsi / MAX_LSI) * (90 + SEGMENT_GAP_DEGREES);
}

function getArcAngles(band: LsiBand): Range {
  const { min, max } = BAND_RANGES[band];
  return { min: getAngle(min) + SEGMENT_GAP_DEGREES, max: getAngle(max) - SEGMENT_GAP_DEGREES };
}

function createArcPath({ min, max }: Range, center: number): string {
  const radius = center - KNOB_SIZE / 2;
  const formatPoint = (degrees: number): string => {
    const radians = (degrees * Math.PI) / 180;
    return `${center + radius * Math.sin(radians)} ${center - radius * Math.cos(radians)}`;
  };
  return `M${formatPoint(min)}A${radius} ${radius} 0 0 1 ${formatPoint(max)}`;
}

export function IndexGauge({
  test: { lsi, lsiBand, settingsSnapshot },
}: {
  test: TestRecord;
}): ReactElement {
  const isLarge = useIsLarge();
  const width = isLarge ? 480 : 280;
  const height = (width + KNOB_SIZE) / 2;
  const scoreVariant = isLarge ? 'counter' : 'score';

  // The knob stays on the arc of its band, and never rests in a gap.
  const targetAngle = clampToRange(getAngle(lsi ?? -MAX_LSI), getArcAngles(lsiBand));
  const angle = useSharedValue(0);
  const sweepStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  useEffect(() => {
    angle.set(
      withTiming(targetAngle, { duration: SWEEP_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [angle, targetAngle]);

  const caption = formatLsiCaption(settingsSnapshot);
  return (
    <View
      accessible
      role="group"
      aria-label={`${caption}: ${formatLsi(lsi)}, ${BAND_LABELS[lsiBand]}`}
      style={styles.gauge}
    >
      <View style={[styles.dial, { width, height }]}>
        <Svg width={width} height={height} fill="none" strokeWidth={14} strokeLinecap="round">
          {LSI_BANDS.map((band) => (
            <Path
              key={band}
              d={createArcPath(getArcAngles(band), width / 2)}
              stroke={colors[bandColorNames[band]]}
              opacity={band === lsiBand ? 1 : 0.5}
            />
          ))}
        </Svg>
        <Animated.View style={[styles.rotor, { width, height: width }, sweepStyle]}>
          <View style={styles.knob} />
        </Animated.View>
      </View>
      <View style={[styles.score, { minHeight: width / 2 - spacing.xs }]}>
        <AppText
          variant={lsi === null ? 'title' : scoreVariant}
          color={bandColorNames[lsiBand]}
          maxFontSizeMultiplier={1}
        >
          {formatLsi(lsi)}
        </AppText>
      </View>
      <AppText variant="heading" isCentered>
        {BAND_LABELS[lsiBand]}
      </AppText>
      <Row gap="xs" style={[styles.scale, { maxWidth: width - KNOB_SIZE + SCALE_LABEL_WIDTH }]}>
        <AppText aria-hidden variant="caption" maxFontSizeMultiplier={1} style={styles.scaleEnd}>
          {BAND_LABELS.corrosive}
        </AppText>
        <AppText variant="caption" isCentered style={styles.caption}>
          Saturation index
        </AppText>
        <AppText aria-hidden variant="caption" maxFontSizeMultiplier={1} style={styles.scaleEnd}>
          {BAND_LABELS.scaling}
        </AppText>
      </Row>
      {settingsSnapshot.surface === 'basic' && (
        <View style={styles.estimate}>
          <Badge label="estimate" color="textSecondary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', marginVertical: 'auto', paddingBottom: spacing.xs },
  dial: { position: 'absolute', overflow: 'hidden' },
  rotor: { position: 'absolute', alignItems: 'center' },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.textPrimary,
  },
  scale: { width: '100%', alignItems: 'flex-start' },
  scaleEnd: { width: SCALE_LABEL_WIDTH, textAlign: 'center' },
  estimate: { marginTop: spacing.xs },
  caption: { flex: 1 },
  score: { justifyContent: 'flex-end' },
});
