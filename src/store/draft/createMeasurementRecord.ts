import { planQuickCheck } from '../../chemistry/carePlans';
import { planDoses } from '../../chemistry/planDoses';
import { calculateCorrectedTa } from '../../chemistry/readings';
import { calculateLsi, getLsiBand } from '../../chemistry/saturationIndex';
import { TARGETS } from '../../chemistry/targets';
import { convertStepValue, getTestSteps, type TestStep } from '../../chemistry/testSteps';
import type { Draft } from '../../storage/schemas/draft';
import type { MeasurementRecord, TestRecord } from '../../storage/schemas/records';
import { createPlanFields } from '../history/createRecord';
import { getTreatmentCycles } from './treatmentCycles';

/** What a plan depends on beyond the entered values. */
interface MeasurementContext {
  createdAt: string;
  boratePpm: number;
  /** The tests that the draft re-tests, oldest first. */
  parentChain?: TestRecord[];
}

/** Converts the values of `draft` into readings, and plans their doses. */
export function createMeasurementRecord(
  draft: Draft,
  { createdAt, boratePpm, parentChain = [] }: MeasurementContext,
): MeasurementRecord {
  const { id, values, settingsSnapshot: settings } = draft;
  const identity = { id, createdAt, settingsSnapshot: settings };
  const steps = getTestSteps(draft.type, settings);
  const getReading = (step: TestStep): number => convertStepValue(step, values[step], settings);

  const sanitizerReadings = { sanitizerPpm: getReading('sanitizer'), ph: getReading('ph') };
  const commonFields = {
    ...sanitizerReadings,
    status: 'completed' as const,
    targets: TARGETS[settings.sanitizer],
    fcDrops: values.sanitizer,
    isPhConfirmed: draft.confirmedSteps.includes('ph'),
  };
  if (draft.type === 'quick_check') {
    const plan = planQuickCheck(sanitizerReadings, settings);
    return { type: 'quick_check', ...createPlanFields(identity, plan), ...commonFields };
  }

  const hasCombinedChlorine = steps.includes('combinedChlorine');
  const hasCalcium = steps.includes('calcium');
  const readings = {
    ...sanitizerReadings,
    tempF: getReading('temperature'),
    combinedChlorinePpm: hasCombinedChlorine ? getReading('combinedChlorine') : null,
    taPpm: getReading('alkalinity'),
    chPpm: hasCalcium ? getReading('calcium') : null,
    cyaPpm: steps.includes('cyanuricAcid') ? getReading('cyanuricAcid') : null,
    boratePpm,
  };
  const plan = planDoses(readings, settings, getTreatmentCycles(parentChain, readings));
  const lsi = calculateLsi(readings);
  return {
    type: 'test',
    ...createPlanFields(identity, plan),
    ...commonFields,
    ...readings,
    parentSessionId: draft.parentSessionId,
    combinedChlorineDrops: hasCombinedChlorine ? values.combinedChlorine : null,
    taDrops: values.alkalinity,
    chDrops: hasCalcium ? values.calcium : null,
    isCyaConfirmed: draft.confirmedSteps.includes('cyanuricAcid'),
    correctedTa: calculateCorrectedTa(readings),
    lsi,
    lsiBand: getLsiBand(lsi),
  };
}
