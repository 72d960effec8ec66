import { parseItem } from './envelope';
import type { StoredItems } from './readItems';
import { doseSchema, type Dose } from './schemas/dose';
import { decodeTable, encodeTable, tableSchema } from './table';
import type { LoadProblem } from './types';

/** The content of a `doses` key. A record with no doses has no entry. */
export type DosesByRecordId = Map<string, Dose[]>;

export function encodeDoses(dosesByRecordId: DosesByRecordId): unknown {
  return encodeTable(Array.from(dosesByRecordId.values()).flat(), doseSchema.entries);
}

/** Returns the valid doses of `key`. */
export function decodeDoses(
  items: StoredItems,
  key: string,
): { dosesByRecordId: DosesByRecordId; problem: LoadProblem | null } {
  const { data: table, problem } = parseItem(items, key, tableSchema);
  const doses = (table ? decodeTable(table, doseSchema.entries) : []) as (Dose | null)[];

  const dosesByRecordId: DosesByRecordId = new Map();
  for (const dose of doses) {
    if (dose) {
      dosesByRecordId.set(dose.sessionId, (dosesByRecordId.get(dose.sessionId) ?? []).concat(dose));
    }
  }
  return { dosesByRecordId, problem: doses.includes(null) ? 'corrupt' : problem };
}
