import * as v from 'valibot';
import { parseItem } from './envelope';
import type { StoredItems } from './readItems';
import { historyRecordSchema, type HistoryRecord } from './schemas/records';
import { decodeTable, encodeTable, tableSchema } from './table';
import type { LoadProblem } from './types';

const doseReferencesSchema = v.object({
  doseIds: v.array(v.string()),
  hasMissingDoses: v.optional(v.boolean()),
});

/** What a stored record says about its doses, which are in the `doses` key. */
export type DoseReferences = v.InferOutput<typeof doseReferencesSchema>;

export interface SessionEntry {
  /** Its `doses` are ignored when encoding and empty after decoding. */
  record: HistoryRecord;
  references: DoseReferences;
}

/** `types` has the type of each record in order, and `tables` has the records of each type. */
const sessionsSchema = v.object({
  types: v.array(v.string()),
  tables: v.record(v.string(), tableSchema),
});

/** The `doses` column holds `DoseReferences`, which include `hasMissingDoses`. */
const RECORD_FORMATS = historyRecordSchema.options.map(({ entries }) => {
  const { hasMissingDoses, ...storedEntries }: v.ObjectEntries = entries;
  return { type: entries.type.literal, entries: { ...storedEntries, doses: doseReferencesSchema } };
});

export function encodeSessions(sessionEntries: SessionEntry[]): unknown {
  const rows = sessionEntries.map(({ record, references }) => ({ ...record, doses: references }));
  const tables = RECORD_FORMATS.flatMap(({ type, entries }) => {
    const typeRows = rows.filter((row) => row.type === type);
    return typeRows.length > 0 ? [[type, encodeTable(typeRows, entries)]] : [];
  });
  return { types: rows.map(({ type }) => type), tables: Object.fromEntries(tables) };
}

/** Converts `row` to a record in place. */
function createEntry(row: Record<string, unknown>): SessionEntry {
  const references = row.doses as DoseReferences;
  row.doses = [];
  if (references.hasMissingDoses !== undefined) row.hasMissingDoses = references.hasMissingDoses;
  return { record: row as HistoryRecord, references };
}

/** Returns the valid records of `key`. */
export function decodeSessions(
  items: StoredItems,
  key: string,
): { entries: SessionEntry[]; problem: LoadProblem | null } {
  const { data: sessions, problem } = parseItem(items, key, sessionsSchema);
  if (!sessions) return { entries: [], problem };

  const unreadRowsByType = new Map<string, ReturnType<typeof decodeTable>>();
  for (const { type, entries } of RECORD_FORMATS) {
    const table = sessions.tables[type];
    if (table) unreadRowsByType.set(type, decodeTable(table, entries));
  }
  const entries = sessions.types
    .map((type) => unreadRowsByType.get(type)?.shift())
    .filter((row) => row !== null && row !== undefined)
    .map(createEntry);

  const isComplete =
    entries.length === sessions.types.length &&
    Array.from(unreadRowsByType.values()).every((rows) => rows.length === 0);
  return { entries, problem: isComplete ? null : 'corrupt' };
}
