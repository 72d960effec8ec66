import { createReducer } from '@reduxjs/toolkit';
import type { Dose } from '../../storage/schemas/dose';
import { recordsDeleted } from './historySlice';

/** Holds a just-applied dose whose record was deleted, so that the next product waits for it. Not stored. */
export const deletedDoseReducer = createReducer<Dose | null>(null, (builder) =>
  builder.addCase(recordsDeleted, (dose, action) => action.payload.recentDose ?? dose),
);
