import type { HistoryRecord } from './schemas/records';

interface RecordChanges {
  /** The new records and the new versions of records, in the order of the history. */
  savedRecords: HistoryRecord[];
  deletedIds: Set<string>;
}

/** Returns how many of the oldest records are identical in two histories. */
export function countUnchangedOldest(previous: HistoryRecord[], current: HistoryRecord[]): number {
  const maxCount = Math.min(previous.length, current.length);
  let count = 0;
  while (
    count < maxCount &&
    previous[previous.length - 1 - count] === current[current.length - 1 - count]
  ) {
    count += 1;
  }
  return count;
}

/** Compares two histories by identity. Only the records from the oldest change on are indexed. */
export function diffRecords(previous: HistoryRecord[], current: HistoryRecord[]): RecordChanges {
  const unchangedCount = countUnchangedOldest(previous, current);
  const previousSpan = previous.slice(0, previous.length - unchangedCount);
  const currentSpan = current.slice(0, current.length - unchangedCount);

  const previousRecords = new Set(previousSpan);
  const deletedIds = new Set(previousSpan.map(({ id }) => id));
  currentSpan.forEach(({ id }) => deletedIds.delete(id));
  return { savedRecords: currentSpan.filter((record) => !previousRecords.has(record)), deletedIds };
}
