import type { Settings } from './settings';
import { GRAMS_PER_OUNCE, GRAMS_PER_POUND, LITERS_PER_GALLON, ML_PER_FL_OZ } from './units';

/** Increment on any change to a rate. Each history record stores the version it was planned with. */
export const RATE_TABLE_VERSION = 1;

export const CHEMICALS = [
  'liquid_chlorine',
  'dichlor',
  'cal_hypo',
  'granular_bromine',
  'sodium_bromide',
  'baking_soda',
  'soda_ash',
  'muriatic_acid',
  'dry_acid',
  'calcium_increaser',
] as const;
export type Chemical = (typeof CHEMICALS)[number];

interface Rate {
  /** The amount per 10,000 gal, in the base unit: mL for a liquid, otherwise grams. */
  amountBase: number;
  /** The magnitude of the change that `amountBase` makes: pH units for soda ash, otherwise ppm. */
  change: number;
  /** Null for a liquid. */
  gramsPerTsp: number | null;
  /** Returns the multiple of `amountBase` that the configured product strength needs. */
  getStrengthFactor?: (settings: Settings) => number;
}

const REFERENCE_VOLUME_GAL = 10_000;

export const RATE_TABLE: Record<Chemical, Rate> = {
  liquid_chlorine: {
    amountBase: 10.7 * ML_PER_FL_OZ,
    change: 1,
    gramsPerTsp: null,
    getStrengthFactor: ({ chlorineStrength }) => 12.5 / chlorineStrength,
  },
  dichlor: { amountBase: 2.41 * GRAMS_PER_OUNCE, change: 1, gramsPerTsp: 5 },
  cal_hypo: { amountBase: 2 * GRAMS_PER_OUNCE, change: 1, gramsPerTsp: 5 },
  granular_bromine: { amountBase: 2 * GRAMS_PER_OUNCE, change: 1, gramsPerTsp: 5 },
  sodium_bromide: { amountBase: 10 * LITERS_PER_GALLON, change: 1, gramsPerTsp: 5 },
  baking_soda: { amountBase: 1.4 * GRAMS_PER_POUND, change: 10, gramsPerTsp: 5 },
  soda_ash: { amountBase: 6 * GRAMS_PER_OUNCE, change: 0.2, gramsPerTsp: 5 },
  muriatic_acid: {
    amountBase: 26 * ML_PER_FL_OZ,
    change: 10,
    gramsPerTsp: null,
    getStrengthFactor: ({ acidStrength }) => (acidStrength === 14.5 ? 2 : 1),
  },
  dry_acid: { amountBase: 2.1 * GRAMS_PER_POUND, change: 10, gramsPerTsp: 7.1 },
  calcium_increaser: {
    amountBase: 1.25 * GRAMS_PER_POUND,
    change: 10,
    gramsPerTsp: 5,
    getStrengthFactor: ({ calciumStrength }) => (calciumStrength === 94 ? 0.98 / 1.25 : 1),
  },
};

/** Returns the mL or grams of `chemical` that move its reading by the magnitude `change`. */
export function calculateAmountBase(
  chemical: Chemical,
  change: number,
  settings: Settings,
): number {
  const rate = RATE_TABLE[chemical];
  const strengthFactor = rate.getStrengthFactor?.(settings) ?? 1;
  const volumeFactor = settings.volume / REFERENCE_VOLUME_GAL;
  return rate.amountBase * strengthFactor * volumeFactor * (change / rate.change);
}

/** The inverse of `calculateAmountBase`. */
export function calculateChange(
  chemical: Chemical,
  amountBase: number,
  settings: Settings,
): number {
  return amountBase / calculateAmountBase(chemical, 1, settings);
}

export function isAcid(chemical: Chemical): boolean {
  return chemical === 'muriatic_acid' || chemical === 'dry_acid';
}

export function isLiquid(chemical: Chemical): boolean {
  return RATE_TABLE[chemical].gramsPerTsp === null;
}
