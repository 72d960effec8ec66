import { floorToStep, roundToStep } from './numbers';
import { RATE_TABLE, type Chemical } from './rateTable';
import { ML_PER_FL_OZ, TSP_PER_CUP, TSP_PER_TBSP } from './units';

export interface LiquidUnits {
  floz: number;
  mL: number;
}

export interface GranularUnits {
  tsp: number;
  tbsp: number;
  cup: number;
  grams: number;
}

export type DisplayUnits = LiquidUnits | GranularUnits;

export function isLiquidUnits(units: DisplayUnits): units is LiquidUnits {
  return 'mL' in units;
}

/** Rounds `amountBase` to the nearest step of each unit, but in no unit above `maxAmountBase`. */
export function convertToDisplayUnits(
  chemical: Chemical,
  amountBase: number,
  maxAmountBase: number = Infinity,
): DisplayUnits {
  const roundInUnit = (basePerUnit: number, step: number): number =>
    Math.min(
      roundToStep(amountBase / basePerUnit, step),
      floorToStep(maxAmountBase / basePerUnit, step),
    );

  const { gramsPerTsp } = RATE_TABLE[chemical];
  if (gramsPerTsp === null) return { floz: roundInUnit(ML_PER_FL_OZ, 0.1), mL: roundInUnit(1, 1) };
  return {
    tsp: roundInUnit(gramsPerTsp, 0.25),
    tbsp: roundInUnit(gramsPerTsp * TSP_PER_TBSP, 0.1),
    cup: roundInUnit(gramsPerTsp * TSP_PER_CUP, 0.01),
    grams: roundInUnit(1, amountBase < 10 ? 0.1 : 1),
  };
}

/** Returns whether any unit shows an amount above zero. */
export function isMeasurable(units: DisplayUnits): boolean {
  return (isLiquidUnits(units) ? units.mL : units.grams) > 0;
}

export interface KitchenMeasure {
  cups: number;
  tablespoons: number;
  teaspoons: number;
}

/** Splits `totalTsp` exactly into quarter cups, whole tablespoons and the remaining teaspoons. */
export function splitIntoKitchenMeasure(totalTsp: number): KitchenMeasure {
  const cups = floorToStep(totalTsp / TSP_PER_CUP, 0.25);
  const remainingTsp = totalTsp - cups * TSP_PER_CUP;
  return {
    cups,
    tablespoons: Math.floor(remainingTsp / TSP_PER_TBSP),
    teaspoons: remainingTsp % TSP_PER_TBSP,
  };
}
