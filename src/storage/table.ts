/**
 * Stores objects of one shape by column, with each distinct value once. A history repeats most of
 * its values, so launch reads, parses and validates a fraction of what whole objects would need.
 */
import * as v from 'valibot';

type Row = Record<string, unknown>;

interface Column {
  values: unknown[];
  /** The index into `values` for each row. Absent when there is only one value. */
  indexes?: unknown[];
}

interface Table {
  rowCount: number;
  columns: Record<string, Column>;
}

/** Far above the size of a partition. It bounds the work that a corrupt count can cause. */
const MAX_ROW_COUNT = 10_000;

const arraySchema = v.custom<unknown[]>(Array.isArray);

export const tableSchema: v.GenericSchema<unknown, Table> = v.object({
  rowCount: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_ROW_COUNT)),
  columns: v.record(
    v.string(),
    v.object({ values: arraySchema, indexes: v.optional(arraySchema) }),
  ),
});

function encodeColumn(rowValues: unknown[]): Column {
  const values: unknown[] = [];
  const indexByKey = new Map<unknown, number>();
  const indexes = rowValues.map((value) => {
    const key = typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
    if (!indexByKey.has(key)) indexByKey.set(key, values.push(value) - 1);
    return indexByKey.get(key);
  });
  return values.length === 1 ? { values } : { values, indexes };
}

/** Every row must have a value for each of `entries`. Other fields are not stored. */
export function encodeTable(rows: Row[], entries: v.ObjectEntries): Table {
  const columns = Object.keys(entries).map((name) => [
    name,
    encodeColumn(rows.map((row) => row[name])),
  ]);
  return { rowCount: rows.length, columns: Object.fromEntries(columns) };
}

/** Returns `column` with each invalid value as undefined. An absent column has the default value. */
function parseColumn(schema: v.GenericSchema, column: Column = { values: [undefined] }): Column {
  const values = column.values.map((value) => {
    const { success, output } = v.safeParse(schema, value);
    return success ? output : undefined;
  });
  return { values, indexes: column.indexes };
}

/** Returns each row, or null for a row that is invalid against `entries`. */
export function decodeTable(
  { rowCount, columns }: Table,
  entries: v.ObjectEntries,
): (Row | null)[] {
  const fields = Object.entries(entries).map(([name, schema]) => ({
    name,
    ...parseColumn(schema, columns[name]),
  }));
  // Copying a template is much faster than adding each field of each row.
  const template = Object.fromEntries(fields.map(({ name, values }) => [name, values[0]]));
  const rowFields = fields.filter(({ values }) => values.length !== 1 || values[0] === undefined);

  return Array.from({ length: rowCount }, (_, rowIndex) => {
    const row = { ...template };
    for (const { name, values, indexes } of rowFields) {
      const index = indexes?.[rowIndex];
      const value = typeof index === 'number' ? values[index] : undefined;
      if (value === undefined) return null;
      if (index !== 0) row[name] = value;
    }
    return row;
  });
}
