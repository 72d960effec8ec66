import { buildSettings } from '../../test/builders';
import { calculateAmountBase, calculateChange, CHEMICALS, isAcid } from './rateTable';

it.each([
  [316.4, 'liquid_chlorine', 1, {}],
  [395.5, 'liquid_chlorine', 1, { chlorineStrength: 10 }],
  [479.4, 'liquid_chlorine', 1, { chlorineStrength: 8.25 }],
  [527.3, 'liquid_chlorine', 1, { chlorineStrength: 7.5 }],
  [659.2, 'liquid_chlorine', 1, { chlorineStrength: 6 }],
  [68.3, 'dichlor', 1, {}],
  [56.7, 'cal_hypo', 1, {}],
  [56.7, 'granular_bromine', 1, {}],
  [1135.5, 'sodium_bromide', 30, {}],
  [635, 'baking_soda', 10, {}],
  [170.1, 'soda_ash', 0.2, {}],
  [768.8, 'muriatic_acid', 10, {}],
  [1537.6, 'muriatic_acid', 10, { acidStrength: 14.5 }],
  [952.5, 'dry_acid', 10, {}],
  [567, 'calcium_increaser', 10, {}],
  [444.5, 'calcium_increaser', 10, { calciumStrength: 94 }],
])(
  'gives %s mL or g of %s for a change of %s in 10,000 gal with %j',
  (expectedAmountBase, chemical, change, overrides) => {
    const settings = buildSettings({ volume: 10_000, ...overrides });

    expect(calculateAmountBase(chemical, change, settings)).toBeCloseTo(expectedAmountBase, 1);
  },
);

it('scales linearly with volume and change', () => {
  expect(calculateAmountBase('baking_soda', 25, buildSettings({ volume: 400 }))).toBeCloseTo(63.5);
});

it('converts an amount back into its change', () => {
  expect(calculateChange('baking_soda', 63.5, buildSettings({ volume: 400 }))).toBeCloseTo(25);
});

it('identifies the two acids', () => {
  expect(CHEMICALS.filter(isAcid)).toEqual(['muriatic_acid', 'dry_acid']);
});
