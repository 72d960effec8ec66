import { combineReducers } from '@reduxjs/toolkit';
import { draftReducer } from './draft/draftSlice';
import { historyReducer } from './history/historySlice';
import { preferencesReducer } from './preferencesSlice';
import { settingsReducer } from './settingsSlice';
import { storageStatusReducer } from './storageStatusSlice';
import { notificationStatusReducer } from './notificationStatusSlice';
import { timerReducer } from './timer/timerSlice';
import { dataErased } from './transfer/dataErased';

const combinedReducer = combineReducers({
  settings: settingsReducer,
  preferences: preferencesReducer,
  records: historyReducer,
  draft: draftReducer,
  timer: timerReducer,
  notificationStatus: notificationStatusReducer,
  storageStatus: storageStatusReducer,
});

export const rootReducer: typeof combinedReducer = (state, action) =>
  combinedReducer(dataErased.match(action) ? undefined : state, action);
