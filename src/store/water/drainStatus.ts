import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Settings } from '../../chemistry/settings';
import { calculateMaxBatherCount, MAX_WATER_AGE_DAYS } from '../../chemistry/waterLife';
import { useCurrentMinuteMs } from '../../services/clockHooks';
import { useAppSelector } from '../hooks';
import { selectSettings } from '../settingsSlice';
import { selectWaterState, type WaterState } from './waterState';

export type DrainReason = 'sanitizer_changed' | 'bather_limit' | 'age_limit';

export interface DrainStatus {
  /** Why the water is due for replacement; null while it is not. */
  reason: DrainReason | null;
  batherCount: number;
  maxBatherCount: number;
  /** The share of the water's life that is used, from 0 to 1, by whichever limit is nearer. */
  usedFraction: number;
  /** Null when no fresh fill is recorded. */
  schedule: { filledAtMs: number; ageDays: number; dueAtMs: number; remainingDays: number } | null;
}

function getSchedule(
  { filledAtMs, meanFilledAtMs }: WaterState,
  nowMs: number,
): DrainStatus['schedule'] {
  if (filledAtMs === null || meanFilledAtMs === null) return null;
  const dueAtMs = addDays(meanFilledAtMs, MAX_WATER_AGE_DAYS).getTime();
  return {
    filledAtMs,
    dueAtMs,
    ageDays: Math.max(0, differenceInCalendarDays(nowMs, filledAtMs)),
    remainingDays: Math.max(0, differenceInCalendarDays(dueAtMs, nowMs)),
  };
}

export function getDrainStatus(water: WaterState, settings: Settings, nowMs: number): DrainStatus {
  const schedule = getSchedule(water, nowMs);
  const batherCount = Math.round(water.batherCount);
  const maxBatherCount = calculateMaxBatherCount(settings.volume);
  const ageFraction = schedule ? 1 - schedule.remainingDays / MAX_WATER_AGE_DAYS : 0;

  let reason: DrainReason | null = null;
  if (water.sanitizer !== null && water.sanitizer !== settings.sanitizer) {
    reason = 'sanitizer_changed';
  } else if (batherCount >= maxBatherCount) reason = 'bather_limit';
  else if (ageFraction >= 1) reason = 'age_limit';

  const usedFraction = reason ? 1 : Math.max(ageFraction, batherCount / maxBatherCount);
  return { reason, batherCount, maxBatherCount, usedFraction, schedule };
}

export function useDrainStatus(): DrainStatus {
  const water = useAppSelector(selectWaterState);
  return getDrainStatus(water, useAppSelector(selectSettings), useCurrentMinuteMs());
}
