/** What accumulates in the water between fills, and when the water must be replaced. */
import { calculateChange } from './rateTable';
import type { Settings } from './settings';

export const MAX_WATER_AGE_DAYS = 90;
/** The CYA level at which liquid chlorine replaces dichlor. */
export const DICHLOR_SWITCH_CYA_PPM = 30;

const GALLONS_PER_BATHER = 3;
const CYA_PPM_PER_DICHLOR_PPM = 0.91;

export function calculateMaxBatherCount(volumeGal: number): number {
  return Math.floor(volumeGal / GALLONS_PER_BATHER);
}

export function calculateDichlorCyaPpm(dichlorGrams: number, settings: Settings): number {
  return calculateChange('dichlor', dichlorGrams, settings) * CYA_PPM_PER_DICHLOR_PPM;
}
