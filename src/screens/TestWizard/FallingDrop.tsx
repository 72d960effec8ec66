import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Logo } from '../../components/Logo';

const FALL_DURATION_MS = 320;
const FALL_DISTANCE_PT = 52;
const DROP_SIZE = 18;

/** `dropProgress` runs from 0 to 1 after each `releaseDrop`, without a React render. */
export function useDropAnimation(): { dropProgress: SharedValue<number>; releaseDrop: () => void } {
  const dropProgress = useSharedValue(1);
  function releaseDrop(): void {
    dropProgress.set(0);
    dropProgress.set(withTiming(1, { duration: FALL_DURATION_MS, easing: Easing.in(Easing.quad) }));
  }
  return { dropProgress, releaseDrop };
}

export function FallingDrop({ progress }: { progress: SharedValue<number> }): ReactElement {
  const fallStyle = useAnimatedStyle(() => ({
    opacity: progress.get() < 1 ? 1 : 0,
    transform: [{ translateY: progress.get() * FALL_DISTANCE_PT }],
  }));
  return (
    <Animated.View style={[styles.drop, fallStyle]}>
      <Logo size={DROP_SIZE} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  drop: { position: 'absolute', top: -DROP_SIZE, alignSelf: 'center' },
});
