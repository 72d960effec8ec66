import { buildReadings, buildSettings } from '../../test/builders';
import { planDoses } from './planDoses';

function getAdvice(overrides) {
  return planDoses(buildReadings(overrides), buildSettings()).advice;
}

it('gives no advice for balanced water', () => {
  expect(getAdvice({})).toEqual([]);
});

it('advises on sanitizer above target', () => {
  expect(getAdvice({ sanitizerPpm: 5.5 })).toEqual([{ kind: 'sanitizer_high' }]);
});

it('omits the high-sanitizer advice while combined chlorine is high', () => {
  expect(getAdvice({ sanitizerPpm: 8, combinedChlorinePpm: 1 })).toEqual([
    { kind: 'combined_chlorine_high' },
  ]);
});

it('advises replacing half of the water at calcium 400', () => {
  expect(getAdvice({ chPpm: 400 })).toEqual([
    { kind: 'replace_water', parameter: 'calcium', fraction: 0.5 },
  ]);
});

it('advises replacing 60% of the water at CYA 100', () => {
  expect(getAdvice({ cyaPpm: 100 })).toEqual([
    { kind: 'replace_water', parameter: 'cyanuricAcid', fraction: 0.6 },
  ]);
});

it('notes CYA below target', () => {
  expect(getAdvice({ cyaPpm: 20 })).toEqual([{ kind: 'cya_low' }]);
});

it('names the reading to move when in-target water has a corrosive index', () => {
  expect(getAdvice({ ph: 7.4, taPpm: 50, chPpm: 150 })).toEqual([
    {
      kind: 'adjust_index',
      direction: 'increase',
      change: { parameter: 'alkalinity', targetValue: 80 },
    },
  ]);
});

it('keeps the index advice beside a sanitizer dose', () => {
  expect(getAdvice({ sanitizerPpm: 1, taPpm: 50 })).toMatchObject([{ kind: 'adjust_index' }]);
});

it('omits the index advice when a dose is going to move the index', () => {
  expect(getAdvice({ chPpm: 50 })).toEqual([]);
});

it('estimates the cycles when alkalinity is far above target', () => {
  expect(getAdvice({ taPpm: 200 })).toMatchObject([{ kind: 'many_cycles' }]);
});

it('omits the cycle estimate when alkalinity is near target', () => {
  expect(getAdvice({ taPpm: 90 })).toEqual([]);
});

it('reports readings that imply no dissolved carbon', () => {
  expect(getAdvice({ taPpm: 50, ph: 8.2, boratePpm: 80 })).toEqual([
    { kind: 'readings_inconsistent' },
  ]);
});
