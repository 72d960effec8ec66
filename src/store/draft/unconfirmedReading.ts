import { getBathingStatus } from '../../chemistry/bathing';
import { isDosePending, type PlannedDose } from '../../chemistry/dose';
import { isAcid } from '../../chemistry/rateTable';
import { isShockRequired } from '../../chemistry/sanitizerDose';
import { getTestSteps, READING_FIELDS, type TestStep } from '../../chemistry/testSteps';
import { hasExpired } from '../../storage/expiry';
import type { Draft } from '../../storage/schemas/draft';
import type { HistoryRecord, MeasurementRecord, TestRecord } from '../../storage/schemas/records';
import { parseTimestamp } from '../../storage/timestamps';
import { selectRecords, selectTest, selectTestChain } from '../history/historySelectors';
import type { RootState } from '../types';
import { getAffectedSteps } from './affectedSteps';

/** A prefilled value that must be confirmed before a dose or the bathing verdict relies on it. */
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

/** Returns the records newer than `parent`, except the one that `draft` corrects. */
function selectLaterRecords(state: RootState, draft: Draft, parent: TestRecord): HistoryRecord[] {
  const records = selectRecords(state);
  return records.slice(0, records.indexOf(parent)).filter(({ id }) => id !== draft.id);
}

/** Returns the steps whose values in the parent of `draft` predate a dose that changes them. */
function selectTreatedSteps(state: RootState, draft: Draft): TestStep[] {
  const parent = selectTest(state, draft.parentSessionId);
  if (!parent) return [];

  const laterDoses = selectLaterRecords(state, draft, parent).flatMap(({ doses }) => doses);
  // An untouched value passes from each re-test to the next, so its dose may be an ancestor's.
  const chainSteps = selectTestChain(state, parent.id).flatMap((test) =>
    getAffectedSteps(test.doses).filter(
      (step) => test[READING_FIELDS[step]] === parent[READING_FIELDS[step]],
    ),
  );
  return [...chainSteps, ...getAffectedSteps(laterDoses)];
}

/** Prefilled values are valid only while their test is the newest record, unexpired and complete. */
function hasPrefillExpired(state: RootState, draft: Draft, nowMs: number): boolean {
  if (draft.parentSessionId === null) return false;
  const parent = selectTest(state, draft.parentSessionId);
  if (!parent || selectLaterRecords(state, draft, parent).length > 0) return true;
  return parent.hasMissingDoses === true || hasExpired(parent.createdAt, nowMs);
}

/** Returns the first `UnconfirmedReading` of `draft`, which would be saved as `record`. */
export function findUnconfirmedReading(
  state: RootState,
  draft: Draft,
  record: MeasurementRecord,
): UnconfirmedReading | null {
  const { type, settingsSnapshot: settings, confirmedSteps } = draft;
  const pendingDoses = record.doses.filter(isDosePending);
  const inputSteps = pendingDoses.flatMap((dose) => getInputSteps(dose, record));
  const hasAcid = pendingDoses.some(({ chemical }) => isAcid(chemical));
  const { isSafe } = getBathingStatus(record, settings.sanitizer);
  const treatedSteps = selectTreatedSteps(state, draft);
  const isExpired = hasPrefillExpired(state, draft, parseTimestamp(record.createdAt));

  for (const step of getTestSteps(type, settings)) {
    if (confirmedSteps.includes(step)) continue;
    const decidesDose = inputSteps.includes(step);
    const decidesVerdict = step === 'sanitizer' || step === 'ph';

    if (treatedSteps.includes(step) && (decidesDose || (decidesVerdict && isSafe))) {
      return { kind: 'repeated_dose', step };
    }
    if (isExpired && (decidesDose || decidesVerdict)) return { kind: 'expired_prefill', step };
    if (step === 'ph' && hasAcid) return { kind: 'default_ph', step };
  }
  return null;
}
