import { configureStore, type Store } from '@reduxjs/toolkit';
import type { Services } from '../services/types';
import { hasExpired } from '../storage/expiry';
import { openRepository } from '../storage/openRepository';
import { saveState, selectPersistedData } from './persistence';
import { deletedDoseCleared } from './preferencesSlice';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Loads the saved data into a new store that saves itself after each change. */
export async function openStore(services: Services): Promise<AppStore> {
  const { repository, data, problems } = await openRepository(services.storage);

  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { ...data, storageStatus: { hasSaveFailed: false, loadProblems: problems } },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, repository } },
        // Both development checks traverse the whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  let previousData = selectPersistedData(store.getState());
  store.subscribe(() => {
    const currentData = selectPersistedData(store.getState());
    if (currentData === previousData) return;
    previousData = currentData;
    void store.dispatch(saveState());
  });

  const deletedDoseAppliedAt = data.preferences.deletedDose?.appliedAt;
  if (deletedDoseAppliedAt && hasExpired(deletedDoseAppliedAt, services.clock.getNowMs())) {
    store.dispatch(deletedDoseCleared());
  }
  return store;
}
