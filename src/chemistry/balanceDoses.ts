/** One planner for each balance parameter. Each returns null when its reading is on target. */
import { stageAcidDose } from './acidDose';
import { stageDose, stageIncrease, type PlannedDose } from './dose';
import { calculateAcidDemand, predictPhAfterAcid, predictPhAfterSodaAsh } from './equilibrium';
import { findAcidGate, findAlkalinityFirstGate, isAlkalinityCriticallyLow } from './gates';
import { getMidpoint } from './numbers';
import { calculateChange } from './rateTable';
import { calculateCorrectedTa, type Readings } from './readings';
import type { Settings } from './settings';
import { TARGETS } from './targets';
import { LITERS_PER_GALLON } from './units';

/** The corrected alkalinity that a baking soda dose aims for, at the least. */
const MIN_CORRECTED_TA_TARGET_PPM = 50;

export function planAlkalinityDose(readings: Readings, settings: Settings): PlannedDose | null {
  const target = TARGETS[settings.sanitizer].alkalinity;
  if (readings.taPpm > target.max) return planAlkalinityDecrease(readings, settings);
  if (readings.taPpm < target.min || isAlkalinityCriticallyLow(readings)) {
    return planAlkalinityIncrease(readings, settings);
  }
  return null;
}

function planAlkalinityIncrease(readings: Readings, settings: Settings): PlannedDose {
  const target = TARGETS[settings.sanitizer].alkalinity;
  const cyanurateTaPpm = readings.taPpm - calculateCorrectedTa(readings);
  const targetValue = Math.min(
    target.max,
    Math.max(getMidpoint(target), MIN_CORRECTED_TA_TARGET_PPM + cyanurateTaPpm),
  );
  const dose = stageIncrease(
    { chemical: 'baking_soda', parameter: 'TA', currentValue: readings.taPpm, targetValue },
    settings,
  );
  return { ...dose, isRequired: isAlkalinityCriticallyLow(readings) };
}

function planAlkalinityDecrease(readings: Readings, settings: Settings): PlannedDose {
  const currentValue = readings.taPpm;
  const targetValue = getMidpoint(TARGETS[settings.sanitizer].alkalinity);
  const change = currentValue - targetValue;
  const gate = findAcidGate(readings);
  const dose = stageAcidDose(
    { parameter: 'TA', change, gate, currentValue, targetValue },
    readings,
    settings,
  );
  const stagedPpm = calculateChange(dose.chemical, dose.stagedAmountBase, settings);
  return { ...dose, expectedValue: currentValue - stagedPpm };
}

export function planPhDose(readings: Readings, settings: Settings): PlannedDose | null {
  const target = TARGETS[settings.sanitizer].ph;
  if (readings.ph < target.min) return planPhIncrease(readings, settings);
  if (readings.ph > target.max) return planPhDecrease(readings, settings);
  return null;
}

function planPhIncrease(readings: Readings, settings: Settings): PlannedDose {
  const targets = TARGETS[settings.sanitizer];
  const targetValue = getMidpoint(targets.ph);
  const dose = stageDose(
    {
      chemical: 'soda_ash',
      parameter: 'pH',
      change: targetValue - readings.ph,
      gate: findAlkalinityFirstGate(readings, targets),
      currentValue: readings.ph,
      targetValue,
    },
    settings,
  );
  const gramsPerLiter = dose.stagedAmountBase / (settings.volume * LITERS_PER_GALLON);
  return { ...dose, expectedValue: predictPhAfterSodaAsh(readings, gramsPerLiter) };
}

function planPhDecrease(readings: Readings, settings: Settings): PlannedDose {
  const targets = TARGETS[settings.sanitizer];
  const targetValue = getMidpoint(targets.ph);
  const change = calculateAcidDemand(readings, targetValue);
  const gate = findAcidGate(readings) ?? findAlkalinityFirstGate(readings, targets);
  const dose = stageAcidDose(
    { parameter: 'pH', change, gate, currentValue: readings.ph, targetValue },
    readings,
    settings,
  );
  const stagedPpm = calculateChange(dose.chemical, dose.stagedAmountBase, settings);
  return { ...dose, expectedValue: predictPhAfterAcid(readings, stagedPpm) };
}

export function planCalciumDose({ chPpm }: Readings, settings: Settings): PlannedDose | null {
  const target = TARGETS[settings.sanitizer].calcium;
  if (chPpm === null || chPpm >= target.min) return null;

  return stageIncrease(
    {
      chemical: 'calcium_increaser',
      parameter: 'CH',
      currentValue: chPpm,
      targetValue: getMidpoint(target),
    },
    settings,
  );
}
