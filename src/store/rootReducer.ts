import { combineReducers } from '@reduxjs/toolkit';
import { draftReducer } from './draft/draftSlice';
import { historyReducer } from './history/historySlice';
import { preferencesReducer } from './preferencesSlice';
import { settingsReducer } from './settingsSlice';
import { storageStatusReducer } from './storageStatusSlice';
import { notificationStatusReducer } from './notificationStatusSlice';
import { timerReducer } from './timer/timerSlice';

export const rootReducer = combineReducers({
  settings: settingsReducer,
  preferences: preferencesReducer,
  records: historyReducer,
  draft: draftReducer,
  timer: timerReducer,
  notificationStatus: notificationStatusReducer,
  storageStatus: storageStatusReducer,
});
