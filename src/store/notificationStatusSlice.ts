import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeliveryStatus, NotificationChannel } from '../services/types';

/** The outcome of the last attempt to schedule a notification. It is not persisted. */
type NotificationStatus = DeliveryStatus | 'failed' | 'unknown';

export interface NotificationOutcome {
  status: NotificationStatus;
  notificationId: string | null;
}

const initialState: Record<NotificationChannel, NotificationStatus> = {
  timer: 'unknown',
  reminders: 'unknown',
};

const notificationStatusSlice = createSlice({
  name: 'notificationStatus',
  initialState,
  reducers: {
    timerNotificationSynced(statuses, action: PayloadAction<NotificationOutcome>) {
      statuses.timer = action.payload.status;
    },
    remindersSynced(statuses, action: PayloadAction<NotificationStatus>) {
      statuses.reminders = action.payload;
    },
  },
});

export const notificationStatusReducer = notificationStatusSlice.reducer;
export const { timerNotificationSynced, remindersSynced } = notificationStatusSlice.actions;
