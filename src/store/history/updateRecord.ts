import type { HistoryRecord } from '../../storage/schemas/records';
import { createTimestamp } from '../../storage/timestamps';
import type { AppThunk } from '../types';
import { recordsSaved } from './historySlice';

/** Saves a changed record with a new `updatedAt`. */
export function updateRecord(record: HistoryRecord): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(recordsSaved([{ ...record, updatedAt: createTimestamp(clock.getNowMs()) }]));
  };
}
