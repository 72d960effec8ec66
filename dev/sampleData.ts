/** Sample histories for the preview. The app's own planner calculates their doses. */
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

const SOAK_LOAD = { batherCount: 3, durationMinutes: 25 };

function createCheckAndSoak(timeMs: number): PlanRecord[] {
  const identity = createIdentity('soak', timeMs + millisecondsInHour);
  return [
    createMeasurement('quick_check', timeMs, { sanitizer: 7, ph: 7.6 }),
    {
      type: 'soak',
      ...createPlanFields(identity, planSoak(SOAK_LOAD, 7.6, SETTINGS)),
      ...SOAK_LOAD,
    },
  ];
}

function createFreshFill(timeMs: number): PlanRecord {
  const fields = createPlanFields(createIdentity('fill', timeMs), planWaterChange(1, SETTINGS));
  return { type: 'water_change', ...fields, replacedFraction: 1 };
}

/** Returns a full test every three days, a soak every `soakIntervalDays`, and a fill every 90. */
function createMixedHistory(
  dayCount: number,
  soakIntervalDays: number,
  nowMs: number,
): PlanRecord[] {
  const listTimesMs = (firstAgeDays: number, intervalDays: number): number[] =>
    Array.from(
      { length: dayCount / intervalDays },
      (_, index) => nowMs - (firstAgeDays + index * intervalDays) * millisecondsInDay,
    );

  return [
    ...createTests(dayCount / 3, 4 * millisecondsInDay, nowMs),
    ...listTimesMs(5, soakIntervalDays).flatMap(createCheckAndSoak),
    ...listTimesMs(34, 90).map(createFreshFill),
  ].sort((first, second) => second.createdAt.localeCompare(first.createdAt));
}

/** 5,000 tests at this interval span ten years. */
const TEST_INTERVAL_MS = 22 * millisecondsInHour;

const SAMPLES: Record<string, (nowMs: number) => PlanRecord[]> = {
  'new-owner': () => [],
  'three-months': (nowMs) => createMixedHistory(90, 7, nowMs),
  'ten-years': (nowMs) => createMixedHistory(3650, 2, nowMs),
  '10-tests': (nowMs) => createTests(10, TEST_INTERVAL_MS, nowMs),
  '500-tests': (nowMs) => createTests(500, TEST_INTERVAL_MS, nowMs),
  '5000-tests': (nowMs) => createTests(5000, TEST_INTERVAL_MS, nowMs),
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
