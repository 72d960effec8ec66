import * as v from 'valibot';
import { createFieldValidator, isObject } from './createFieldValidator';
import { parseItem } from './envelope';
import { createLenientArraySchema } from './lenientArray';
import type { StoredItems } from './readItems';
import { countSchema } from './schemas/common';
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

const tablesSchema = v.object({
  settingsSnapshot: createLenientArraySchema(settingsSchema),
  targets: createLenientArraySchema(testRecordSchema.entries.targets),
});
type Tables = v.InferOutput<typeof tablesSchema>;

const sessionsSchema = v.object({ tables: tablesSchema, records: v.array(v.unknown()) });

/** In a stored record, these fields refer to their values: by dose id, or by table index. */
const REFERENCE_ENTRIES: v.ObjectEntries = {
  doses: v.array(v.string()),
  settingsSnapshot: countSchema,
  targets: countSchema,
};

const TABLE_FIELDS = ['settingsSnapshot', 'targets'] as const;

const recordFormats = historyRecordSchema.options.map(({ entries }) => ({
  type: entries.type.literal,
  tableFields: TABLE_FIELDS.filter((name) => name in entries),
  validateFields: createFieldValidator(
    Object.fromEntries(
      Object.entries(entries).map(([name, schema]) => [name, REFERENCE_ENTRIES[name] ?? schema]),
    ),
  ),
}));

/** Converts `input` to a record in place. Returns null when it is invalid. */
function decodeEntry(input: unknown, tables: Tables): SessionEntry | null {
  if (!isObject(input)) {
    return null;
  }
  const format = recordFormats.find(({ type }) => type === input.type);
  if (!format?.validateFields(input)) {
    return null;
  }
  for (const name of format.tableFields) {
    input[name] = tables[name][input[name] as number];
    if (!input[name]) {
      return null;
    }
  }
  const references = { doseIds: input.doses, hasMissingDoses: input.hasMissingDoses };
  input.doses = [];
  return { record: input, references } as SessionEntry;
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
  const entries = sessions.records
    .map((input) => decodeEntry(input, sessions.tables))
    .filter((entry) => entry !== null);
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
    doses: references.doseIds,
    hasMissingDoses: references.hasMissingDoses,
  }));
  const tables = { settingsSnapshot: settingsTable.values, targets: targetsTable.values };
  return { tables, records };
}
