import { useHasElapsed } from '../../services/clockHooks';
import type { Dose } from '../../storage/schemas/dose';
import type { PlanRecord } from '../../storage/schemas/records';
import { useAppSelector } from '../hooks';
import { getAvailableAtMs } from './doseQueue';
import { selectLastAppliedDose } from './planSelectors';

/** Returns when `dose` may be applied, and whether that time has come. */
export function useDoseAvailability(
  dose: Dose,
  record: PlanRecord,
): { availableAtMs: number; isAvailable: boolean } {
  const availableAtMs = getAvailableAtMs(dose, record, useAppSelector(selectLastAppliedDose));
  return { availableAtMs, isAvailable: useHasElapsed(availableAtMs) };
}
