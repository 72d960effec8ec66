import * as v from 'valibot';
import { parseItem } from './envelope';
import { createLenientArraySchema } from './lenientArray';
import type { StoredItems } from './readItems';
import { historyRecordSchema, type HistoryRecord } from './schemas/records';
import { settingsSchema } from './schemas/settings';
import type { LoadProblem } from './types';

/** What a stored record says about its doses, which are in the `doses` key. */
export interface DoseReferences {
  doseIds: string[];
  hasMissingDoses?: boolean;
}

export interface SessionEntry {
  /** Its `doses` are ignored when encoding and empty after decoding. */
  record: HistoryRecord;
  references: DoseReferences;
}

const [testRecordSchema] = historyRecordSchema.options;

const sessionsSchema = v.object({
  settingsSnapshots: createLenientArraySchema(settingsSchema),
  targets: createLenientArraySchema(testRecordSchema.entries.targets),
  records: v.array(v.unknown()),
});

const doseReferencesSchema = v.object({
  doseIds: v.array(v.string()),
  hasMissingDoses: v.optional(v.boolean()),
});

const omittedDosesSchema = v.optional(v.strictTuple([]), []);

/** Returns a schema that resolves an index to the valid element of `table` at that index. */
function createLookupSchema(table: unknown[]): v.GenericSchema {
  return v.pipe(
    v.number(),
    v.transform((index) => table[index]),
    v.check(Boolean),
  );
}

/** Returns `historyRecordSchema` with the same output, but with the stored form as its input. */
function createStoredRecordSchema(
  sessions: v.InferOutput<typeof sessionsSchema>,
): v.GenericSchema<unknown, HistoryRecord> {
  const settingsSnapshot = createLookupSchema(sessions.settingsSnapshots);
  const targets = createLookupSchema(sessions.targets);
  const options = historyRecordSchema.options.map(({ entries }) => {
    const storedEntries = {
      ...entries,
      doses: omittedDosesSchema,
      ...('settingsSnapshot' in entries && { settingsSnapshot }),
      ...('targets' in entries && { targets }),
    };
    return v.object<{ type: v.GenericSchema }>(storedEntries);
  });
  return v.variant('type', options) as v.GenericSchema<unknown, HistoryRecord>;
}

/** Returns the valid records of `key`. */
export function decodeSessions(
  items: StoredItems,
  key: string,
): { entries: SessionEntry[]; problem: LoadProblem | null } {
  const { data: sessions, problem } = parseItem(items, key, sessionsSchema);
  if (!sessions) {
    return { entries: [], problem };
  }
  const recordSchema = createStoredRecordSchema(sessions);
  const entries: SessionEntry[] = [];
  for (const storedRecord of sessions.records) {
    const record = v.safeParse(recordSchema, storedRecord);
    const references = v.safeParse(doseReferencesSchema, storedRecord);
    if (record.success && references.success) {
      entries.push({ record: record.output, references: references.output });
    }
  }
  return { entries, problem: entries.length < sessions.records.length ? 'corrupt' : null };
}

/** Returns a table of distinct values, and a function that adds a value and returns its index. */
function createTable(): { values: unknown[]; addValue: (value: unknown) => number } {
  const values: unknown[] = [];
  const indexByJson = new Map<string, number>();
  const addValue = (value: unknown): number => {
    const json = JSON.stringify(value);
    const index = indexByJson.get(json) ?? values.length;
    indexByJson.set(json, index);
    values[index] = value;
    return index;
  };
  return { values, addValue };
}

export function encodeSessions(entries: SessionEntry[]): unknown {
  const settingsTable = createTable();
  const targetsTable = createTable();
  // JSON.stringify omits the fields that are undefined.
  const records = entries.map(({ record, references }) => ({
    ...record,
    settingsSnapshot:
      'settingsSnapshot' in record ? settingsTable.addValue(record.settingsSnapshot) : undefined,
    targets: 'targets' in record ? targetsTable.addValue(record.targets) : undefined,
    doses: undefined,
    doseIds: references.doseIds,
    hasMissingDoses: references.hasMissingDoses,
  }));
  return { settingsSnapshots: settingsTable.values, targets: targetsTable.values, records };
}
