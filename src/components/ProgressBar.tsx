import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { radii } from '../theme/layout';

interface Props {
  /** From 0 to 1. The bar is decorative, so nearby text must give the same figure. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ fraction, color = 'accent' }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  fill: { height: 6, minWidth: 6, borderRadius: radii.pill },
});
