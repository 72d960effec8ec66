import * as v from 'valibot';

const MAX_CACHED_VALUE_COUNT = 256;

export function isObject(input: unknown): input is Record<string, unknown> {
  return typeof input === 'object' && input !== null;
}

/**
 * Returns a function that validates an object against `entries` and writes defaults into it.
 *
 * This is `v.object(entries)` for long histories, where that schema dominates the launch time: the
 * object is not copied, and a primitive value that repeats in a field is validated once.
 */
export function createFieldValidator(entries: v.ObjectEntries): (input: unknown) => boolean {
  const fields = Object.entries(entries).map(([name, schema]) => ({
    name,
    schema,
    defaultValue: v.getDefault(schema),
    validValues: new Set<unknown>(),
    // Most fields repeat the previous record's value. NaN equals nothing.
    lastValidValue: NaN as unknown,
  }));

  return (input) => {
    if (!isObject(input)) return false;
    for (const field of fields) {
      const value = input[field.name];
      if (value === field.lastValidValue) continue;
      if (value === undefined && field.defaultValue !== undefined) {
        input[field.name] = field.defaultValue;
      } else if (isObject(value)) {
        if (!v.is(field.schema, value)) return false;
      } else {
        if (!field.validValues.has(value) && !v.is(field.schema, value)) return false;
        if (field.validValues.size < MAX_CACHED_VALUE_COUNT) field.validValues.add(value);
        field.lastValidValue = value;
      }
    }
    return true;
  };
}
