import type { Sanitizer } from '../../chemistry/settings';
import { getReadingLevel, type ReadingLevel } from '../../chemistry/targets';
import { READING_FIELDS, type PartialReadings } from '../../chemistry/testSteps';
import {
  getRecordSanitizer,
  getRecordTargets,
  isReadingRecord,
} from '../../storage/readingRecords';
import type { HistoryRecord } from '../../storage/schemas/records';

export type TrendStep = 'sanitizer' | 'alkalinity' | 'ph';

export interface ReadingPoint {
  value: number;
  level: ReadingLevel;
}

/** Returns the reading of `step` in `record`, or null. A sanitizer reading must be of `sanitizer`. */
export function getReadingPoint(
  record: HistoryRecord,
  step: TrendStep,
  sanitizer: Sanitizer,
): ReadingPoint | null {
  if (!isReadingRecord(record)) return null;
  if (step === 'sanitizer' && getRecordSanitizer(record) !== sanitizer) return null;

  const readings: PartialReadings = record;
  const value = readings[READING_FIELDS[step]];
  if (typeof value !== 'number') return null;

  const target = getRecordTargets(record, sanitizer)[step];
  return { value, level: getReadingLevel(value, target) };
}
