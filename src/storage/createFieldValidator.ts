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
    validValues: new Set<unknown>(),
    // Most fields repeat the previous record's value. NaN equals nothing.
    lastValidValue: NaN as unknown,
  }));

  return (input) =>
    isObject(input) &&
    fields.every((field) => {
      const { name, schema, validValues } = field;
      const value = input[name];
      if (value === field.lastValidValue) return true;
      if (validValues.has(value)) {
        field.lastValidValue = value;
        return true;
      }
      const { success, output } = v.safeParse(schema, value);
      if (output !== value) {
        input[name] = output;
      } else if (success) {
        field.lastValidValue = value;
        if (validValues.size < MAX_CACHED_VALUE_COUNT) validValues.add(value);
      }
      return success;
    });
}
