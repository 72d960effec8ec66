import type { ReactElement } from 'react';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { interpolateLinearly } from '../../chemistry/numbers';
import { colors, type ColorName } from '../../theme/colors';

const WIDTH = 84;
const HEIGHT = 28;
const DOT_RADIUS = 4;

/** A line through two or more `values`, oldest first, that ends in a dot. */
export function Sparkline({
  values,
  endColor,
}: {
  values: number[];
  endColor: ColorName;
}): ReactElement {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const points = values.map((value, index) => ({
    x: interpolateLinearly(index, [0, 1], [values.length - 1, WIDTH - DOT_RADIUS]),
    y:
      min === max
        ? HEIGHT / 2
        : interpolateLinearly(value, [min, HEIGHT - DOT_RADIUS], [max, DOT_RADIUS]),
  }));
  const lastPoint = points.at(-1);

  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMinYMid meet"
    >
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.accent}
        strokeOpacity={0.75}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={lastPoint?.x} cy={lastPoint?.y} r={DOT_RADIUS} fill={colors[endColor]} />
    </Svg>
  );
}
