import { formatNumber } from '../formatting/numbers';
import type { Message } from '../formatting/text';
import { MAX_CSV_ROW_COUNT, MAX_FILE_SIZE_MB } from './limits';

/** Every way in which a transfer can end without its result. */
export const FAILURE_MESSAGES = {
  cancelled: { title: 'Canceled', body: 'Nothing was saved or changed.' },
  open_failed: {
    title: "Couldn't open that file",
    body: "If it's in a cloud folder, download it to this phone and try again.",
  },
  file_too_large: {
    title: 'That file is too big',
    body: `Dropwise reads files up to ${MAX_FILE_SIZE_MB} MB. Check that you chose the right one.`,
  },
  not_backup: {
    title: "That isn't a Dropwise backup",
    body: 'Look for a file named dropwise-backup, ending in .json.',
  },
  unreadable_backup: {
    title: "Couldn't read that file",
    body: "Check that it's a Dropwise backup, ending in .json, and that it has finished downloading.",
  },
  damaged_backup: {
    title: 'That backup is damaged',
    body: 'It may not have finished copying. Copy it again, or choose an earlier backup.',
  },
  newer_version: {
    title: 'That backup is from a newer Dropwise',
    body: 'Update the app, then restore it.',
  },
  not_csv: {
    title: "That's a backup, not a CSV file",
    body: 'Go back and choose Restore a backup.',
  },
  not_utf8: {
    title: "Couldn't read that file",
    body: 'Open it in your spreadsheet app, save it as CSV UTF-8, and choose the new file.',
  },
  no_header: {
    title: "That doesn't look like a test log",
    body: 'Choose a CSV file with a Date column and at least one reading, such as pH, FC or Bromine.',
  },
  duplicate_column: {
    title: 'Two columns hold the same reading',
    body: "Rename or remove the one that isn't your test result, such as a target.",
  },
  ambiguous_year: {
    title: "Can't tell the year from the day",
    body: 'The dates use two digits for both. Save the file again with four-digit years.',
  },
  row_too_long: {
    title: 'One row never ends',
    body: "Look for a quotation mark that isn't closed, or save the file again as CSV UTF-8.",
  },
  too_many_rows: {
    title: 'That file has too many rows',
    body: `Dropwise imports up to ${formatNumber(MAX_CSV_ROW_COUNT)} rows at a time. Split it into smaller files, each with the header row.`,
  },
  backup_too_large: {
    title: 'Your history is too big for one backup',
    body: `A backup holds up to ${MAX_FILE_SIZE_MB} MB. Export a spreadsheet to keep your readings and doses.`,
  },
  write_failed: {
    title: "Couldn't save the file",
    body: 'Check that there is free space, or choose another folder.',
  },
  save_failed: {
    title: "Couldn't save everything",
    body: 'What you had before is safe. Free some space on this phone, then try again.',
  },
  erase_failed: {
    title: "Couldn't erase your data",
    body: "It's still on this phone. Try again.",
  },
} satisfies Record<string, Message>;

export type FailureReason = keyof typeof FAILURE_MESSAGES;

export interface Failure {
  failure: FailureReason;
}

export function isFailure(result: object): result is Failure {
  return 'failure' in result;
}
