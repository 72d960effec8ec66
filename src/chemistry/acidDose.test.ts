import { buildReadings, buildSettings } from '../../test/builders';
import { stageAcidDose } from './acidDose';

const LARGE_REQUEST = { parameter: 'TA', change: 135 };
const HIGH_TA_READINGS = buildReadings({ taPpm: 200, ph: 7.8 });

it.each([31.45, 14.5])('caps %s%% muriatic acid at 3 fl oz in 300 gal', (acidStrength) => {
  const settings = buildSettings({ volume: 300, acidStrength });

  const dose = stageAcidDose(LARGE_REQUEST, HIGH_TA_READINGS, settings);

  expect(dose).toMatchObject({ limit: 'acid_cap', fullAmountBase: expect.closeTo(88.71) });
});

it('reports the amount above the cap as excess', () => {
  const dose = stageAcidDose(LARGE_REQUEST, HIGH_TA_READINGS, buildSettings({ volume: 300 }));

  expect(dose.excessAmountBase).toBeCloseTo(222.66);
});

it('caps dry acid at 38 ppm of alkalinity', () => {
  const settings = buildSettings({ doseFormat: 'granular' });

  expect(stageAcidDose(LARGE_REQUEST, HIGH_TA_READINGS, settings)).toMatchObject({
    chemical: 'dry_acid',
    limit: 'acid_cap',
    fullAmountBase: expect.closeTo(144.8, 1),
  });
});

it('stages no more acid than takes pH to 7.1', () => {
  // PHREEQC gives a demand of 7.45 ppm, which is 22.9 mL in 400 gal.
  const readings = buildReadings({ tempF: 96, ph: 7.3, taPpm: 140, chPpm: 160, cyaPpm: 50 });

  expect(stageAcidDose(LARGE_REQUEST, readings, buildSettings())).toMatchObject({
    limit: 'min_predicted_ph',
    stagedAmountBase: expect.closeTo(22.9, 0),
  });
});

it('permits no more acid at the off-scale entry 8.2 than at pH 8.0', () => {
  const [onScaleDose, offScaleDose] = [8, 8.2].map((ph) =>
    stageAcidDose(LARGE_REQUEST, buildReadings({ ph, taPpm: 110 }), buildSettings()),
  );

  expect(offScaleDose).toEqual(onScaleDose);
});

it('applies no limit to a small dose', () => {
  const dose = stageAcidDose({ parameter: 'TA', change: 10 }, HIGH_TA_READINGS, buildSettings());

  expect(dose).toMatchObject({ limit: null, excessAmountBase: 0 });
});

it('follows the dose format in bromine mode', () => {
  const settings = buildSettings({ sanitizer: 'bromine' });

  expect(stageAcidDose(LARGE_REQUEST, HIGH_TA_READINGS, settings).chemical).toBe('muriatic_acid');
});
