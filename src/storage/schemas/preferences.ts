import * as v from 'valibot';
import { countSchema } from './common';
import { doseSchema } from './dose';

export const REMINDER_IDS = ['test', 'filter', 'drain'] as const;
export type ReminderId = (typeof REMINDER_IDS)[number];

/** 0 is Sunday, as in `Date.prototype.getDay`. */
const weekdaySchema = v.pipe(countSchema, v.maxValue(6));

const remindersSchema = v.object({
  /** The local hour at which every reminder is delivered. */
  hour: v.pipe(countSchema, v.maxValue(23)),
  /** Null disables the weekly reminder. */
  testWeekday: v.nullable(weekdaySchema),
  filterWeekday: v.nullable(weekdaySchema),
  isDrainEnabled: v.boolean(),
});

/** State that affects no amount, and so stays out of the settings snapshots. */
export const preferencesSchema = v.object({
  hasSeenNotificationPrompt: v.boolean(),
  reminders: remindersSchema,
  /** The last applied dose, if its record was deleted. The next product still waits for it. */
  deletedDose: v.optional(doseSchema),
});

export type ReminderSettings = v.InferOutput<typeof remindersSchema>;
export type Preferences = v.InferOutput<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  hasSeenNotificationPrompt: false,
  reminders: { hour: 18, testWeekday: null, filterWeekday: null, isDrainEnabled: false },
};
