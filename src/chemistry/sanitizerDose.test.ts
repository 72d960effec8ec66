import { buildSettings } from '../../test/builders';
import { getSanitizerProduct, planSanitizerDose } from './sanitizerDose';

function planDose(readings, settings = {}) {
  return planSanitizerDose({ ph: 7.5, ...readings }, buildSettings(settings));
}

it.each([
  ['liquid_chlorine', { doseFormat: 'liquid' }],
  ['cal_hypo', { doseFormat: 'granular' }],
  ['dichlor', { doseFormat: 'liquid', dichlorPhase: 'dichlor' }],
  ['liquid_chlorine', { doseFormat: 'granular', dichlorPhase: 'liquid' }],
  ['granular_bromine', { sanitizer: 'bromine', dichlorPhase: 'dichlor' }],
])('selects %s with %j', (expectedChemical, overrides) => {
  expect(getSanitizerProduct(buildSettings(overrides)).chemical).toBe(expectedChemical);
});

it.each([
  ['chlorine', 'FC', 5],
  ['bromine', 'BR', 6],
])('aims at the top of the %s range', (sanitizer, parameter, targetValue) => {
  expect(planDose({ sanitizerPpm: 1 }, { sanitizer })).toMatchObject({ parameter, targetValue });
});

it('returns null at the bottom of the range', () => {
  expect(planDose({ sanitizerPpm: 3 })).toBeNull();
});

it('blocks the dose below pH 7.0', () => {
  expect(planDose({ sanitizerPpm: 1, ph: 6.8 }).status).toBe('blocked');
});

it('aims at 10 ppm when combined chlorine is over 0.5 ppm', () => {
  expect(planDose({ sanitizerPpm: 4, combinedChlorinePpm: 0.6 }).targetValue).toBe(10);
});

it('gives no shock dose at 0.5 ppm of combined chlorine', () => {
  expect(planDose({ sanitizerPpm: 4, combinedChlorinePpm: 0.5 })).toBeNull();
});

it('gives no shock dose once free chlorine is 10 ppm', () => {
  expect(planDose({ sanitizerPpm: 10, combinedChlorinePpm: 2 })).toBeNull();
});
