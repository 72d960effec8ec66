import { parseTestLog, type AmbiguousDate, type TestLog } from '../../transfer/csv/parseTestLog';
import { planImport, type ImportPlan } from '../../transfer/csv/planImport';
import type { DateOrder, ImportOptions } from '../../transfer/csv/types';
import { isFailure, type Failure } from '../../transfer/failures';
import { scaleProgress, type Task } from '../../transfer/task';
import { selectRecords } from '../history/historySelectors';
import { selectSettings } from '../settingsSlice';
import type { AppThunk, RootState } from '../types';
import { pickTextFile } from './fileThunks';
import { runTask, type TaskMonitor } from './runTask';

export type ImportPreview = ImportPlan & Omit<TestLog, 'records'>;

/** Answered by passing `fileText` to `previewImportText` with an order. */
export interface DateOrderQuestion {
  ambiguousDate: AmbiguousDate;
  fileText: string;
}

type PreviewResult = ImportPreview | DateOrderQuestion | Failure;

function* createPreview(
  fileText: string,
  state: RootState,
  options: ImportOptions,
): Task<PreviewResult> {
  const log = yield* scaleProgress(0, 0.7, parseTestLog(fileText, options));
  if (isFailure(log)) return log;
  if ('ambiguousDate' in log) return { ...log, fileText };

  const plan = yield* scaleProgress(0.7, 1, planImport(log.records, selectRecords(state)));
  return { ...log, ...plan };
}

export function previewImportText(
  fileText: string,
  monitor: TaskMonitor,
  dateOrder?: DateOrder,
): AppThunk<Promise<PreviewResult>> {
  return (_dispatch, getState, { clock }) => {
    const { sanitizer } = selectSettings(getState());
    const options = { dateOrder, sanitizer, nowMs: clock.getNowMs() };
    return runTask(createPreview(fileText, getState(), options), monitor);
  };
}

/** Picks and parses a CSV file, and changes nothing. */
export function previewImport(monitor: TaskMonitor): AppThunk<Promise<PreviewResult>> {
  return async (dispatch) => {
    const file = await dispatch(pickTextFile('not_utf8'));
    return isFailure(file) ? file : dispatch(previewImportText(file.text, monitor));
  };
}
