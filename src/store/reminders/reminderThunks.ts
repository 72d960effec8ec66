import { REMINDER_MESSAGES } from '../../formatting/reminders';
import { REMINDER_IDS, type ReminderSettings } from '../../storage/schemas/preferences';
import { remindersSynced } from '../notificationStatusSlice';
import { remindersChanged } from '../preferencesSlice';
import { selectSettings } from '../settingsSlice';
import type { AppThunk, RootState } from '../types';
import { getDrainStatus } from '../water/drainStatus';
import { selectWaterState } from '../water/waterState';
import { planReminders, type PlannedReminder } from './reminderSchedule';

export function selectReminderSettings(state: RootState): ReminderSettings {
  return state.preferences.reminders;
}

function getPlannedReminders(state: RootState, nowMs: number): PlannedReminder[] {
  const drain = getDrainStatus(selectWaterState(state), selectSettings(state), nowMs);
  return planReminders(selectReminderSettings(state), drain, nowMs);
}

/** Makes the scheduled reminders match the state. It is idempotent, and never rejects. */
export function syncReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, notifications }) => {
    const reminderSettings = selectReminderSettings(getState());
    try {
      const status = await notifications.getDeliveryStatus('reminders');
      const reminders =
        status === 'denied' ? [] : getPlannedReminders(getState(), clock.getNowMs());
      for (const id of REMINDER_IDS) {
        const reminder = reminders.find((planned) => planned.id === id);
        if (reminder) {
          await notifications.scheduleReminder({ ...reminder, ...REMINDER_MESSAGES[id] });
        } else await notifications.cancelReminder(id);
      }
      dispatch(remindersSynced(status));
    } catch {
      dispatch(remindersSynced('failed'));
    }
    // The settings may have changed while the calls above were pending.
    if (selectReminderSettings(getState()) !== reminderSettings) await dispatch(syncReminders());
  };
}

/** Saves `changes`, which enable a reminder, and asks for the permission that it needs. */
export function enableReminder(changes: Partial<ReminderSettings>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications }) => {
    dispatch(remindersChanged(changes));
    try {
      await notifications.requestPermission();
      await dispatch(syncReminders());
    } catch {
      dispatch(remindersSynced('failed'));
    }
  };
}
