/** Plans for quick checks, soaks and water changes. */
import { adviseOnSanitizer, type Advice } from './advice';
import { convertToDisplayUnits } from './displayUnits';
import { isDosePending, STAGED_FRACTION, stageDose, type PlannedDose } from './dose';
import { findSanitizerGate, MIN_PH_FOR_SANITIZER } from './gates';
import { clampToRange, isInRange } from './numbers';
import type { DosePlan } from './planDoses';
import { calculateAmountBase } from './rateTable';
import { BROMINE_PER_CHLORINE, type SanitizerReadings } from './readings';
import { getSanitizerProduct, planSanitizerDose } from './sanitizerDose';
import type { Settings } from './settings';
import { TARGETS } from './targets';

/** One person-hour consumes about 7 ppm of chlorine in 350 gal. */
const CHLORINE_PPM_GAL_PER_PERSON_HOUR = 7 * 350;
const MAX_STAGED_SOAK_CHLORINE_PPM = 10;
const BROMIDE_RESERVE_PPM = 30;

const FULL_TEST_ADVICE: Advice = { kind: 'ph_needs_full_test' };

export interface BatherLoad {
  batherCount: number;
  durationMinutes: number;
}

/** Doses sanitizer only. A pH correction needs an alkalinity reading, hence a full test. */
export function planQuickCheck(readings: SanitizerReadings, settings: Settings): DosePlan {
  const targets = TARGETS[settings.sanitizer];
  const dose = planSanitizerDose(readings, settings);
  return {
    doses: dose ? [dose] : [],
    isAerationOn: readings.ph < MIN_PH_FOR_SANITIZER,
    isAerationRequired: false,
    advice: [
      isInRange(readings.ph, targets.ph) ? null : FULL_TEST_ADVICE,
      adviseOnSanitizer(readings, targets),
    ].filter((advice) => advice !== null),
  };
}

function convertFromChlorinePpm(chlorinePpm: number, { sanitizer }: Settings): number {
  return sanitizer === 'bromine' ? chlorinePpm * BROMINE_PER_CHLORINE : chlorinePpm;
}

/** Returns the ppm of the configured sanitizer that `load` consumes. */
export function calculateBatherDemand(load: BatherLoad, settings: Settings): number {
  const personHours = (load.batherCount * load.durationMinutes) / 60;
  const chlorinePpm = (personHours * CHLORINE_PPM_GAL_PER_PERSON_HOUR) / settings.volume;
  return convertFromChlorinePpm(chlorinePpm, settings);
}

function appendSecondHalf(dose: PlannedDose): PlannedDose[] {
  return isDosePending(dose) ? [dose, { ...dose, isSecondHalf: true }] : [dose];
}

/** Returns the second half `dose` with an amount that keeps both halves within the full amount. */
export function stageSecondHalf<Half extends PlannedDose>(
  dose: Half,
  firstAmountBase: number,
): Half {
  const { chemical, fullAmountBase, limit } = dose;
  const stagedAmountBase = clampToRange(fullAmountBase - firstAmountBase, {
    min: 0,
    max: fullAmountBase * STAGED_FRACTION,
  });
  if (stagedAmountBase === dose.stagedAmountBase) return dose;

  const maxAmountBase = limit ? stagedAmountBase : Infinity;
  const displayUnits = convertToDisplayUnits(chemical, stagedAmountBase, maxAmountBase);
  return { ...dose, stagedAmountBase, displayUnits };
}

/** Replaces the sanitizer that `load` consumed, behind the pH gate at `lastPh`. */
export function planSoak(load: BatherLoad, lastPh: number, settings: Settings): DosePlan {
  const product = getSanitizerProduct(settings);
  const maxFullPpm =
    convertFromChlorinePpm(MAX_STAGED_SOAK_CHLORINE_PPM, settings) / STAGED_FRACTION;
  const maxFullAmountBase = calculateAmountBase(product.chemical, maxFullPpm, settings);
  const gate = findSanitizerGate(lastPh);
  const dose = stageDose(
    {
      ...product,
      change: calculateBatherDemand(load, settings),
      gate,
      limit: { kind: 'sanitizer_cap', maxFullAmountBase },
    },
    settings,
  );
  return {
    doses: appendSecondHalf(dose),
    isAerationOn: lastPh < MIN_PH_FOR_SANITIZER,
    isAerationRequired: false,
    advice: gate ? [FULL_TEST_ADVICE] : [],
  };
}

/** Restores the bromide reserve in the share of the water that was replaced; 1 is a fresh fill. */
export function planWaterChange(replacedFraction: number, settings: Settings): DosePlan {
  const change = BROMIDE_RESERVE_PPM * replacedFraction;
  const dose = stageDose({ chemical: 'sodium_bromide', parameter: 'NaBr', change }, settings);
  return {
    doses: settings.sanitizer === 'bromine' ? appendSecondHalf(dose) : [],
    isAerationOn: false,
    isAerationRequired: false,
    advice: [],
  };
}
