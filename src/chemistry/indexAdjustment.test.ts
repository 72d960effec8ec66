import { buildReadings } from '../../test/builders';
import { findIndexAdjustment } from './indexAdjustment';
import { TARGETS } from './targets';

function findAdjustment(overrides, targets = TARGETS.chlorine) {
  return findIndexAdjustment(buildReadings(overrides), targets);
}

it('returns null for a balanced index', () => {
  expect(findAdjustment({})).toBeNull();
});

it('returns null for an undefined index', () => {
  expect(findAdjustment({ chPpm: 0 })).toBeNull();
});

it('raises the reading with the greatest effect', () => {
  expect(findAdjustment({ ph: 7.5, taPpm: 70, chPpm: 150 })).toEqual({
    direction: 'increase',
    change: { parameter: 'calcium', targetValue: 250 },
  });
});

it('stops inside the range when its end would overshoot a balanced index', () => {
  expect(findAdjustment({ ph: 7.6, taPpm: 50, chPpm: 250 }).change).toEqual({
    parameter: 'alkalinity',
    targetValue: 60,
  });
});

it('lowers a reading when the index is scaling', () => {
  const overrides = { ph: 7.6, taPpm: 120, chPpm: 250, cyaPpm: null };

  expect(findAdjustment(overrides, TARGETS.bromine)).toEqual({
    direction: 'decrease',
    change: { parameter: 'calcium', targetValue: 150 },
  });
});

it('returns no change when only unmeasured calcium could improve the index', () => {
  expect(findAdjustment({ tempF: 60, ph: 7.6, taPpm: 80, chPpm: null }).change).toBeNull();
});
