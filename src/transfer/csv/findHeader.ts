import { isFailure, type Failure } from '../failures';
import { splitLeadingRows, type CsvRow } from './splitRows';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;
const MAX_NAME_LENGTH = 60;

const NEUTRAL_WORDS =
  'water|spa|hottub|tub|pool|tested|test|measured|actual|current|reading|result|level|value|ppm|mgl|in';

/**
 * Matches a name that has one of `keywords`, and otherwise only `qualifiers` and neutral words. Any
 * other word, as in "total chlorine", "target pH" or "chlorine added", prevents the match.
 */
function createNamePattern(keywords: string, qualifiers?: string): RegExp {
  const anyWords = `(?:${[keywords, qualifiers, NEUTRAL_WORDS].filter(Boolean).join('|')})*`;
  return new RegExp(`^${anyWords}(?:${keywords})${anyWords}$`);
}

/** The first match applies. Names are reduced to lowercase letters beforehand. */
const NAME_PATTERNS = {
  date: createNamePattern(
    'date|timestamp|when|logged|created',
    'time|and|of|at|on|log|local|d|m|y|hh|ss',
  ),
  time: createNamePattern('time', 'of|day|local|hh|mm|ss'),
  day: createNamePattern('day'),
  chlorine: createNamePattern('chlorine|fc|fac|cl', 'free|available'),
  bromine: createNamePattern('bromine|br|tb', 'total|free'),
  // "Sanitizer" alone often heads a product name or an amount added.
  sanitizer: /^(?:saniti[sz]er(?:level|reading|ppm|mgl)+|chlorinebromine(?:ppm|mgl)?)$/,
  ph: createNamePattern('ph', 'units'),
  alkalinity: createNamePattern('alkalinity|alk|ta', 'total|as|caco'),
  calcium: createNamePattern('calcium|hardness|ch', 'ca|as|caco'),
  cyanuricAcid: createNamePattern('cyanuric|cya|stabili[sz]er|conditioner', 'acid'),
  temperature: createNamePattern('temperature|temp', 'degrees|deg|fahrenheit|celsius|f|c'),
  note: createNamePattern('notes?|comments?|remarks?|memo'),
  sourceId: /^dropwiseid$/,
};

type ColumnKind = keyof typeof NAME_PATTERNS;

const COLUMN_KINDS = Object.keys(NAME_PATTERNS) as ColumnKind[];

export const READING_KINDS = [
  'chlorine',
  'bromine',
  'sanitizer',
  'ph',
  'alkalinity',
  'calcium',
  'cyanuricAcid',
  'temperature',
] as const satisfies ColumnKind[];

export type ReadingKind = (typeof READING_KINDS)[number];

export interface Column {
  index: number;
  /** As written in the file. */
  name: string;
  kind: ColumnKind | undefined;
}

export interface Header {
  delimiter: string;
  rowNumber: number;
  cellCount: number;
  columns: Partial<Record<ColumnKind, Column>>;
  ignoredColumnNames: string[];
}

function identifyColumn(cell: string, index: number): Column {
  const name = cell.trim().slice(0, MAX_NAME_LENGTH);
  const letters = name.toLowerCase().replace(/[^a-z]/g, '');
  // "pH+" and "pH-" are products, and "Chlorine %" is a strength.
  const isProduct = /[a-z] ?[+\-−] *(?:\(|$)|%/i.test(name);
  const kind = isProduct ? undefined : COLUMN_KINDS.find((key) => NAME_PATTERNS[key].test(letters));
  return { index, name, kind };
}

/** Beside a column that says "free", one named only "Chlorine" holds something else. */
function listCandidates(columns: Column[], kind: ColumnKind): Column[] {
  const candidates = columns.filter((column) => column.kind === kind);
  const freeChlorineColumns = candidates.filter(({ name }) => /free|fa?c/i.test(name));
  return kind === 'chlorine' && freeChlorineColumns.length > 0 ? freeChlorineColumns : candidates;
}

function parseHeader({ cells, rowNumber }: CsvRow, delimiter: string): Header | Failure | null {
  const allColumns = cells.map(identifyColumn);
  const columns: Header['columns'] = {};
  for (const kind of COLUMN_KINDS) columns[kind] = listCandidates(allColumns, kind)[0];
  // Without a date column, "Day" or "Time" holds the date. Beside one, "Day" is a weekday.
  columns.date ??= columns.day ?? columns.time;
  columns.day = undefined;
  if (columns.time === columns.date) columns.time = undefined;
  if (!columns.date || !READING_KINDS.some((kind) => columns[kind])) return null;

  // Two temperature columns are one reading in both units.
  const hasDuplicate = READING_KINDS.some(
    (kind) => kind !== 'temperature' && listCandidates(allColumns, kind).length > 1,
  );
  if (hasDuplicate) return { failure: 'duplicate_column' };

  const usedColumns = Object.values(columns);
  const ignoredColumnNames = allColumns
    .filter((column) => column.name !== '' && !usedColumns.includes(column))
    .map(({ name }) => name);
  return { delimiter, rowNumber, cellCount: cells.length, columns, ignoredColumnNames };
}

/** Returns `row` with the units in `nextRow` appended to its names, or null if that holds data. */
function mergeUnitsRow(
  row: CsvRow,
  nextRow: CsvRow | undefined,
  { columns }: Header,
): CsvRow | null {
  const dateCell = nextRow?.cells[columns.date?.index ?? 0] ?? '';
  if (!nextRow || !/^[dmy\W]*$/i.test(dateCell) || /\d/.test(nextRow.cells.join(''))) return null;

  const cells = row.cells.map((name, index) => {
    const unit = nextRow.cells[index] ?? '';
    return index !== columns.note?.index && /[a-z℃℉]/i.test(unit) ? `${name} (${unit})` : name;
  });
  return { ...nextRow, cells };
}

/**
 * Finds the first row that names a date and a reading, and the delimiter under which it does.
 * Papa Parse's own guess counts cells, so titles and decimal commas mislead it.
 */
export function findHeader(text: string): Header | Failure {
  for (const delimiter of DELIMITERS) {
    const rows = splitLeadingRows(text, delimiter).slice(0, MAX_HEADER_ROW_NUMBER);
    for (const [index, row] of rows.entries()) {
      const header = parseHeader(row, delimiter);
      if (header === null) continue;
      const mergedRow = isFailure(header) ? null : mergeUnitsRow(row, rows[index + 1], header);
      return mergedRow ? (parseHeader(mergedRow, delimiter) ?? { failure: 'no_header' }) : header;
    }
  }
  return { failure: 'no_header' };
}
