import { createSelector } from '@reduxjs/toolkit';
import { hasExpired } from '../../storage/expiry';
import {
  isMeasurementRecord,
  isTestRecord,
  type HistoryRecord,
  type PlanRecord,
  type TestRecord,
} from '../../storage/schemas/records';
import { createTimestamp, parseTimestamp } from '../../storage/timestamps';
import type { RootState } from '../types';

/** Newest first. */
export function selectRecords(state: RootState): HistoryRecord[] {
  return state.records;
}

/**
 * Returns the `createdAt` of a record made at `nowMs`. After the clock is set back, a new record
 * must still supersede one whose plan and verdict have not expired.
 */
export function selectNextTimestamp(state: RootState, nowMs: number): string {
  const [newestRecord] = selectRecords(state);
  if (!newestRecord || hasExpired(newestRecord.createdAt, nowMs)) return createTimestamp(nowMs);
  return createTimestamp(Math.max(nowMs, parseTimestamp(newestRecord.createdAt)));
}

/** The input selector for selectors that take a record id as their second argument. */
function selectIdArgument(_state: RootState, recordId: string | null): string | null {
  return recordId;
}

function findRecord(records: HistoryRecord[], recordId: string | null): HistoryRecord | undefined {
  return recordId === null ? undefined : records.find(({ id }) => id === recordId);
}

export const selectRecord = createSelector([selectRecords, selectIdArgument], findRecord);

export function selectPlanRecord(
  state: RootState,
  recordId: string | null,
): PlanRecord | undefined {
  const record = selectRecord(state, recordId);
  return record?.type === 'imported' ? undefined : record;
}

export function selectTest(state: RootState, recordId: string | null): TestRecord | undefined {
  const record = selectRecord(state, recordId);
  return record?.type === 'test' ? record : undefined;
}

export const selectLatestTest = createSelector([selectRecords], (records) =>
  records.find(isTestRecord),
);

export const selectLatestMeasurement = createSelector([selectRecords], (records) =>
  records.find(isMeasurementRecord),
);

/** Returns the original test, then each re-test up to and including `recordId`. */
export const selectTestChain = createSelector(
  [selectRecords, selectIdArgument],
  (records, recordId) => {
    const chain: TestRecord[] = [];
    let record = findRecord(records, recordId);
    // The `includes` check ends a parent cycle, which an edited backup file could contain.
    while (record?.type === 'test' && !chain.includes(record)) {
      chain.unshift(record);
      record = findRecord(records, record.parentSessionId);
    }
    return chain;
  },
);

/** Returns the re-tests of `recordId` at every depth, nearest first. */
export const selectRetests = createSelector(
  [selectRecords, selectIdArgument],
  (records, recordId) => {
    const findRetests = (parentId: string): TestRecord[] =>
      records
        .filter(
          (record): record is TestRecord =>
            record.type === 'test' && record.parentSessionId === parentId,
        )
        .filter(({ id }) => id !== recordId)
        .flatMap((retest) => [retest, ...findRetests(retest.id)]);

    return recordId === null ? [] : findRetests(recordId);
  },
);
