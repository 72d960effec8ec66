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

  it('names unintended aeration when pH is no lower and 7.8 or more after two cycles', () => {
    expect(diagnoseStall(buildAcidChain([7.8, 7.8, 7.8]))).toBe('unintended_aeration');
  });

  it.each([[[8, 8]], [[8, 7.9, 7.9]], [[7.7, 7.7, 7.7]]])('names nothing for pH %j', (phValues) => {
    expect(diagnoseStall(buildAcidChain(phValues))).toBeNull();
  });

  it('names nothing when the acid was skipped', () => {
    expect(diagnoseStall(buildChain('ph', [8, 8, 8]))).toBeNull();
  });

  it('keeps the cause after its remedy lowers pH', () => {
    expect(diagnoseStall(buildAcidChain([8, 8, 8, 7.7]))).toBe('unintended_aeration');
  });
});

describe('aeration on', () => {
  const buildAeratedChain = (phValues, overrides) =>
    buildChain('ph', phValues, { isAerationOn: true, ...overrides });

  it('names weak aeration when pH has not risen after two cycles', () => {
    expect(diagnoseStall(buildAeratedChain([7.1, 7.1, 7.1]))).toBe('weak_aeration');
  });

  it('names nothing when pH rises', () => {
    expect(diagnoseStall(buildAeratedChain([7, 7, 7.1]))).toBeNull();
  });

  it('names nothing when aeration restores the pH that each acid dose removes', () => {
    expect(diagnoseStall(buildAeratedChain([7.5, 7.5, 7.5], { isAcidApplied: true }))).toBeNull();
  });

  it('names nothing when the next cycle runs with aeration off', () => {
    expect(diagnoseStall(buildAeratedChain([7.1, 7.1, 7.1]), false)).toBeNull();
  });

  it('prefers weak aeration to an alkalinity undershoot', () => {
    const cycles = buildAeratedChain([7.2, 7.2, 7.2], { expectedTaChangePpm: -10 });

    expect(diagnoseStall(cycles)).toBe('weak_aeration');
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
  ])('names %s for %j when %s ppm was expected per cycle', (expectedCause, taValues, changePpm) => {
    expect(diagnoseStall(buildDosedChain(taValues, changePpm))).toBe(expectedCause);
  });

  it('names nothing until 20 ppm was expected', () => {
    expect(diagnoseStall(buildDosedChain([200, 200], -19))).toBeNull();
  });

  it('names nothing at exactly half of the expected change', () => {
    expect(diagnoseStall(buildDosedChain([20, 40], 40))).toBeNull();
  });

  it('names nothing for a discrepancy that titration error explains', () => {
    expect(diagnoseStall(buildDosedChain([120, 110, 110], -11))).toBeNull();
  });

  it('excludes a cycle in which alkalinity moved without an alkalinity dose', () => {
    const cycles = [
      ...buildDosedChain([90, 80], -12),
      ...buildDosedChain([80, 100], 0),
      ...buildDosedChain([100, 90], -12),
    ];

    expect(diagnoseStall(cycles)).toBeNull();
  });

  it('names nothing once the latest cycles respond as expected', () => {
    expect(diagnoseStall(buildDosedChain([200, 200, 200, 180, 160], -19))).toBeNull();
  });
});
