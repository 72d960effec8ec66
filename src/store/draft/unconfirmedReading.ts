import { isDosePending, type PlannedDose } from '../../chemistry/dose';
import { isAcid } from '../../chemistry/rateTable';
import { isShockRequired } from '../../chemistry/sanitizerDose';
import { getTestSteps, type TestStep } from '../../chemistry/testSteps';
import type { Draft } from '../../storage/schemas/draft';
import type { MeasurementRecord, TestRecord } from '../../storage/schemas/records';
import { parseTimestamp } from '../../storage/timestamps';
import { hasExpired } from '../history/expiry';
import { getAffectedSteps } from './affectedSteps';

/** A prefilled value that must be confirmed before a plan relies on it. */
export interface UnconfirmedReading {
  kind: 'repeated_dose' | 'expired_prefill' | 'default_ph';
  step: TestStep;
}

/** Returns the steps whose readings decide the amount of `dose`. */
function getInputSteps(dose: PlannedDose, record: MeasurementRecord): TestStep[] {
  switch (dose.parameter) {
    case 'TA':
      return isAcid(dose.chemical) ? ['alkalinity', 'ph'] : ['alkalinity'];
    case 'pH':
      return ['ph'];
    case 'CH':
      return ['calcium'];
    default:
      return isShockRequired(record) ? ['sanitizer', 'combinedChlorine'] : ['sanitizer'];
  }
}

/** Returns the first such value of `draft`, whose plan would be `record`. */
export function findUnconfirmedReading(
  draft: Draft,
  record: MeasurementRecord,
  parent: TestRecord | undefined,
): UnconfirmedReading | null {
  const pendingDoses = record.doses.filter(isDosePending);
  const inputSteps = pendingDoses.flatMap((dose) => getInputSteps(dose, record));
  const affectedSteps = getAffectedSteps(parent?.doses ?? []);
  const hasAcid = pendingDoses.some(({ chemical }) => isAcid(chemical));
  const isParentExpired =
    parent !== undefined && hasExpired(parent, parseTimestamp(record.createdAt));

  for (const step of getTestSteps(draft.type, draft.settingsSnapshot)) {
    if (draft.confirmedSteps.includes(step)) continue;
    const decidesVerdict = step === 'sanitizer' || step === 'ph';

    if (inputSteps.includes(step) && affectedSteps.includes(step))
      return { kind: 'repeated_dose', step };
    if (isParentExpired && decidesVerdict) return { kind: 'expired_prefill', step };
    if (step === 'ph' && hasAcid) return { kind: 'default_ph', step };
  }
  return null;
}
