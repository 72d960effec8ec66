import { convertToDisplayUnits } from '../chemistry/displayUnits';
import { formatAmount, formatPrimaryAmount, formatSecondaryAmount } from './amounts';

it.each([
  [25.3, 'liquid_chlorine', 'gal', '0.9 fl oz · 25 mL'],
  [25.3, 'liquid_chlorine', 'L', '25 mL · 0.9 fl oz'],
  [1.2, 'muriatic_acid', 'gal', '<0.1 fl oz · 1 mL'],
  [0.4, 'muriatic_acid', 'gal', 'No dose needed'],
  [31.25, 'baking_soda', 'gal', '2 tbsp + ¼ tsp'],
  [60, 'baking_soda', 'gal', '¼ cup'],
  [380, 'baking_soda', 'gal', '1½ cups + 1 tbsp + 1 tsp'],
  [380, 'baking_soda', 'L', '380 g'],
  [14.2, 'dry_acid', 'gal', '2 tsp'],
  [0.5, 'cal_hypo', 'gal', 'No dose needed'],
])(
  'formats the primary amount for %d mL or g of %s, in %s, as "%s"',
  (amountBase, chemical, volumeUnit, expectedText) => {
    expect(formatPrimaryAmount(convertToDisplayUnits(chemical, amountBase), volumeUnit)).toBe(
      expectedText,
    );
  },
);

it.each([
  [30, 'gal', '6 tsp · 2 tbsp · 0.13 cup · 30 g'],
  [30, 'L', '6 tsp · 2 tbsp · 0.13 cup'],
  [0.7, 'gal', '¼ tsp · <0.1 tbsp · <0.01 cup · 0.7 g'],
  [0.5, 'gal', 'Too little for a spoon.\nWith a scale, weigh 0.5 g.'],
])('formats the secondary amount for %d g, in %s, as "%s"', (grams, volumeUnit, expectedText) => {
  expect(formatSecondaryAmount(convertToDisplayUnits('cal_hypo', grams), volumeUnit)).toBe(
    expectedText,
  );
});

it.each([
  ['muriatic_acid', 1.2, '1 mL'],
  ['cal_hypo', 0.5, '0.5 g'],
])(
  'falls back to metric for an amount of %s that rounds to 0',
  (chemical, amountBase, expectedText) => {
    expect(formatAmount(convertToDisplayUnits(chemical, amountBase), 'gal')).toBe(expectedText);
  },
);
