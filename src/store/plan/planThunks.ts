import { stageSecondHalf } from '../../chemistry/carePlans';
import { isDosePending } from '../../chemistry/dose';
import { getAppliedAmountBase, isDoseApplied } from '../../storage/appliedAmount';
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

/** Returns `dose` with its amount fitted to the first half in `doses`, if it is a second half. */
function restageSecondHalf(dose: Dose, index: number, doses: Dose[]): Dose {
  const firstHalf = dose.isSecondHalf && !isDoseApplied(dose) ? doses[index - 1] : undefined;
  return firstHalf ? stageSecondHalf(dose, getAppliedAmountBase(firstHalf)) : dose;
}

function updateDoses(recordId: string, updateOneDose: (dose: Dose) => Dose): AppThunk {
  return (dispatch, getState) => {
    const record = selectPlanRecord(getState(), recordId);
    if (!record) return;
    const doses = record.doses.map(updateOneDose).map(restageSecondHalf);
    dispatch(updateRecord({ ...record, doses }));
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

/**
 * Reverts an applied or skipped dose. It is then planned again, because the readings may have been
 * corrected since it was applied.
 */
export function undoDose(target: Dose): AppThunk {
  return (dispatch, getState) => {
    const record = selectPlanRecord(getState(), target.sessionId);
    if (!record) return;

    const doses = record.doses
      .map((dose): Dose =>
        isSameOrDependent(dose, target)
          ? { ...dose, status: 'recommended', appliedAt: null, correctedAmountBase: null }
          : dose,
      )
      .map(restageSecondHalf);
    const reverted = { ...record, doses };
    dispatch(updateRecord(isMeasurementRecord(reverted) ? recalculateDoses(reverted) : reverted));

    if (isDoseApplied(target)) dispatch(rewindJetsTimer(record.id));
  };
}

export function setDoseUnavailable(dose: Dose, isUnavailable: boolean): AppThunk {
  return updateDose(dose, { isUnavailable });
}

export function correctDoseAmount(dose: Dose, correctedAmountBase: number): AppThunk {
  return updateDose(dose, { correctedAmountBase });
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
