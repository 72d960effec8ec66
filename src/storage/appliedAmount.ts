import { convertToDisplayUnits, type DisplayUnits } from '../chemistry/displayUnits';
import type { Dose } from './schemas/dose';

export function isDoseApplied(dose: Dose): boolean {
  return dose.status === 'applied';
}

/** Returns the mL or grams that entered the water: the owner's correction, else the staged amount. */
export function getAppliedAmountBase(dose: Dose): number {
  return dose.correctedAmountBase ?? dose.stagedAmountBase;
}

export function getAppliedDisplayUnits(dose: Dose): DisplayUnits {
  return dose.correctedAmountBase === null
    ? dose.displayUnits
    : convertToDisplayUnits(dose.chemical, dose.correctedAmountBase);
}
