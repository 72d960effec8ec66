import {
  buildQuickCheck,
  buildTest,
  buildTimestamp,
  buildWaterChange,
  DAY_MS,
  MINUTE_MS,
  NOW_MS,
} from '../../../test/builders';
import { deriveWaterState } from '../water/waterState';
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
});
