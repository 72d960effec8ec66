import type { Sanitizer } from '../chemistry/settings';
import { TARGETS, type Targets } from '../chemistry/targets';
import {
  isMeasurementRecord,
  type HistoryRecord,
  type ImportedHistoryRecord,
  type MeasurementRecord,
} from './schemas/records';

/** A record that holds readings, whether measured in the app or imported. */
export type ReadingRecord = MeasurementRecord | ImportedHistoryRecord;

export function isReadingRecord(record: HistoryRecord): record is ReadingRecord {
  return isMeasurementRecord(record) || record.type === 'imported';
}

/** Returns null for an imported record whose file named no sanitizer. */
export function getRecordSanitizer(record: HistoryRecord): Sanitizer | null {
  return record.type === 'imported' ? record.sanitizer : record.settingsSnapshot.sanitizer;
}

/** An imported record has no targets of its own, so it takes the current ones. */
export function getRecordTargets(record: ReadingRecord, defaultSanitizer: Sanitizer): Targets {
  return record.type === 'imported'
    ? TARGETS[record.sanitizer ?? defaultSanitizer]
    : record.targets;
}
