import { buildSettings } from '../../test/builders';
import { getFullDisplayUnits, isDosePending, stageDose, stageIncrease } from './dose';

const REQUEST = { chemical: 'liquid_chlorine', parameter: 'FC', change: 4 };
const LIMIT = { kind: 'sanitizer_cap', maxFullAmountBase: 39.99 };
const GATE = { status: 'blocked', reason: 'ph_too_low_for_sanitizer' };

function stageChlorine(overrides = {}) {
  return stageDose({ ...REQUEST, ...overrides }, buildSettings());
}

it('stages half of the full amount', () => {
  expect(stageChlorine()).toMatchObject({
    fullAmountBase: expect.closeTo(50.62),
    stagedAmountBase: expect.closeTo(25.31),
  });
});

it('treats a negative change as no change', () => {
  expect(stageChlorine({ change: -1 }).fullAmountBase).toBe(0);
});

it('takes its status and reason from the gate', () => {
  expect(stageChlorine({ gate: GATE })).toMatchObject(GATE);
});

it('rounds a limited staged amount down', () => {
  expect(stageChlorine({ limit: LIMIT }).displayUnits).toEqual({ floz: 0.6, mL: 19 });
});

it('rounds a limited full amount down', () => {
  expect(getFullDisplayUnits(stageChlorine({ limit: LIMIT }))).toEqual({ floz: 1.3, mL: 39 });
});

it('expects a linear increase to cover half of the distance to its target', () => {
  const dose = stageIncrease({ ...REQUEST, currentValue: 1, targetValue: 5 }, buildSettings());

  expect(dose.expectedValue).toBe(3);
});

it.each([
  [true, 'a recommended dose', {}],
  [false, 'a blocked dose', { gate: GATE }],
  [false, 'a dose that rounds to 0 mL', { change: 0.01 }],
])('isDosePending returns %s for %s', (expected, _description, overrides) => {
  expect(isDosePending(stageChlorine(overrides))).toBe(expected);
});
