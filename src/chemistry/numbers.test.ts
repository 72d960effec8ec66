import { clampToRange, floorToStep, interpolateLinearly, roundToStep } from './numbers';

it('rounds to a step without floating-point residue', () => {
  expect(roundToStep(7.1 + 0.1, 0.1)).toBe(7.2);
});

it('rounds a small negative value to positive zero', () => {
  expect(roundToStep(-0.001, 0.01)).toBe(0);
});

it('rounds down to the step below', () => {
  expect(floorToStep(0.49, 0.25)).toBe(0.25);
});

it('keeps an exact multiple when rounding down', () => {
  expect(floorToStep(0.3, 0.1)).toBe(0.3);
});

it('clamps to both ends of a range', () => {
  expect([0, 4, 9].map((value) => clampToRange(value, { min: 3, max: 5 }))).toEqual([3, 4, 5]);
});

it('extrapolates beyond two points', () => {
  expect(interpolateLinearly(4, [0, 10], [2, 20])).toBe(30);
});
