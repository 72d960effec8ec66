import { convertToDisplayUnits, isMeasurable } from '../chemistry/displayUnits';
import type { DoseLimit, DoseParameter, GateReason, PlannedDose } from '../chemistry/dose';
import { roundToStep } from '../chemistry/numbers';
import { isAcid } from '../chemistry/rateTable';
import { TITRATION_PPM_PER_DROP } from '../chemistry/readings';
import type { VolumeUnit } from '../chemistry/settings';
import { getAppliedDisplayUnits } from '../storage/appliedAmount';
import type { Dose } from '../storage/schemas/dose';
import { formatAmount, formatDualAmount } from './amounts';
import { CHEMICAL_NAMES } from './chemicals';
import { formatTime } from './dates';
import { formatFixed, formatNumber } from './numbers';

const GATE_MESSAGES: Record<GateReason, string> = {
  ph_too_low_for_sanitizer: 'Raise pH first',
  ph_too_low_for_acid: 'pH is too low for acid',
  alkalinity_critically_low: 'Alkalinity is too low for acid',
  alkalinity_out_of_target: 'Balance alkalinity first',
  sanitizer_too_high: 'Sanitizer over 10 ppm makes pH read too high. Let it fall first',
  readings_inconsistent: "These readings don't fit together",
  retest_required: 'Re-test first: what you added has moved this reading',
};

const LIMIT_MESSAGES: Record<DoseLimit, (amount: string) => string> = {
  acid_cap: (amount) =>
    `Capped at the safe maximum for one round. ${amount} is carried forward. Don't add it: the re-test works it out again.`,
  min_predicted_ph: (amount) =>
    `Limited to keep pH safe. ${amount} is carried forward. Don't add it: the re-test works it out again.`,
  sanitizer_cap: (amount) =>
    `Capped at the safe maximum. ${amount} is held back: a quick check shows if more is needed.`,
};

const PARAMETER_NAMES: Record<DoseParameter, string> = {
  FC: 'Free chlorine',
  BR: 'Bromine',
  TA: 'Alkalinity',
  pH: 'pH',
  CH: 'Calcium',
  NaBr: 'Bromide reserve',
};

/** "Alkalinity 40 → 65 ppm", or which half a dose is when no reading prompted it. */
export function formatDoseTarget(dose: PlannedDose): string {
  const { parameter, currentValue, targetValue } = dose;
  if (currentValue === null || targetValue === null) {
    return dose.isSecondHalf ? 'Second half' : 'First half';
  }
  if (parameter === 'pH') {
    return `pH ${formatFixed(currentValue, 1)} → ${formatFixed(targetValue, 1)}`;
  }
  return `${PARAMETER_NAMES[parameter]} ${formatNumber(currentValue, 1)} → ${formatNumber(targetValue)} ppm`;
}

/** Formats the reading to expect after the staged amount, at the resolution of the kit. */
export function formatExpectedReading({ parameter, expectedValue }: PlannedDose): string | null {
  if (expectedValue === null) return null;
  if (parameter === 'pH') return `Expect about pH ${formatFixed(expectedValue, 1)}`;
  const resolutionPpm = parameter === 'TA' || parameter === 'CH' ? TITRATION_PPM_PER_DROP : 0.5;
  return `Expect about ${formatNumber(roundToStep(expectedValue, resolutionPpm), 1)} ppm`;
}

export function formatDoseLimit(dose: PlannedDose, volumeUnit: VolumeUnit): string | null {
  const excessUnits = convertToDisplayUnits(dose.chemical, dose.excessAmountBase);
  if (dose.limit === null || !isMeasurable(excessUnits)) return null;
  return LIMIT_MESSAGES[dose.limit](formatDualAmount(excessUnits, volumeUnit));
}

export function formatAppliedAmount(dose: Dose, volumeUnit: VolumeUnit): string {
  return formatAmount(getAppliedDisplayUnits(dose), volumeUnit);
}

/** A plan can hold two doses of one acid, so the gated one for pH says what it is for. */
export function formatDoseTitle({ chemical, parameter, reason }: PlannedDose): string {
  const name = CHEMICAL_NAMES[chemical];
  return isAcid(chemical) && parameter === 'pH' && reason !== null ? `${name} for pH` : name;
}

export type DoseOutcomeKind = Exclude<Dose['status'], 'recommended'> | 'not_applied' | 'negligible';

export interface DoseOutcome {
  kind: DoseOutcomeKind;
  label: string;
  detail: string;
}

/** Describes a dose that cannot be applied now. It gives an amount only for an applied dose. */
export function formatDoseOutcome(dose: Dose, volumeUnit: VolumeUnit): DoseOutcome {
  const detail = dose.reason ? GATE_MESSAGES[dose.reason] : formatDoseTarget(dose);
  switch (dose.status) {
    case 'applied': {
      const amount = formatAppliedAmount(dose, volumeUnit);
      const time = dose.appliedAt ? ` at ${formatTime(dose.appliedAt)}` : '';
      return { kind: 'applied', label: 'Added', detail: amount + time };
    }
    case 'skipped':
      return { kind: 'skipped', label: 'Skipped', detail };
    case 'blocked':
      return { kind: 'blocked', label: 'Blocked', detail };
    case 'deferred':
      return { kind: 'deferred', label: 'Later', detail };
    case 'recommended':
      return isMeasurable(dose.displayUnits)
        ? { kind: 'not_applied', label: 'Not added', detail }
        : {
            kind: 'negligible',
            label: 'No dose needed',
            detail: dose.isSecondHalf ? 'The first half covered it' : 'The reading is close enough',
          };
  }
}
