import * as v from 'valibot';
import type { Settings } from '../chemistry/settings';
import type { KeyValueStorage } from '../services/types';
import type { StoredItems } from './readItems';
import { runAllInOrder } from './runAllInOrder';
import { draftSchema, type Draft } from './schemas/draft';
import { DEFAULT_PREFERENCES, preferencesSchema, type Preferences } from './schemas/preferences';
import { settingsSchema } from './schemas/settings';
import { timerSchema, type TimerState } from './schemas/timer';
import { StoredHistory } from './StoredHistory';
import { StoredValue } from './StoredValue';
import type { LoadProblem, PersistedData } from './types';

/** Every key family, and the rules that keep them consistent with each other. */
export class StoredData {
  private readonly settings: StoredValue<Settings | null>;
  private readonly preferences: StoredValue<Preferences>;
  private readonly draft: StoredValue<Draft | null>;
  private readonly timer: StoredValue<TimerState | null>;
  private readonly history: StoredHistory;

  constructor(storage: KeyValueStorage, items: StoredItems) {
    this.settings = new StoredValue(storage, items, {
      family: 'settings',
      schema: v.nullable(settingsSchema),
      defaultValue: null,
    });
    this.preferences = new StoredValue(storage, items, {
      family: 'preferences',
      schema: preferencesSchema,
      defaultValue: DEFAULT_PREFERENCES,
    });
    this.draft = new StoredValue(storage, items, {
      family: 'draft',
      schema: v.nullable(draftSchema),
      defaultValue: null,
    });
    this.timer = new StoredValue(storage, items, {
      family: 'timer',
      schema: v.nullable(timerSchema),
      defaultValue: null,
    });
    this.history = new StoredHistory(storage, items);

    // The key is not cleared, because the record may be readable at the next launch.
    if (this.timer.value && !this.hasRecord(this.timer.value.sessionId)) {
      this.timer.value = null;
    }
  }

  getData(): PersistedData {
    const draft = omitCorrection(this.draft.value);
    return {
      settings: this.settings.value,
      preferences: this.preferences.value,
      records: this.history.records,
      draft: draft && !this.hasRecord(draft.id) ? draft : null,
      timer: this.timer.value,
    };
  }

  getProblems(): LoadProblem[] {
    const values = [this.settings, this.preferences, this.draft, this.timer];
    const problems = [...values.map(({ problem }) => problem), ...this.history.problems];
    return Array.from(new Set(problems)).filter((problem) => problem !== null);
  }

  /** A timer is cleared before the history is written and set after, so it never lacks its dose. */
  saveData({ settings, preferences, records, draft, timer }: PersistedData): Promise<void> {
    const saveRecords = (): Promise<void> => this.history.saveRecords(records);
    const saveTimer = (): Promise<void> => this.saveTimer(timer);
    return runAllInOrder([
      () => this.settings.saveValue(settings),
      ...(timer ? [saveRecords, saveTimer] : [saveTimer, saveRecords]),
      () => this.saveDraft(omitCorrection(draft)),
      () => this.preferences.saveValue(preferences),
    ]);
  }

  private async saveTimer(timer: TimerState | null): Promise<void> {
    if (!this.history.isRecordUnsaved(timer?.sessionId)) {
      await this.timer.saveValue(timer);
    }
  }

  /** Until its record is stored, the stored draft is the only copy of a finished test. */
  private async saveDraft(draft: Draft | null): Promise<void> {
    const requiredRecordIds = [this.draft.value?.id, draft?.parentSessionId];
    if (!requiredRecordIds.some((recordId) => this.history.isRecordUnsaved(recordId))) {
      await this.draft.saveValue(draft);
    }
  }

  private hasRecord(recordId: string): boolean {
    return this.history.records.some(({ id }) => id === recordId);
  }
}

function omitCorrection(draft: Draft | null): Draft | null {
  return draft?.isCorrection ? null : draft;
}
