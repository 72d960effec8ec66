import { interpolateLinearly, roundToStep, type Point, type Range } from './numbers';
import { calculateCorrectedTa, DEFAULT_CH_PPM, type Readings } from './readings';

export const LSI_BANDS = [
  'corrosive',
  'slightly_corrosive',
  'balanced',
  'slightly_scaling',
  'scaling',
] as const;
export type LsiBand = (typeof LSI_BANDS)[number];

export const BALANCED_LSI: Range = { min: -0.1, max: 0.1 };
export const SLIGHTLY_UNBALANCED_LSI: Range = { min: -0.3, max: 0.3 };

/** Interpolates the [°F, factor] table, and extends its end segments. */
function getTemperatureFactor(tempF: number): number {
  const interpolateSegment = (start: Point, end: Point): number =>
    interpolateLinearly(tempF, start, end);

  if (tempF <= 66) return interpolateSegment([53, 0.3], [66, 0.4]);
  if (tempF <= 76) return interpolateSegment([66, 0.4], [76, 0.5]);
  if (tempF <= 84) return interpolateSegment([76, 0.5], [84, 0.6]);
  if (tempF <= 94) return interpolateSegment([84, 0.6], [94, 0.7]);
  return interpolateSegment([94, 0.7], [105, 0.8]);
}

/**
 * Returns the Langelier Saturation Index to two decimals, or null when corrected alkalinity or
 * calcium is not positive and the logarithm is undefined.
 */
export function calculateLsi(readings: Readings): number | null {
  const correctedTaPpm = calculateCorrectedTa(readings);
  const chPpm = readings.chPpm ?? DEFAULT_CH_PPM;
  if (correctedTaPpm <= 0 || chPpm <= 0) return null;

  const calciumFactor = Math.log10(chPpm) - 0.4;
  const alkalinityFactor = Math.log10(correctedTaPpm);
  const lsi =
    readings.ph + getTemperatureFactor(readings.tempF) + calciumFactor + alkalinityFactor - 12.1;
  return roundToStep(lsi, 0.01);
}

export function getLsiBand(lsi: number | null): LsiBand {
  if (lsi === null || lsi < SLIGHTLY_UNBALANCED_LSI.min) return 'corrosive';
  if (lsi < BALANCED_LSI.min) return 'slightly_corrosive';
  if (lsi <= BALANCED_LSI.max) return 'balanced';
  return lsi <= SLIGHTLY_UNBALANCED_LSI.max ? 'slightly_scaling' : 'scaling';
}
