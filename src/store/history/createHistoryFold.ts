import { countUnchangedOldest } from '../../storage/diffRecords';
import type { HistoryRecord } from '../../storage/schemas/records';

/**
 * Returns a function that reduces a history, oldest record first. It caches the value after each
 * record, so a call replays only from the oldest record that differs from the previous call's.
 * `applyRecord` must not mutate its arguments.
 */
export function createHistoryFold<Value>(
  initialValue: Value,
  applyRecord: (value: Value, record: HistoryRecord) => Value,
): (records: HistoryRecord[]) => Value {
  let previousRecords: HistoryRecord[] = [];
  const cachedValues: Value[] = [];

  return (records) => {
    const unchangedCount = countUnchangedOldest(previousRecords, records);
    previousRecords = records;
    cachedValues.length = unchangedCount;

    let value = cachedValues[unchangedCount - 1] ?? initialValue;
    for (const record of records.slice(0, records.length - unchangedCount).reverse()) {
      value = applyRecord(value, record);
      cachedValues.push(value);
    }
    return value;
  };
}
