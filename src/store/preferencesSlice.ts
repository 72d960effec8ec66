import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_PREFERENCES, type ReminderSettings } from '../storage/schemas/preferences';
import { recordsDeleted } from './history/historySlice';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    notificationPromptSeen(preferences) {
      preferences.hasSeenNotificationPrompt = true;
    },
    remindersChanged(preferences, action: PayloadAction<Partial<ReminderSettings>>) {
      preferences.reminders = { ...preferences.reminders, ...action.payload };
    },
    deletedDoseCleared(preferences) {
      delete preferences.deletedDose;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(recordsDeleted, (preferences, { payload }) => {
      if (payload.recentDose) preferences.deletedDose = payload.recentDose;
    }),
});

export const preferencesReducer = preferencesSlice.reducer;
export const { notificationPromptSeen, remindersChanged, deletedDoseCleared } =
  preferencesSlice.actions;
