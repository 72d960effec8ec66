import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TimerState } from '../../storage/schemas/timer';
import { timerNotificationSynced } from '../notificationStatusSlice';

const timerSlice = createSlice({
  name: 'timer',
  initialState: null as TimerState | null,
  reducers: {
    timerSet: (_timer, action: PayloadAction<Omit<TimerState, 'notificationId'>>) => ({
      ...action.payload,
      notificationId: null,
    }),
    timerCleared: () => null,
  },
  extraReducers: (builder) =>
    builder.addCase(timerNotificationSynced, (timer, action) => {
      if (timer) timer.notificationId = action.payload.notificationId;
    }),
});

export const timerReducer = timerSlice.reducer;
export const { timerSet, timerCleared } = timerSlice.actions;
