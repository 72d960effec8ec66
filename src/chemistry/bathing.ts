import type { Range } from './numbers';
import type { SanitizerReadings } from './readings';
import type { Sanitizer } from './settings';
import { TARGETS } from './targets';

const BATHING_SANITIZER_PPM: Record<Sanitizer, Range> = {
  chlorine: { min: 3, max: 10 },
  bromine: { min: 4, max: 8 },
};
const BATHING_PH: Range = { min: 7.2, max: 7.8 };
export const MAX_BATHING_TEMP_F = 104;

export type BathingHazard =
  'sanitizer_low' | 'sanitizer_high' | 'ph_low' | 'ph_high' | 'temperature_high';

export interface BathingStatus {
  isSafe: boolean;
  hazards: BathingHazard[];
  /** The product label's re-entry limit applies. */
  isSanitizerAboveTarget: boolean;
  isTemperatureMeasured: boolean;
}

/** Returns whether the water is safe for bathing. The saturation index plays no part. */
export function getBathingStatus(
  { sanitizerPpm, ph, tempF }: SanitizerReadings & { tempF?: number },
  sanitizer: Sanitizer,
): BathingStatus {
  const hazards: BathingHazard[] = [];
  if (sanitizerPpm < BATHING_SANITIZER_PPM[sanitizer].min) hazards.push('sanitizer_low');
  if (sanitizerPpm > BATHING_SANITIZER_PPM[sanitizer].max) hazards.push('sanitizer_high');
  if (ph < BATHING_PH.min) hazards.push('ph_low');
  if (ph > BATHING_PH.max) hazards.push('ph_high');
  if (tempF !== undefined && tempF > MAX_BATHING_TEMP_F) hazards.push('temperature_high');

  return {
    isSafe: hazards.length === 0,
    hazards,
    isSanitizerAboveTarget: sanitizerPpm > TARGETS[sanitizer].sanitizer.max,
    isTemperatureMeasured: tempF !== undefined,
  };
}
