/** Detects a chain of re-tests that is making no progress. */
import { MIN_PH_FOR_ACID } from './gates';
import { isInRange } from './numbers';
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

const STALLED_HIGH_PH = 7.8;
const MIN_EXPECTED_TA_CHANGE_PPM = 20;
const TA_RESPONSE_RATIO = { min: 0.5, max: 2 };
/** One drop of titration error, plus the rounding of the doses, explains a smaller discrepancy. */
const MIN_TA_DISCREPANCY_PPM = 15;

type CyclePair = [first: TreatmentCycle, second: TreatmentCycle];

function isAcidIneffective(pair: CyclePair): boolean {
  const [{ before }, { after }] = pair;
  const isUnaeratedAcid = pair.every((cycle) => cycle.isAcidApplied && !cycle.isAerationOn);
  return isUnaeratedAcid && after.ph >= before.ph && after.ph >= STALLED_HIGH_PH;
}

/** Acid offsets aeration by design, so a constant pH is a fault only at `MIN_PH_FOR_ACID` or less. */
function isAerationIneffective(pair: CyclePair): boolean {
  const [{ before }, { after }] = pair;
  const isAerated = pair.every((cycle) => cycle.isAerationOn);
  return isAerated && after.ph <= before.ph && after.ph <= MIN_PH_FOR_ACID;
}

/** A fault of the jets holds for the rest of the chain: without its remedy, the stall recurs. */
function diagnoseJets(cycles: TreatmentCycle[], isAerationOn: boolean): StallCause | null {
  const pairs = cycles.flatMap((first, index): CyclePair[] => {
    const second = cycles[index + 1];
    return second ? [[first, second]] : [];
  });
  if (isAerationOn) return pairs.some(isAerationIneffective) ? 'weak_aeration' : null;
  return pairs.some(isAcidIneffective) ? 'unintended_aeration' : null;
}

/**
 * Compares the shortest run of recent cycles that the kit can resolve. The run ends where the
 * direction reverses, or where alkalinity moved without an alkalinity dose, as after soda ash.
 */
function diagnoseAlkalinity(cycles: TreatmentCycle[]): StallCause | null {
  let expectedChangePpm = 0;
  let measuredChangePpm = 0;

  for (const { before, after, expectedTaChangePpm } of [...cycles].reverse()) {
    const isReversed = expectedTaChangePpm * expectedChangePpm < 0;
    const isPauseInRun = expectedChangePpm !== 0 && after.taPpm === before.taPpm;
    if (isReversed || (expectedTaChangePpm === 0 && !isPauseInRun)) return null;

    expectedChangePpm += expectedTaChangePpm;
    measuredChangePpm += after.taPpm - before.taPpm;
    if (Math.round(Math.abs(expectedChangePpm)) < MIN_EXPECTED_TA_CHANGE_PPM) continue;

    const responseRatio = measuredChangePpm / expectedChangePpm;
    if (isInRange(responseRatio, TA_RESPONSE_RATIO)) return null;
    if (Math.abs(measuredChangePpm - expectedChangePpm) < MIN_TA_DISCREPANCY_PPM) continue;
    return responseRatio < 1 ? 'alkalinity_undershoot' : 'alkalinity_overshoot';
  }
  return null;
}

/**
 * Returns the likely cause when `cycles`, oldest first, show no progress. `isAerationOn` is the
 * setting of the next cycle, which selects the fault of the jets that can affect it.
 */
export function diagnoseStall(cycles: TreatmentCycle[], isAerationOn: boolean): StallCause | null {
  const alkalinityCause = diagnoseAlkalinity(cycles);
  const jetsCause = diagnoseJets(cycles, isAerationOn);
  // Weak aeration permits only small acid doses. They round down, which explains an undershoot.
  if (jetsCause === 'weak_aeration' && alkalinityCause === 'alkalinity_undershoot') {
    return jetsCause;
  }
  return alkalinityCause ?? jetsCause;
}
