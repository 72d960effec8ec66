import { buildReadings } from '../../test/builders';
import { findAcidGate, findAlkalinityFirstGate, findSanitizerGate } from './gates';
import { TARGETS } from './targets';

describe('findSanitizerGate', () => {
  it('blocks below pH 7.0', () => {
    expect(findSanitizerGate(6.9)).toEqual({
      status: 'blocked',
      reason: 'ph_too_low_for_sanitizer',
    });
  });

  it('returns null at pH 7.0', () => {
    expect(findSanitizerGate(7)).toBeNull();
  });
});

describe('findAcidGate', () => {
  it.each([
    ['blocked', 'alkalinity_critically_low', { taPpm: 50, cyaPpm: 40 }],
    ['blocked', 'ph_too_low_for_acid', { ph: 7.1 }],
    ['blocked', 'readings_inconsistent', { taPpm: 50, ph: 8.2, boratePpm: 80 }],
    ['deferred', 'sanitizer_too_high', { sanitizerPpm: 10.5 }],
  ])('returns %s, %s for %j', (status, reason, overrides) => {
    expect(findAcidGate(buildReadings(overrides))).toEqual({ status, reason });
  });

  it('prefers blocked to deferred', () => {
    expect(findAcidGate(buildReadings({ ph: 7.1, sanitizerPpm: 15 })).status).toBe('blocked');
  });

  it('returns null at corrected alkalinity 40, pH 7.2 and sanitizer 10', () => {
    expect(findAcidGate(buildReadings({ taPpm: 50, ph: 7.2, sanitizerPpm: 10 }))).toBeNull();
  });
});

describe('findAlkalinityFirstGate', () => {
  it.each([{ taPpm: 40, cyaPpm: 0 }, { taPpm: 90 }, { taPpm: 60, cyaPpm: 90 }])(
    'defers at %j',
    (overrides) => {
      expect(findAlkalinityFirstGate(buildReadings(overrides), TARGETS.chlorine)).toEqual({
        status: 'deferred',
        reason: 'alkalinity_out_of_target',
      });
    },
  );

  it('returns null for alkalinity within the given targets', () => {
    expect(findAlkalinityFirstGate(buildReadings({ taPpm: 120 }), TARGETS.bromine)).toBeNull();
  });
});
