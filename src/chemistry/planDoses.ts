import { collectAdvice, type Advice } from './advice';
import { planAlkalinityDose, planCalciumDose, planPhDose } from './balanceDoses';
import { isMeasurable } from './displayUnits';
import { isDosePending, type PlannedDose } from './dose';
import { MIN_PH_FOR_SANITIZER } from './gates';
import type { Readings } from './readings';
import { planSanitizerDose } from './sanitizerDose';
import type { Settings } from './settings';
import { diagnoseStall, type TreatmentCycle } from './stall';
import { TARGETS } from './targets';

export interface DosePlan {
  doses: PlannedDose[];
  /** How the jets run for every dose of the plan. */
  isAerationOn: boolean;
  /** Aeration is a step of its own, because pH is too low for the acid that alkalinity needs. */
  isAerationRequired: boolean;
  advice: Advice[];
}

/** Plans one treatment cycle. `previousCycles` is the chain of re-tests so far, oldest first. */
export function planDoses(
  allReadings: Readings,
  settings: Settings,
  previousCycles: TreatmentCycle[] = [],
): DosePlan {
  const readings = omitUnusedReadings(allReadings, settings);
  const alkalinityDose = planAlkalinityDose(readings, settings);
  const doses = moveRequiredDoseFirst(
    [
      planSanitizerDose(readings, settings),
      alkalinityDose,
      planPhDose(readings, settings),
      planCalciumDose(readings, settings),
    ].filter((dose) => dose !== null),
  );

  const plan = {
    doses,
    isAerationOn: shouldRunAeration(readings, settings),
    isAerationRequired: alkalinityDose !== null && isAcidPreventedByPh(alkalinityDose),
    advice: collectAdvice(readings, settings, doses),
  };
  return isTreatmentFinished(plan) ? plan : addStallAdvice(plan, previousCycles);
}

/** Returns whether no dose or aeration step remains. Advice may remain. */
export function isTreatmentFinished(plan: DosePlan): boolean {
  return (
    !plan.isAerationRequired &&
    plan.doses.every((dose) => dose.status === 'recommended' && !isDosePending(dose))
  );
}

/** Bromine mode has no cyanuric acid or combined chlorine, and Basic mode has no calcium. */
function omitUnusedReadings(readings: Readings, { sanitizer, surface }: Settings): Readings {
  return {
    ...readings,
    ...(sanitizer === 'bromine' && { cyaPpm: null, combinedChlorinePpm: null }),
    ...(surface === 'basic' && { chPpm: null }),
  };
}

function moveRequiredDoseFirst(doses: PlannedDose[]): PlannedDose[] {
  return [...doses.filter((dose) => dose.isRequired), ...doses.filter((dose) => !dose.isRequired)];
}

/** Aeration raises pH at constant alkalinity. That permits more acid, but undoes a pH dose. */
function shouldRunAeration({ taPpm, ph }: Readings, { sanitizer }: Settings): boolean {
  return taPpm > TARGETS[sanitizer].alkalinity.max || ph < MIN_PH_FOR_SANITIZER;
}

function isAcidPreventedByPh({ reason, limit, displayUnits }: PlannedDose): boolean {
  if (reason !== null) return reason === 'ph_too_low_for_acid';
  return limit === 'min_predicted_ph' && !isMeasurable(displayUnits);
}

/** A stall's cause replaces the cycle estimate, which assumes normal progress. */
function addStallAdvice(plan: DosePlan, previousCycles: TreatmentCycle[]): DosePlan {
  const cause = diagnoseStall(previousCycles, plan.isAerationOn);
  if (cause === null) return plan;
  const otherAdvice = plan.advice.filter(({ kind }) => kind !== 'many_cycles');
  return { ...plan, advice: [{ kind: 'stalled', cause }, ...otherAdvice] };
}
