import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { ReminderId } from '../storage/schemas/preferences';
import { formatDate } from './dates';
import type { Message } from './text';

export const REMINDER_MESSAGES: Record<ReminderId, Message> = {
  test: { title: 'Test the water', body: 'A few drops now keep your spa safe and clear.' },
  filter: { title: 'Clean the filter', body: 'Rinse it well between the pleats.' },
  drain: { title: 'Drain the spa', body: 'The water is due for a change.' },
};

/** "today, 6 PM", "on Wednesday, 6 PM" or "on Mar 7, 6 PM" */
export function formatReminderTime(timestampMs: number, nowMs: number): string {
  const dayCount = differenceInCalendarDays(timestampMs, nowMs);
  const day = dayCount < 7 ? format(timestampMs, 'EEEE') : formatDate(timestampMs, nowMs);
  return `${dayCount === 0 ? 'today' : `on ${day}`}, ${format(timestampMs, 'h a')}`;
}
