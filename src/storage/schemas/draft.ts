import * as v from 'valibot';
import { TEST_STEPS } from '../../chemistry/testSteps';
import { countSchema, idSchema, quantitySchema, timestampSchema } from './common';
import { settingsSchema } from './settings';

/** The test in progress. */
export const draftSchema = v.object({
  /** The id of the record that the draft becomes. */
  id: idSchema,
  type: v.picklist(['test', 'quick_check']),
  status: v.literal('in_progress'),
  createdAt: timestampSchema,
  parentSessionId: v.nullable(idSchema),
  /** The draft edits the readings of the existing record `id`. It does not survive a restart. */
  isCorrection: v.boolean(),
  settingsSnapshot: settingsSchema,
  currentStep: v.picklist(TEST_STEPS),
  values: v.object({
    temperature: countSchema,
    sanitizer: countSchema,
    combinedChlorine: countSchema,
    alkalinity: countSchema,
    ph: quantitySchema,
    calcium: countSchema,
    cyanuricAcid: countSchema,
  }),
  /** The steps whose value the owner changed, or confirmed when asked. */
  confirmedSteps: v.array(v.picklist(TEST_STEPS)),
});

export type Draft = v.InferOutput<typeof draftSchema>;
