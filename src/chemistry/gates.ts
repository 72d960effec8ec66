/** The safety gates. Each function lists its rules by precedence: blocked, then deferred. */
import type { Gate } from './dose';
import { hasDissolvedCarbon } from './equilibrium';
import { isInRange } from './numbers';
import { calculateCorrectedTa, type Readings } from './readings';
import type { Targets } from './targets';

export const MIN_PH_FOR_SANITIZER = 7.0;
export const MIN_PH_FOR_ACID = 7.2;
const MIN_CORRECTED_TA_PPM = 40;
/** Above this sanitizer level, phenol red reads pH falsely high. */
export const MAX_SANITIZER_FOR_PH_TEST_PPM = 10;

/** The alkalinity guardrail. */
export function isAlkalinityCriticallyLow(readings: Readings): boolean {
  return calculateCorrectedTa(readings) < MIN_CORRECTED_TA_PPM;
}

/** The pH gate. */
export function findSanitizerGate(ph: number): Gate | null {
  if (ph < MIN_PH_FOR_SANITIZER) return { status: 'blocked', reason: 'ph_too_low_for_sanitizer' };
  return null;
}

export function findAcidGate(readings: Readings): Gate | null {
  if (isAlkalinityCriticallyLow(readings)) {
    return { status: 'blocked', reason: 'alkalinity_critically_low' };
  }
  if (readings.ph < MIN_PH_FOR_ACID) {
    return { status: 'blocked', reason: 'ph_too_low_for_acid' };
  }
  if (!hasDissolvedCarbon(readings)) {
    return { status: 'blocked', reason: 'readings_inconsistent' };
  }
  if (readings.sanitizerPpm > MAX_SANITIZER_FOR_PH_TEST_PPM) {
    return { status: 'deferred', reason: 'sanitizer_too_high' };
  }
  return null;
}

/** The TA-first rule, which applies to every pH correction. */
export function findAlkalinityFirstGate(readings: Readings, targets: Targets): Gate | null {
  if (!isInRange(readings.taPpm, targets.alkalinity) || isAlkalinityCriticallyLow(readings)) {
    return { status: 'deferred', reason: 'alkalinity_out_of_target' };
  }
  return null;
}
