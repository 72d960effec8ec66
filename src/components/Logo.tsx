import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme/colors';

/** The half-filled drop. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d="M12 2.5c3.2 4.2 7.5 8.2 7.5 12.2a7.5 7.3 0 0 1-15 0C4.5 10.7 8.8 6.7 12 2.5z"
          fill={colors.accentMuted}
        />
        <Path
          d="M4.5 14.7c2.5-2.2 5-1.6 7.5-.4s5 1.6 7.5.2a7.5 7.4 0 1 1-15 .2z"
          fill={colors.accent}
        />
      </Svg>
    </View>
  );
}
