import { isAlkalinityCriticallyLow } from './gates';
import type { Readings } from './readings';
import { calculateLsi, getLsiBand } from './saturationIndex';
import type { Targets } from './targets';
import { READING_FIELDS } from './testSteps';

export const INDEX_PARAMETERS = ['alkalinity', 'ph', 'calcium'] as const;
type IndexParameter = (typeof INDEX_PARAMETERS)[number];

export interface IndexAdjustment {
  direction: 'increase' | 'decrease';
  /** Null when no reading has room left within its target range. */
  change: { parameter: IndexParameter; targetValue: number } | null;
}

/**
 * Returns the one reading that brings the index closest to zero when moved to the end of its target
 * range, or null when the index is balanced or undefined.
 */
export function findIndexAdjustment(readings: Readings, targets: Targets): IndexAdjustment | null {
  const lsi = calculateLsi(readings);
  if (lsi === null || getLsiBand(lsi) === 'balanced') return null;

  const adjustment: IndexAdjustment = {
    direction: lsi < 0 ? 'increase' : 'decrease',
    change: null,
  };
  let smallestDistance = Math.abs(lsi);

  for (const parameter of INDEX_PARAMETERS) {
    const field = READING_FIELDS[parameter];
    const targetValue = lsi < 0 ? targets[parameter].max : targets[parameter].min;
    const adjustedReadings = { ...readings, [field]: targetValue };
    if (readings[field] === null || isAlkalinityCriticallyLow(adjustedReadings)) continue;

    const distance = Math.abs(calculateLsi(adjustedReadings) ?? Infinity);
    if (distance < smallestDistance) {
      smallestDistance = distance;
      adjustment.change = { parameter, targetValue };
    }
  }
  return adjustment;
}
