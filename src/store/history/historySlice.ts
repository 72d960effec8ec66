import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { HistoryRecord } from '../../storage/schemas/records';

/** Adds the records, replacing any that have the same id. */
export const recordsSaved = createAction<HistoryRecord[]>('history/recordsSaved');

/** `relinkedRecords` are the surviving re-tests of the deleted records, with their new parents. */
export const recordsDeleted = createAction<{ ids: string[]; relinkedRecords: HistoryRecord[] }>(
  'history/recordsDeleted',
);

function compareNewestFirst(first: HistoryRecord, second: HistoryRecord): number {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt > second.createdAt ? -1 : 1;
}

function upsertRecords(records: HistoryRecord[], savedRecords: HistoryRecord[]): HistoryRecord[] {
  const unmatchedRecords = new Map(savedRecords.map((record) => [record.id, record]));
  const updatedRecords = records.map((record) => {
    const replacement = unmatchedRecords.get(record.id);
    if (replacement) unmatchedRecords.delete(record.id);
    return replacement ?? record;
  });
  const mergedRecords = [...unmatchedRecords.values()].concat(updatedRecords);

  // Hermes sorts in O(n log n) even when the input is in order, as it is after a new test.
  const isSorted = mergedRecords.every(
    (record, index) => compareNewestFirst(mergedRecords[index - 1] ?? record, record) <= 0,
  );
  return isSorted ? mergedRecords : mergedRecords.sort(compareNewestFirst);
}

/** Holds the records newest first. Written without Immer, which would deep-freeze all of them. */
export function historyReducer(
  records: HistoryRecord[] = [],
  action: UnknownAction,
): HistoryRecord[] {
  if (recordsSaved.match(action)) return upsertRecords(records, action.payload);
  if (recordsDeleted.match(action)) {
    const { ids, relinkedRecords } = action.payload;
    const remainingRecords = records.filter((record) => !ids.includes(record.id));
    return upsertRecords(remainingRecords, relinkedRecords);
  }
  return records;
}
