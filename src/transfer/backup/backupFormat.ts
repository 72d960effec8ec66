import type { Settings } from '../../chemistry/settings';
import type { ReminderSettings } from '../../storage/schemas/preferences';
import type { HistoryRecord } from '../../storage/schemas/records';

export const BACKUP_FORMAT = 'dropwise-backup';
/** Increment whenever `STORAGE_VERSION` is incremented, since both formats share their schemas. */
export const BACKUP_VERSION = 1;

const SIGNATURE_SEARCH_LENGTH = 200;

export interface Backup {
  createdAt: string;
  settings: Settings;
  reminders: ReminderSettings;
  /** Newest first. */
  records: HistoryRecord[];
}

/** Returns whether `text` starts as a backup does, whether or not the rest is intact. */
export function hasBackupSignature(text: string): boolean {
  return text.slice(0, SIGNATURE_SEARCH_LENGTH).includes(`"${BACKUP_FORMAT}"`);
}
