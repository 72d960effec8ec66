import { buildReadings, buildSettings } from '../../test/builders';
import { planAlkalinityDose, planCalciumDose, planPhDose } from './balanceDoses';

const SETTINGS = buildSettings();

describe('planAlkalinityDose', () => {
  it.each([50, 80])('returns null at %i ppm', (taPpm) => {
    expect(planAlkalinityDose(buildReadings({ taPpm }), SETTINGS)).toBeNull();
  });

  it.each([
    [65, 30],
    [70, 60],
    [80, 100],
  ])('raises alkalinity toward %i ppm at CYA %i', (expectedPpm, cyaPpm) => {
    const dose = planAlkalinityDose(buildReadings({ taPpm: 40, cyaPpm }), SETTINGS);

    expect(dose).toMatchObject({ chemical: 'baking_soda', targetValue: expectedPpm });
  });

  it('raises alkalinity toward 100 ppm in bromine mode', () => {
    const readings = buildReadings({ taPpm: 70, cyaPpm: null });

    expect(planAlkalinityDose(readings, buildSettings({ sanitizer: 'bromine' })).targetValue).toBe(
      100,
    );
  });

  it('requires baking soda when only the corrected alkalinity is low', () => {
    const dose = planAlkalinityDose(buildReadings({ taPpm: 60, cyaPpm: 90 }), SETTINGS);

    expect(dose).toMatchObject({ chemical: 'baking_soda', isRequired: true });
  });

  it('does not require baking soda at a corrected alkalinity of 40', () => {
    const dose = planAlkalinityDose(buildReadings({ taPpm: 40, cyaPpm: 0 }), SETTINGS);

    expect(dose.isRequired).toBe(false);
  });

  it('predicts the alkalinity after a capped acid dose', () => {
    const dose = planAlkalinityDose(buildReadings({ taPpm: 200, ph: 7.8 }), SETTINGS);

    expect(dose.expectedValue).toBeCloseTo(180.8, 1);
  });
});

describe('planPhDose', () => {
  it.each([7.4, 7.6])('returns null at pH %s', (ph) => {
    expect(planPhDose(buildReadings({ ph }), SETTINGS)).toBeNull();
  });

  it('raises pH 7.3 with 6.8 g of soda ash in 400 gal', () => {
    expect(planPhDose(buildReadings({ ph: 7.3 }), SETTINGS)).toMatchObject({
      chemical: 'soda_ash',
      fullAmountBase: expect.closeTo(6.8),
    });
  });

  it('converts the acid demand at the alkalinity rate', () => {
    // PHREEQC gives a demand of 3.51 ppm, which is 10.8 mL in 400 gal.
    const dose = planPhDose(buildReadings({ ph: 8, taPpm: 60, chPpm: 210 }), SETTINGS);

    expect(dose.fullAmountBase).toBeCloseTo(10.8, 0);
  });

  it('defers soda ash under the alkalinity guardrail', () => {
    const dose = planPhDose(buildReadings({ ph: 7.2, taPpm: 60, cyaPpm: 90 }), SETTINGS);

    expect(dose.status).toBe('deferred');
  });

  it('blocks acid that the TA-first rule would only defer', () => {
    expect(planPhDose(buildReadings({ ph: 8, taPpm: 30 }), SETTINGS).status).toBe('blocked');
  });
});

describe('planCalciumDose', () => {
  it.each([null, 150, 400])('returns null at calcium %s', (chPpm) => {
    expect(planCalciumDose(buildReadings({ chPpm }), SETTINGS)).toBeNull();
  });

  it('raises calcium 100 toward 200 with half a pound in 400 gal', () => {
    expect(planCalciumDose(buildReadings({ chPpm: 100 }), SETTINGS)).toMatchObject({
      targetValue: 200,
      fullAmountBase: expect.closeTo(226.8, 1),
    });
  });
});
