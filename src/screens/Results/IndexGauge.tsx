import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { clampToRange } from '../../chemistry/numbers';
import { BALANCED_LSI, SLIGHTLY_UNBALANCED_LSI } from '../../chemistry/saturationIndex';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { BAND_LABELS, formatLsi, formatLsiCaption } from '../../formatting/readings';
import type { TestRecord } from '../../storage/schemas/records';
import { bandColorNames, colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';

const WIDTH = 280;
const CENTER = WIDTH / 2;
const KNOB_SIZE = 28;
const RADIUS = CENTER - KNOB_SIZE / 2;
const SCALE_LABEL_WIDTH = 66;
const HEIGHT = CENTER + KNOB_SIZE / 2;

/** The index at either end of the half circle. */
const MAX_LSI = 0.85;
const SEGMENT_GAP_DEGREES = 4.5;
const SWEEP_DURATION_MS = 700;

const SEGMENTS = [
  { band: 'corrosive', startLsi: -MAX_LSI, endLsi: SLIGHTLY_UNBALANCED_LSI.min },
  { band: 'slightly_corrosive', startLsi: SLIGHTLY_UNBALANCED_LSI.min, endLsi: BALANCED_LSI.min },
  { band: 'balanced', startLsi: BALANCED_LSI.min, endLsi: BALANCED_LSI.max },
  { band: 'slightly_scaling', startLsi: BALANCED_LSI.max, endLsi: SLIGHTLY_UNBALANCED_LSI.max },
  { band: 'scaling', startLsi: SLIGHTLY_UNBALANCED_LSI.max, endLsi: MAX_LSI },
] as const;

/** Returns degrees clockwise from the top. The end segments reach ±90 after their gap. */
function getAngle(lsi: number): number {
  return (lsi / MAX_LSI) * (90 + SEGMENT_GAP_DEGREES);
}

function formatArcPoint(degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${CENTER + RADIUS * Math.sin(radians)} ${CENTER - RADIUS * Math.cos(radians)}`;
}

function createArcPath(startLsi: number, endLsi: number): string {
  const start = formatArcPoint(getAngle(startLsi) + SEGMENT_GAP_DEGREES);
  const end = formatArcPoint(getAngle(endLsi) - SEGMENT_GAP_DEGREES);
  return `M${start}A${RADIUS} ${RADIUS} 0 0 1 ${end}`;
}

export function IndexGauge({
  test: { lsi, lsiBand, settingsSnapshot },
}: {
  test: TestRecord;
}): ReactElement {
  const targetAngle = clampToRange(getAngle(lsi ?? -MAX_LSI), { min: -90, max: 90 });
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
      <View style={styles.dial}>
        <Svg width={WIDTH} height={HEIGHT} fill="none" strokeWidth={14} strokeLinecap="round">
          {SEGMENTS.map(({ band, startLsi, endLsi }) => (
            <Path
              key={band}
              d={createArcPath(startLsi, endLsi)}
              stroke={colors[bandColorNames[band]]}
              opacity={band === lsiBand ? 1 : 0.5}
            />
          ))}
        </Svg>
        <Animated.View style={[styles.rotor, sweepStyle]}>
          <View style={styles.knob} />
        </Animated.View>
      </View>
      <View style={styles.score}>
        <AppText
          variant={lsi === null ? 'title' : 'score'}
          color={bandColorNames[lsiBand]}
          maxFontSizeMultiplier={1}
        >
          {formatLsi(lsi)}
        </AppText>
      </View>
      <AppText variant="heading" isCentered>
        {BAND_LABELS[lsiBand]}
      </AppText>
      <Row gap="xs" style={styles.scale}>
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
  gauge: { alignItems: 'center', paddingBottom: spacing.xs },
  dial: { position: 'absolute', width: WIDTH, height: HEIGHT, overflow: 'hidden' },
  rotor: { position: 'absolute', width: WIDTH, height: WIDTH, alignItems: 'center' },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.textPrimary,
  },
  scale: { width: '100%', maxWidth: 2 * RADIUS + SCALE_LABEL_WIDTH, alignItems: 'flex-start' },
  scaleEnd: { width: SCALE_LABEL_WIDTH, textAlign: 'center' },
  estimate: { marginTop: spacing.xs },
  caption: { flex: 1 },
  score: { minHeight: CENTER - spacing.xs, justifyContent: 'flex-end' },
});
