import { clampToRange, interpolateLinearly, type Range } from '../../chemistry/numbers';
import type { TrendPoint, TrendSeries } from './trendSeries';

export const CHART_HEIGHT = 160;
export const PLOT = { left: 40, top: 10, bottom: 112 };
/** Keeps the first and last points clear of the ends of the target band. */
const POINT_INSET = 10;
const MIN_TICK_DISTANCE = 14;
/** The strip at the bottom of the plot that holds off-scale points, when there are any. */
const OFF_SCALE_HEIGHT = 18;

export interface PlottedPoint extends TrendPoint {
  x: number;
  y: number;
}

export interface ChartLayout {
  points: PlottedPoint[];
  targetY: Range;
  valueTicks: { value: number; y: number }[];
  timeRangeMs: Range;
  doseXs: number[];
  waterChangeXs: number[];
}

function getExtent(values: number[]): Range {
  return values.reduce(
    ({ min, max }, value) => ({ min: Math.min(min, value), max: Math.max(max, value) }),
    { min: Infinity, max: -Infinity },
  );
}

/** Fits both axes to the points and the target. A mark outside their time range sits at its edge. */
export function calculateChartLayout(series: TrendSeries, width: number): ChartLayout {
  const { target } = series;
  const values = series.points.flatMap(({ value }) => value ?? []);
  const valueRange = getExtent([...values, target.min, target.max]);
  const targetMargin = (target.max - target.min) / 2;
  const axisRange = getExtent([...values, target.min - targetMargin, target.max + targetMargin]);
  const timeRangeMs = getExtent(series.points.map(({ timeMs }) => timeMs));
  const scaleBottom = PLOT.bottom - (values.length < series.points.length ? OFF_SCALE_HEIGHT : 0);

  function getX(timeMs: number): number {
    if (timeRangeMs.min === timeRangeMs.max) return (PLOT.left + width) / 2;
    return interpolateLinearly(
      clampToRange(timeMs, timeRangeMs),
      [timeRangeMs.min, PLOT.left + POINT_INSET],
      [timeRangeMs.max, width - POINT_INSET],
    );
  }

  function getY(value: number | null): number {
    if (value === null) return PLOT.bottom;
    return interpolateLinearly(value, [axisRange.min, scaleBottom], [axisRange.max, PLOT.top]);
  }

  const valueTicks: ChartLayout['valueTicks'] = [];
  for (const value of [target.max, target.min, valueRange.max, valueRange.min]) {
    const y = getY(value);
    if (valueTicks.every((tick) => Math.abs(tick.y - y) >= MIN_TICK_DISTANCE)) {
      valueTicks.push({ value, y });
    }
  }

  return {
    points: series.points.map((point) => ({
      ...point,
      x: getX(point.timeMs),
      y: getY(point.value),
    })),
    targetY: { min: getY(target.max), max: getY(target.min) },
    valueTicks,
    timeRangeMs,
    doseXs: series.doseTimesMs.map(getX),
    waterChangeXs: series.waterChangeTimesMs.map(getX),
  };
}

export function findNearestPoint(
  points: PlottedPoint[],
  { x, y }: { x: number; y: number },
): PlottedPoint {
  const getDistance = (point: PlottedPoint): number => Math.hypot(point.x - x, point.y - y);
  return points.reduce((nearest, point) =>
    getDistance(point) < getDistance(nearest) ? point : nearest,
  );
}
