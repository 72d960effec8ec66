import { isDoseApplied } from '../../storage/appliedAmount';
import type { Dose } from '../../storage/schemas/dose';
import type { MeasurementRecord } from '../../storage/schemas/records';
import { isReadingAffected } from './affectedSteps';

/**
 * Returns `corrected` with the history of `original`. Applied doses stay on record and are not
 * planned again. The readings predate them, so any dose for a reading they changed is deferred.
 */
export function mergeCorrection(
  original: MeasurementRecord,
  corrected: MeasurementRecord,
): MeasurementRecord {
  const appliedDoses = original.doses.filter(isDoseApplied);
  const recalculatedDoses = corrected.doses
    .filter((dose) => !appliedDoses.some((appliedDose) => isSameCorrection(appliedDose, dose)))
    .map((dose) => (isReadingAffected(dose, appliedDoses) ? deferUntilRetest(dose) : dose));

  return {
    ...corrected,
    note: original.note,
    aerationStartedAt: original.aerationStartedAt,
    doses: [...appliedDoses, ...recalculatedDoses].map((dose, order) => ({ ...dose, order })),
  };
}

function isSameCorrection(first: Dose, second: Dose): boolean {
  return first.chemical === second.chemical && first.parameter === second.parameter;
}

/** The guardrail's dose is exempt: acid that was already applied only makes it more urgent. */
function deferUntilRetest(dose: Dose): Dose {
  if (dose.status !== 'recommended' || dose.isRequired) return dose;
  return { ...dose, status: 'deferred', reason: 'retest_required' };
}
