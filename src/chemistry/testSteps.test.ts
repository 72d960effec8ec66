import { buildSettings } from '../../test/builders';
import { TARGETS } from './targets';
import {
  convertStepValue,
  getStepTarget,
  getTestSteps,
  listReadings,
  snapStepValue,
} from './testSteps';

const BASIC_STEPS = ['temperature', 'sanitizer', 'alkalinity', 'ph'];

describe('getTestSteps', () => {
  it.each([
    [{ surface: 'basic' }, BASIC_STEPS],
    [{ surface: 'pro' }, [...BASIC_STEPS, 'calcium', 'cyanuricAcid']],
    [{ sanitizer: 'bromine', isCombinedChlorineTested: true }, [...BASIC_STEPS, 'calcium']],
  ])('orders the steps of a full test with %j', (overrides, expectedSteps) => {
    expect(getTestSteps('test', buildSettings(overrides))).toEqual(expectedSteps);
  });

  it('puts combined chlorine directly after free chlorine', () => {
    const steps = getTestSteps('test', buildSettings({ isCombinedChlorineTested: true }));

    expect(steps.slice(1, 3)).toEqual(['sanitizer', 'combinedChlorine']);
  });

  it('limits a quick check to sanitizer and pH', () => {
    expect(getTestSteps('quick_check', buildSettings())).toEqual(['sanitizer', 'ph']);
  });
});

it.each([
  ['sanitizer', 151, 150],
  ['alkalinity', 51, 50],
  ['calcium', 101, 100],
  ['calcium', -1, 0],
  ['ph', 6.7, 6.8],
  ['ph', 7.3 + 0.1, 7.4],
  ['cyanuricAcid', 34, 30],
  ['temperature', 111, 110],
])('snapStepValue snaps %s %s to %s', (step, value, expectedValue) => {
  expect(snapStepValue(step, value, buildSettings())).toBe(expectedValue);
});

it('limits a Celsius temperature to 43', () => {
  expect(snapStepValue('temperature', 100, buildSettings({ tempUnit: 'C' }))).toBe(43);
});

it.each([
  ['temperature', 40, 104],
  ['combinedChlorine', 2, 1],
  ['calcium', 20, 200],
  ['cyanuricAcid', 30, 30],
])('convertStepValue converts %s %s to %s', (step, value, expectedReading) => {
  expect(convertStepValue(step, value, buildSettings({ tempUnit: 'C' }))).toBe(expectedReading);
});

it('lists the readings that are present, including 0, in test order', () => {
  expect(listReadings({ ph: 7.5, chPpm: null, sanitizerPpm: 0 })).toEqual([
    { step: 'sanitizer', value: 0 },
    { step: 'ph', value: 7.5 },
  ]);
});

it('has no target for temperature', () => {
  expect(getStepTarget('temperature', TARGETS.chlorine)).toBeNull();
});
