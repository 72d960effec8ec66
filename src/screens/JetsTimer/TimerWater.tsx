import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/layout';

const CYCLE_DURATION_MS = 6000;
const WAVELENGTH = 240;
const WAVE_WIDTH = 3 * WAVELENGTH;
const WAVE_PATH = 'M0 10q60-20 120 0t120 0t120 0t120 0t120 0t120 0V100H0z';
const BUBBLE_RISE_PT = 220;

const BUBBLES = [
  { left: '22%', size: 7, phase: 0.7 },
  { left: '32%', size: 12, phase: 0.15 },
  { left: '45%', size: 6, phase: 0.05 },
  { left: '55%', size: 7, phase: 0.9 },
  { left: '64%', size: 15, phase: 0.3 },
  { left: '76%', size: 9, phase: 0.5 },
] as const;

type AnimatedProps = { progress: SharedValue<number> };

function Wave({
  progress,
  height,
  isReversed,
}: AnimatedProps & { height: `${number}%`; isReversed?: boolean }): ReactElement {
  const driftStyle = useAnimatedStyle(() => {
    const phase = isReversed ? (1.5 - progress.get()) % 1 : progress.get();
    return { transform: [{ translateX: -phase * WAVELENGTH }] };
  });
  return (
    <Animated.View style={[styles.wave, { height }, driftStyle]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WAVE_WIDTH} 100`} preserveAspectRatio="none">
        <Path d={WAVE_PATH} fill={colors.accent} opacity={0.13} />
      </Svg>
    </Animated.View>
  );
}

function Bubble({
  progress,
  left,
  size,
  phase,
}: AnimatedProps & (typeof BUBBLES)[number]): ReactElement {
  const riseStyle = useAnimatedStyle(() => {
    const rise = (progress.get() + phase) % 1;
    return { opacity: 0.5 * (1 - rise), transform: [{ translateY: -rise * BUBBLE_RISE_PT }] };
  });
  return <Animated.View style={[styles.bubble, { left, width: size, height: size }, riseStyle]} />;
}

/** The water inside the dial. */
export function TimerWater({
  isMoving,
  hasBubbles,
}: {
  isMoving: boolean;
  hasBubbles: boolean;
}): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!isMoving) return undefined;
    progress.set(0);
    progress.set(
      withRepeat(withTiming(1, { duration: CYCLE_DURATION_MS, easing: Easing.linear }), -1),
    );
    return () => cancelAnimation(progress);
  }, [isMoving, progress]);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Wave progress={progress} height="30%" isReversed />
      <Wave progress={progress} height="23%" />
      {hasBubbles &&
        BUBBLES.map((bubble) => <Bubble key={bubble.left} progress={progress} {...bubble} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  wave: { position: 'absolute', left: 0, bottom: 0, width: WAVE_WIDTH },
  bubble: {
    position: 'absolute',
    bottom: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
