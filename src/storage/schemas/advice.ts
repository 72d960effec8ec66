import * as v from 'valibot';
import { DILUTED_PARAMETERS, FIXED_ADVICE_KINDS, type Advice } from '../../chemistry/advice';
import { INDEX_PARAMETERS } from '../../chemistry/indexAdjustment';
import { STALL_CAUSES } from '../../chemistry/stall';
import { countSchema, quantitySchema } from './common';

export const adviceSchema: v.GenericSchema<unknown, Advice> = v.variant('kind', [
  v.object({ kind: v.picklist(FIXED_ADVICE_KINDS) }),
  v.object({
    kind: v.literal('replace_water'),
    parameter: v.picklist(DILUTED_PARAMETERS),
    fraction: quantitySchema,
  }),
  v.object({ kind: v.literal('many_cycles'), cycleCount: countSchema }),
  v.object({ kind: v.literal('stalled'), cause: v.picklist(STALL_CAUSES) }),
  v.object({
    kind: v.literal('adjust_index'),
    direction: v.picklist(['increase', 'decrease']),
    change: v.nullable(
      v.object({ parameter: v.picklist(INDEX_PARAMETERS), targetValue: quantitySchema }),
    ),
  }),
]);
