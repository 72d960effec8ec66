import * as v from 'valibot';
import { createFieldValidator, isObject } from './createFieldValidator';
import { parseItem } from './envelope';
import type { StoredItems } from './readItems';
import { doseSchema, type Dose } from './schemas/dose';
import type { LoadProblem } from './types';

/** The content of a `doses` key. A record with no doses has no entry. */
export type DosesByRecordId = Map<string, Dose[]>;

const dosesKeySchema = v.array(v.unknown());
const isDose = createFieldValidator(doseSchema.entries) as (input: unknown) => input is Dose;

function isDoseGroup(input: unknown): input is { recordId: string; doses: unknown[] } {
  return isObject(input) && typeof input.recordId === 'string' && Array.isArray(input.doses);
}

export function encodeDoses(dosesByRecordId: DosesByRecordId): unknown {
  return Array.from(dosesByRecordId, ([recordId, doses]) => ({ recordId, doses }));
}

/** Returns the valid doses of `key`. */
export function decodeDoses(
  items: StoredItems,
  key: string,
): { dosesByRecordId: DosesByRecordId; problem: LoadProblem | null } {
  const { data, problem } = parseItem(items, key, dosesKeySchema);
  const groups = data ?? [];
  const validGroups = groups.filter(isDoseGroup);
  let isCorrupt = validGroups.length < groups.length;

  const dosesByRecordId: DosesByRecordId = new Map();
  for (const { recordId, doses } of validGroups) {
    const validDoses = doses.filter(isDose);
    isCorrupt ||= validDoses.length < doses.length;
    dosesByRecordId.set(recordId, validDoses);
  }
  return { dosesByRecordId, problem: isCorrupt ? 'corrupt' : problem };
}
