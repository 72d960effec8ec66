import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Dose } from '../../storage/schemas/dose';
import type { HistoryRecord } from '../../storage/schemas/records';
import { compareNewestFirst } from '../../storage/timestamps';

/** Adds the records, replacing any that have the same id. */
export const recordsSaved = createAction<HistoryRecord[]>('history/recordsSaved');

interface Deletion {
  ids: string[];
  /** The surviving records that the deletion changes. */
  changedRecords: HistoryRecord[];
  /** The last applied dose of the history, if it is among those deleted. */
  recentDose: Dose | null;
}

export const recordsDeleted = createAction<Deletion>('history/recordsDeleted');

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
    const { ids, changedRecords } = action.payload;
    const remainingRecords = records.filter((record) => !ids.includes(record.id));
    return upsertRecords(remainingRecords, changedRecords);
  }
  return records;
}
