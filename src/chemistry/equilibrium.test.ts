import { buildReadings } from '../../test/builders';
import acidDemandCases from '../../test/fixtures/acid-demand.json';
import {
  calculateAcidDemand,
  hasDissolvedCarbon,
  predictPhAfterAcid,
  predictPhAfterSodaAsh,
} from './equilibrium';

const CARBON_FREE_READINGS = buildReadings({ taPpm: 20, cyaPpm: 100 });

describe('calculateAcidDemand', () => {
  const relativeErrors = acidDemandCases.map(({ targetPh, acidDemandPpm, ...readings }) =>
    Math.abs(calculateAcidDemand(readings, targetPh) / acidDemandPpm - 1),
  );

  it('is within 4% of each PHREEQC case', () => {
    expect(Math.max(...relativeErrors)).toBeLessThan(0.04);
  });

  it('has a mean error under 1.5% over the PHREEQC cases', () => {
    const totalError = relativeErrors.reduce((total, error) => total + error);

    expect(totalError / relativeErrors.length).toBeLessThan(0.015);
  });

  it('is about 3.6 times as high with 50 ppm of borates', () => {
    const readings = buildReadings({ ph: 8, taPpm: 80, cyaPpm: 30, tempF: 102, chPpm: null });

    const borateDemandPpm = calculateAcidDemand({ ...readings, boratePpm: 50 }, 7.5);

    expect(borateDemandPpm / calculateAcidDemand(readings, 7.5)).toBeCloseTo(3.6, 1);
  });

  it('assumes calcium 150 and CYA 0 when they are not measured', () => {
    expect(calculateAcidDemand(buildReadings({ chPpm: null, cyaPpm: null }), 7.1)).toBe(
      calculateAcidDemand(buildReadings({ chPpm: 150, cyaPpm: 0 }), 7.1),
    );
  });

  it('returns 0 for a target above the current pH', () => {
    expect(calculateAcidDemand(buildReadings({ ph: 7 }), 7.1)).toBe(0);
  });

  it('returns 0 when the readings imply no carbon', () => {
    expect(calculateAcidDemand(CARBON_FREE_READINGS, 7.1)).toBe(0);
  });
});

describe('predictPhAfterAcid', () => {
  it('is within 0.02 of the target pH of each PHREEQC case', () => {
    const errors = acidDemandCases.map(({ targetPh, acidDemandPpm, ...readings }) =>
      Math.abs(predictPhAfterAcid(readings, acidDemandPpm) - targetPh),
    );

    expect(Math.max(...errors)).toBeLessThan(0.02);
  });

  it('returns null when the readings imply no carbon', () => {
    expect(predictPhAfterAcid(CARBON_FREE_READINGS, 5)).toBeNull();
  });
});

describe('predictPhAfterSodaAsh', () => {
  it('raises pH by about a third of a unit when it consumes half of the CO2', () => {
    // The water holds 0.28 mmol/L of CO2, and 15 mg/L of soda ash is 0.14 mmol/L.
    expect(predictPhAfterSodaAsh(buildReadings({ ph: 7, cyaPpm: 0 }), 0.015)).toBeCloseTo(7.36, 1);
  });
});

it('finds no dissolved carbon at an alkalinity of 0', () => {
  expect(hasDissolvedCarbon(buildReadings({ taPpm: 0, cyaPpm: 0, ph: 6.8, tempF: 50 }))).toBe(
    false,
  );
});
