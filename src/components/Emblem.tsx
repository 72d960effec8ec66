import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { applyOpacity, colors, type ColorName } from '../theme/colors';
import { radii, useIsCompact, useIsLarge } from '../theme/layout';
import { Icon, type IconName } from './Icon';

/** A large icon inside concentric rings: the illustration of a `HeroCard`. */
export function Emblem({
  icon,
  color = 'accent',
}: {
  icon: IconName;
  color?: ColorName;
}): ReactElement {
  const regularRingWidth = useIsLarge() ? 22 : 15;
  const ringWidth = useIsCompact() ? 10 : regularRingWidth;
  const getRingStyle = (opacity: number, padding: number): ViewStyle => ({
    padding,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors[color], opacity),
  });
  return (
    <View style={getRingStyle(0.07, ringWidth)}>
      <View style={getRingStyle(0.14, ringWidth)}>
        <View style={getRingStyle(1, ringWidth * 1.5)}>
          <Icon name={icon} color="textOnAccent" size={ringWidth * 4} />
        </View>
      </View>
    </View>
  );
}
