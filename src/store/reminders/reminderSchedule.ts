import { addDays } from 'date-fns/addDays';
import { setDay } from 'date-fns/setDay';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReminderId, ReminderSettings } from '../../storage/schemas/preferences';
import type { DrainStatus } from '../water/drainStatus';

export interface PlannedReminder {
  id: ReminderId;
  timestampMs: number;
  isWeekly: boolean;
}

/** Returns `hour` on the day of `dayMs`, or `intervalDays` later if that is not in the future. */
function getNextTimeMs(dayMs: number, hour: number, intervalDays: number, nowMs: number): number {
  const time = setHours(startOfDay(dayMs), hour);
  return (time.getTime() > nowMs ? time : addDays(time, intervalDays)).getTime();
}

/** Returns the next occurrence of each enabled reminder, soonest first. */
export function planReminders(
  reminders: ReminderSettings,
  drain: DrainStatus,
  nowMs: number,
): PlannedReminder[] {
  function planWeekly(id: ReminderId, weekday: number | null): PlannedReminder | null {
    if (weekday === null) return null;
    const timestampMs = getNextTimeMs(setDay(nowMs, weekday).getTime(), reminders.hour, 7, nowMs);
    return { id, timestampMs, isWeekly: true };
  }

  function planDrain(): PlannedReminder | null {
    const dueAtMs = drain.reason ? nowMs : drain.schedule?.dueAtMs;
    if (!reminders.isDrainEnabled || dueAtMs === undefined) return null;
    return {
      id: 'drain',
      timestampMs: getNextTimeMs(dueAtMs, reminders.hour, 1, nowMs),
      isWeekly: false,
    };
  }

  return [
    planWeekly('test', reminders.testWeekday),
    planWeekly('filter', reminders.filterWeekday),
    planDrain(),
  ]
    .filter((reminder) => reminder !== null)
    .sort((first, second) => first.timestampMs - second.timestampMs);
}
