import { millisecondsInWeek } from 'date-fns/constants';
import { MAX_SANITIZER_FOR_PH_TEST_PPM } from '../../chemistry/gates';
import { parseTimestamp } from '../../storage/timestamps';
import type { WaterState } from '../water/waterState';

export type SoakDoseBlocker = 'no_recent_ph' | 'sanitizer_too_high';

/** Returns why a dose after a soak needs a quick check first, or null if it does not. */
export function findSoakDoseBlocker(water: WaterState, nowMs: number): SoakDoseBlocker | null {
  if (
    water.lastPh === null ||
    nowMs - parseTimestamp(water.lastPh.createdAt) > millisecondsInWeek
  ) {
    return 'no_recent_ph';
  }
  return (water.lastSanitizerPpm ?? 0) > MAX_SANITIZER_FOR_PH_TEST_PPM
    ? 'sanitizer_too_high'
    : null;
}
