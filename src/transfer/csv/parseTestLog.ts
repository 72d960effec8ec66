import { MAX_NOTE_LENGTH } from '../../storage/schemas/records';
import { hasBackupSignature } from '../backup/backupFormat';
import { isFailure, type Failure } from '../failures';
import { scaleProgress, visitInChunks, type Task } from '../task';
import { findHeader, type Header } from './findHeader';
import { hasLeadingShortYear, inferDateOrder, parseDate, type DateCandidates } from './parseDate';
import { getDateText, getNoteText, parseRow } from './parseRow';
import { splitDataRows, UNDECODED_CHARACTERS, type CsvRow } from './splitRows';
import type { DateOrder, ImportedRecord, ImportOptions, RejectedRow } from './types';

export interface TestLog {
  /** In file order. */
  records: ImportedRecord[];
  errors: RejectedRow[];
  ignoredColumnNames: string[];
  truncatedNoteCount: number;
}

/** A date that needs `ImportOptions.dateOrder`, with its epoch milliseconds under each order. */
export interface AmbiguousDate extends Record<DateOrder, number> {
  text: string;
}

interface DatedRow extends DateCandidates {
  row: CsvRow;
}

function findAmbiguousDate(datedRows: DatedRow[], header: Header): AmbiguousDate | null {
  for (const { row, dmy, mdy } of datedRows) {
    if (dmy !== null && mdy !== null && dmy !== mdy) {
      return { text: getDateText(row, header), dmy, mdy };
    }
  }
  return null;
}

function* parseRows(
  datedRows: DatedRow[],
  header: Header,
  { dateOrder = 'dmy', sanitizer, nowMs = Infinity }: ImportOptions,
): Task<TestLog> {
  const { ignoredColumnNames, columns } = header;
  const log: TestLog = { records: [], errors: [], ignoredColumnNames, truncatedNoteCount: 0 };

  yield* visitInChunks(datedRows, (datedRow) => {
    const { row, dmy, mdy } = datedRow;
    const result = parseRow(row, datedRow[dateOrder] ?? dmy ?? mdy, { header, nowMs, sanitizer });
    if ('reason' in result) {
      // The app's own export also lists soaks, additions and water changes, which are not tests.
      const isCareRow = result.reason === 'no_readings' && columns.sourceId !== undefined;
      if (!isCareRow) log.errors.push({ ...result, rowNumber: row.rowNumber });
      return;
    }
    log.records.push(result);
    if (getNoteText(row, header).length > MAX_NOTE_LENGTH) log.truncatedNoteCount += 1;
  });
  return log;
}

/** Parses an untrusted CSV test log. An invalid row is rejected alone. Never throws. */
export function* parseTestLog(
  text: string,
  options: ImportOptions,
): Task<TestLog | { ambiguousDate: AmbiguousDate } | Failure> {
  if (hasBackupSignature(text)) return { failure: 'not_csv' };
  if (UNDECODED_CHARACTERS.some((character) => text.includes(character))) {
    return { failure: 'not_utf8' };
  }
  const header = findHeader(text);
  if (isFailure(header)) return header;
  const rows = yield* scaleProgress(
    0,
    0.3,
    splitDataRows(text, header.delimiter, header.rowNumber),
  );
  if (isFailure(rows)) return rows;
  if (hasLeadingShortYear(rows.map((row) => getDateText(row, header)))) {
    return { failure: 'ambiguous_year' };
  }

  const datedRows: DatedRow[] = [];
  const dateParsing = visitInChunks(rows, (row) => {
    datedRows.push({ row, ...parseDate(getDateText(row, header)) });
  });
  yield* scaleProgress(0.3, 0.65, dateParsing);

  const dateOrder = options.dateOrder ?? inferDateOrder(datedRows, header.columns.date?.name ?? '');
  const ambiguousDate = dateOrder ? null : findAmbiguousDate(datedRows, header);
  if (ambiguousDate) return { ambiguousDate };
  return yield* scaleProgress(0.65, 1, parseRows(datedRows, header, { ...options, dateOrder }));
}
