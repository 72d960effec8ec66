import type { Range } from './numbers';
import type { TemperatureUnit, VolumeUnit } from './settings';

export const LITERS_PER_GALLON = 3.785;
export const ML_PER_FL_OZ = 29.57;
export const GRAMS_PER_OUNCE = 28.3495;
export const GRAMS_PER_POUND = 16 * GRAMS_PER_OUNCE;
export const TSP_PER_TBSP = 3;
export const TSP_PER_CUP = 48;

export const VOLUME_LIMITS: Record<VolumeUnit, Range> = {
  gal: { min: 50, max: 2000 },
  L: { min: 190, max: 7570 },
};

export const TEMPERATURE_LIMITS: Record<TemperatureUnit, Range> = {
  F: { min: 50, max: 110 },
  C: { min: 10, max: 43 },
};

export function convertToGallons(volume: number, unit: VolumeUnit): number {
  return unit === 'gal' ? volume : volume / LITERS_PER_GALLON;
}

export function convertFromGallons(volumeGal: number, unit: VolumeUnit): number {
  return unit === 'gal' ? volumeGal : volumeGal * LITERS_PER_GALLON;
}

export function convertToFahrenheit(temperature: number, unit: TemperatureUnit): number {
  return unit === 'F' ? temperature : (temperature * 9) / 5 + 32;
}

export function convertFromFahrenheit(tempF: number, unit: TemperatureUnit): number {
  return unit === 'F' ? tempF : ((tempF - 32) * 5) / 9;
}
