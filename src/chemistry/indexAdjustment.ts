import { isAlkalinityCriticallyLow } from './gates';
import { roundToStep, type Range } from './numbers';
import { TITRATION_PPM_PER_DROP, type Readings } from './readings';
import { calculateLsi, getLsiBand } from './saturationIndex';
import type { Targets } from './targets';
import { READING_FIELDS } from './testSteps';

export const INDEX_PARAMETERS = ['alkalinity', 'ph', 'calcium'] as const;
type IndexParameter = (typeof INDEX_PARAMETERS)[number];

export interface IndexAdjustment {
  direction: 'increase' | 'decrease';
  /** Null when no value within the target ranges improves the index. */
  change: { parameter: IndexParameter; targetValue: number } | null;
}

const KIT_RESOLUTION: Record<IndexParameter, number> = {
  alkalinity: TITRATION_PPM_PER_DROP,
  ph: 0.1,
  calcium: TITRATION_PPM_PER_DROP,
};

function listMultiples({ min, max }: Range, step: number): number[] {
  const length = Math.round((max - min) / step) + 1;
  return Array.from({ length }, (_, index) => roundToStep(min + index * step, step));
}

/**
 * Returns the one reading, and its value within the target range, that brings the index closest to
 * zero, or null when the index is balanced or undefined.
 */
export function findIndexAdjustment(readings: Readings, targets: Targets): IndexAdjustment | null {
  const lsi = calculateLsi(readings);
  if (lsi === null || getLsiBand(lsi) === 'balanced') return null;

  let change: IndexAdjustment['change'] = null;
  let smallestDistance = Math.abs(lsi);

  for (const parameter of INDEX_PARAMETERS) {
    const field = READING_FIELDS[parameter];
    if (readings[field] === null) continue;

    for (const targetValue of listMultiples(targets[parameter], KIT_RESOLUTION[parameter])) {
      const adjustedReadings = { ...readings, [field]: targetValue };
      const distance = Math.abs(calculateLsi(adjustedReadings) ?? Infinity);
      if (distance < smallestDistance && !isAlkalinityCriticallyLow(adjustedReadings)) {
        smallestDistance = distance;
        change = { parameter, targetValue };
      }
    }
  }
  return { direction: lsi < 0 ? 'increase' : 'decrease', change };
}
