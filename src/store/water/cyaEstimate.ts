import { createSelector } from '@reduxjs/toolkit';
import { selectSettings } from '../settingsSlice';
import { selectWaterState } from './waterState';

/** Returns the estimated CYA in whole ppm, or null unless the owner follows the dichlor method. */
export const selectCyaEstimatePpm = createSelector(
  [selectWaterState, selectSettings],
  (water, settings) =>
    settings.sanitizer === 'chlorine' && settings.dichlorPhase !== 'off'
      ? Math.round(water.lastCyaPpm + water.dichlorCyaPpm)
      : null,
);
