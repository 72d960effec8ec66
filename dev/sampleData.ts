/** Made-up histories for the preview. The app's own planner calculates their doses. */
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { planSoak, planWaterChange } from '../src/chemistry/carePlans';
import { isDosePending } from '../src/chemistry/dose';
import { DEFAULT_SETTINGS, type Settings } from '../src/chemistry/settings';
import { TEST_STEPS, type StepValues, type TestType } from '../src/chemistry/testSteps';
import { DEFAULT_PREFERENCES } from '../src/storage/schemas/preferences';
import type { PlanRecord } from '../src/storage/schemas/records';
import { createTimestamp } from '../src/storage/timestamps';
import type { PersistedData } from '../src/storage/types';
import { createMeasurementRecord } from '../src/store/draft/createMeasurementRecord';
import { createPlanFields, type RecordIdentity } from '../src/store/history/createRecord';

const SETTINGS: Settings = { ...DEFAULT_SETTINGS, volume: 400, surface: 'pro' };

const BALANCED_VALUES: StepValues = {
  temperature: 102,
  sanitizer: 8,
  combinedChlorine: 0,
  alkalinity: 8,
  ph: 7.5,
  calcium: 20,
  cyanuricAcid: 30,
};

/** The tests repeat this pattern, newest first. A re-test follows the entry below it. */
const TEST_PATTERN: { values: Partial<StepValues>; isRetest?: boolean }[] = [
  { values: {}, isRetest: true },
  { values: { sanitizer: 4, alkalinity: 8, ph: 7.7 } },
  { values: { sanitizer: 7, alkalinity: 7, ph: 7.6 } },
  { values: { sanitizer: 9, alkalinity: 6, ph: 7.4 } },
  { values: { sanitizer: 2, alkalinity: 4, ph: 7.2 } },
  { values: { sanitizer: 6, alkalinity: 7 } },
  { values: { sanitizer: 10, ph: 7.6 } },
  { values: { sanitizer: 7, alkalinity: 9, ph: 7.8 }, isRetest: true },
  { values: { sanitizer: 3, alkalinity: 10, ph: 8 } },
  { values: { sanitizer: 12, alkalinity: 9, ph: 7.6 } },
];

function createIdentity(kind: string, timeMs: number): RecordIdentity {
  return {
    id: `${kind}-${timeMs}`,
    createdAt: createTimestamp(timeMs),
    settingsSnapshot: SETTINGS,
  };
}

function applyPendingDoses(record: PlanRecord): PlanRecord {
  return {
    ...record,
    doses: record.doses.map((dose) =>
      isDosePending(dose) ? { ...dose, status: 'applied', appliedAt: record.createdAt } : dose,
    ),
  };
}

function createMeasurement(
  type: TestType,
  timeMs: number,
  values: Partial<StepValues>,
  parentSessionId: string | null = null,
): PlanRecord {
  const identity = createIdentity(type, timeMs);
  return createMeasurementRecord(
    {
      ...identity,
      type,
      status: 'in_progress',
      parentSessionId,
      isCorrection: false,
      currentStep: 'ph',
      values: { ...BALANCED_VALUES, ...values },
      confirmedSteps: [...TEST_STEPS],
    },
    { createdAt: identity.createdAt, boratePpm: 0 },
  );
}

function createTests(testCount: number, intervalMs: number, nowMs: number): PlanRecord[] {
  const tests: PlanRecord[] = [];
  let timeMs = nowMs - 20 * millisecondsInMinute;
  while (tests.length < testCount) {
    for (const { values, isRetest } of TEST_PATTERN) {
      const previousTimeMs = timeMs - (isRetest ? 52 * millisecondsInMinute : intervalMs);
      const parentId = isRetest ? createIdentity('test', previousTimeMs).id : null;
      tests.push(createMeasurement('test', timeMs, values, parentId));
      timeMs = previousTimeMs;
    }
  }
  return tests;
}

function createThreeMonths(nowMs: number): PlanRecord[] {
  const getTimeMs = (ageDays: number): number =>
    nowMs - ageDays * millisecondsInDay + millisecondsInHour;
  const load = { batherCount: 3, durationMinutes: 25 };
  const careRecords = [5, 12, 19, 26, 33, 47, 61, 75].flatMap((ageDays): PlanRecord[] => [
    createMeasurement('quick_check', getTimeMs(ageDays) - millisecondsInHour, {
      sanitizer: 7,
      ph: 7.6,
    }),
    {
      type: 'soak',
      ...createPlanFields(
        createIdentity('soak', getTimeMs(ageDays)),
        planSoak(load, 7.6, SETTINGS),
      ),
      ...load,
    },
  ]);
  const fill: PlanRecord = {
    type: 'water_change',
    ...createPlanFields(createIdentity('fill', getTimeMs(34)), planWaterChange(1, SETTINGS)),
    replacedFraction: 1,
  };
  return [...createTests(30, 4 * millisecondsInDay, nowMs), ...careRecords, fill].sort(
    (first, second) => second.createdAt.localeCompare(first.createdAt),
  );
}

/** 5,000 tests at this interval span ten years. */
const DAILY_INTERVAL_MS = 22 * millisecondsInHour;

const SAMPLES: Record<string, (nowMs: number) => PlanRecord[]> = {
  'new-owner': () => [],
  'three-months': createThreeMonths,
  '10-tests': (nowMs) => createTests(10, DAILY_INTERVAL_MS, nowMs),
  '500-tests': (nowMs) => createTests(500, DAILY_INTERVAL_MS, nowMs),
  '5000-tests': (nowMs) => createTests(5000, DAILY_INTERVAL_MS, nowMs),
};

export function createSampleData(sampleName: string, nowMs: number): PersistedData {
  const createRecords = SAMPLES[sampleName];
  if (!createRecords) {
    throw new Error(
      `Unknown sample "${sampleName}"; expected one of ${Object.keys(SAMPLES).join(', ')}.`,
    );
  }
  const records = createRecords(nowMs).map(applyPendingDoses);
  return {
    settings: SETTINGS,
    preferences: DEFAULT_PREFERENCES,
    records,
    draft: null,
    timer: null,
  };
}
