import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_PREFERENCES, type ReminderSettings } from '../storage/schemas/preferences';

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
  },
});

export const preferencesReducer = preferencesSlice.reducer;
export const { notificationPromptSeen, remindersChanged } = preferencesSlice.actions;
