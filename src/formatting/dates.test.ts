import { NOW_MS } from '../../test/builders';
import { formatCountdown, formatRelativeDateTime, getRemainingSeconds } from './dates';

it.each([
  ['today, 12:00 AM', new Date(2027, 0, 10, 0, 0)],
  ['yesterday, 11:59 PM', new Date(2027, 0, 9, 23, 59)],
  ['Jan 8, 6:42 PM', new Date(2027, 0, 8, 18, 42)],
  ['Dec 31, 2026, 9:00 AM', new Date(2026, 11, 31, 9, 0)],
])('formats a stored timestamp as "%s"', (expectedText, date) => {
  expect(formatRelativeDateTime(date.toISOString(), NOW_MS)).toBe(expectedText);
});

it.each([
  [2_700_000, '45:00'],
  [65_000, '1:05'],
  [1, '0:01'],
  [0, '0:00'],
  [-5000, '0:00'],
])('formats a deadline %d ms ahead as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(getRemainingSeconds(NOW_MS + remainingMs, NOW_MS))).toBe(expectedText);
});
