import { applyAllDoses, buildSoak, buildTest, MINUTE_MS, NOW_MS } from '../../../test/builders';
import { LOW_SANITIZER, UNBALANCED } from '../../../test/scenarios';
import { getAvailableAtMs, getDoseQueue, hasPendingRequiredDose } from './doseQueue';

function listQueuedChemicals(record) {
  return getDoseQueue(record).map(({ chemical }) => chemical);
}

function buildTestWithoutBakingSoda(values) {
  const test = buildTest({ values });
  return {
    ...test,
    doses: test.doses.map((dose) => ({ ...dose, isUnavailable: dose.isRequired })),
  };
}

it('queues the required dose first and omits gated doses', () => {
  expect(listQueuedChemicals(buildTest({ values: UNBALANCED }))).toEqual([
    'baking_soda',
    'liquid_chlorine',
  ]);
});

describe('when the required chemical is unavailable', () => {
  it('moves only the sanitizer ahead of it', () => {
    const test = buildTestWithoutBakingSoda({ ...UNBALANCED, calcium: 10 });

    expect(listQueuedChemicals(test)).toEqual([
      'liquid_chlorine',
      'baking_soda',
      'calcium_increaser',
    ]);
    expect(hasPendingRequiredDose(test)).toBe(true);
  });

  it('keeps the sanitizer behind the pH gate', () => {
    expect(listQueuedChemicals(buildTestWithoutBakingSoda({ ...UNBALANCED, ph: 6.8 }))).toEqual([
      'baking_soda',
    ]);
  });
});

it('makes a dose available 10 minutes after a dose of any record', () => {
  const test = buildTest({ values: { ph: 8 } });
  const [lastAppliedDose] = applyAllDoses(buildTest({ values: LOW_SANITIZER })).doses;

  expect(getAvailableAtMs(test.doses[0], test, lastAppliedDose)).toBe(NOW_MS + 10 * MINUTE_MS);
});

it('makes a second half available 45 minutes after the first', () => {
  const soak = applyAllDoses(buildSoak());
  const [firstHalf, secondHalf] = soak.doses;

  expect(getAvailableAtMs(secondHalf, soak, firstHalf)).toBe(NOW_MS + 45 * MINUTE_MS);
});
