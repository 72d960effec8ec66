import * as v from 'valibot';

/** Returns an array schema that turns each invalid element into null and keeps the others. */
export function createLenientArraySchema<Element>(
  elementSchema: v.GenericSchema<unknown, Element>,
): v.GenericSchema<unknown, (Element | null)[]> {
  return v.array(v.fallback(v.nullable(elementSchema), null));
}
