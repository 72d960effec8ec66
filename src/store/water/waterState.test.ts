import {
  applyAllDoses,
  buildBorateAddition,
  buildImportedRecord,
  buildQuickCheck,
  buildSoak,
  buildTest,
  buildWaterChange,
  NOW_MS,
} from '../../../test/builders';
import { deriveWaterState } from './waterState';

/** One person-hour in 350 gal: 7 ppm of chlorine, which adds 6.37 ppm of CYA. */
const DICHLOR_SOAK = buildSoak({ settings: { volume: 350, dichlorPhase: 'dichlor' } });
const APPLIED_DICHLOR = applyAllDoses(DICHLOR_SOAK);
const USED_WATER = [APPLIED_DICHLOR, buildBorateAddition({ boratePpm: 50 }), buildTest()];

it('sums the bathers of every soak', () => {
  expect(
    deriveWaterState([buildSoak({ batherCount: 2 }), buildSoak({ batherCount: 3 })]).batherCount,
  ).toBe(5);
});

it('resets everything at a fresh fill', () => {
  expect(deriveWaterState([buildWaterChange(), ...USED_WATER])).toEqual({
    filledAtMs: NOW_MS,
    meanFilledAtMs: NOW_MS,
    batherCount: 0,
    boratePpm: 0,
    lastCyaPpm: 0,
    dichlorCyaPpm: 0,
    lastPh: null,
    lastSanitizerPpm: null,
    addedSanitizerPpm: 0,
    soakDosedAt: null,
    sanitizer: null,
  });
});

it('scales the accumulated values and drops the readings at a partial change', () => {
  const water = deriveWaterState([buildWaterChange({ replacedFraction: 0.5 }), ...USED_WATER]);

  expect(water).toMatchObject({
    batherCount: 1,
    boratePpm: 25,
    lastCyaPpm: 15,
    dichlorCyaPpm: expect.closeTo(3.185),
    lastPh: null,
  });
});

it('takes the last pH and sanitizer from a quick check', () => {
  const water = deriveWaterState([
    buildQuickCheck({ values: { sanitizer: 2, ph: 7.2 } }),
    buildTest(),
  ]);

  expect(water).toMatchObject({ lastPh: { value: 7.2 }, lastSanitizerPpm: 1, lastCyaPpm: 30 });
});

it('keeps the readings that an imported record lacks', () => {
  const imported = buildImportedRecord({ ph: null, sanitizerPpm: null, cyaPpm: null });

  expect(deriveWaterState([imported, buildTest()])).toMatchObject({
    lastPh: { value: 7.5 },
    lastSanitizerPpm: 4,
    lastCyaPpm: 30,
  });
});

it('replaces the borate level with the last one recorded', () => {
  expect(deriveWaterState([buildBorateAddition({ boratePpm: 0 }), ...USED_WATER]).boratePpm).toBe(
    0,
  );
});

describe('the CYA from dichlor', () => {
  it.each([
    ['is 0.91 ppm per ppm of chlorine', [APPLIED_DICHLOR], 6.37],
    ['excludes doses that were not applied', [DICHLOR_SOAK], 0],
    ['restarts at a CYA reading', [buildTest(), APPLIED_DICHLOR], 0],
    [
      'continues past a prefilled CYA value',
      [buildTest({ isCyaConfirmed: false }), APPLIED_DICHLOR],
      6.37,
    ],
    [
      'continues past a Basic test',
      [buildTest({ settings: { surface: 'basic' } }), APPLIED_DICHLOR],
      6.37,
    ],
  ])('%s', (_name, records, expectedPpm) => {
    expect(deriveWaterState(records).dichlorCyaPpm).toBeCloseTo(expectedPpm);
  });

  it('uses the corrected amount of a dose', () => {
    const doses = APPLIED_DICHLOR.doses.map((dose) => ({
      ...dose,
      correctedAmountBase: dose.fullAmountBase,
    }));

    expect(deriveWaterState([{ ...APPLIED_DICHLOR, doses }]).dichlorCyaPpm).toBeCloseTo(12.74);
  });
});
