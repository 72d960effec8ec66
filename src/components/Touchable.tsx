import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { targetSizes } from '../theme/layout';
import { useDoubleTapDetector } from './DoubleTapGuard';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** Counts both taps of a double tap, as a counter key must. */
  allowsDoubleTap?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a minimum size, pressed feedback and double-tap protection. */
export function Touchable({
  onPress,
  allowsDoubleTap,
  style,
  ...pressableProps
}: Props): ReactElement {
  const detectDoubleTap = useDoubleTapDetector();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={(event) => {
        if (!detectDoubleTap(event) || allowsDoubleTap) onPress();
      }}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: targetSizes.minimum, minWidth: targetSizes.minimum },
  pressed: { opacity: 0.7, transform: [{ scale: 0.985 }] },
});
