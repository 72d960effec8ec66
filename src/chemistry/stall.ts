/** Detects a chain of re-tests that is making no progress. */
import { MIN_PH_FOR_ACID } from './gates';
import type { Readings } from './readings';

export const STALL_CAUSES = [
  'unintended_aeration',
  'weak_aeration',
  'alkalinity_undershoot',
  'alkalinity_overshoot',
] as const;
export type StallCause = (typeof STALL_CAUSES)[number];

/** What was done between two consecutive tests of a chain. */
export interface TreatmentCycle {
  before: Readings;
  after: Readings;
  isAerationOn: boolean;
  isAcidApplied: boolean;
  /** The signed change that the applied alkalinity doses should have made. */
  expectedTaChangePpm: number;
}

const STALLED_CYCLE_COUNT = 2;
const STALLED_HIGH_PH = 7.8;
const MIN_EXPECTED_TA_CHANGE_PPM = 20;
const TA_RESPONSE_RATIO = { min: 0.5, max: 2 };

function diagnosePh(cycles: TreatmentCycle[]): StallCause | null {
  const recentCycles = cycles.slice(-STALLED_CYCLE_COUNT);
  const [firstCycle, lastCycle] = recentCycles;
  if (!firstCycle || !lastCycle) return null;
  const startPh = firstCycle.before.ph;
  const endPh = lastCycle.after.ph;

  const isAcidOnly = recentCycles.every((cycle) => cycle.isAcidApplied && !cycle.isAerationOn);
  if (isAcidOnly && endPh >= startPh && endPh >= STALLED_HIGH_PH) return 'unintended_aeration';

  // Acid offsets aeration by design, so a level pH is a fault only where it leaves no room for acid.
  const isAerated = recentCycles.every((cycle) => cycle.isAerationOn);
  if (isAerated && endPh <= startPh && endPh <= MIN_PH_FOR_ACID) return 'weak_aeration';
  return null;
}

/** Compares the shortest run of recent cycles whose expected change the kit can resolve. */
function diagnoseAlkalinity(cycles: TreatmentCycle[]): StallCause | null {
  let expectedChangePpm = 0;
  let measuredChangePpm = 0;

  for (const cycle of [...cycles].reverse()) {
    if (cycle.expectedTaChangePpm === 0 && expectedChangePpm === 0) return null;
    expectedChangePpm += cycle.expectedTaChangePpm;
    measuredChangePpm += cycle.after.taPpm - cycle.before.taPpm;
    if (Math.round(Math.abs(expectedChangePpm)) < MIN_EXPECTED_TA_CHANGE_PPM) continue;

    const responseRatio = measuredChangePpm / expectedChangePpm;
    if (responseRatio < TA_RESPONSE_RATIO.min) return 'alkalinity_undershoot';
    return responseRatio > TA_RESPONSE_RATIO.max ? 'alkalinity_overshoot' : null;
  }
  return null;
}

/** Returns the likely cause when `cycles`, oldest first, show no progress. */
export function diagnoseStall(cycles: TreatmentCycle[]): StallCause | null {
  return diagnoseAlkalinity(cycles) ?? diagnosePh(cycles);
}
