import { buildReadings, buildSettings } from '../../test/builders';
import { estimateAlkalinityCycleCount } from './cycleEstimate';

function estimateCycleCount(overrides) {
  return estimateAlkalinityCycleCount(buildReadings(overrides), buildSettings());
}

it('returns 0 for alkalinity on target', () => {
  expect(estimateCycleCount({ taPpm: 80 })).toBe(0);
});

it('counts two half doses of baking soda from 20 ppm', () => {
  expect(estimateCycleCount({ taPpm: 20 })).toBe(2);
});

it('adds one cycle of aeration when pH blocks the first acid dose', () => {
  const unblockedCount = estimateCycleCount({ taPpm: 150, ph: 7.6 });

  expect(estimateCycleCount({ taPpm: 150, ph: 7 }) - unblockedCount).toBe(1);
});

it('stops counting at 30', () => {
  expect(estimateCycleCount({ taPpm: 1000 })).toBe(30);
});
