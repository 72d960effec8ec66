/** Guidance for water that no dose corrects. */
import { estimateAlkalinityCycleCount, MIN_REPORTED_CYCLE_COUNT } from './cycleEstimate';
import { isDosePending, isSanitizerDose, type PlannedDose } from './dose';
import { findIndexAdjustment, type IndexAdjustment } from './indexAdjustment';
import { getMidpoint, roundToStep } from './numbers';
import type { Readings, SanitizerReadings } from './readings';
import { isShockRequired } from './sanitizerDose';
import type { Settings } from './settings';
import type { StallCause } from './stall';
import { TARGETS, type Targets } from './targets';

export const FIXED_ADVICE_KINDS = [
  'sanitizer_high',
  'combined_chlorine_high',
  'cya_low',
  'readings_inconsistent',
  'ph_needs_full_test',
] as const;

export const DILUTED_PARAMETERS = ['calcium', 'cyanuricAcid'] as const;
type DilutedParameter = (typeof DILUTED_PARAMETERS)[number];

export type Advice =
  | { kind: (typeof FIXED_ADVICE_KINDS)[number] }
  | { kind: 'replace_water'; parameter: DilutedParameter; fraction: number }
  | { kind: 'many_cycles'; cycleCount: number }
  | { kind: 'stalled'; cause: StallCause }
  | ({ kind: 'adjust_index' } & IndexAdjustment);

export function adviseOnSanitizer(readings: SanitizerReadings, targets: Targets): Advice | null {
  if (isShockRequired(readings)) return { kind: 'combined_chlorine_high' };
  return readings.sanitizerPpm > targets.sanitizer.max ? { kind: 'sanitizer_high' } : null;
}

/** Dilutes to the midpoint of the target, assuming fill water that holds none of the substance. */
function adviseOnDilution(
  parameter: DilutedParameter,
  valuePpm: number | null,
  targets: Targets,
): Advice | null {
  if (valuePpm === null || valuePpm <= targets[parameter].max) return null;
  const fraction = roundToStep(1 - getMidpoint(targets[parameter]) / valuePpm, 0.05);
  return { kind: 'replace_water', parameter, fraction };
}

function adviseOnLowCya({ cyaPpm }: Readings, targets: Targets): Advice | null {
  return cyaPpm !== null && cyaPpm < targets.cyanuricAcid.min ? { kind: 'cya_low' } : null;
}

function adviseOnInconsistency(doses: PlannedDose[]): Advice | null {
  const isInconsistent = doses.some(({ reason }) => reason === 'readings_inconsistent');
  return isInconsistent ? { kind: 'readings_inconsistent' } : null;
}

function adviseOnCycleCount(readings: Readings, settings: Settings): Advice | null {
  const cycleCount = estimateAlkalinityCycleCount(readings, settings);
  return cycleCount >= MIN_REPORTED_CYCLE_COUNT ? { kind: 'many_cycles', cycleCount } : null;
}

/** Applies only when no balance dose, now or in a later cycle, is going to move the index. */
function adviseOnIndex(readings: Readings, targets: Targets, doses: PlannedDose[]): Advice | null {
  const hasBalanceDose = doses.some(
    (dose) => !isSanitizerDose(dose) && (isDosePending(dose) || dose.reason !== null),
  );
  const adjustment = hasBalanceDose ? null : findIndexAdjustment(readings, targets);
  return adjustment && { kind: 'adjust_index', ...adjustment };
}

export function collectAdvice(
  readings: Readings,
  settings: Settings,
  doses: PlannedDose[],
): Advice[] {
  const targets = TARGETS[settings.sanitizer];
  const dilutionAdvice = [
    adviseOnDilution('calcium', readings.chPpm, targets),
    adviseOnDilution('cyanuricAcid', readings.cyaPpm, targets),
  ].filter((advice) => advice !== null);
  return [
    adviseOnInconsistency(doses),
    adviseOnSanitizer(readings, targets),
    adviseOnCycleCount(readings, settings),
    ...dilutionAdvice,
    // Dilution moves the index too, so an adjustment to the current water would be stale.
    dilutionAdvice.length === 0 ? adviseOnIndex(readings, targets, doses) : null,
    adviseOnLowCya(readings, targets),
  ].filter((advice) => advice !== null);
}
