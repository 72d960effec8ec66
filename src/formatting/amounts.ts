import {
  isLiquidUnits,
  splitIntoKitchenMeasure,
  type DisplayUnits,
  type GranularUnits,
  type LiquidUnits,
} from '../chemistry/displayUnits';
import type { VolumeUnit } from '../chemistry/settings';
import { formatNumber, formatQuarters } from './numbers';
import { joinParts } from './text';

/** Formats a rounded quantity; zero becomes "less than one step", such as "<0.1". */
function formatAboveZero(value: number, digitCount: number): string {
  return value === 0
    ? `<${formatNumber(10 ** -digitCount, digitCount)}`
    : formatNumber(value, digitCount);
}

function formatFluidOunces({ floz }: LiquidUnits): string {
  return `${formatAboveZero(floz, 1)} fl oz`;
}

function formatTeaspoons(tsp: number): string {
  return tsp === 0 ? '<¼ tsp' : `${formatQuarters(tsp)} tsp`;
}

/** "25 mL" or "32 g" */
function formatMetricAmount(units: DisplayUnits): string {
  return isLiquidUnits(units)
    ? `${formatNumber(units.mL)} mL`
    : `${formatNumber(units.grams, 1)} g`;
}

/** "2 tbsp + ¼ tsp" */
function formatKitchenMeasure({ tsp }: GranularUnits): string {
  const { cups, tablespoons, teaspoons } = splitIntoKitchenMeasure(tsp);
  return [
    cups > 0 && `${formatQuarters(cups)} ${cups > 1 ? 'cups' : 'cup'}`,
    tablespoons > 0 && `${tablespoons} tbsp`,
    teaspoons > 0 && formatTeaspoons(teaspoons),
  ]
    .filter(Boolean)
    .join(' + ');
}

/** Returns whether the amount rounds to 0 mL or 0 tsp. */
function isRoundedToZero(units: DisplayUnits): boolean {
  return (isLiquidUnits(units) ? units.mL : units.tsp) === 0;
}

/** The amount in the owner's system alone: "2 tbsp + ¼ tsp", "0.9 fl oz", "32 g" or "25 mL". */
export function formatAmount(units: DisplayUnits, volumeUnit: VolumeUnit): string {
  if (volumeUnit === 'L') return formatMetricAmount(units);
  if (isLiquidUnits(units)) {
    return units.floz > 0 ? formatFluidOunces(units) : formatMetricAmount(units);
  }
  return units.tsp > 0 ? formatKitchenMeasure(units) : formatMetricAmount(units);
}

/** The amount in both systems, the owner's first: "12¾ tsp · 64 g" or "51 mL · 1.7 fl oz". */
export function formatDualAmount(units: DisplayUnits, volumeUnit: VolumeUnit): string {
  const customary = isLiquidUnits(units) ? formatFluidOunces(units) : formatTeaspoons(units.tsp);
  const metric = formatMetricAmount(units);
  return volumeUnit === 'L' ? joinParts(metric, customary) : joinParts(customary, metric);
}

/** The leading line of a dose card. */
export function formatPrimaryAmount(units: DisplayUnits, volumeUnit: VolumeUnit): string {
  if (isRoundedToZero(units)) return 'No dose needed';
  return isLiquidUnits(units)
    ? formatDualAmount(units, volumeUnit)
    : formatAmount(units, volumeUnit);
}

/** The line under `formatPrimaryAmount`, or null where that already holds every unit. */
export function formatSecondaryAmount(units: DisplayUnits, volumeUnit: VolumeUnit): string | null {
  if (isLiquidUnits(units)) return null;
  if (units.tsp === 0) {
    return `Too little for a spoon.\nWith a scale, weigh ${formatMetricAmount(units)}.`;
  }
  return joinParts(
    formatTeaspoons(units.tsp),
    `${formatAboveZero(units.tbsp, 1)} tbsp`,
    `${formatAboveZero(units.cup, 2)} cup`,
    volumeUnit === 'gal' && formatMetricAmount(units),
  );
}
