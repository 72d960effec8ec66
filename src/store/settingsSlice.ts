import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../chemistry/settings';
import { createTimestamp } from '../storage/timestamps';
import type { AppThunk, RootState } from './types';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: null as Settings | null,
  reducers: {
    settingsSaved: (_settings, action: PayloadAction<Settings>) => action.payload,
  },
});

export const settingsReducer = settingsSlice.reducer;
export const { settingsSaved } = settingsSlice.actions;

export function selectHasCompletedSetup(state: RootState): boolean {
  return state.settings !== null;
}

/** Returns the defaults until Setup has been saved. */
export function selectSettings(state: RootState): Settings {
  return state.settings ?? DEFAULT_SETTINGS;
}

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return (dispatch, getState, { clock }) => {
    const updatedAt = createTimestamp(clock.getNowMs());
    dispatch(settingsSaved({ ...selectSettings(getState()), ...changes, updatedAt }));
  };
}
