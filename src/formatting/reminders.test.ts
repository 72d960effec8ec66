import { NOW_MS } from '../../test/builders';
import { formatReminderTime } from './reminders';

it.each([
  [10, 'today, 6 PM'],
  [16, 'on Saturday, 6 PM'],
  [17, 'on Jan 17, 6 PM'],
])('on January 10 formats January %d as "%s"', (day, expectedText) => {
  expect(formatReminderTime(new Date(2027, 0, day, 18).getTime(), NOW_MS)).toBe(expectedText);
});
