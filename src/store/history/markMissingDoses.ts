import { hasExpired } from '../../storage/expiry';
import type { Dose } from '../../storage/schemas/dose';
import type { HistoryRecord, PlanRecord } from '../../storage/schemas/records';
import { createTimestamp } from '../../storage/timestamps';
import { getDoseQueue } from '../plan/doseQueue';

/** Returns whether `record` could still offer a dose or a verdict that `dose` has invalidated. */
function isInvalidatedBy(record: PlanRecord, dose: Dose, nowMs: number): boolean {
  if (dose.sessionId === record.id || (dose.appliedAt ?? '') < record.createdAt) return false;
  if (record.type === 'water_change') {
    return dose.parameter === 'NaBr' && getDoseQueue(record).length > 0;
  }
  return record.type !== 'addition' && !hasExpired(record.createdAt, nowMs);
}

/**
 * Returns `record` with its plan and verdict closed if one of `removedDoses` was applied after it.
 * The dose is still in the water although it no longer follows `record` in the history.
 */
export function markMissingDoses(
  record: HistoryRecord,
  removedDoses: Dose[],
  nowMs: number,
): HistoryRecord {
  return record.type !== 'imported' &&
    removedDoses.some((dose) => isInvalidatedBy(record, dose, nowMs))
    ? { ...record, hasMissingDoses: true, updatedAt: createTimestamp(nowMs) }
    : record;
}
