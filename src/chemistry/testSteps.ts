/** The steps of a test: their order, their limits, and the reading that each entered value means. */
import { clampToRange, roundToStep, type Range } from './numbers';
import { convertSanitizerDrops, convertTitrationDrops, type Readings } from './readings';
import type { Settings } from './settings';
import { COMBINED_CHLORINE_TARGET, type Targets } from './targets';
import { convertToFahrenheit, TEMPERATURE_LIMITS } from './units';

export const TEST_STEPS = [
  'temperature',
  'sanitizer',
  'combinedChlorine',
  'alkalinity',
  'ph',
  'calcium',
  'cyanuricAcid',
] as const;
export type TestStep = (typeof TEST_STEPS)[number];

/** The steps whose ppm per drop depends on `fcSampleMl`. */
export const SAMPLE_SIZE_STEPS: TestStep[] = ['sanitizer', 'combinedChlorine'];

export type TestType = 'test' | 'quick_check';

/** Values as entered: drop counts for titrations, and degrees in the configured unit. */
export type StepValues = Record<TestStep, number>;

export const READING_FIELDS = {
  temperature: 'tempF',
  sanitizer: 'sanitizerPpm',
  combinedChlorine: 'combinedChlorinePpm',
  alkalinity: 'taPpm',
  ph: 'ph',
  calcium: 'chPpm',
  cyanuricAcid: 'cyaPpm',
} as const satisfies Record<TestStep, keyof Readings>;

/** Any subset of the readings, as in a quick check or an imported row. */
export type PartialReadings = { [Field in keyof Readings]?: number | null };

/** Returns each reading that is present, in test order. */
export function listReadings(readings: PartialReadings): { step: TestStep; value: number }[] {
  return TEST_STEPS.flatMap((step) => {
    const value = readings[READING_FIELDS[step]];
    return typeof value === 'number' ? [{ step, value }] : [];
  });
}

export function getTestSteps(type: TestType, settings: Settings): TestStep[] {
  if (type === 'quick_check') return ['sanitizer', 'ph'];

  const isChlorine = settings.sanitizer === 'chlorine';
  const isPro = settings.surface === 'pro';
  const isIncluded: Record<TestStep, boolean> = {
    temperature: true,
    sanitizer: true,
    combinedChlorine: isChlorine && settings.isCombinedChlorineTested,
    alkalinity: true,
    ph: true,
    calcium: isPro,
    cyanuricAcid: isPro && isChlorine,
  };
  return TEST_STEPS.filter((step) => isIncluded[step]);
}

export function isDropCountStep(step: TestStep): boolean {
  return step !== 'temperature' && step !== 'ph' && step !== 'cyanuricAcid';
}

export function getStepLimits(step: TestStep, settings: Settings): Range & { increment: number } {
  switch (step) {
    case 'temperature':
      return { ...TEMPERATURE_LIMITS[settings.tempUnit], increment: 1 };
    case 'sanitizer':
    case 'combinedChlorine':
      return { min: 0, max: 150, increment: 1 };
    case 'alkalinity':
      return { min: 0, max: 50, increment: 1 };
    case 'ph':
      return { min: 6.8, max: 8.2, increment: 0.1 };
    case 'calcium':
      return { min: 0, max: 100, increment: 1 };
    case 'cyanuricAcid':
      return { min: 0, max: 100, increment: 10 };
  }
}

/** Returns the enterable value of `step` that is nearest to `value`. */
export function snapStepValue(step: TestStep, value: number, settings: Settings): number {
  const limits = getStepLimits(step, settings);
  return clampToRange(roundToStep(value, limits.increment), limits);
}

/** Converts an entered value into its reading: °F, pH or ppm. */
export function convertStepValue(step: TestStep, value: number, settings: Settings): number {
  switch (step) {
    case 'temperature':
      return convertToFahrenheit(value, settings.tempUnit);
    case 'sanitizer':
    case 'combinedChlorine':
      return convertSanitizerDrops(value, settings);
    case 'alkalinity':
    case 'calcium':
      return convertTitrationDrops(value);
    case 'ph':
    case 'cyanuricAcid':
      return value;
  }
}

/** Returns null for temperature, which has no target. */
export function getStepTarget(step: TestStep, targets: Targets): Range | null {
  if (step === 'temperature') return null;
  return step === 'combinedChlorine' ? COMBINED_CHLORINE_TARGET : targets[step];
}
