import {
  buildSettings,
  buildSoak,
  buildTest,
  buildTimestamp,
  buildWaterChange,
  DAY_MS,
  NOW_MS,
} from '../../../test/builders';
import { getDrainStatus } from './drainStatus';
import { deriveWaterState } from './waterState';

function buildFill(ageDays) {
  return buildWaterChange({ createdAt: buildTimestamp(-ageDays * DAY_MS) });
}

function getStatus(records, settings = {}) {
  return getDrainStatus(deriveWaterState(records), buildSettings(settings), NOW_MS);
}

it('has no schedule without a recorded fill', () => {
  expect(getStatus([buildTest()])).toMatchObject({ reason: null, schedule: null });
});

it('counts down from 90 days', () => {
  expect(getStatus([buildFill(89)])).toMatchObject({
    reason: null,
    schedule: { ageDays: 89, remainingDays: 1 },
  });
});

it.each([90, 200])('is due at %d days', (ageDays) => {
  expect(getStatus([buildFill(ageDays)])).toMatchObject({ reason: 'age_limit', usedFraction: 1 });
});

it.each([
  [99, null],
  [100, 'bather_limit'],
])('after %d bathers in 300 gal gives the reason %s', (batherCount, expectedReason) => {
  expect(getStatus([buildSoak({ batherCount })], { volume: 300 }).reason).toBe(expectedReason);
});

it('postpones the date by the replaced share of the age', () => {
  const { schedule } = getStatus([buildWaterChange({ replacedFraction: 0.5 }), buildFill(60)]);

  expect(schedule).toMatchObject({ ageDays: 60, remainingDays: 60 });
});

it('is due after a change of sanitizer', () => {
  const settings = { sanitizer: 'bromine' };

  expect(getStatus([buildTest()], settings).reason).toBe('sanitizer_changed');
});

it('is not due once a fresh fill follows a change of sanitizer', () => {
  const settings = { sanitizer: 'bromine' };

  expect(getStatus([buildFill(0), buildTest()], settings).reason).toBeNull();
});
