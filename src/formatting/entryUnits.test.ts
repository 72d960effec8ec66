import { convertToDisplayUnits } from '../chemistry/displayUnits';
import { getDefaultAmountBase, getDisplayedAmountBase } from './entryUnits';

it.each([
  ['liquid_chlorine', 'gal', 29.57],
  ['baking_soda', 'gal', 15],
  ['liquid_chlorine', 'L', 10],
  ['baking_soda', 'L', 10],
] as const)('defaults %s, in %s, to %d mL or g', (chemical, volumeUnit, expectedAmountBase) => {
  expect(getDefaultAmountBase(chemical, volumeUnit)).toBeCloseTo(expectedAmountBase);
});

it.each([
  ['gal', 26.61],
  ['L', 25],
] as const)('rounds 25.4 mL, as displayed in %s, to %d mL', (volumeUnit, expectedAmountMl) => {
  const units = convertToDisplayUnits('liquid_chlorine', 25.4);

  expect(getDisplayedAmountBase('liquid_chlorine', units, volumeUnit)).toBeCloseTo(
    expectedAmountMl,
  );
});
