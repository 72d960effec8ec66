import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../services/types';
import type { Repository } from '../storage/types';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

interface ThunkDependencies extends Services {
  repository: Repository;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
