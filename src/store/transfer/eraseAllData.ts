import { saveState } from '../persistence';
import { syncReminders } from '../reminders/reminderThunks';
import { syncTimerNotification } from '../timer/timerThunks';
import type { AppThunk } from '../types';
import { dataErased } from './dataErased';

/** Erases storage, state and notifications. Resolves to whether it succeeded, and never rejects. */
export function eraseAllData(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { repository }) => {
    try {
      await repository.eraseData();
    } catch {
      // Writes back the keys that were removed before the failure.
      await dispatch(saveState());
      return false;
    }
    dispatch(dataErased());
    await Promise.all([dispatch(syncTimerNotification()), dispatch(syncReminders())]);
    return true;
  };
}
