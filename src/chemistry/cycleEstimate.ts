import { planAlkalinityDose } from './balanceDoses';
import { roundToStep } from './numbers';
import { TITRATION_PPM_PER_DROP, type Readings } from './readings';
import type { Settings } from './settings';

export const MIN_REPORTED_CYCLE_COUNT = 4;
export const MAX_ESTIMATED_CYCLE_COUNT = 30;
/** The pH that one cycle of aeration restores, fitted to the closed-loop benchmark's median spa. */
const PH_AFTER_AERATION = 7.6;

/** Returns the number of cycles until alkalinity reads on target, at most 30. */
export function estimateAlkalinityCycleCount(readings: Readings, settings: Settings): number {
  let { taPpm, ph } = readings;
  let cycleCount = 0;

  while (cycleCount < MAX_ESTIMATED_CYCLE_COUNT) {
    const measuredTaPpm = roundToStep(taPpm, TITRATION_PPM_PER_DROP);
    const dose = planAlkalinityDose({ ...readings, taPpm: measuredTaPpm, ph }, settings);
    if (dose === null || dose.expectedValue === null) break;

    taPpm += dose.expectedValue - measuredTaPpm;
    ph = PH_AFTER_AERATION;
    cycleCount += 1;
  }
  return cycleCount;
}
