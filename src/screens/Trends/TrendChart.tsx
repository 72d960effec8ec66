import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { getMidpoint, type Range } from '../../chemistry/numbers';
import { formatMonthDay, formatTime } from '../../formatting/dates';
import { colors } from '../../theme/colors';
import { fontFamilies } from '../../theme/typography';
import { CHART_HEIGHT, PLOT, type ChartLayout, type PlottedPoint } from './chartLayout';

const MAX_LARGE_DOT_COUNT = 30;
const MARK_Y = PLOT.bottom + 22;

export function createDoseMarkPath(x: number, y: number): string {
  return `M${x} ${y - 7}l4 7h-8z`;
}

/** Joins the points, and breaks the line at each off-scale one. */
function createLinePath(points: PlottedPoint[]): string {
  return points
    .map(({ x, y, value }, index) => {
      const isJoined = value !== null && typeof points[index - 1]?.value === 'number';
      return `${isJoined ? 'L' : 'M'}${x} ${y}`;
    })
    .join('');
}

function getTimeLabels(
  rangeMs: Range,
  width: number,
): { text: string; x: number; anchor: 'start' | 'middle' | 'end' }[] {
  const formatLabel = isSameDay(rangeMs.min, rangeMs.max) ? formatTime : formatMonthDay;
  const start = { text: formatLabel(rangeMs.min), x: PLOT.left, anchor: 'start' } as const;
  const middle = {
    text: formatMonthDay(getMidpoint(rangeMs)),
    x: (PLOT.left + width) / 2,
    anchor: 'middle',
  } as const;
  const end = { text: formatLabel(rangeMs.max), x: width, anchor: 'end' } as const;
  if (rangeMs.min === rangeMs.max) return [middle];
  return middle.text === start.text || middle.text === end.text
    ? [start, end]
    : [start, middle, end];
}

interface Props {
  layout: ChartLayout;
  width: number;
  selectedPoint: PlottedPoint;
  formatTick: (value: number) => string;
}

/** Each kind of mark is one path, so the number of native views does not grow with the points. */
export function TrendChart({ layout, width, selectedPoint, formatTick }: Props): ReactElement {
  const { points, targetY } = layout;
  const scaledPoints = points.filter(({ value }) => value !== null);
  const offScalePoints = points.filter(({ value }) => value === null);
  const dotColors = [...new Set(scaledPoints.map(({ color }) => color))];
  const isDense = points.length > MAX_LARGE_DOT_COUNT;

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Rect
        x={PLOT.left}
        y={targetY.min}
        width={width - PLOT.left}
        height={targetY.max - targetY.min}
        rx={4}
        fill={colors.ok}
        opacity={0.14}
      />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={layout.waterChangeXs.map((x) => `M${x} 0V${MARK_Y}`).join('')}
          stroke={colors.textSecondary}
          strokeWidth={1.5}
          strokeDasharray={[2, 5]}
        />
        <Path d={createLinePath(points)} stroke={colors.accent} strokeWidth={isDense ? 1.5 : 2.4} />
        {dotColors.map((color) => (
          <Path
            key={color}
            d={scaledPoints
              .map((point) => (point.color === color ? `M${point.x} ${point.y}h.01` : ''))
              .join('')}
            stroke={colors[color]}
            strokeWidth={isDense ? 5 : 9}
          />
        ))}
        <Path
          d={offScalePoints.map(({ x, y }) => `M${x - 4} ${y - 4}l8 8m0-8l-8 8`).join('')}
          stroke={colors.danger}
          strokeWidth={2.4}
        />
        <Circle
          cx={selectedPoint.x}
          cy={selectedPoint.y}
          r={8.5}
          stroke={colors.textPrimary}
          strokeWidth={2}
        />
      </G>
      <Path
        d={layout.doseXs.map((x) => createDoseMarkPath(x, MARK_Y)).join('')}
        fill={colors.textSecondary}
      />
      <G fill={colors.textSecondary} fontFamily={fontFamilies.medium} fontSize={12}>
        {layout.valueTicks.map(({ value, y }) => (
          <Text key={value} x={0} y={y + 4}>
            {formatTick(value)}
          </Text>
        ))}
        {offScalePoints.length > 0 && (
          <Text x={0} y={PLOT.bottom + 4}>
            Off
          </Text>
        )}
        {getTimeLabels(layout.timeRangeMs, width).map(({ text, x, anchor }) => (
          <Text key={anchor} x={x} y={CHART_HEIGHT - 6} textAnchor={anchor}>
            {text}
          </Text>
        ))}
      </G>
    </Svg>
  );
}
