import * as v from 'valibot';
import { DOSE_LIMITS, DOSE_PARAMETERS, DOSE_STATUSES, GATE_REASONS } from '../../chemistry/dose';
import { CHEMICALS } from '../../chemistry/rateTable';
import { countSchema, idSchema, quantitySchema, timestampSchema } from './common';

const displayUnitsSchema = v.union([
  v.object({ floz: quantitySchema, mL: quantitySchema }),
  v.object({
    tsp: quantitySchema,
    tbsp: quantitySchema,
    cup: quantitySchema,
    grams: quantitySchema,
  }),
]);

/** A `PlannedDose`, with its identity and outcome. */
export const doseSchema = v.object({
  id: idSchema,
  /** The id of the history record, of any type, that owns the dose. */
  sessionId: idSchema,
  order: countSchema,
  chemical: v.picklist(CHEMICALS),
  parameter: v.picklist(DOSE_PARAMETERS),
  status: v.picklist(DOSE_STATUSES),
  reason: v.nullable(v.picklist(GATE_REASONS)),
  isRequired: v.boolean(),
  isSecondHalf: v.boolean(),
  fullAmountBase: quantitySchema,
  stagedAmountBase: quantitySchema,
  displayUnits: displayUnitsSchema,
  limit: v.nullable(v.picklist(DOSE_LIMITS)),
  excessAmountBase: quantitySchema,
  currentValue: v.nullable(quantitySchema),
  targetValue: v.nullable(quantitySchema),
  expectedValue: v.nullable(quantitySchema),
  appliedAt: v.nullable(timestampSchema),
  /** The owner has none of a required chemical. */
  isUnavailable: v.boolean(),
  /** The amount really applied, where it differs from the staged amount. */
  correctedAmountBase: v.optional(v.nullable(quantitySchema), null),
});

export type Dose = v.InferOutput<typeof doseSchema>;
