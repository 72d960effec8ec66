import { lightFormat } from 'date-fns/lightFormat';
import { createTimestamp } from '../../storage/timestamps';
import { serializeBackup } from '../../transfer/backup/serializeBackup';
import { serializeCsv } from '../../transfer/csv/serializeCsv';
import { isFailure, type Failure, type FailureReason } from '../../transfer/failures';
import { MAX_FILE_SIZE_BYTES } from '../../transfer/limits';
import type { Task } from '../../transfer/task';
import { selectRecords } from '../history/historySelectors';
import { selectReminderSettings } from '../reminders/reminderThunks';
import { selectSettings } from '../settingsSlice';
import type { AppThunk } from '../types';
import { runTask, type TaskMonitor } from './runTask';

const OUTPUT_FORMATS = {
  backup: { extension: 'json', mimeType: 'application/json' },
  history: { extension: 'csv', mimeType: 'text/csv' },
};

type SaveResult = { recordCount: number } | Failure;

/** Reads a file from the system picker. `decodeFailure` is reported when it is not UTF-8 text. */
export function pickTextFile(
  decodeFailure: FailureReason,
): AppThunk<Promise<{ text: string } | Failure>> {
  return async (_dispatch, _getState, { fileAccess }) => {
    const file = await fileAccess.pickFile().catch((): Failure => ({ failure: 'open_failed' }));
    if (file === null) return { failure: 'cancelled' };
    if (isFailure(file)) return file;
    if (file.sizeBytes > MAX_FILE_SIZE_BYTES) return { failure: 'file_too_large' };
    try {
      return { text: await file.readText() };
    } catch {
      return { failure: decodeFailure };
    }
  };
}

function saveTextFile(
  kind: keyof typeof OUTPUT_FORMATS,
  serialization: Task<{ text: string } | Failure>,
  monitor: TaskMonitor,
): AppThunk<Promise<SaveResult>> {
  return async (_dispatch, getState, { clock, fileAccess }) => {
    const output = await runTask(serialization, monitor);
    if (isFailure(output)) return output;

    const { extension, mimeType } = OUTPUT_FORMATS[kind];
    const name = `dropwise-${kind}-${lightFormat(clock.getNowMs(), 'yyyy-MM-dd')}.${extension}`;
    try {
      const status = await fileAccess.saveFile({ name, mimeType, text: output.text });
      return status === 'saved'
        ? { recordCount: selectRecords(getState()).length }
        : { failure: 'cancelled' };
    } catch {
      return { failure: 'write_failed' };
    }
  };
}

export function saveBackupFile(monitor: TaskMonitor): AppThunk<Promise<SaveResult>> {
  return (dispatch, getState, { clock }) => {
    const serialization = serializeBackup({
      createdAt: createTimestamp(clock.getNowMs()),
      settings: selectSettings(getState()),
      reminders: selectReminderSettings(getState()),
      records: selectRecords(getState()),
    });
    return dispatch(saveTextFile('backup', serialization, monitor));
  };
}

export function saveCsvFile(monitor: TaskMonitor): AppThunk<Promise<SaveResult>> {
  return (dispatch, getState) => {
    const serialization = serializeCsv(selectRecords(getState()), selectSettings(getState()));
    return dispatch(saveTextFile('history', serialization, monitor));
  };
}
