import { clampToRange, floorToStep, isInRange } from './numbers';
import type { VolumeUnit } from './settings';
import { convertFromGallons, VOLUME_LIMITS } from './units';

export function isVolumeValid(volumeGal: number): boolean {
  return isInRange(volumeGal, VOLUME_LIMITS.gal);
}

/** Returns whole units. A valid volume stays valid: 50 gal is shown as 190 L, not 189. */
export function getDisplayVolume(volumeGal: number, unit: VolumeUnit): number {
  const volume = Math.round(convertFromGallons(volumeGal, unit));
  return isVolumeValid(volumeGal) ? clampToRange(volume, VOLUME_LIMITS[unit]) : volume;
}

/** Inside dimensions at the waterline: inches for gallons, centimeters for liters. */
export interface TubDimensions {
  shape: 'rectangular' | 'round';
  width: number;
  /** Ignored for a round tub. */
  length: number;
  depth: number;
}

/** The share of the enclosing shape that holds water. Molded seats take up the rest. */
const WATER_FRACTION = 0.55;
const CUBIC_LENGTH_PER_VOLUME: Record<VolumeUnit, number> = { gal: 231, L: 1000 };

/** Returns the volume in `unit`, rounded down to 10 so that errors lean toward a small dose. */
export function estimateVolume(
  { shape, width, length, depth }: TubDimensions,
  unit: VolumeUnit,
): number {
  const surfaceArea = shape === 'round' ? (Math.PI * width ** 2) / 4 : width * length;
  return floorToStep((surfaceArea * depth * WATER_FRACTION) / CUBIC_LENGTH_PER_VOLUME[unit], 10);
}
