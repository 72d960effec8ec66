import { buildReadings } from '../../test/builders';
import { calculateLsi, getLsiBand } from './saturationIndex';

describe('calculateLsi', () => {
  it.each([
    [-0.08, { ph: 7.5, taPpm: 80, chPpm: 200 }],
    [-0.75, { ph: 7.2, taPpm: 40, chPpm: 200 }],
    [-0.55, { ph: 7.4, taPpm: 50, chPpm: 150 }],
  ])('returns %s at 102 °F, CYA 30 and %j', (expectedLsi, overrides) => {
    expect(calculateLsi(buildReadings(overrides))).toBe(expectedLsi);
  });

  it('assumes calcium 150 when it is not measured', () => {
    expect(calculateLsi(buildReadings({ ph: 7.4, taPpm: 50, chPpm: null }))).toBe(-0.55);
  });

  it.each([
    [0.28, 50],
    [0.3, 53],
    [0.4, 66],
    [0.5, 76],
    [0.55, 80],
    [0.6, 84],
    [0.7, 94],
    [0.8, 105],
    [0.85, 110],
  ])('uses a temperature factor of %s at %i °F', (expectedFactor, tempF) => {
    // The other terms sum to 0.
    const readings = buildReadings({ tempF, ph: 8.5, taPpm: 100, chPpm: 100, cyaPpm: 0 });

    expect(calculateLsi(readings)).toBe(expectedFactor);
  });

  it.each([{ chPpm: 0 }, { taPpm: 10, cyaPpm: 30 }, { taPpm: 0, cyaPpm: 100 }])(
    'returns null at %j',
    (overrides) => {
      expect(calculateLsi(buildReadings(overrides))).toBeNull();
    },
  );
});

describe('getLsiBand', () => {
  it.each([
    [null, 'corrosive'],
    [-0.31, 'corrosive'],
    [-0.3, 'slightly_corrosive'],
    [-0.11, 'slightly_corrosive'],
    [-0.1, 'balanced'],
    [0.1, 'balanced'],
    [0.11, 'slightly_scaling'],
    [0.3, 'slightly_scaling'],
    [0.31, 'scaling'],
  ])('classifies %s as %s', (lsi, expectedBand) => {
    expect(getLsiBand(lsi)).toBe(expectedBand);
  });
});
