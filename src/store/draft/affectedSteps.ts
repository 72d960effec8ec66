import type { DoseParameter } from '../../chemistry/dose';
import type { TestStep } from '../../chemistry/testSteps';
import { isDoseApplied } from '../../storage/appliedAmount';
import type { Dose } from '../../storage/schemas/dose';

/** The steps whose readings a dose for each parameter changes. */
const AFFECTED_STEPS: Record<DoseParameter, TestStep[]> = {
  FC: ['sanitizer', 'combinedChlorine'],
  BR: ['sanitizer'],
  TA: ['alkalinity', 'ph'],
  pH: ['alkalinity', 'ph'],
  CH: ['calcium'],
  NaBr: [],
};

/** Returns the steps whose readings the applied ones among `doses` have changed. */
export function getAffectedSteps(doses: Dose[]): TestStep[] {
  return doses.filter(isDoseApplied).flatMap(({ parameter }) => AFFECTED_STEPS[parameter]);
}

/** Returns whether an applied dose among `doses` has changed the reading that `dose` corrects. */
export function isReadingAffected(dose: Dose, doses: Dose[]): boolean {
  return getAffectedSteps(doses).some((step) => AFFECTED_STEPS[dose.parameter].includes(step));
}
