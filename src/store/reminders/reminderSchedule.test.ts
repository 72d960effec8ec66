import { NOW_MS } from '../../../test/builders';
import { DEFAULT_PREFERENCES } from '../../storage/schemas/preferences';
import { planReminders } from './reminderSchedule';

/** Plans on Sunday, January 10, 2027, at 5:05 PM. */
function planAtNow(changes, drain = {}) {
  const reminders = { ...DEFAULT_PREFERENCES.reminders, ...changes };
  return planReminders(reminders, { reason: null, schedule: null, ...drain }, NOW_MS);
}

function getJanuaryTimeMs(day, hour) {
  return new Date(2027, 0, day, hour).getTime();
}

it('plans nothing by default', () => {
  expect(planAtNow({}, { reason: 'age_limit' })).toEqual([]);
});

it.each([
  ['later today', { testWeekday: 0, hour: 18 }, getJanuaryTimeMs(10, 18)],
  ['next week once its hour has passed', { testWeekday: 0, hour: 17 }, getJanuaryTimeMs(17, 17)],
  ['on the next chosen weekday', { testWeekday: 3, hour: 9 }, getJanuaryTimeMs(13, 9)],
])('plans a weekly reminder %s', (_name, changes, timestampMs) => {
  expect(planAtNow(changes)).toEqual([{ id: 'test', timestampMs, isWeekly: true }]);
});

it('lists the soonest reminder first', () => {
  expect(planAtNow({ testWeekday: 5, filterWeekday: 2 }).map(({ id }) => id)).toEqual([
    'filter',
    'test',
  ]);
});

describe('the drain reminder', () => {
  const schedule = { dueAtMs: getJanuaryTimeMs(25, 11) };

  it('is planned once, on the due date', () => {
    expect(planAtNow({ isDrainEnabled: true }, { schedule })).toEqual([
      { id: 'drain', timestampMs: getJanuaryTimeMs(25, 18), isWeekly: false },
    ]);
  });

  it('is planned for the next reminder hour when the water is already due', () => {
    const [reminder] = planAtNow(
      { isDrainEnabled: true, hour: 9 },
      { schedule, reason: 'bather_limit' },
    );

    expect(reminder.timestampMs).toBe(getJanuaryTimeMs(11, 9));
  });

  it('is not planned without a due date', () => {
    expect(planAtNow({ isDrainEnabled: true })).toEqual([]);
  });
});
