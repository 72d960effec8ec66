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

function isNewestFirst(records: HistoryRecord[]): boolean {
  return records.every(
    (record, index) => compareNewestFirst(records[index - 1] ?? record, record) <= 0,
  );
}

function upsertRecords(records: HistoryRecord[], savedRecords: HistoryRecord[]): HistoryRecord[] {
  if (savedRecords.length === 0) return records;
  const newRecordById = new Map(savedRecords.map((record) => [record.id, record]));
  let hasRedatedRecord = false;
  const updatedRecords = records.map((record) => {
    const replacement = newRecordById.get(record.id);
    if (!replacement) return record;
    newRecordById.delete(record.id);
    hasRedatedRecord ||= replacement.createdAt !== record.createdAt;
    return replacement;
  });
  const mergedRecords = [...newRecordById.values()].concat(updatedRecords);

  // Hermes sorts in O(n log n) even when the input is in order, as it is after a new test.
  const isSorted =
    !hasRedatedRecord && isNewestFirst(mergedRecords.slice(0, newRecordById.size + 1));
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
