import {
  applyAllDoses,
  buildQuickCheck,
  buildSoak,
  buildTest,
  buildTimestamp,
  buildWaterChange,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  NOW_MS,
} from '../../../test/builders';
import { openTestStore } from '../../../test/openTestStore';
import { deriveWaterState, selectWaterState } from '../water/waterState';
import { recordAddition } from './careThunks';
import { findSoakDoseBlocker } from './soakDoseBlocker';

describe('findSoakDoseBlocker', () => {
  it.each([
    ['no reading', [], 'no_recent_ph'],
    ['a reading 7 days old', [buildTest({ createdAt: buildTimestamp(-7 * DAY_MS) })], null],
    [
      'a reading over 7 days old',
      [buildTest({ createdAt: buildTimestamp(-7 * DAY_MS - MINUTE_MS) })],
      'no_recent_ph',
    ],
    ['a reading of the previous water', [buildWaterChange(), buildTest()], 'no_recent_ph'],
    ['10 ppm', [buildQuickCheck({ values: { sanitizer: 20 } })], null],
    ['10.5 ppm', [buildQuickCheck({ values: { sanitizer: 21 } })], 'sanitizer_too_high'],
  ])('blocks the dose only when required, given %s', (_name, records, expectedBlocker) => {
    expect(findSoakDoseBlocker(deriveWaterState(records), NOW_MS)).toBe(expectedBlocker);
  });

  it.each([
    ['allows', 60, null],
    ['blocks', 100, 'sanitizer_added'],
  ])(
    '%s the dose after 4 ppm and %d mL of added chlorine',
    async (_name, amountMl, expectedBlocker) => {
      const store = await openTestStore({ records: [buildTest()] });

      store.dispatch(recordAddition('liquid_chlorine', amountMl));

      expect(findSoakDoseBlocker(selectWaterState(store.getState()), NOW_MS)).toBe(expectedBlocker);
    },
  );

  it.each([
    ['blocks', 119, 'recent_soak_dose'],
    ['allows', 120, null],
  ])(
    '%s the dose %d minutes after that of another soak',
    (_name, elapsedMinutes, expectedBlocker) => {
      const water = deriveWaterState([applyAllDoses(buildSoak()), buildTest()]);

      expect(findSoakDoseBlocker(water, NOW_MS + elapsedMinutes * MINUTE_MS)).toBe(expectedBlocker);
    },
  );

  it('blocks the dose after that of another soak, although an older dose was deleted', () => {
    const water = deriveWaterState([
      applyAllDoses(buildSoak()),
      buildTest({ createdAt: buildTimestamp(-DAY_MS) }),
    ]);
    const [deletedDose] = applyAllDoses(buildSoak(), buildTimestamp(-6 * HOUR_MS)).doses;

    expect(findSoakDoseBlocker(water, NOW_MS, deletedDose)).toBe('recent_soak_dose');
  });

  it('allows the dose once a quick check follows that of another soak', () => {
    const water = deriveWaterState([buildQuickCheck(), applyAllDoses(buildSoak())]);

    expect(findSoakDoseBlocker(water, NOW_MS)).toBeNull();
  });
});
