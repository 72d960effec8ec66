import { createSelector } from '@reduxjs/toolkit';
import type { PersistedData } from '../storage/types';
import { saveFailed, saveSucceeded } from './storageStatusSlice';
import type { AppThunk, RootState } from './types';

export const selectPersistedData = createSelector(
  [
    (state: RootState) => state.settings,
    (state: RootState) => state.preferences,
    (state: RootState) => state.records,
    (state: RootState) => state.draft,
    (state: RootState) => state.timer,
  ],
  (settings, preferences, records, draft, timer): PersistedData => ({
    settings,
    preferences,
    records,
    draft,
    timer,
  }),
);

/** Writes every unsaved change. Resolves to whether it succeeded, and never rejects. */
export function saveState(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { repository }) => {
    try {
      await repository.saveData(selectPersistedData(getState()));
    } catch {
      dispatch(saveFailed());
      return false;
    }
    if (getState().storageStatus.hasSaveFailed) dispatch(saveSucceeded());
    return true;
  };
}
