import { millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import { MAX_SANITIZER_FOR_PH_TEST_PPM } from '../../chemistry/gates';
import { parseTimestamp } from '../../storage/timestamps';
import type { WaterState } from '../water/waterState';

export type SoakDoseBlocker =
  'no_recent_ph' | 'sanitizer_too_high' | 'sanitizer_added' | 'recent_soak_dose';

/** Within this time of its dose, a second soak is more likely the same one entered twice. */
const MIN_SOAK_DOSE_INTERVAL_MS = 2 * millisecondsInHour;

/** Returns why a dose after a soak needs a quick check first, or null if it does not. */
export function findSoakDoseBlocker(water: WaterState, nowMs: number): SoakDoseBlocker | null {
  if (
    water.lastPh === null ||
    nowMs - parseTimestamp(water.lastPh.createdAt) > millisecondsInWeek
  ) {
    return 'no_recent_ph';
  }
  const measuredPpm = water.lastSanitizerPpm ?? 0;
  if (measuredPpm > MAX_SANITIZER_FOR_PH_TEST_PPM) return 'sanitizer_too_high';
  if (measuredPpm + water.addedSanitizerPpm > MAX_SANITIZER_FOR_PH_TEST_PPM) {
    return 'sanitizer_added';
  }

  const hasRecentDose =
    water.soakDosedAt !== null &&
    nowMs - parseTimestamp(water.soakDosedAt) < MIN_SOAK_DOSE_INTERVAL_MS;
  return hasRecentDose ? 'recent_soak_dose' : null;
}
