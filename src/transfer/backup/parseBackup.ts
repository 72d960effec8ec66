import * as v from 'valibot';
import { countSchema, timestampSchema } from '../../storage/schemas/common';
import { preferencesSchema } from '../../storage/schemas/preferences';
import { historyRecordSchema, type HistoryRecord } from '../../storage/schemas/records';
import { settingsSchema } from '../../storage/schemas/settings';
import { listTimestamps, parseTimestamp } from '../../storage/timestamps';
import type { Failure } from '../failures';
import { scaleProgress, visitInChunks, type Task } from '../task';
import { BACKUP_FORMAT, BACKUP_VERSION, hasBackupSignature, type Backup } from './backupFormat';
import { parseJson, parseOutline } from './parseOutline';

export interface RejectedRecord {
  /** The position in the file's `records`, from 1. */
  recordNumber: number;
  reason: 'invalid' | 'future_date';
}

interface ParsedBackup {
  backup: Backup;
  rejectedRecords: RejectedRecord[];
}

/** `timestampSchema` alone accepts a day that its month lacks, such as February 31. */
function isExistingInstant(timestamp: string): boolean {
  return new Date(timestamp).toJSON() === timestamp;
}

const versionSchema = v.object({ format: v.literal(BACKUP_FORMAT), version: v.number() });
const offsetsSchema = v.tuple([countSchema, countSchema]);
const outlineSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: v.pipe(timestampSchema, v.check(isExistingInstant)),
  settings: settingsSchema,
  reminders: preferencesSchema.entries.reminders,
  records: v.custom<unknown[]>(Array.isArray),
});

/** The store finds a dose by `sessionId` and `id`, so a mismatch would update another dose. */
function hasConsistentDoses({ type, id, doses }: HistoryRecord): boolean {
  if (type === 'imported') return doses.length === 0;
  return doses.every(
    (dose, index) =>
      dose.sessionId === id && doses.findIndex((other) => other.id === dose.id) === index,
  );
}

function validateRecord(input: unknown, nowMs: number): HistoryRecord | RejectedRecord['reason'] {
  const result = v.safeParse(historyRecordSchema, input, { abortEarly: true });
  if (!result.success || !hasConsistentDoses(result.output)) return 'invalid';

  const timestamps = listTimestamps(result.output);
  if (!timestamps.every(isExistingInstant)) return 'invalid';
  // A future record would close every new plan, and a future dose would delay every new dose.
  const isFuture = timestamps.some((timestamp) => parseTimestamp(timestamp) > nowMs);
  return isFuture ? 'future_date' : result.output;
}

/** Validates untrusted `text`. An invalid record is rejected alone. Never throws. */
export function* parseBackup(text: string, nowMs: number): Task<ParsedBackup | Failure> {
  const input = yield* scaleProgress(0, 0.4, parseOutline(text));
  if (!v.is(versionSchema, input)) {
    return { failure: hasBackupSignature(text) ? 'damaged_backup' : 'not_backup' };
  }
  if (input.version > BACKUP_VERSION) return { failure: 'newer_version' };
  const outline = v.safeParse(outlineSchema, input);
  if (!outline.success) return { failure: 'damaged_backup' };

  const records: HistoryRecord[] = [];
  const rejectedRecords: RejectedRecord[] = [];
  const validation = visitInChunks(outline.output.records, (element, index) => {
    const recordInput = v.is(offsetsSchema, element) ? parseJson(text.slice(...element)) : element;
    const result = validateRecord(recordInput, nowMs);
    if (typeof result === 'object') records.push(result);
    else rejectedRecords.push({ recordNumber: index + 1, reason: result });
  });
  yield* scaleProgress(0.4, 1, validation);

  const { createdAt, settings, reminders } = outline.output;
  return { backup: { createdAt, settings, reminders, records }, rejectedRecords };
}
