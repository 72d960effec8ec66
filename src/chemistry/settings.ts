export type Sanitizer = 'chlorine' | 'bromine';
export type VolumeUnit = 'gal' | 'L';
export type TemperatureUnit = 'F' | 'C';

export interface Settings {
  /** Always in gallons; `volumeUnit` affects display only. */
  volume: number;
  volumeUnit: VolumeUnit;
  tempUnit: TemperatureUnit;
  doseFormat: 'liquid' | 'granular';
  surface: 'basic' | 'pro';
  sanitizer: Sanitizer;
  chlorineStrength: 6 | 7.5 | 8.25 | 10 | 12.5;
  acidStrength: 14.5 | 31.45;
  calciumStrength: 77 | 94;
  fcSampleMl: 10 | 25;
  bromineKit: 'k2006' | 'k2106';
  /** The dichlor-then-bleach method: `dichlor` after each fill, `liquid` once the owner switches. */
  dichlorPhase: 'off' | 'dichlor' | 'liquid';
  isCombinedChlorineTested: boolean;
  updatedAt: string;
}

/** The liquid strengths default to the strongest, which errs toward a small dose. */
export const DEFAULT_SETTINGS: Settings = {
  volume: 0,
  volumeUnit: 'gal',
  tempUnit: 'F',
  doseFormat: 'liquid',
  surface: 'basic',
  sanitizer: 'chlorine',
  chlorineStrength: 12.5,
  acidStrength: 31.45,
  calciumStrength: 77,
  fcSampleMl: 10,
  bromineKit: 'k2006',
  dichlorPhase: 'off',
  isCombinedChlorineTested: false,
  updatedAt: '1970-01-01T00:00:00.000Z',
};
