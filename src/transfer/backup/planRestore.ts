import { isDosePending } from '../../chemistry/dose';
import { hasExpired } from '../../storage/expiry';
import type { HistoryRecord } from '../../storage/schemas/records';
import { visitInChunks, type Task } from '../task';

export interface RestorePlan {
  /** The records to save: new ones, and replacements of local ones. */
  records: HistoryRecord[];
  replacedCount: number;
  /** The records of the backup whose local copy is kept. */
  unchangedCount: number;
}

type RecordsById = Map<string, HistoryRecord>;

/**
 * Closes a plan that could still offer a dose. That dose may have been applied after the backup was
 * made, and its amount comes from an untrusted file. The plan of a water change never expires.
 */
function closeOpenPlan(record: HistoryRecord, nowMs: number): HistoryRecord {
  if (record.type === 'imported') return record;
  const isCurrent = record.type === 'water_change' || !hasExpired(record.createdAt, nowMs);
  const isOpen =
    isCurrent && record.doses.some((dose) => isDosePending(dose) || dose.status === 'skipped');
  return isOpen ? { ...record, hasMissingDoses: true } : record;
}

/** Returns whether `candidate` is newer than `current`, or equally new and more complete. */
function shouldReplace(current: HistoryRecord, candidate: HistoryRecord): boolean {
  // An imported copy of a test, made from a CSV export, has none of its doses.
  if (candidate.type === 'imported') {
    return current.type === 'imported' && candidate.updatedAt > current.updatedAt;
  }
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  if (current.type === 'imported') return true;
  return (
    current.hasMissingDoses === true &&
    (!candidate.hasMissingDoses || candidate.doses.length > current.doses.length)
  );
}

/** Clears the parent of one restored test in each parent cycle of the merged history. */
function breakParentCycles(restoredById: RecordsById, localById: RecordsById): void {
  const startIdByVisitedId = new Map<string, string>();
  restoredById.forEach((startRecord, startId) => {
    let record: HistoryRecord | undefined = startRecord;
    let lastRestoredTest;
    while (record?.type === 'test' && !startIdByVisitedId.has(record.id)) {
      startIdByVisitedId.set(record.id, startId);
      if (restoredById.has(record.id)) lastRestoredTest = record;
      const parentId: string = record.parentSessionId ?? '';
      record = restoredById.get(parentId) ?? localById.get(parentId);
    }
    if (record && lastRestoredTest && startIdByVisitedId.get(record.id) === startId) {
      restoredById.set(lastRestoredTest.id, { ...lastRestoredTest, parentSessionId: null });
    }
  });
}

/** Merges by id and deletes nothing. Planning again after the result is saved returns no record. */
export function* planRestore(
  backupRecords: HistoryRecord[],
  localRecords: HistoryRecord[],
  nowMs: number,
): Task<RestorePlan> {
  const localById: RecordsById = new Map(localRecords.map((record) => [record.id, record]));
  const restoredById: RecordsById = new Map();
  const backupIds = new Set<string>();

  yield* visitInChunks(backupRecords, (backupRecord) => {
    const candidate = closeOpenPlan(backupRecord, nowMs);
    const current = restoredById.get(candidate.id) ?? localById.get(candidate.id);
    if (!current || shouldReplace(current, candidate)) restoredById.set(candidate.id, candidate);
    backupIds.add(candidate.id);
  });
  breakParentCycles(restoredById, localById);

  const records = Array.from(restoredById.values());
  return {
    records,
    replacedCount: records.filter(({ id }) => localById.has(id)).length,
    unchangedCount: backupIds.size - records.length,
  };
}
