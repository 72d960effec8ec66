import type { Sanitizer } from '../../chemistry/settings';
import type { ImportedHistoryRecord } from '../../storage/schemas/records';
import type { FailureReason } from '../failures';

export type DateOrder = 'dmy' | 'mdy';

export interface ImportOptions {
  /** Applies to dates, such as 03/11/2026, that exist in both orders. */
  dateOrder?: DateOrder;
  /** Applies to a column that names no sanitizer, and to a row with readings of both. */
  sanitizer?: Sanitizer;
  /** If given, later rows are rejected. */
  nowMs?: number;
}

export interface ImportedRecord extends Omit<
  ImportedHistoryRecord,
  'type' | 'id' | 'updatedAt' | 'doses'
> {
  /** The id of the exported record, when the file is the app's own export. */
  sourceId?: string;
}

type RowErrorReason =
  | 'invalid_quotes'
  | 'extra_cells'
  | 'invalid_date'
  | 'future_date'
  | 'invalid_number'
  | 'out_of_range'
  | 'no_readings';

export interface RowError {
  reason: RowErrorReason;
  /** For display. */
  message: string;
}

export interface RejectedRow extends RowError {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
}

export interface RejectedFile {
  reason: FailureReason | 'ambiguous_date_order';
  message: string;
  rowNumber: null;
}

export type ImportError = RejectedRow | RejectedFile;
