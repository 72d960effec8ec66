import * as v from 'valibot';
import { LSI_BANDS } from '../../chemistry/saturationIndex';
import { adviceSchema } from './advice';
import { countSchema, finiteSchema, idSchema, quantitySchema, timestampSchema } from './common';
import { doseSchema } from './dose';
import { sanitizerSchema, settingsSchema } from './settings';

export const MAX_NOTE_LENGTH = 500;
/** Bounds the size of a record, and so of a storage partition. */
const MAX_PLAN_ITEM_COUNT = 8;

const rangeSchema = v.object({ min: finiteSchema, max: finiteSchema });

const commonEntries = {
  id: idSchema,
  createdAt: timestampSchema,
  /** Changes with the record or any of its doses. */
  updatedAt: timestampSchema,
  note: v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH)),
  doses: v.pipe(v.array(doseSchema), v.maxLength(MAX_PLAN_ITEM_COUNT)),
};

/** Every record made in the app is also a `DosePlan`. */
const planEntries = {
  ...commonEntries,
  settingsSnapshot: settingsSchema,
  rateTableVersion: countSchema,
  isAerationOn: v.boolean(),
  isAerationRequired: v.boolean(),
  aerationStartedAt: v.nullable(timestampSchema),
  advice: v.pipe(v.array(adviceSchema), v.maxLength(MAX_PLAN_ITEM_COUNT)),
  /** Some stored doses were unreadable, so `doses` may lack one that was applied. */
  hasMissingDoses: v.optional(v.boolean()),
};

const measurementEntries = {
  ...planEntries,
  status: v.literal('completed'),
  targets: v.object({
    sanitizer: rangeSchema,
    alkalinity: rangeSchema,
    ph: rangeSchema,
    calcium: rangeSchema,
    cyanuricAcid: rangeSchema,
  }),
  fcDrops: countSchema,
  sanitizerPpm: quantitySchema,
  ph: quantitySchema,
  /** False when pH was left at its prefilled value and never confirmed. */
  isPhConfirmed: v.boolean(),
};

const testRecordSchema = v.object({
  type: v.literal('test'),
  ...measurementEntries,
  parentSessionId: v.nullable(idSchema),
  tempF: finiteSchema,
  taDrops: countSchema,
  taPpm: quantitySchema,
  chDrops: v.nullable(countSchema),
  chPpm: v.nullable(quantitySchema),
  cyaPpm: v.nullable(quantitySchema),
  correctedTa: finiteSchema,
  lsi: v.nullable(finiteSchema),
  lsiBand: v.picklist(LSI_BANDS),
  combinedChlorineDrops: v.optional(v.nullable(countSchema), null),
  combinedChlorinePpm: v.optional(v.nullable(quantitySchema), null),
  boratePpm: v.optional(quantitySchema, 0),
  /** False when CYA was carried over from the previous test, which must not reset its estimate. */
  isCyaConfirmed: v.optional(v.boolean(), true),
});

const quickCheckRecordSchema = v.object({ type: v.literal('quick_check'), ...measurementEntries });

const soakRecordSchema = v.object({
  type: v.literal('soak'),
  ...planEntries,
  batherCount: countSchema,
  durationMinutes: countSchema,
});

/** Either one applied dose, or a borate level with no dose. */
const additionRecordSchema = v.object({
  type: v.literal('addition'),
  ...planEntries,
  boratePpm: v.nullable(quantitySchema),
});

const waterChangeRecordSchema = v.object({
  type: v.literal('water_change'),
  ...planEntries,
  /** 1 is a fresh fill. */
  replacedFraction: v.pipe(v.number(), v.gtValue(0), v.maxValue(1)),
});

const importedRecordSchema = v.object({
  type: v.literal('imported'),
  ...commonEntries,
  sanitizer: v.nullable(sanitizerSchema),
  tempF: v.nullable(finiteSchema),
  sanitizerPpm: v.nullable(quantitySchema),
  taPpm: v.nullable(quantitySchema),
  ph: v.nullable(quantitySchema),
  chPpm: v.nullable(quantitySchema),
  cyaPpm: v.nullable(quantitySchema),
});

export const historyRecordSchema = v.variant('type', [
  testRecordSchema,
  quickCheckRecordSchema,
  soakRecordSchema,
  additionRecordSchema,
  waterChangeRecordSchema,
  importedRecordSchema,
]);

export type TestRecord = v.InferOutput<typeof testRecordSchema>;
type QuickCheckRecord = v.InferOutput<typeof quickCheckRecordSchema>;
export type SoakRecord = v.InferOutput<typeof soakRecordSchema>;
type AdditionRecord = v.InferOutput<typeof additionRecordSchema>;
export type WaterChangeRecord = v.InferOutput<typeof waterChangeRecordSchema>;
export type ImportedHistoryRecord = v.InferOutput<typeof importedRecordSchema>;

export type MeasurementRecord = TestRecord | QuickCheckRecord;
export type PlanRecord = MeasurementRecord | SoakRecord | AdditionRecord | WaterChangeRecord;
export type HistoryRecord = PlanRecord | ImportedHistoryRecord;

export function isMeasurementRecord(record: HistoryRecord): record is MeasurementRecord {
  return record.type === 'test' || record.type === 'quick_check';
}

export function isTestRecord(record: HistoryRecord): record is TestRecord {
  return record.type === 'test';
}

export function isFreshFill(record: HistoryRecord): boolean {
  return record.type === 'water_change' && record.replacedFraction === 1;
}
