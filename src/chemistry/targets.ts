import type { Range } from './numbers';
import type { Sanitizer } from './settings';

export interface Targets {
  sanitizer: Range;
  alkalinity: Range;
  ph: Range;
  calcium: Range;
  cyanuricAcid: Range;
}

const COMMON_TARGETS = {
  ph: { min: 7.4, max: 7.6 },
  calcium: { min: 150, max: 250 },
  cyanuricAcid: { min: 30, max: 50 },
};

export const TARGETS: Record<Sanitizer, Targets> = {
  chlorine: { sanitizer: { min: 3, max: 5 }, alkalinity: { min: 50, max: 80 }, ...COMMON_TARGETS },
  bromine: { sanitizer: { min: 4, max: 6 }, alkalinity: { min: 80, max: 120 }, ...COMMON_TARGETS },
};

export const COMBINED_CHLORINE_TARGET: Range = { min: 0, max: 0.5 };

export type ReadingLevel = 'low' | 'ok' | 'high';

export function getReadingLevel(value: number, target: Range): ReadingLevel {
  if (value < target.min) return 'low';
  return value > target.max ? 'high' : 'ok';
}
