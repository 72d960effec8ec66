import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Epoch milliseconds, or a stored timestamp. */
type Instant = number | string;

/** "6:42 PM" */
export function formatTime(instant: Instant): string {
  return format(instant, 'h:mm a');
}

/** "6 PM" */
export function formatHour(instant: Instant): string {
  return format(instant, 'h a');
}

/** "Jan 6" */
export function formatMonthDay(instant: Instant): string {
  return format(instant, 'MMM d');
}

/** "Jan 6", with the year when it is not the current one. */
export function formatDate(instant: Instant, nowMs: number): string {
  return isSameYear(instant, nowMs) ? formatMonthDay(instant) : format(instant, 'MMM d, yyyy');
}

/** "Jan 6, 2027, 6:42 PM" */
export function formatFullDateTime(instant: Instant): string {
  return format(instant, 'MMM d, yyyy, h:mm a');
}

/** "January", with the year when it is not the current one. */
export function formatMonth(instant: Instant, nowMs: number): string {
  return format(instant, isSameYear(instant, nowMs) ? 'MMMM' : 'MMMM yyyy');
}

function getRelativeDayName(instant: Instant, nowMs: number): string | null {
  const ageDays = differenceInCalendarDays(nowMs, instant);
  if (ageDays === 0) return 'today';
  return ageDays === 1 ? 'yesterday' : null;
}

/** "today", "yesterday" or a date. */
export function formatRelativeDate(instant: Instant, nowMs: number): string {
  return getRelativeDayName(instant, nowMs) ?? formatDate(instant, nowMs);
}

/** "today, 6:42 PM" */
export function formatRelativeDateTime(instant: Instant, nowMs: number): string {
  return `${formatRelativeDate(instant, nowMs)}, ${formatTime(instant)}`;
}

/** `formatRelativeDateTime` without the year, for a list or chart that already implies it. */
export function formatShortDateTime(instant: Instant, nowMs: number): string {
  return `${getRelativeDayName(instant, nowMs) ?? formatMonthDay(instant)}, ${formatTime(instant)}`;
}

export function getRemainingSeconds(deadlineMs: number, nowMs: number): number {
  return Math.max(0, Math.ceil((deadlineMs - nowMs) / 1000));
}

/** "45:00" */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
