import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, type ColorName } from '../theme/colors';

interface Props {
  color?: ColorName;
  height: DimensionValue;
}

/** Decorative water along the bottom of a `Card`. Render it before the card's content. */
export function Waves({ color = 'accent', height }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.waves, { height }]}>
      <Svg width="100%" height="100%" viewBox="0 0 350 130" preserveAspectRatio="none">
        <Path
          d="M0 36C50-6 92 62 154 44S270-28 350 22V130H0z"
          fill={colors[color]}
          opacity={0.07}
        />
        <Path
          d="M0 72C60 116 110 40 176 56S286 112 350 60V130H0z"
          fill={colors[color]}
          opacity={0.1}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  waves: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
