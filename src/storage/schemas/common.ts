import * as v from 'valibot';

/** One step instead of a pipe of two, because launch validates every id and timestamp. */
function createPatternSchema(pattern: RegExp): v.GenericSchema<string> {
  return v.custom<string>((input) => typeof input === 'string' && pattern.test(input));
}

export const idSchema = createPatternSchema(/^[\w:.-]{1,128}$/);

/** The exact output of `Date.prototype.toISOString`, so that timestamps sort as strings. */
export const timestampSchema = createPatternSchema(
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}Z$/,
);

export const finiteSchema = v.pipe(v.number(), v.finite());
export const quantitySchema = v.pipe(v.number(), v.finite(), v.minValue(0));
export const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
