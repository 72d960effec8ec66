import { AccessibilityInfo } from 'react-native';
import { buildTest, buildTimestamp, DAY_MS, HOUR_MS, MINUTE_MS } from '../../../test/builders';
import { createFakeNotifications } from '../../../test/fakes/fakeNotifications';
import {
  advanceTime,
  expectNoText,
  expectTexts,
  getCard,
  listRerenderedTexts,
  pressButtons,
  pressHardwareBack,
  renderApp,
  restartApp,
  returnToForeground,
} from '../../../test/renderApp';
import { LOW_SANITIZER, LOW_SANITIZER_HIGH_PH } from '../../../test/scenarios';

/** Applies the first dose for `values` at 5:05:02 PM, which opens the timer. */
async function startTimer({ values = LOW_SANITIZER, ...notificationOverrides } = {}) {
  const notifications = Object.assign(createFakeNotifications(), notificationOverrides);
  const services = await renderApp({ records: [buildTest({ values })] }, { notifications });
  await pressButtons(/^Open dose plan/, 'Start jets timer');
  return services;
}

it('says how to run the jets, what was added and when to re-test', async () => {
  await startTimer();

  expectTexts('Jets on, air off, cover open', 'Liquid chlorine', '0.9 fl oz', 'Re-test at 5:50 PM');
});

it('says what comes next and when, and leads to its card', async () => {
  await startTimer({ values: LOW_SANITIZER_HIGH_PH });
  expectTexts('Next: muriatic acid', 'Wait 10:00, until 5:15 PM');

  await advanceTime(10 * MINUTE_MS);
  await pressButtons(/You can add it now/);

  expect(getCard('Muriatic acid').getByText('Add now (50%)')).toBeOnTheScreen();
});

it('announces its end', async () => {
  await startTimer();

  await advanceTime(45 * MINUTE_MS);

  expectTexts('0:00', 'Ended at 5:50 PM');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Jets timer finished. Time to re-test your water.',
  );
});

it('starts the re-test without a question once it has ended', async () => {
  await startTimer();
  await advanceTime(45 * MINUTE_MS);

  await pressButtons('Done, re-test');

  expectTexts('Re-test · Step 1 of 6');
});

it('still warns against an early re-test after it is stopped', async () => {
  await startTimer();

  await pressButtons('Stop', 'Stop timer', 'Done, re-test');

  expectTexts('Your last dose is under 45 minutes old');
});

it('calls for no re-test at its end while a later addition is mixing', async () => {
  await startTimer();
  await advanceTime(40 * MINUTE_MS);
  await pressButtons('Home', 'Care', /^Log an addition/, /^Baking soda/, 'Log it', 'Back', 'Back');

  await advanceTime(5 * MINUTE_MS);

  expectTexts('Let your last addition mix first');
});

it('re-renders only the dial on a tick', async () => {
  await startTimer({ values: LOW_SANITIZER_HIGH_PH });
  const texts = [
    'Jets Timer',
    'Re-test at 5:50 PM',
    'Add after the wait (50%)',
    'Added this round',
    'Stop',
    'Dose Plan',
    'Start Test',
  ];

  expect(await listRerenderedTexts(texts, () => advanceTime(1000))).toEqual(['Re-test at 5:50 PM']);
});

describe('after a restart', () => {
  it('opens at the remaining time, and schedules the notification again', async () => {
    const { notifications } = await startTimer();
    await advanceTime(20 * MINUTE_MS);
    notifications.timerNotification = null;

    await restartApp();

    expectTexts('25:00');
    expect(notifications.timerNotification).not.toBeNull();
  });

  it('opens as ended, and schedules nothing in the past', async () => {
    const { notifications } = await startTimer();
    await advanceTime(2 * HOUR_MS);
    notifications.timerNotification = null;

    await restartApp();

    expectTexts('Time to re-test your water');
    expect(notifications.timerNotification).toBeNull();
  });

  it('opens Home on the next day', async () => {
    await startTimer();
    await advanceTime(DAY_MS);

    await restartApp();

    expectTexts('Start Test');
    expectNoText(/Jets/);
  });
});

describe('the notification', () => {
  it('is confirmed on screen when it is allowed', async () => {
    const { notifications } = await startTimer();

    expectTexts(/You can lock your phone/);
    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is explained only once when it is denied', async () => {
    const { notifications } = await startTimer({ values: LOW_SANITIZER_HIGH_PH, status: 'denied' });
    expectTexts('Notifications are off');
    await pressButtons('Not now');

    await restartApp();
    await pressButtons('Back', 'I already added it');

    expectTexts('45:00', 'In-app timer only');
    expectNoText('Notifications are off');
    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['denied', 'In-app timer only', 'openNotificationSettings'],
    ['inexact', 'The alert may be late', 'openAlarmSettings'],
  ])(
    'is checked again after a visit to the settings when it is %s',
    async (status, text, methodName) => {
      const { notifications } = await startTimer({ status });
      await pressButtons('Open settings');
      expectTexts(text);
      expect(notifications[methodName]).toHaveBeenCalledTimes(1);

      notifications.status = 'exact';
      await returnToForeground();

      expectTexts(/You can lock your phone/);
      expect(notifications.timerNotification).not.toBeNull();
    },
  );

  it('can be retried after a scheduling failure, while the timer runs', async () => {
    const { notifications } = await startTimer({ shouldFail: true });
    notifications.shouldFail = false;

    await pressButtons(/^Couldn't set the alert/);

    expectTexts('44:59', /You can lock your phone/);
  });
});

describe('leaving', () => {
  it('by going back keeps it running, and Home shows it', async () => {
    const { notifications } = await startTimer();

    await pressHardwareBack();
    await pressHardwareBack();

    expectTexts('Start Test', 'Jets running', '45:00 left · air off');
    expect(notifications.timerNotification).not.toBeNull();
  });

  it.each([
    ['Stop', 'Keep running'],
    ['Done, re-test', 'Keep waiting'],
  ])('by "%s" asks first, and "%s" keeps it running', async (...buttonNames) => {
    const { notifications } = await startTimer();

    await pressButtons(...buttonNames);

    expectTexts('44:58');
    expect(notifications.timerNotification).not.toBeNull();
  });

  it.each([
    ['Stop', 'Stop timer', '0.9 fl oz at 5:05 PM'],
    ['Done, re-test', 'Test now anyway', 'Re-test · Step 1 of 6'],
  ])('by "%s" and "%s" cancels the notification', async (buttonName, answer, expectedText) => {
    const { notifications } = await startTimer();

    await pressButtons(buttonName, answer);

    expectTexts(expectedText);
    expect(notifications.timerNotification).toBeNull();
  });
});

it('does not ask for the next dose of a plan that has closed', async () => {
  const test = buildTest({
    id: 'test',
    values: LOW_SANITIZER_HIGH_PH,
    createdAt: buildTimestamp(-11.5 * HOUR_MS),
  });
  await renderApp({ records: [test] });
  await pressButtons(/^Open dose plan/, 'Start jets timer');

  await advanceTime(45 * MINUTE_MS);
  expectTexts('Time to re-test your water');

  await pressButtons('Home');
  expectTexts('Time to re-test your water');
});
