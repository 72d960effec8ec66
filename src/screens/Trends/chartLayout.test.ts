import { calculateChartLayout, findNearestPoint } from './chartLayout';

/** Lays out `[timeMs, value]` pairs against a target of 3–5. Points span x 50–290 and y 10–112. */
function calculateLayout(pairs, overrides = {}) {
  const points = pairs.map(([timeMs, value]) => ({ timeMs, value }));
  const series = { points, target: { min: 3, max: 5 }, doseTimesMs: [], waterChangeTimesMs: [] };
  return calculateChartLayout({ ...series, ...overrides }, 300);
}

it('spreads tests that are minutes apart over the width, in proportion to time', () => {
  const { points } = calculateLayout([
    [0, 4],
    [60_000, 4],
    [240_000, 4],
  ]);

  expect(points.map(({ x }) => x)).toEqual([50, 110, 290]);
});

it('centers points that share one time', () => {
  const { points } = calculateLayout([
    [0, 4],
    [0, 4],
  ]);

  expect(points).toMatchObject([
    { x: 170, y: 61 },
    { x: 170, y: 61 },
  ]);
});

it('fits the value axis to the points and to the target with a margin', () => {
  const { points, targetY } = calculateLayout([[0, 0]]);

  expect(points[0].y).toBe(112);
  expect(targetY).toEqual({ min: 27, max: 61 });
});

it('plots an off-scale point below the lowest value', () => {
  const { points } = calculateLayout([
    [0, null],
    [1, 0],
  ]);

  expect(points.map(({ y }) => y)).toEqual([112, 94]);
});

it('omits axis labels that would overlap', () => {
  const { valueTicks } = calculateLayout([[0, 75]]);

  expect(valueTicks.map(({ value }) => value)).toEqual([5, 75]);
});

it('clamps marks outside the time range to its edges', () => {
  const layout = calculateLayout(
    [
      [10, 4],
      [20, 4],
    ],
    { doseTimesMs: [15, 30], waterChangeTimesMs: [0] },
  );

  expect(layout).toMatchObject({ doseXs: [170, 290], waterChangeXs: [50] });
});

it('distinguishes points at nearly the same time by their value', () => {
  const { points } = calculateLayout([
    [0, 1],
    [1, 5],
    [1000, 4],
  ]);

  expect(findNearestPoint(points, { x: 60, y: 100 }).value).toBe(1);
});
