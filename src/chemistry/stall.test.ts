import { buildReadings } from '../../test/builders';
import { diagnoseStall } from './stall';

/** Returns the cycles between consecutive `values` of the reading `field`. */
function buildChain(field, values, overrides) {
  return values.slice(1).map((value, index) => ({
    before: buildReadings({ [field]: values[index] }),
    after: buildReadings({ [field]: value }),
    isAerationOn: false,
    isAcidApplied: false,
    expectedTaChangePpm: 0,
    ...overrides,
  }));
}

describe('acid with aeration off', () => {
  const buildAcidChain = (phValues) => buildChain('ph', phValues, { isAcidApplied: true });

  it('diagnoses unintended aeration when pH is no lower and 7.8 or more after two cycles', () => {
    expect(diagnoseStall(buildAcidChain([7.8, 7.8, 7.8]), false)).toBe('unintended_aeration');
  });

  it.each([[[8, 8]], [[8, 7.9, 7.9]], [[7.7, 7.7, 7.7]]])('returns null for pH %j', (phValues) => {
    expect(diagnoseStall(buildAcidChain(phValues), false)).toBeNull();
  });

  it('returns null when the acid was skipped', () => {
    expect(diagnoseStall(buildChain('ph', [8, 8, 8]), false)).toBeNull();
  });

  it('keeps the cause after its remedy lowers pH', () => {
    expect(diagnoseStall(buildAcidChain([8, 8, 8, 7.7]), false)).toBe('unintended_aeration');
  });
});

describe('aeration on', () => {
  const buildAeratedChain = (phValues, overrides) =>
    buildChain('ph', phValues, { isAerationOn: true, ...overrides });

  it('diagnoses weak aeration when pH has not risen after two cycles', () => {
    expect(diagnoseStall(buildAeratedChain([7.1, 7.1, 7.1]), true)).toBe('weak_aeration');
  });

  it('returns null when pH rises', () => {
    expect(diagnoseStall(buildAeratedChain([7, 7, 7.1]), true)).toBeNull();
  });

  it('returns null when aeration restores the pH that each acid dose removes', () => {
    expect(
      diagnoseStall(buildAeratedChain([7.5, 7.5, 7.5], { isAcidApplied: true }), true),
    ).toBeNull();
  });

  it('returns null when the next cycle runs with aeration off', () => {
    expect(diagnoseStall(buildAeratedChain([7.1, 7.1, 7.1]), false)).toBeNull();
  });

  it('prefers weak aeration to an alkalinity undershoot', () => {
    const cycles = buildAeratedChain([7.2, 7.2, 7.2], { expectedTaChangePpm: -10 });

    expect(diagnoseStall(cycles, true)).toBe('weak_aeration');
  });
});

describe('alkalinity doses', () => {
  const buildDosedChain = (taValues, expectedTaChangePpm) =>
    buildChain('taPpm', taValues, { expectedTaChangePpm });

  it.each([
    ['alkalinity_undershoot', [150, 150, 150], -10],
    ['alkalinity_undershoot', [200, 190, 190], -15],
    ['alkalinity_undershoot', [10, 20], 27.5],
    ['alkalinity_overshoot', [20, 70], 22.5],
    ['alkalinity_overshoot', [200, 160, 120], -19],
  ])(
    'diagnoses %s for %j when %s ppm was expected per cycle',
    (expectedCause, taValues, changePpm) => {
      expect(diagnoseStall(buildDosedChain(taValues, changePpm), false)).toBe(expectedCause);
    },
  );

  it('returns null until 20 ppm was expected', () => {
    expect(diagnoseStall(buildDosedChain([200, 200], -19), false)).toBeNull();
  });

  it('returns null at exactly half of the expected change', () => {
    expect(diagnoseStall(buildDosedChain([20, 40], 40), false)).toBeNull();
  });

  it('returns null for a discrepancy that titration error explains', () => {
    expect(diagnoseStall(buildDosedChain([120, 110, 110], -11), false)).toBeNull();
  });

  it('excludes a cycle in which alkalinity moved without an alkalinity dose', () => {
    const cycles = [
      ...buildDosedChain([90, 80], -12),
      ...buildDosedChain([80, 100], 0),
      ...buildDosedChain([100, 90], -12),
    ];

    expect(diagnoseStall(cycles, false)).toBeNull();
  });

  it('returns null once the latest cycles respond as expected', () => {
    expect(diagnoseStall(buildDosedChain([200, 200, 200, 180, 160], -19), false)).toBeNull();
  });
});
