import type { HistoryRecord } from '../../storage/schemas/records';
import { recordsSaved } from '../history/historySlice';
import { saveState } from '../persistence';
import type { AppThunk } from '../types';
import type { TaskMonitor } from './runTask';

/** Each batch traverses the whole history, so a fixed count keeps the total time linear. */
const MAX_BATCH_COUNT = 10;
const MIN_BATCH_SIZE = 100;

/**
 * Adds `records`, which are newest first, in batches from the oldest. Resolves to whether all of
 * them are stored. After a failure, calling it again with the same records completes the save.
 */
export function saveRecords(
  records: HistoryRecord[],
  onProgress: TaskMonitor['onProgress'],
): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(records.length / MAX_BATCH_COUNT));
    for (let endIndex = records.length; endIndex > 0; endIndex -= batchSize) {
      const startIndex = Math.max(0, endIndex - batchSize);
      dispatch(recordsSaved(records.slice(startIndex, endIndex)));
      if (!(await dispatch(saveState()))) return false;
      onProgress(1 - startIndex / records.length);
    }
    return true;
  };
}
