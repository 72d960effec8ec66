/** Returns a `NotificationScheduler` that records what is scheduled. Set `status` or `shouldFail`. */
export function createFakeNotifications(status = 'exact') {
  const fake = {
    status,
    shouldFail: false,
    timerNotification: null,
    reminders: new Map(),

    requestPermission: jest.fn(async () => {}),
    getDeliveryStatus: async () => fake.status,
    async scheduleTimerNotification(notification) {
      if (fake.shouldFail) throw new Error('scheduleTimerNotification failed');
      fake.timerNotification = notification;
      return 'jets-timer';
    },
    async cancelTimerNotification() {
      fake.timerNotification = null;
    },
    async scheduleReminder(reminder) {
      if (fake.shouldFail) throw new Error(`scheduleReminder failed for id "${reminder.id}"`);
      fake.reminders.set(reminder.id, reminder);
    },
    async cancelReminder(id) {
      fake.reminders.delete(id);
    },
    openAlarmSettings: jest.fn(async () => {}),
    openNotificationSettings: jest.fn(async () => {}),
  };
  return fake;
}
