import { screen } from '@testing-library/react-native';
import { buildTimestamp, buildWaterChange, DAY_MS } from '../../../test/builders';
import { createFakeNotifications } from '../../../test/fakes/fakeNotifications';
import {
  chooseOption,
  expectTexts,
  pressButtons,
  renderApp,
  restartApp,
  returnToForeground,
  stepValue,
} from '../../../test/renderApp';

async function openReminders(notificationOverrides = {}) {
  const notifications = Object.assign(createFakeNotifications(), notificationOverrides);
  const records = [buildWaterChange({ createdAt: buildTimestamp(-80 * DAY_MS) })];
  await renderApp({ records }, { notifications });
  await pressButtons('Care', /^Reminders/);
  return notifications;
}

function toggleTestReminder() {
  return chooseOption(/^Test the water/, 'checkbox');
}

it('has every reminder off by default, and asks for no permission', async () => {
  const notifications = await openReminders();

  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(3);
  expect(notifications.reminders.size).toBe(0);
  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

it('schedules a weekly reminder on the chosen day and hour', async () => {
  const notifications = await openReminders();

  await chooseOption(/^Clean the filter/, 'checkbox');
  await stepValue('filter day', 3);
  await stepValue('hour', 1);

  expectTexts('Due on Wednesday, 7 PM');
  expect([...notifications.reminders.values()]).toMatchObject([
    { title: 'Clean the filter', timestampMs: new Date(2027, 0, 13, 19).getTime(), isWeekly: true },
  ]);
});

it('cancels a reminder that is turned off', async () => {
  const notifications = await openReminders();
  await toggleTestReminder();

  await toggleTestReminder();

  expect(notifications.reminders.size).toBe(0);
});

it('moves the drain reminder after a fresh fill', async () => {
  const { reminders } = await openReminders();
  await chooseOption(/^Drain the spa/, 'checkbox');
  expect(reminders.get('drain').timestampMs).toBe(new Date(2027, 0, 20, 18).getTime());

  await pressButtons('Done', 'I changed the water', 'Save');

  expect(reminders.get('drain').timestampMs).toBe(new Date(2027, 3, 10, 18).getTime());
});

it('schedules again at launch', async () => {
  const { reminders } = await openReminders();
  await toggleTestReminder();
  reminders.clear();

  await restartApp();

  expect([...reminders.keys()]).toEqual(['test']);
});

it('says that notifications are off, and schedules once they are allowed', async () => {
  const notifications = await openReminders({ status: 'denied' });
  await toggleTestReminder();
  expectTexts('Notifications are off');
  expect(notifications.reminders.size).toBe(0);

  notifications.status = 'exact';
  await returnToForeground();

  expectTexts('Due today, 6 PM');
  expect(notifications.reminders.size).toBe(1);
});

it('can be retried after a scheduling failure', async () => {
  const notifications = await openReminders({ shouldFail: true });
  await toggleTestReminder();
  notifications.shouldFail = false;

  await pressButtons(/^Couldn't set your reminders/);

  expect(notifications.reminders.size).toBe(1);
});
