import { buildTest } from '../../test/builders';
import {
  formatDoseLimit,
  formatDoseOutcome,
  formatDoseTarget,
  formatDoseTitle,
  formatExpectedReading,
} from './doses';

function buildDose(values, settings = {}) {
  return buildTest({ values, settings }).doses[0];
}

it.each([
  [{ sanitizer: 2 }, 'Free chlorine 1 → 5 ppm', 'Expect about 3 ppm'],
  [{ calcium: 10 }, 'Calcium 100 → 200 ppm', 'Expect about 150 ppm'],
  [{ ph: 8 }, 'pH 8.0 → 7.5', 'Expect about pH 7.7'],
])(
  'gives the target and the expected reading for %j',
  (values, expectedTarget, expectedReading) => {
    const dose = buildDose(values);

    expect([formatDoseTarget(dose), formatExpectedReading(dose)]).toEqual([
      expectedTarget,
      expectedReading,
    ]);
  },
);

it.each([
  [7.8, /^Capped at the safe maximum.*is carried forward/],
  [7.2, /^Limited to keep pH safe.*is carried forward/],
])('names the limit on acid for TA 200 at pH %d', (ph, expectedText) => {
  expect(formatDoseLimit(buildDose({ alkalinity: 20, ph }), 'gal')).toMatch(expectedText);
});

it('names no limit for a dose under it', () => {
  expect(formatDoseLimit(buildDose({ ph: 8 }), 'gal')).toBeNull();
});

it.each([
  ['ph_too_low_for_sanitizer', 'Raise pH first'],
  ['ph_too_low_for_acid', 'pH is too low for acid'],
  ['alkalinity_critically_low', 'Alkalinity is too low for acid'],
  ['alkalinity_out_of_target', 'Balance alkalinity first'],
  ['sanitizer_too_high', 'Sanitizer over 10 ppm makes pH read too high. Let it fall first'],
  ['readings_inconsistent', "These readings don't fit together"],
  ['retest_required', 'Re-test first: what you added has moved this reading'],
])('gives a reason and no amount for a dose gated by %s', (reason, expectedDetail) => {
  const dose = { ...buildDose({ ph: 8 }), status: 'blocked', reason };

  expect(formatDoseOutcome(dose, 'gal').detail).toBe(expectedDetail);
});

it('says that the reading is close enough when a liquid rounds to 0 mL', () => {
  const dose = buildDose({ ph: 7.7, alkalinity: 5, cyanuricAcid: 0 }, { volume: 50 });

  expect(formatDoseOutcome(dose, 'gal')).toMatchObject({
    label: 'No dose needed',
    detail: 'The reading is close enough',
  });
});

it('gives the two acid doses of a plan different titles', () => {
  const { doses } = buildTest({ values: { alkalinity: 15, ph: 8 } });

  expect(doses.map(formatDoseTitle)).toEqual(['Muriatic acid', 'Muriatic acid for pH']);
});
