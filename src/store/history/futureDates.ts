/** Repairs the history after the phone's clock was ahead. A future record would close every new plan. */
import { millisecondsInHour } from 'date-fns/constants';
import { READING_VALIDITY_MS } from '../../chemistry/dose';
import { useClockSelector } from '../../services/clockHooks';
import type { HistoryRecord } from '../../storage/schemas/records';
import { createTimestamp, parseTimestamp } from '../../storage/timestamps';
import { useAppSelector } from '../hooks';
import { selectLastAppliedDose } from '../plan/planSelectors';
import { clearJetsTimer } from '../timer/timerThunks';
import type { AppThunk } from '../types';
import { selectRecords } from './historySelectors';
import { recordsSaved } from './historySlice';
import { markMissingDoses } from './markMissingDoses';

/** `selectNextTimestamp` absorbs a smaller correction of the clock. */
const CLOCK_TOLERANCE_MS = millisecondsInHour;

function isInFuture(timestamp: string | null | undefined, nowMs: number): boolean {
  return typeof timestamp === 'string' && parseTimestamp(timestamp) > nowMs;
}

function hasFutureDate({ createdAt, updatedAt, doses }: HistoryRecord, nowMs: number): boolean {
  const timestamps = [createdAt, updatedAt, ...doses.map(({ appliedAt }) => appliedAt)];
  return timestamps.some((timestamp) => isInFuture(timestamp, nowMs));
}

/** Returns the number of records to redate. The history is scanned only while it is ahead of the clock. */
export function useFutureRecordCount(): number {
  const records = useAppSelector(selectRecords);
  const latestTimestamps = [
    records[0]?.createdAt,
    useAppSelector(selectLastAppliedDose)?.appliedAt,
  ];
  return useClockSelector((nowMs) =>
    latestTimestamps.some((timestamp) => isInFuture(timestamp, nowMs + CLOCK_TOLERANCE_MS))
      ? records.filter((record) => hasFutureDate(record, nowMs)).length
      : 0,
  );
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
