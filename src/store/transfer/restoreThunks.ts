import type { ReminderSettings } from '../../storage/schemas/preferences';
import type { Backup } from '../../transfer/backup/backupFormat';
import { parseBackup, type RejectedRecord } from '../../transfer/backup/parseBackup';
import { planRestore, type RestorePlan } from '../../transfer/backup/planRestore';
import { isFailure, type Failure } from '../../transfer/failures';
import { scaleProgress, type Task } from '../../transfer/task';
import { selectRecords } from '../history/historySelectors';
import { saveState } from '../persistence';
import { remindersChanged } from '../preferencesSlice';
import { enableReminder } from '../reminders/reminderThunks';
import { selectHasCompletedSetup, settingsSaved } from '../settingsSlice';
import type { AppThunk, RootState } from '../types';
import { pickTextFile } from './fileThunks';
import { runTask, type TaskMonitor } from './runTask';
import { saveRecords } from './saveRecords';

export interface RestorePreview extends RestorePlan {
  backupCreatedAt: string;
  rejectedRecords: RejectedRecord[];
  /** Null except on first launch. */
  setup: Pick<Backup, 'settings' | 'reminders'> | null;
}

function* createPreview(
  text: string,
  state: RootState,
  nowMs: number,
): Task<RestorePreview | Failure> {
  const parsed = yield* scaleProgress(0, 0.85, parseBackup(text, nowMs));
  if (isFailure(parsed)) return parsed;

  const { createdAt, records, ...setup } = parsed.backup;
  const plan = yield* scaleProgress(0.85, 1, planRestore(records, selectRecords(state), nowMs));
  return {
    ...plan,
    backupCreatedAt: createdAt,
    rejectedRecords: parsed.rejectedRecords,
    setup: selectHasCompletedSetup(state) ? null : setup,
  };
}

/** Picks and validates a backup, and changes nothing. */
export function previewRestore(monitor: TaskMonitor): AppThunk<Promise<RestorePreview | Failure>> {
  return async (dispatch, getState, { clock }) => {
    const file = await dispatch(pickTextFile('unreadable_backup'));
    if (isFailure(file)) return file;
    return runTask(createPreview(file.text, getState(), clock.getNowMs()), monitor);
  };
}

function hasEnabledReminder(reminders: ReminderSettings): boolean {
  return (
    reminders.testWeekday !== null || reminders.filterWeekday !== null || reminders.isDrainEnabled
  );
}

/**
 * Resolves to whether everything is stored. Settings are written last, so that an interrupted
 * first-launch restore opens at first launch again and can be repeated in full.
 */
export function applyRestore(
  { records, setup }: RestorePreview,
  onProgress: TaskMonitor['onProgress'],
): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    if (!(await dispatch(saveRecords(records, onProgress)))) return false;
    if (setup === null) return true;

    dispatch(remindersChanged(setup.reminders));
    if (!(await dispatch(saveState()))) return false;
    dispatch(settingsSaved(setup.settings));
    const isSaved = await dispatch(saveState());
    // A new phone has not granted the notification permission yet.
    if (hasEnabledReminder(setup.reminders)) void dispatch(enableReminder(setup.reminders));
    return isSaved;
  };
}
