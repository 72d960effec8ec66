import type { Failure } from '../failures';
import { MAX_FILE_SIZE_BYTES } from '../limits';
import { visitInChunks, type Task } from '../task';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './backupFormat';

/** ASCII output survives any re-encoding, and its length is its size in bytes. */
function stringifyAsAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Returns JSON with one record per line. Fails rather than produce a file too large to restore. */
export function* serializeBackup({ records, ...fields }: Backup): Task<{ text: string } | Failure> {
  const header = stringifyAsAscii({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...fields });
  const lines = [`${header.slice(0, -1)},"records":[`];
  yield* visitInChunks(records, (record, index) => {
    lines.push(stringifyAsAscii(record) + (index < records.length - 1 ? ',' : ''));
  });
  lines.push(']}\n');

  const text = lines.join('\n');
  return text.length > MAX_FILE_SIZE_BYTES ? { failure: 'backup_too_large' } : { text };
}
