import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import {
  isLiquidUnits,
  splitIntoKitchenMeasure,
  type DisplayUnits,
} from '../../chemistry/displayUnits';
import type { VolumeUnit } from '../../chemistry/settings';
import { colors } from '../../theme/colors';

const WIDTH = 56;

function Beaker(): ReactElement {
  return (
    <>
      <Path
        d="M19 27h28l-2 20a3 3 0 0 1-3 3H24a3 3 0 0 1-3-3z"
        fill={colors.accent}
        stroke="none"
      />
      <Path d="M11 3h44M13 3l4 46a5 5 0 0 0 5 5h22a5 5 0 0 0 5-5l4-46M39 12h7M41 20h4" />
    </>
  );
}

function Cup(): ReactElement {
  return (
    <>
      <Path d="M7 22h29l-2 18a4 4 0 0 1-4 3H13a4 4 0 0 1-4-3z" fill={colors.accent} stroke="none" />
      <Path d="M55 16H2l3 25a7 7 0 0 0 7 6h19a7 7 0 0 0 7-6l3-25" />
    </>
  );
}

function Scale(): ReactElement {
  return (
    <>
      <Path d="M17 21c5-5 8-13 14-13s9 8 14 13z" fill={colors.accent} stroke="none" />
      <Path d="M9 24h44M31 24v7M15 31h32l5 19H10zM25 41h12" />
    </>
  );
}

/** Draws one large spoon for each tablespoon, and one small spoon for any teaspoons. */
function Spoons({
  tablespoons,
  teaspoons,
}: {
  tablespoons: number;
  teaspoons: number;
}): ReactElement[] {
  const spoonCount = tablespoons + (teaspoons > 0 ? 1 : 0);
  const slotWidth = Math.min(22, WIDTH / spoonCount);
  return Array.from({ length: spoonCount }, (_, index) => {
    const x = WIDTH - (spoonCount - index - 0.5) * slotWidth;
    const radius = (slotWidth / 2 - 2) * (index < tablespoons ? 1 : 0.72);
    return (
      <G key={index}>
        <Path d={`M${x} 30v22`} strokeWidth={2.6} />
        <Ellipse
          cx={x}
          cy={30 - radius * 1.45}
          rx={radius}
          ry={radius * 1.45}
          fill={colors.accent}
        />
      </G>
    );
  });
}

interface Props {
  units: DisplayUnits;
  volumeUnit: VolumeUnit;
}

function MeasuringTool({ units, volumeUnit }: Props): ReactElement {
  if (isLiquidUnits(units)) return <Beaker />;
  if (volumeUnit === 'L' || units.tsp === 0) return <Scale />;
  const { cups, ...spoons } = splitIntoKitchenMeasure(units.tsp);
  return cups > 0 ? <Cup /> : <Spoons {...spoons} />;
}

/** The tool that measures the leading amount of a dose card. */
export function MeasureIllustration(props: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={WIDTH}>
        <G
          fill="none"
          stroke={colors.illustrationOutline}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <MeasuringTool {...props} />
        </G>
      </Svg>
    </View>
  );
}
