/** The order and timing in which the doses of one plan may be applied. */
import {
  isDosePending,
  isSanitizerDose,
  JETS_DURATION_MS,
  MIN_DOSE_INTERVAL_MS,
} from '../../chemistry/dose';
import { isTreatmentFinished } from '../../chemistry/planDoses';
import { isDoseApplied } from '../../storage/appliedAmount';
import type { Dose } from '../../storage/schemas/dose';
import type { PlanRecord } from '../../storage/schemas/records';
import { parseTimestamp } from '../../storage/timestamps';

/**
 * Returns the pending doses in order; only the first is active. When the required chemical is
 * unavailable the sanitizer moves ahead of it, so that the spa is not left unsanitized.
 */
export function getDoseQueue({ doses }: PlanRecord): Dose[] {
  const pendingDoses = doses.filter(isDosePending);
  if (!pendingDoses.some((dose) => dose.isUnavailable)) return pendingDoses;
  return [
    ...pendingDoses.filter(isSanitizerDose),
    ...pendingDoses.filter((dose) => !isSanitizerDose(dose)),
  ];
}

function addToAppliedTime(dose: Dose | undefined, durationMs: number): number {
  return dose?.appliedAt ? parseTimestamp(dose.appliedAt) + durationMs : 0;
}

/** Returns when `dose` may be applied. `lastAppliedDose` may belong to any record. */
export function getAvailableAtMs(
  dose: Dose,
  record: PlanRecord,
  lastAppliedDose: Dose | undefined,
): number {
  const firstHalf = dose.isSecondHalf ? record.doses[dose.order - 1] : undefined;
  return Math.max(
    addToAppliedTime(lastAppliedDose, MIN_DOSE_INTERVAL_MS),
    addToAppliedTime(firstHalf, JETS_DURATION_MS),
  );
}

export function isDoseMixing(dose: Dose | undefined, nowMs: number): boolean {
  return nowMs < addToAppliedTime(dose, JETS_DURATION_MS);
}

/** A test is the stated alternative to a second half, so starting one raises no question about it. */
export function isUnresolvedDose(dose: Dose): boolean {
  return isDosePending(dose) && !dose.isSecondHalf;
}

export function hasPendingRequiredDose(record: PlanRecord): boolean {
  return getDoseQueue(record).some((dose) => dose.isRequired);
}

export function hasStartedTreatment(record: PlanRecord): boolean {
  return record.aerationStartedAt !== null || record.doses.some(isDoseApplied);
}

/** Any jets cycle of a plan that requires aeration runs with air, and so satisfies it. */
export function isAerationPending(record: PlanRecord): boolean {
  return record.isAerationRequired && !hasStartedTreatment(record);
}

/** Returns whether the readings of `record` call for no treatment, and none may be unrecorded. */
export function isPlanFinished(record: PlanRecord): boolean {
  return isTreatmentFinished(record) && !record.hasMissingDoses;
}

export function needsFullTest({ advice }: PlanRecord): boolean {
  return advice.some(({ kind }) => kind === 'ph_needs_full_test');
}
