import { millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import { isSanitizerDose } from '../../chemistry/dose';
import { MAX_SANITIZER_FOR_PH_TEST_PPM } from '../../chemistry/gates';
import type { Dose } from '../../storage/schemas/dose';
import { parseTimestamp } from '../../storage/timestamps';
import type { WaterState } from '../water/waterState';

export type SoakDoseBlocker =
  'no_recent_ph' | 'sanitizer_too_high' | 'sanitizer_added' | 'recent_soak_dose';

/** Within this time of its dose, a second soak is more likely the same one entered twice. */
const MIN_SOAK_DOSE_INTERVAL_MS = 2 * millisecondsInHour;

/**
 * Returns why a dose after a soak needs a quick check first, or null if it does not. `deletedDose`
 * is in the water although `water` omits it.
 */
export function findSoakDoseBlocker(
  water: WaterState,
  nowMs: number,
  deletedDose?: Dose,
): SoakDoseBlocker | null {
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

  const isDeletedDoseUnmeasured =
    deletedDose &&
    isSanitizerDose(deletedDose) &&
    (deletedDose.appliedAt ?? '') > water.lastPh.createdAt;
  const doseTimestamps = [
    water.soakDosedAt,
    isDeletedDoseUnmeasured ? deletedDose.appliedAt : null,
  ];
  const hasRecentDose = doseTimestamps.some(
    (timestamp) =>
      timestamp !== null && nowMs - parseTimestamp(timestamp) < MIN_SOAK_DOSE_INTERVAL_MS,
  );
  return hasRecentDose ? 'recent_soak_dose' : null;
}
