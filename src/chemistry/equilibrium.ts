/**
 * Closed-system acid-base model. Total alkalinity is carbonate + cyanurate + borate + [OH⁻] − [H⁺].
 * Concentrations are in mol/L. docs/chemistry.md gives the sources and the measured error.
 */
import { interpolateLinearly } from './numbers';
import { DEFAULT_CH_PPM, type Readings } from './readings';
import { convertFromFahrenheit } from './units';

const ALKALINITY_PPM_PER_EQUIVALENT = 50_043;
const CALCIUM_PPM_PER_MOLE = 100_087;
const CYA_PPM_PER_MOLE = 129_070;
const BORON_PPM_PER_MOLE = 10_811;

const IONIC_STRENGTH = 0.018;
const DAVIES_A = 0.52;
const MONOVALENT_ACTIVITY =
  10 **
  (-DAVIES_A *
    (Math.sqrt(IONIC_STRENGTH) / (1 + Math.sqrt(IONIC_STRENGTH)) - 0.3 * IONIC_STRENGTH));
const DIVALENT_ACTIVITY = MONOVALENT_ACTIVITY ** 4;

/** Coefficients of log K = a + b·T + c/T + d·log T + e/T², with T in kelvin. */
type LogKCoefficients = readonly [a: number, b: number, c: number, d: number, e: number];

const CARBONIC_ACID: LogKCoefficients = [-356.3094, -0.06091964, 21834.37, 126.8339, -1684915];
const BICARBONATE: LogKCoefficients = [-107.8871, -0.03252849, 5151.79, 38.92561, -563713.9];
const CALCITE_ION_PAIR: LogKCoefficients = [-1228.732, -0.299444, 35512.75, 485.818, 0];
const CYANURIC_ACID: LogKCoefficients = [-1.12, 0, -1743, 0, 0];
const WATER: LogKCoefficients = [6.0875, -0.01706, -4470.99, 0, 0];

const PH_SEARCH_RANGE = { min: 3, max: 11 };
const PH_TOLERANCE = 1e-4;

function calculateConstant([a, b, c, d, e]: LogKCoefficients, tempF: number): number {
  const tempK = convertFromFahrenheit(tempF, 'C') + 273.15;
  return 10 ** (a + b * tempK + c / tempK + d * Math.log10(tempK) + e / tempK ** 2);
}

/** Returns the dissociated share of a monoprotic acid. */
function calculateAnionFraction(acidConstant: number, hydrogenActivity: number): number {
  return acidConstant / (acidConstant + hydrogenActivity * MONOVALENT_ACTIVITY);
}

interface Solution {
  totalCarbon: number;
  /** Returns the total alkalinity, in ppm, that the solution has at `ph` and `totalCarbon`. */
  calculateTaPpm(ph: number, totalCarbon: number): number;
}

/** Returns null when the non-carbonate buffers alone account for all of `readings.taPpm`. */
function createSolution(readings: Readings): Solution | null {
  const { tempF } = readings;
  const carbonicAcidK = calculateConstant(CARBONIC_ACID, tempF);
  const bicarbonateK = calculateConstant(BICARBONATE, tempF);
  const ionPairK = calculateConstant(CALCITE_ION_PAIR, tempF);
  const cyanuricAcidK = calculateConstant(CYANURIC_ACID, tempF);
  const waterK = calculateConstant(WATER, tempF);
  const boricAcidK = 10 ** -interpolateLinearly(tempF, [77, 9.24], [102, 9.135]);

  const calcium = (readings.chPpm ?? DEFAULT_CH_PPM) / CALCIUM_PPM_PER_MOLE;
  const cyanuricAcid = (readings.cyaPpm ?? 0) / CYA_PPM_PER_MOLE;
  const boron = (readings.boratePpm ?? 0) / BORON_PPM_PER_MOLE;
  const ionPairRatio = ionPairK * calcium * DIVALENT_ACTIVITY ** 2;

  function calculateTaPpm(ph: number, totalCarbon: number): number {
    const hydrogenActivity = 10 ** -ph;
    // Both ratios are relative to bicarbonate; carbonate includes the CaCO3 ion pair.
    const co2Ratio = (hydrogenActivity * MONOVALENT_ACTIVITY) / carbonicAcidK;
    const carbonateRatio =
      ((bicarbonateK * MONOVALENT_ACTIVITY) / (hydrogenActivity * DIVALENT_ACTIVITY)) *
      (1 + ionPairRatio);
    const equivalents =
      (totalCarbon * (1 + 2 * carbonateRatio)) / (co2Ratio + 1 + carbonateRatio) +
      cyanuricAcid * calculateAnionFraction(cyanuricAcidK, hydrogenActivity) +
      boron * calculateAnionFraction(boricAcidK, hydrogenActivity) +
      (waterK / hydrogenActivity - hydrogenActivity) / MONOVALENT_ACTIVITY;
    return equivalents * ALKALINITY_PPM_PER_EQUIVALENT;
  }

  // Alkalinity is linear in total carbon at a fixed pH.
  const nonCarbonateTaPpm = calculateTaPpm(readings.ph, 0);
  const taPpmPerMoleCarbon = calculateTaPpm(readings.ph, 1) - nonCarbonateTaPpm;
  const totalCarbon = (readings.taPpm - nonCarbonateTaPpm) / taPpmPerMoleCarbon;
  return readings.taPpm > 0 && totalCarbon > 0 ? { totalCarbon, calculateTaPpm } : null;
}

/** Returns whether the readings imply dissolved carbon, without which no pH is predicted. */
export function hasDissolvedCarbon(readings: Readings): boolean {
  return createSolution(readings) !== null;
}

/** Returns the alkalinity, in ppm as CaCO3, that acid must remove to reach `targetPh`; at least 0. */
export function calculateAcidDemand(readings: Readings, targetPh: number): number {
  const solution = createSolution(readings);
  if (solution === null || targetPh >= readings.ph) return 0;
  return readings.taPpm - solution.calculateTaPpm(targetPh, solution.totalCarbon);
}

function predictPh(readings: Readings, taChangePpm: number, addedCarbon: number): number | null {
  const solution = createSolution(readings);
  if (solution === null) return null;

  // Bisection: alkalinity rises monotonically with pH.
  let { min, max } = PH_SEARCH_RANGE;
  while (max - min > PH_TOLERANCE) {
    const ph = (min + max) / 2;
    const taPpm = solution.calculateTaPpm(ph, solution.totalCarbon + addedCarbon);
    if (taPpm < readings.taPpm + taChangePpm) min = ph;
    else max = ph;
  }
  return max;
}

export function predictPhAfterAcid(readings: Readings, acidPpm: number): number | null {
  return predictPh(readings, -acidPpm, 0);
}

const SODA_ASH_GRAMS_PER_MOLE = 105.99;

/** One mole of soda ash adds one mole of carbon and two equivalents of alkalinity. */
export function predictPhAfterSodaAsh(readings: Readings, gramsPerLiter: number): number | null {
  const molarity = gramsPerLiter / SODA_ASH_GRAMS_PER_MOLE;
  return predictPh(readings, 2 * molarity * ALKALINITY_PPM_PER_EQUIVALENT, molarity);
}
