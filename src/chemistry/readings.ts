import { roundToStep } from './numbers';
import type { Settings } from './settings';

/** The readings of a quick check. */
export interface SanitizerReadings {
  sanitizerPpm: number;
  ph: number;
  combinedChlorinePpm?: number | null;
}

/** The readings of a full test. Null means not measured. */
export interface Readings extends SanitizerReadings {
  tempF: number;
  taPpm: number;
  chPpm: number | null;
  cyaPpm: number | null;
  /** As boron. */
  boratePpm?: number;
}

/** The calcium hardness that the index and the equilibrium model assume when none is measured. */
export const DEFAULT_CH_PPM = 150;
export const BROMINE_PER_CHLORINE = 2.25;
/** The resolution of the alkalinity and calcium titrations, at a 25 mL sample. */
export const TITRATION_PPM_PER_DROP = 10;

const CHLORINE_PPM_PER_DROP = { 10: 0.5, 25: 0.2 };
const K2106_BROMINE_PPM_PER_DROP = { 10: 1.25, 25: 0.5 };

function getSanitizerPpmPerDrop({ sanitizer, bromineKit, fcSampleMl }: Settings): number {
  if (sanitizer === 'chlorine') return CHLORINE_PPM_PER_DROP[fcSampleMl];
  if (bromineKit === 'k2106') return K2106_BROMINE_PPM_PER_DROP[fcSampleMl];
  return CHLORINE_PPM_PER_DROP[fcSampleMl] * BROMINE_PER_CHLORINE;
}

export function convertSanitizerDrops(dropCount: number, settings: Settings): number {
  return roundToStep(dropCount * getSanitizerPpmPerDrop(settings), 0.001);
}

export function convertTitrationDrops(dropCount: number): number {
  return dropCount * TITRATION_PPM_PER_DROP;
}

/** Returns total alkalinity less the cyanurate share. Bromine readings have no `cyaPpm`. */
export function calculateCorrectedTa({ taPpm, cyaPpm }: Readings): number {
  return taPpm - (cyaPpm ?? 0) / 3;
}
