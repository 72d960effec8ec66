import { buildReadings, buildSettings } from '../../test/builders';
import { calculateCorrectedTa, convertSanitizerDrops, convertTitrationDrops } from './readings';

it.each([
  [1.5, { fcSampleMl: 10 }],
  [0.6, { fcSampleMl: 25 }],
  [1.5, { fcSampleMl: 10, bromineKit: 'k2106' }],
  [3.375, { fcSampleMl: 10, sanitizer: 'bromine' }],
  [1.35, { fcSampleMl: 25, sanitizer: 'bromine' }],
  [3.75, { fcSampleMl: 10, sanitizer: 'bromine', bromineKit: 'k2106' }],
  [1.5, { fcSampleMl: 25, sanitizer: 'bromine', bromineKit: 'k2106' }],
])('converts 3 sanitizer drops to %s ppm with %j', (expectedPpm, overrides) => {
  expect(convertSanitizerDrops(3, buildSettings(overrides))).toBe(expectedPpm);
});

it('converts a titration at 10 ppm per drop', () => {
  expect(convertTitrationDrops(8)).toBe(80);
});

it('subtracts a third of CYA from alkalinity', () => {
  expect(calculateCorrectedTa(buildReadings({ taPpm: 80, cyaPpm: 30 }))).toBe(70);
});

it('leaves alkalinity uncorrected without a CYA reading', () => {
  expect(calculateCorrectedTa(buildReadings({ taPpm: 80, cyaPpm: null }))).toBe(80);
});
