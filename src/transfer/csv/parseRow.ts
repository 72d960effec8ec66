import * as v from 'valibot';
import type { Sanitizer } from '../../chemistry/settings';
import { idSchema } from '../../storage/schemas/common';
import { MAX_NOTE_LENGTH } from '../../storage/schemas/records';
import { createTimestamp } from '../../storage/timestamps';
import { READING_KINDS, type Column, type Header, type ReadingKind } from './findHeader';
import { unescapeFormula } from './formulaEscape';
import { parseReading } from './parseReading';
import type { CsvRow } from './splitRows';
import type { ImportedRecord, RowError } from './types';

type RowReadings = Partial<Record<ReadingKind, number>>;

interface RowContext {
  header: Header;
  nowMs: number;
  sanitizer: Sanitizer | undefined;
}

const MISSING_VALUE_PATTERN = /^(?:null|none|nan|#?n\/?a|\\n|[-–—?]+)$/i;
const MAX_QUOTED_LENGTH = 40;

/** Returns an empty string for an absent column, and for a cell that marks a missing value. */
function getValueText({ cells }: CsvRow, column: Column | undefined): string {
  const text = (column && cells[column.index]?.trim()) ?? '';
  return MISSING_VALUE_PATTERN.test(text) ? '' : text;
}

export function getDateText(row: CsvRow, { columns }: Header): string {
  const dateText = getValueText(row, columns.date);
  const timeText = getValueText(row, columns.time);
  // Beside a time column, a spreadsheet may still append a time, usually midnight, to the date.
  return dateText && timeText
    ? `${dateText.replace(/[\sT]\d\d?:\d\d.*/, '')} ${timeText}`
    : dateText;
}

export function getNoteText(row: CsvRow, { columns }: Header): string {
  return unescapeFormula(getValueText(row, columns.note));
}

/** Never splits a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

function quoteCell(text: string): string {
  return `"${truncateText(text, MAX_QUOTED_LENGTH)}"`;
}

function findStructureError(row: CsvRow, header: Header): RowError | null {
  if (row.hasInvalidQuotes) {
    const message = 'A quotation mark is out of place, and may hide the rows after it.';
    return { reason: 'invalid_quotes', message };
  }
  if (row.cells.slice(header.cellCount).some((cell) => cell.trim() !== '')) {
    const message = 'It has more cells than the header, so its columns may have shifted.';
    return { reason: 'extra_cells', message };
  }
  return null;
}

function parseReadings(row: CsvRow, { columns }: Header): RowReadings | RowError {
  const readings: RowReadings = {};
  for (const kind of READING_KINDS) {
    const column = columns[kind];
    const text = getValueText(row, column);
    if (!column || text === '') continue;

    const result = parseReading(text, kind, column.name);
    if (typeof result !== 'number') {
      const problem = result === 'invalid_number' ? "isn't a number" : "isn't a possible reading";
      return { reason: result, message: `${column.name} ${quoteCell(text)} ${problem}.` };
    }
    readings[kind] = result;
  }
  const isEmpty = Object.keys(readings).length === 0;
  return isEmpty ? { reason: 'no_readings', message: 'It has no readings.' } : readings;
}

function getSanitizerReading(
  readings: RowReadings,
  preferredSanitizer: Sanitizer | undefined,
): Pick<ImportedRecord, 'sanitizer' | 'sanitizerPpm'> {
  for (const sanitizer of [preferredSanitizer ?? 'chlorine', 'chlorine', 'bromine'] as const) {
    const sanitizerPpm = readings[sanitizer];
    if (sanitizerPpm !== undefined) return { sanitizer, sanitizerPpm };
  }
  return readings.sanitizer === undefined
    ? { sanitizer: null, sanitizerPpm: null }
    : { sanitizer: preferredSanitizer ?? null, sanitizerPpm: readings.sanitizer };
}

/** `timeMs` is the row's date, or null when that is invalid. */
export function parseRow(
  row: CsvRow,
  timeMs: number | null,
  { header, nowMs, sanitizer }: RowContext,
): ImportedRecord | RowError {
  const structureError = findStructureError(row, header);
  if (structureError) return structureError;

  if (timeMs === null) {
    const text = getDateText(row, header);
    const message = text
      ? `${quoteCell(text)} isn't a date with a day, month and year.`
      : 'It has no date.';
    return { reason: 'invalid_date', message };
  }
  const readings = parseReadings(row, header);
  if ('reason' in readings) return readings;
  if (timeMs > nowMs) {
    const message = `${quoteCell(getDateText(row, header))} is in the future.`;
    return { reason: 'future_date', message };
  }

  const sourceId = getValueText(row, header.columns.sourceId);
  return {
    createdAt: createTimestamp(timeMs),
    ...getSanitizerReading(readings, sanitizer),
    tempF: readings.temperature ?? null,
    taPpm: readings.alkalinity ?? null,
    ph: readings.ph ?? null,
    chPpm: readings.calcium ?? null,
    cyaPpm: readings.cyanuricAcid ?? null,
    note: truncateText(getNoteText(row, header), MAX_NOTE_LENGTH),
    ...(sourceId !== '' && v.is(idSchema, sourceId) && { sourceId }),
  };
}
