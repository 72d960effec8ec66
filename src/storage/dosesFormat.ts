import * as v from 'valibot';
import { createFieldValidator } from './createFieldValidator';
import { parseItem } from './envelope';
import { createLenientArraySchema } from './lenientArray';
import type { StoredItems } from './readItems';
import { doseSchema, type Dose } from './schemas/dose';
import type { LoadProblem } from './types';

/** The content of a `doses` key. A record with no doses has no entry. */
export type DosesByRecordId = Map<string, Dose[]>;

const storedDoseSchema = v.custom<Dose>(createFieldValidator(doseSchema.entries));

const doseGroupsSchema = createLenientArraySchema(
  v.object({ recordId: v.string(), doses: createLenientArraySchema(storedDoseSchema) }),
);

export function encodeDoses(dosesByRecordId: DosesByRecordId): unknown {
  return Array.from(dosesByRecordId, ([recordId, doses]) => ({ recordId, doses }));
}

/** Returns the valid doses of `key`. */
export function decodeDoses(
  items: StoredItems,
  key: string,
): { dosesByRecordId: DosesByRecordId; problem: LoadProblem | null } {
  const { data: groups, problem } = parseItem(items, key, doseGroupsSchema);
  const dosesByRecordId: DosesByRecordId = new Map();
  for (const group of groups ?? []) {
    if (group) {
      const validDoses = group.doses.filter((dose) => dose !== null);
      dosesByRecordId.set(group.recordId, validDoses);
    }
  }
  const hasInvalidDose = groups?.some((group) => !group || group.doses.includes(null));
  return { dosesByRecordId, problem: hasInvalidDose ? 'corrupt' : problem };
}
