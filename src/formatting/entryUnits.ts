/** The unit in which the owner enters an amount of each chemical. */
import { isLiquidUnits, type DisplayUnits } from '../chemistry/displayUnits';
import { RATE_TABLE, type Chemical } from '../chemistry/rateTable';
import type { VolumeUnit } from '../chemistry/settings';
import { ML_PER_FL_OZ } from '../chemistry/units';
import { formatFixed, formatNumber, formatQuarters } from './numbers';

interface EntryUnit {
  name: string;
  basePerUnit: number;
  increment: number;
  holdIncrement: number;
  formatValue: (value: number) => string;
}

export function getEntryUnit(chemical: Chemical, volumeUnit: VolumeUnit): EntryUnit {
  const { gramsPerTsp } = RATE_TABLE[chemical];
  if (volumeUnit === 'L') {
    const name = gramsPerTsp === null ? 'mL' : 'grams';
    return { name, basePerUnit: 1, increment: 1, holdIncrement: 10, formatValue: formatNumber };
  }
  return gramsPerTsp === null
    ? {
        name: 'fl oz',
        basePerUnit: ML_PER_FL_OZ,
        increment: 0.1,
        holdIncrement: 1,
        formatValue: (value) => formatFixed(value, 1),
      }
    : {
        name: 'tsp',
        basePerUnit: gramsPerTsp,
        increment: 0.25,
        holdIncrement: 3,
        formatValue: formatQuarters,
      };
}

/** Returns a round starting amount: 1 fl oz, 1 tbsp, 10 mL or 10 g. */
export function getDefaultAmountBase(chemical: Chemical, volumeUnit: VolumeUnit): number {
  const { holdIncrement, basePerUnit } = getEntryUnit(chemical, volumeUnit);
  return holdIncrement * basePerUnit;
}

/** Returns the mL or grams that `units` shows in the unit of entry, with its rounding. */
export function getDisplayedAmountBase(
  chemical: Chemical,
  units: DisplayUnits,
  volumeUnit: VolumeUnit,
): number {
  if (volumeUnit === 'L') return isLiquidUnits(units) ? units.mL : units.grams;
  return (
    (isLiquidUnits(units) ? units.floz : units.tsp) * getEntryUnit(chemical, volumeUnit).basePerUnit
  );
}
