import { millisecondsInHour } from 'date-fns/constants';
import { useClockSelector } from '../../services/clockHooks';
import { useAppSelector } from '../hooks';
import { selectLastAppliedDose } from '../plan/planSelectors';
import { hasFutureDate, isInFuture } from './futureDates';
import { selectRecords } from './historySelectors';

/** `selectNextTimestamp` absorbs a smaller correction of the clock. */
const CLOCK_TOLERANCE_MS = millisecondsInHour;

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
