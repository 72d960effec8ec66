import Papa from 'papaparse';
import type { Failure } from '../failures';
import { MAX_CSV_ROW_COUNT } from '../limits';
import type { Task } from '../task';

/** What a UTF-8 decoder produces from UTF-16, a legacy encoding or a binary file. */
export const UNDECODED_CHARACTERS = ['\ufffd', '\0'];

const CHARACTERS_PER_CHUNK = 16_000;
/** An unfinished row is parsed again with each chunk, so its length must be bounded. */
const MAX_ROW_LENGTH = 64_000;

export interface CsvRow {
  /** From 1, counting empty rows, as a spreadsheet does. */
  rowNumber: number;
  cells: string[];
  hasInvalidQuotes: boolean;
}

/** Returns the rows of `text`, and the text of the last one, which the next chunk may continue. */
function splitChunk(
  text: string,
  delimiter: string,
  previousRowCount: number,
): { rows: CsvRow[]; lastRowText: string } {
  const normalizedText = text.replace(/^\ufeff+/, '').replace(/\r\n?/g, '\n');
  const rows: CsvRow[] = [];
  let rowStart = 0;
  let rowEnd = 0;
  Papa.parse<string[]>(normalizedText, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors, meta }) {
      const rowNumber = previousRowCount + rows.length + 1;
      rows.push({ rowNumber, cells, hasInvalidQuotes: errors.length > 0 });
      rowStart = rowEnd;
      rowEnd = meta.cursor;
    },
  });
  return { rows, lastRowText: normalizedText.slice(rowStart) };
}

/** Returns the rows among which the header is expected. */
export function splitLeadingRows(text: string, delimiter: string): CsvRow[] {
  return splitChunk(text.slice(0, CHARACTERS_PER_CHUNK), delimiter, 0).rows;
}

/** Returns the rows under the header that are not empty. Stops as soon as there are too many. */
export function* splitDataRows(
  text: string,
  delimiter: string,
  headerRowNumber: number,
): Task<CsvRow[] | Failure> {
  const dataRows: CsvRow[] = [];
  let rowCount = 0;
  let unfinishedText = '';
  let start = 0;

  while (start < text.length) {
    let end = start + CHARACTERS_PER_CHUNK;
    // Keeps a CRLF in one chunk.
    if (text[end] === '\n') end += 1;
    const chunk = splitChunk(unfinishedText + text.slice(start, end), delimiter, rowCount);
    const rows = end < text.length ? chunk.rows.slice(0, -1) : chunk.rows;
    for (const row of rows) {
      if (row.rowNumber > headerRowNumber && row.cells.join('').trim() !== '') dataRows.push(row);
    }
    rowCount += rows.length;
    unfinishedText = chunk.lastRowText;
    start = end;

    if (dataRows.length > MAX_CSV_ROW_COUNT) return { failure: 'too_many_rows' };
    if (unfinishedText.length > MAX_ROW_LENGTH) return { failure: 'row_too_long' };
    yield Math.min(1, end / text.length);
  }
  return dataRows;
}
