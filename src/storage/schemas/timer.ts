import * as v from 'valibot';
import { idSchema, timestampSchema } from './common';

export const timerSchema = v.object({
  /** The id of the history record, of any type, that started the timer. */
  sessionId: idSchema,
  endsAt: timestampSchema,
  notificationId: v.nullable(v.string()),
});

export type TimerState = v.InferOutput<typeof timerSchema>;
