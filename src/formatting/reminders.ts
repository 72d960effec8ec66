import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { ReminderId } from '../storage/schemas/preferences';
import { formatDate, formatHour } from './dates';
import type { Message } from './text';

export const REMINDER_MESSAGES: Record<ReminderId, Message> = {
  test: { title: 'Test the water', body: 'A few drops now keep your spa safe and clear.' },
  filter: { title: 'Clean the filter', body: 'Rinse it well between the pleats.' },
  drain: { title: 'Drain the spa', body: 'The water is due for a change.' },
};

/** "today", "on Wednesday" or "on Mar 7" */
export function formatReminderDay(timestampMs: number, nowMs: number): string {
  const dayCount = differenceInCalendarDays(timestampMs, nowMs);
  if (dayCount === 0) return 'today';
  return `on ${dayCount < 7 ? format(timestampMs, 'EEEE') : formatDate(timestampMs, nowMs)}`;
}

/** "on Wednesday, 6 PM" */
export function formatReminderTime(timestampMs: number, nowMs: number): string {
  return `${formatReminderDay(timestampMs, nowMs)}, ${formatHour(timestampMs)}`;
}
