import type { HistoryRecord } from './schemas/records';

interface RecordChanges {
  /** The new records and the new versions of records, in the order of the history. */
  savedRecords: HistoryRecord[];
  deletedIds: Set<string>;
}

/** Compares two histories by identity. Only the span between their common ends is indexed. */
export function diffRecords(previous: HistoryRecord[], current: HistoryRecord[]): RecordChanges {
  let startIndex = 0;
  let previousEnd = previous.length;
  let currentEnd = current.length;
  while (startIndex < previousEnd && previous[startIndex] === current[startIndex]) startIndex += 1;
  while (
    previousEnd > startIndex &&
    currentEnd > startIndex &&
    previous[previousEnd - 1] === current[currentEnd - 1]
  ) {
    previousEnd -= 1;
    currentEnd -= 1;
  }

  const previousSpan = previous.slice(startIndex, previousEnd);
  const currentSpan = current.slice(startIndex, currentEnd);
  const previousRecords = new Set(previousSpan);
  const deletedIds = new Set(previousSpan.map(({ id }) => id));
  currentSpan.forEach(({ id }) => deletedIds.delete(id));
  return { savedRecords: currentSpan.filter((record) => !previousRecords.has(record)), deletedIds };
}
