import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, sampleColors } from '../theme/colors';

export const TUBE_ASPECT_RATIO = 0.6;

export type SampleColorName = keyof typeof sampleColors;

interface Props {
  color: SampleColorName;
  height: DimensionValue;
  /** Draws the black dot of the cyanuric acid tube. */
  hasDot?: boolean;
}

export function TestTube({ color, height, hasDot }: Props): ReactElement {
  const outline = {
    fill: 'none',
    stroke: colors.illustrationOutline,
    strokeLinecap: 'round',
  } as const;
  return (
    <View aria-hidden style={{ height, aspectRatio: TUBE_ASPECT_RATIO }}>
      <Svg width="100%" height="100%" viewBox="0 0 60 100">
        <Path
          d="M12 39c6-4 12 2 18 0s12-4 18-1v41a14 14 0 0 1-14 14h-8a14 14 0 0 1-14-14z"
          fill={sampleColors[color]}
        />
        {hasDot && <Circle cx={30} cy={80} r={7} fill={colors.background} />}
        <Path
          d="M2 2h56M8 2v78a17 17 0 0 0 17 17h10a17 17 0 0 0 17-17V2"
          strokeWidth={2.6}
          {...outline}
        />
        <Path d="M43 21h8M46 38h5M43 55h8M46 72h5" strokeWidth={2} opacity={0.55} {...outline} />
        <Path d="M18.5 49v26" strokeWidth={3.5} opacity={0.5} {...outline} />
      </Svg>
    </View>
  );
}
