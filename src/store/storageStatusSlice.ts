import { createSlice } from '@reduxjs/toolkit';
import type { LoadProblem } from '../storage/types';

interface StorageStatus {
  hasSaveFailed: boolean;
  loadProblems: LoadProblem[];
}

const initialState: StorageStatus = { hasSaveFailed: false, loadProblems: [] };

const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    saveFailed(status) {
      status.hasSaveFailed = true;
    },
    saveSucceeded(status) {
      status.hasSaveFailed = false;
    },
    loadProblemsDismissed(status) {
      status.loadProblems = [];
    },
  },
});

export const storageStatusReducer = storageStatusSlice.reducer;
export const { saveFailed, saveSucceeded, loadProblemsDismissed } = storageStatusSlice.actions;
