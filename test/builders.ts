import { planSoak, planWaterChange } from '../src/chemistry/carePlans';
import { DEFAULT_SETTINGS } from '../src/chemistry/settings';
import { DEFAULT_PREFERENCES } from '../src/storage/schemas/preferences';
import { createMeasurementRecord } from '../src/store/draft/createMeasurementRecord';
import { createId, createPlanFields } from '../src/store/history/createRecord';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The time at which every test starts: Sunday, January 10, 2027, 5:05 PM local time. */
export const NOW_MS = new Date(2027, 0, 10, 17, 5).getTime();

/** Returns the stored timestamp of `NOW_MS + offsetMs`. */
export function buildTimestamp(offsetMs = 0) {
  return new Date(NOW_MS + offsetMs).toISOString();
}

/** 400 gal, chlorine, Pro, liquid. */
export function buildSettings(overrides = {}) {
  return { ...DEFAULT_SETTINGS, volume: 400, surface: 'pro', ...overrides };
}

/** Water that is on target in chlorine mode, with an index of −0.08. */
export function buildReadings(overrides = {}) {
  return { tempF: 102, sanitizerPpm: 4, taPpm: 80, ph: 7.5, chPpm: 200, cyaPpm: 30, ...overrides };
}

/** The wizard values that give `buildReadings()`. */
export const BALANCED_VALUES = {
  temperature: 102,
  sanitizer: 8,
  combinedChlorine: 0,
  alkalinity: 8,
  ph: 7.5,
  calcium: 20,
  cyanuricAcid: 30,
};

export function buildDraft({ values = {}, settings = {}, ...overrides } = {}) {
  return {
    id: createId(),
    type: 'test',
    status: 'in_progress',
    createdAt: buildTimestamp(),
    parentSessionId: null,
    isCorrection: false,
    settingsSnapshot: buildSettings(settings),
    currentStep: 'temperature',
    values: { ...BALANCED_VALUES, ...values },
    confirmedSteps: Object.keys(BALANCED_VALUES),
    ...overrides,
  };
}

/** Builds a test from wizard `values` and `settings`; other options override record fields. */
export function buildTest({
  values = {},
  settings = {},
  id = createId(),
  type = 'test',
  ...overrides
} = {}) {
  const createdAt = overrides.createdAt ?? buildTimestamp();
  const draft = buildDraft({ id, type, values, settings });
  return {
    ...createMeasurementRecord(draft, { createdAt, boratePpm: 0 }),
    ...overrides,
  };
}

export function buildPastTest(ageDays, options = {}) {
  return buildTest({ createdAt: buildTimestamp(-ageDays * DAY_MS), ...options });
}

export function buildQuickCheck(options = {}) {
  return buildTest({ ...options, type: 'quick_check' });
}

function buildIdentity({ id = createId(), createdAt = buildTimestamp(), settings = {} }) {
  return { id, createdAt, settingsSnapshot: buildSettings(settings) };
}

export function buildSoak({ batherCount = 2, durationMinutes = 30, ...options } = {}) {
  const identity = buildIdentity(options);
  const plan = planSoak({ batherCount, durationMinutes }, 7.5, identity.settingsSnapshot);
  return { type: 'soak', ...createPlanFields(identity, plan), batherCount, durationMinutes };
}

export function buildWaterChange({ replacedFraction = 1, ...options } = {}) {
  const identity = buildIdentity(options);
  const plan = planWaterChange(replacedFraction, identity.settingsSnapshot);
  return { type: 'water_change', ...createPlanFields(identity, plan), replacedFraction };
}

export function buildBorateAddition({ boratePpm = 50, ...options } = {}) {
  const plan = { doses: [], advice: [], isAerationOn: false, isAerationRequired: false };
  return { type: 'addition', ...createPlanFields(buildIdentity(options), plan), boratePpm };
}

export function buildImportedRecord({ createdAt = buildTimestamp(), ...overrides } = {}) {
  return {
    type: 'imported',
    id: createId(),
    createdAt,
    updatedAt: createdAt,
    note: '',
    doses: [],
    sanitizer: 'chlorine',
    ...buildReadings(),
    ...overrides,
  };
}

/** Returns `record` with every recommended dose applied at `appliedAt`. */
export function applyAllDoses(record, appliedAt = record.createdAt) {
  const doses = record.doses.map((dose) =>
    dose.status === 'recommended' ? { ...dose, status: 'applied', appliedAt } : dose,
  );
  return { ...record, doses };
}

/** Saved data after Setup. `records` must be newest first. */
export function buildPersistedData(overrides = {}) {
  return {
    settings: buildSettings(),
    preferences: DEFAULT_PREFERENCES,
    records: [],
    draft: null,
    timer: null,
    ...overrides,
  };
}

export function findDose(plan, chemical) {
  return plan.doses.find((dose) => dose.chemical === chemical);
}
