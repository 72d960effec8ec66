import { convertToDisplayUnits, isMeasurable, type DisplayUnits } from './displayUnits';
import { calculateAmountBase, type Chemical } from './rateTable';
import type { Settings } from './settings';

export const STAGED_FRACTION = 0.5;
export const JETS_DURATION_MS = 45 * 60_000;
export const MIN_DOSE_INTERVAL_MS = 10 * 60_000;
/** How long readings support a bathing verdict or a dose. */
export const READING_VALIDITY_MS = 12 * 60 * 60_000;

/** `NaBr` is the bromide reserve, which no test measures. */
export const DOSE_PARAMETERS = ['FC', 'BR', 'TA', 'pH', 'CH', 'NaBr'] as const;
export type DoseParameter = (typeof DOSE_PARAMETERS)[number];

export const DOSE_STATUSES = ['recommended', 'blocked', 'deferred', 'applied', 'skipped'] as const;
type DoseStatus = (typeof DOSE_STATUSES)[number];

export const GATE_REASONS = [
  'ph_too_low_for_sanitizer',
  'ph_too_low_for_acid',
  'alkalinity_critically_low',
  'alkalinity_out_of_target',
  'sanitizer_too_high',
  'readings_inconsistent',
  'retest_required',
] as const;
export type GateReason = (typeof GATE_REASONS)[number];

export const DOSE_LIMITS = ['acid_cap', 'min_predicted_ph', 'sanitizer_cap'] as const;
export type DoseLimit = (typeof DOSE_LIMITS)[number];

/** Amounts that end in `Base` are mL for a liquid, otherwise grams, and are not rounded. */
export interface PlannedDose {
  chemical: Chemical;
  parameter: DoseParameter;
  status: DoseStatus;
  /** Why the dose is blocked or deferred. */
  reason: GateReason | null;
  isRequired: boolean;
  /** The dose repeats the preceding one after a full jets cycle, with no test in between. */
  isSecondHalf: boolean;
  fullAmountBase: number;
  stagedAmountBase: number;
  /** The staged amount, rounded in each unit. */
  displayUnits: DisplayUnits;
  /** The limit that reduced the full amount by `excessAmountBase`. */
  limit: DoseLimit | null;
  excessAmountBase: number;
  /** The values of `parameter`; null for a dose that no reading prompted. */
  currentValue: number | null;
  targetValue: number | null;
  /** The value of `parameter` predicted after the staged amount. */
  expectedValue: number | null;
}

export interface Gate {
  status: 'blocked' | 'deferred';
  reason: GateReason;
}

export interface DoseRequest {
  chemical: Chemical;
  parameter: DoseParameter;
  /** The magnitude of the full correction, in the unit of the chemical's rate. */
  change: number;
  gate?: Gate | null;
  limit?: { kind: DoseLimit; maxFullAmountBase: number };
  currentValue?: number;
  targetValue?: number;
}

/** Converts a correction into a full amount, applies its limit, and stages half of it. */
export function stageDose(request: DoseRequest, settings: Settings): PlannedDose {
  const { chemical, parameter, gate, limit } = request;
  const requestedAmountBase = calculateAmountBase(chemical, Math.max(0, request.change), settings);
  const maxFullAmountBase = limit?.maxFullAmountBase ?? Infinity;
  const fullAmountBase = Math.min(requestedAmountBase, maxFullAmountBase);
  const stagedAmountBase = fullAmountBase * STAGED_FRACTION;
  const excessAmountBase = requestedAmountBase - fullAmountBase;

  return {
    chemical,
    parameter,
    status: gate?.status ?? 'recommended',
    reason: gate?.reason ?? null,
    isRequired: false,
    isSecondHalf: false,
    fullAmountBase,
    stagedAmountBase,
    displayUnits: convertToDisplayUnits(
      chemical,
      stagedAmountBase,
      maxFullAmountBase * STAGED_FRACTION,
    ),
    limit: limit && excessAmountBase > 0 ? limit.kind : null,
    excessAmountBase,
    currentValue: request.currentValue ?? null,
    targetValue: request.targetValue ?? null,
    expectedValue: null,
  };
}

type IncreaseRequest = Omit<DoseRequest, 'change' | 'limit'> & {
  currentValue: number;
  targetValue: number;
};

/** Stages a dose of a chemical that raises its parameter linearly. */
export function stageIncrease(request: IncreaseRequest, settings: Settings): PlannedDose {
  const change = request.targetValue - request.currentValue;
  return {
    ...stageDose({ ...request, change }, settings),
    expectedValue: request.currentValue + change * STAGED_FRACTION,
  };
}

/** Returns the full amount in each unit. A limited amount rounds down. */
export function getFullDisplayUnits({
  chemical,
  fullAmountBase,
  limit,
}: PlannedDose): DisplayUnits {
  return convertToDisplayUnits(chemical, fullAmountBase, limit ? fullAmountBase : Infinity);
}

/** Returns whether the dose is recommended, large enough to measure, and not yet resolved. */
export function isDosePending(dose: PlannedDose): boolean {
  return dose.status === 'recommended' && isMeasurable(dose.displayUnits);
}

export function isSanitizerDose({ parameter }: PlannedDose): boolean {
  return parameter === 'FC' || parameter === 'BR';
}
