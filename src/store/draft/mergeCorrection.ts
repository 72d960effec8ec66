import { planQuickCheck } from '../../chemistry/carePlans';
import { planDoses } from '../../chemistry/planDoses';
import { isDoseApplied } from '../../storage/appliedAmount';
import type { Dose } from '../../storage/schemas/dose';
import type { MeasurementRecord } from '../../storage/schemas/records';
import { createDose } from '../history/createRecord';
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
    .map((dose) => (isReadingAffected(dose, appliedDoses) ? deferUntilRetest(dose) : dose))
    .map((dose) => restoreDoseStatus(dose, original.doses));

  return {
    ...corrected,
    note: original.note,
    aerationStartedAt: original.aerationStartedAt,
    doses: [...appliedDoses, ...recalculatedDoses].map((dose, order) => ({ ...dose, order })),
  };
}

/** Plans the doses of `record` that are not applied again, from its current readings. */
export function recalculateDoses(record: MeasurementRecord): MeasurementRecord {
  const { id, settingsSnapshot } = record;
  const plan =
    record.type === 'test'
      ? planDoses(record, settingsSnapshot)
      : planQuickCheck(record, settingsSnapshot);
  const doses = plan.doses.map((dose, order) => createDose(dose, id, order));
  return mergeCorrection(record, { ...record, doses });
}

/** A dose whose amount and gate are unchanged stays skipped or unavailable. */
function restoreDoseStatus(dose: Dose, originalDoses: Dose[]): Dose {
  const original = originalDoses.find((originalDose) => isSameCorrection(originalDose, dose));
  const isUnchanged =
    original?.stagedAmountBase === dose.stagedAmountBase &&
    original.reason === dose.reason &&
    original.isRequired === dose.isRequired;
  if (!isUnchanged) return dose;
  return { ...dose, status: original.status, isUnavailable: original.isUnavailable };
}

function isSameCorrection(first: Dose, second: Dose): boolean {
  return first.chemical === second.chemical && first.parameter === second.parameter;
}

/** The guardrail's dose is exempt: acid that was already applied only makes it more urgent. */
function deferUntilRetest(dose: Dose): Dose {
  if (dose.status !== 'recommended' || dose.isRequired) return dose;
  return { ...dose, status: 'deferred', reason: 'retest_required' };
}
