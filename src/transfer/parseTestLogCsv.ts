import { parseTestLog } from './csv/parseTestLog';
import type { ImportedRecord, ImportError, ImportOptions, RejectedFile } from './csv/types';
import { FAILURE_MESSAGES, isFailure } from './failures';
import { runTaskSync } from './task';

interface ParsedCsv {
  records: ImportedRecord[];
  errors: ImportError[];
}

function rejectFile(reason: RejectedFile['reason'], message: string): ParsedCsv {
  return { records: [], errors: [{ reason, rowNumber: null, message }] };
}

/** The synchronous form of `parseTestLog`. A problem with the whole file is its only error. */
export function parseTestLogCsv(text: string, options: ImportOptions = {}): ParsedCsv {
  const result = runTaskSync(parseTestLog(text, options));
  if (isFailure(result)) {
    const { title, body } = FAILURE_MESSAGES[result.failure];
    return rejectFile(result.failure, `${title}. ${body}`);
  }
  if ('ambiguousDate' in result) {
    const message = `The date "${result.ambiguousDate.text}" could have the day or the month first.`;
    return rejectFile('ambiguous_date_order', message);
  }
  return { records: result.records, errors: result.errors };
}
