import { stageSecondHalf } from '../../chemistry/carePlans';
import { isDosePending } from '../../chemistry/dose';
import { isDoseApplied } from '../../storage/appliedAmount';
import { hasExpired } from '../../storage/expiry';
import type { Dose } from '../../storage/schemas/dose';
import { isMeasurementRecord } from '../../storage/schemas/records';
import { createTimestamp } from '../../storage/timestamps';
import { recalculateDoses } from '../draft/mergeCorrection';
import { selectPlanRecord } from '../history/historySelectors';
import { updateRecord } from '../history/updateRecord';
import { rewindJetsTimer, startJetsTimer } from '../timer/timerThunks';
import type { AppThunk } from '../types';
import { isUnresolvedDose } from './doseQueue';

function updateDoses(recordId: string, updateOneDose: (dose: Dose) => Dose): AppThunk {
  return (dispatch, getState) => {
    const record = selectPlanRecord(getState(), recordId);
    if (record) dispatch(updateRecord({ ...record, doses: record.doses.map(updateOneDose) }));
  };
}

function updateDose({ id, sessionId }: Dose, changes: Partial<Dose>): AppThunk {
  return updateDoses(sessionId, (dose) => (dose.id === id ? { ...dose, ...changes } : dose));
}

/** Records `dose` as applied now, and restarts the jets timer. */
export function applyDose(dose: Dose): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const nowMs = clock.getNowMs();
    const appliedAt = createTimestamp(nowMs);
    dispatch(updateDose(dose, { status: 'applied', appliedAt, isUnavailable: false }));
    void dispatch(startJetsTimer(dose.sessionId, nowMs));
  };
}

/** Returns whether `dose` is `target`, or a second half that has not been applied and follows it. */
function isSameOrDependent(dose: Dose, target: Dose): boolean {
  return dose.id === target.id || (dose.isSecondHalf && !isDoseApplied(dose));
}

export function skipDose(target: Dose): AppThunk {
  return updateDoses(target.sessionId, (dose) =>
    isSameOrDependent(dose, target) && !dose.isRequired ? { ...dose, status: 'skipped' } : dose,
  );
}

function revertDose(dose: Dose, target: Dose): Dose {
  if (!isSameOrDependent(dose, target)) return dose;
  const amounts = dose.id === target.id ? {} : stageSecondHalf(dose, target.stagedAmountBase);
  return { ...dose, ...amounts, status: 'recommended', appliedAt: null, correctedAmountBase: null };
}

/**
 * Reverts an applied or skipped dose. It is then planned again, because the readings may have been
 * corrected since it was applied.
 */
export function undoDose(target: Dose): AppThunk {
  return (dispatch, getState) => {
    const record = selectPlanRecord(getState(), target.sessionId);
    if (!record) return;

    const doses = record.doses.map((dose) => revertDose(dose, target));
    const reverted = { ...record, doses };
    dispatch(updateRecord(isMeasurementRecord(reverted) ? recalculateDoses(reverted) : reverted));

    if (isDoseApplied(target)) dispatch(rewindJetsTimer(record.id));
  };
}

export function setDoseUnavailable(dose: Dose, isUnavailable: boolean): AppThunk {
  return updateDose(dose, { isUnavailable });
}

/** Records the amount really applied. A second half that has not been applied allows for it. */
export function correctDoseAmount(target: Dose, correctedAmountBase: number): AppThunk {
  return updateDoses(target.sessionId, (dose) => {
    if (dose.id === target.id) return { ...dose, correctedAmountBase };
    return isSameOrDependent(dose, target)
      ? { ...dose, ...stageSecondHalf(dose, correctedAmountBase) }
      : dose;
  });
}

export function startAeration(recordId: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    const record = selectPlanRecord(getState(), recordId);
    if (!record) return;
    const nowMs = clock.getNowMs();
    dispatch(updateRecord({ ...record, aerationStartedAt: createTimestamp(nowMs) }));
    void dispatch(startJetsTimer(recordId, nowMs));
  };
}

/**
 * Records the pending doses in `appliedDoseIds` as applied, and the other pending ones as skipped.
 * After an applied first half, the second stays pending: the test may yet be abandoned.
 */
export function resolvePendingDoses(recordId: string, appliedDoseIds: string[]): AppThunk {
  return (dispatch, getState, { clock }) => {
    const record = selectPlanRecord(getState(), recordId);
    if (!record?.doses.some(isUnresolvedDose)) return;

    // The true time is unknown. While it may be recent, "now" keeps the interval between products.
    const nowMs = clock.getNowMs();
    const appliedAt = hasExpired(record.createdAt, nowMs)
      ? record.createdAt
      : createTimestamp(nowMs);
    dispatch(
      updateDoses(recordId, (dose) => {
        const followsSkippedHalf =
          dose.isSecondHalf && isDosePending(dose) && appliedDoseIds.length === 0;
        if (!isUnresolvedDose(dose) && !followsSkippedHalf) return dose;
        return appliedDoseIds.includes(dose.id)
          ? { ...dose, status: 'applied', appliedAt }
          : { ...dose, status: 'skipped' };
      }),
    );
  };
}
