import { convertToDisplayUnits, isMeasurable, splitIntoKitchenMeasure } from './displayUnits';

describe('convertToDisplayUnits', () => {
  it('rounds a liquid to 0.1 fl oz and 1 mL', () => {
    expect(convertToDisplayUnits('liquid_chlorine', 25.3)).toEqual({ floz: 0.9, mL: 25 });
  });

  it('shows 240 g of baking soda as one cup', () => {
    expect(convertToDisplayUnits('baking_soda', 240)).toEqual({
      tsp: 48,
      tbsp: 16,
      cup: 1,
      grams: 240,
    });
  });

  it('uses 7.1 g per teaspoon for dry acid', () => {
    expect(convertToDisplayUnits('dry_acid', 71).tsp).toBe(10);
  });

  it('shows tenths of a gram for an amount that rounds to 0 tsp', () => {
    expect(convertToDisplayUnits('cal_hypo', 0.43)).toMatchObject({ tsp: 0, grams: 0.4 });
  });

  it('rounds down in each unit where the nearest step exceeds the maximum', () => {
    expect(convertToDisplayUnits('muriatic_acid', 25.6, 25.8)).toEqual({ floz: 0.8, mL: 25 });
  });
});

it.each([
  [true, { floz: 0, mL: 1 }],
  [false, { floz: 0, mL: 0 }],
  [true, { tsp: 0, tbsp: 0, cup: 0, grams: 0.1 }],
  [false, { tsp: 0, tbsp: 0, cup: 0, grams: 0 }],
])('isMeasurable returns %s for %j', (expected, units) => {
  expect(isMeasurable(units)).toBe(expected);
});

it.each([
  [0.25, { cups: 0, tablespoons: 0, teaspoons: 0.25 }],
  [6.25, { cups: 0, tablespoons: 2, teaspoons: 0.25 }],
  [12, { cups: 0.25, tablespoons: 0, teaspoons: 0 }],
  [64.5, { cups: 1.25, tablespoons: 1, teaspoons: 1.5 }],
])('splitIntoKitchenMeasure splits %s tsp into %j', (totalTsp, expectedMeasure) => {
  expect(splitIntoKitchenMeasure(totalTsp)).toEqual(expectedMeasure);
});
