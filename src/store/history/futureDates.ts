/** Repairs the history after the phone's clock was ahead. A future record would close every new plan. */
import { READING_VALIDITY_MS } from '../../chemistry/dose';
import type { HistoryRecord } from '../../storage/schemas/records';
import { createTimestamp, listTimestamps, parseTimestamp } from '../../storage/timestamps';
import { clearJetsTimer } from '../timer/timerThunks';
import type { AppThunk } from '../types';
import { selectRecords } from './historySelectors';
import { recordsSaved } from './historySlice';
import { markMissingDoses } from './markMissingDoses';

export function isInFuture(timestamp: string | null | undefined, nowMs: number): boolean {
  return typeof timestamp === 'string' && parseTimestamp(timestamp) > nowMs;
}

export function hasFutureDate(record: HistoryRecord, nowMs: number): boolean {
  return listTimestamps(record).some((timestamp) => isInFuture(timestamp, nowMs));
}

/**
 * The true times are unknown, so each errs to the safe side: readings have expired, and doses were
 * applied at `nowMs`. Subtracting `index` milliseconds keeps the records in order.
 */
function redateRecord(record: HistoryRecord, index: number, nowMs: number): HistoryRecord {
  if (!hasFutureDate(record, nowMs)) return record;

  const { createdAt, doses } = record;
  const now = createTimestamp(nowMs);
  return {
    ...record,
    createdAt: isInFuture(createdAt, nowMs)
      ? createTimestamp(nowMs - READING_VALIDITY_MS - index)
      : createdAt,
    updatedAt: now,
    doses: doses.map((dose) =>
      isInFuture(dose.appliedAt, nowMs) ? { ...dose, appliedAt: now } : dose,
    ),
    ...(record.type !== 'imported' &&
      isInFuture(record.aerationStartedAt, nowMs) && { aerationStartedAt: now }),
  };
}

/** Moves every future date into the past. Only the owner can confirm that the clock is now right. */
export function redateFutureRecords(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const nowMs = clock.getNowMs();
    const records = selectRecords(getState());
    const futureDoses = records
      .flatMap(({ doses }) => doses)
      .filter(({ appliedAt }) => isInFuture(appliedAt, nowMs));
    const changedRecords = records
      .map((record, index) =>
        markMissingDoses(redateRecord(record, index, nowMs), futureDoses, nowMs),
      )
      .filter((record, index) => record !== records[index]);

    dispatch(clearJetsTimer());
    dispatch(recordsSaved(changedRecords));
  };
}
