import type { Settings } from '../chemistry/settings';
import type { Draft } from './schemas/draft';
import type { Preferences } from './schemas/preferences';
import type { HistoryRecord } from './schemas/records';
import type { TimerState } from './schemas/timer';

/** Everything that survives a restart. Values are immutable, so identity shows what changed. */
export interface PersistedData {
  settings: Settings | null;
  preferences: Preferences;
  /** Newest `createdAt` first; among equal timestamps, the last added comes first. */
  records: HistoryRecord[];
  draft: Draft | null;
  timer: TimerState | null;
}

export type LoadProblem = 'read_failed' | 'corrupt' | 'newer_version';

export interface Repository {
  /**
   * Queues the writes that bring storage up to `data`. Resolves once `data`, or data passed later,
   * is stored in full. After a rejection, the next call writes whatever is still missing.
   */
  saveData(data: PersistedData): Promise<void>;
  /** Removes every key, unreadable ones and recovery copies included. */
  eraseData(): Promise<void>;
}

export interface OpenedRepository {
  repository: Repository;
  data: PersistedData;
  /** The distinct reasons why some stored data is missing from `data`. */
  problems: LoadProblem[];
}
