import type { LsiBand } from '../chemistry/saturationIndex';
import type { Sanitizer, Settings, TemperatureUnit, VolumeUnit } from '../chemistry/settings';
import type { ReadingLevel } from '../chemistry/targets';
import type { TestStep } from '../chemistry/testSteps';
import { convertFromFahrenheit } from '../chemistry/units';
import { getDisplayVolume } from '../chemistry/volume';
import { formatFixed, formatNumber } from './numbers';

export const SANITIZER_NAMES: Record<Sanitizer, string> = {
  chlorine: 'Chlorine',
  bromine: 'Bromine',
};
export const MODE_NAMES: Record<Settings['surface'], string> = { basic: 'Basic', pro: 'Pro' };
export const LEVEL_LABELS: Record<ReadingLevel, string> = { low: 'Low', ok: 'OK', high: 'High' };

export const BAND_LABELS: Record<LsiBand, string> = {
  corrosive: 'Corrosive',
  slightly_corrosive: 'Slightly corrosive',
  balanced: 'Balanced',
  slightly_scaling: 'Slightly scaling',
  scaling: 'Scaling',
};

export const OFF_SCALE_LABEL = 'Off the scale';

const READING_NAMES: Record<TestStep, string> = {
  temperature: 'Temperature',
  sanitizer: 'Free chlorine',
  combinedChlorine: 'Combined chlorine',
  alkalinity: 'Total alkalinity',
  ph: 'pH',
  calcium: 'Calcium hardness',
  cyanuricAcid: 'Cyanuric acid',
};

export function getReadingName(step: TestStep, sanitizer: Sanitizer | null): string {
  return step === 'sanitizer' && sanitizer === 'bromine' ? 'Total bromine' : READING_NAMES[step];
}

/** The name for rows and cards, where width is limited. */
export function getShortReadingName(step: TestStep, sanitizer: Sanitizer | null): string {
  if (step === 'alkalinity') return 'Alkalinity';
  return step === 'calcium' ? 'Calcium' : getReadingName(step, sanitizer);
}

/** Returns an empty string for pH. */
export function getReadingUnit(step: TestStep, tempUnit: TemperatureUnit): string {
  if (step === 'temperature') return `°${tempUnit}`;
  return step === 'ph' ? '' : 'ppm';
}

/** Formats a reading, given in °F, pH or ppm, without its unit. */
export function formatReadingValue(
  step: TestStep,
  value: number,
  tempUnit: TemperatureUnit,
): string {
  if (step === 'temperature') return formatNumber(convertFromFahrenheit(value, tempUnit));
  const hasDecimal = step === 'sanitizer' || step === 'combinedChlorine' || step === 'ph';
  return formatFixed(value, hasDecimal ? 1 : 0);
}

export function formatReading(step: TestStep, value: number, tempUnit: TemperatureUnit): string {
  return `${formatReadingValue(step, value, tempUnit)} ${getReadingUnit(step, tempUnit)}`.trim();
}

/** "−0.08", "0.00" or "+0.21" */
export function formatLsi(lsi: number | null): string {
  if (lsi === null) return OFF_SCALE_LABEL;
  return `${lsi > 0 ? '+' : ''}${formatFixed(lsi, 2)}`;
}

export function formatLsiCaption({ surface }: Settings): string {
  return surface === 'basic' ? 'Saturation index · estimate' : 'Saturation index';
}

export function formatVolume(volumeGal: number, unit: VolumeUnit): string {
  return `${formatNumber(getDisplayVolume(volumeGal, unit))} ${unit}`;
}
