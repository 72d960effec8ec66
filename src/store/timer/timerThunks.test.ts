import { buildTest, MINUTE_MS, NOW_MS } from '../../../test/builders';
import { createFakeNotifications } from '../../../test/fakes/fakeNotifications';
import { flushPromises, openTestStore } from '../../../test/openTestStore';
import { LOW_SANITIZER_HIGH_PH } from '../../../test/scenarios';
import { reloadData } from '../../../test/storageHelpers';
import { recordWaterChange } from '../care/careThunks';
import { startTest } from '../draft/startDraft';
import { deleteRecord } from '../history/historyThunks';
import { applyDose } from '../plan/planThunks';
import { stopJetsTimer } from './timerThunks';

/** Opens a plan of chlorine and acid, and applies the chlorine. */
async function startTimer(notificationOverrides = {}) {
  const notifications = Object.assign(createFakeNotifications(), notificationOverrides);
  const records = [buildTest({ id: 'test', values: LOW_SANITIZER_HIGH_PH })];
  const store = await openTestStore({ records }, { notifications });
  await dispatchAndFlush(store, applyDose(store.getDose('liquid_chlorine')));
  return store;
}

async function dispatchAndFlush(store, action) {
  store.dispatch(action);
  await flushPromises();
}

it.each(['exact', 'inexact'])(
  'schedules the end and stores its id when delivery is %s',
  async (status) => {
    const store = await startTimer({ status });

    expect(store.notifications.timerNotification.timestampMs).toBe(NOW_MS + 45 * MINUTE_MS);
    expect((await reloadData(store.storage)).timer.notificationId).toBe('jets-timer');
  },
);

it.each([
  ['permission is denied', { status: 'denied' }, 'denied'],
  ['scheduling fails', { shouldFail: true }, 'failed'],
  [
    'the permission request fails',
    { requestPermission: () => Promise.reject(new Error('No activity')) },
    'failed',
  ],
])('runs the timer with no notification when %s', async (_name, overrides, expectedStatus) => {
  const store = await startTimer(overrides);

  expect(store.getState().timer.notificationId).toBeNull();
  expect(store.getState().notificationStatus.timer).toBe(expectedStatus);
  expect(store.notifications.timerNotification).toBeNull();
});

describe('while the permission prompt is open', () => {
  it('has already saved the dose and the timer', async () => {
    const store = await startTimer({ requestPermission: () => new Promise(() => {}) });

    const { records, timer } = await reloadData(store.storage);

    expect(records[0].doses[0].status).toBe('applied');
    expect(timer.sessionId).toBe('test');
  });

  it('schedules nothing for a timer that is stopped', async () => {
    let resolvePermission;
    const store = await startTimer({
      requestPermission: () => new Promise((resolve) => (resolvePermission = resolve)),
    });

    store.dispatch(stopJetsTimer());
    resolvePermission();
    await flushPromises();

    expect(store.notifications.timerNotification).toBeNull();
  });
});

it.each([
  ['stopping it', stopJetsTimer()],
  ['a re-test', startTest('test', 'test')],
  ['deleting its test', deleteRecord('test', { includesRetests: false })],
  ['a fresh fill', recordWaterChange(1, 0)],
])('cancels the timer and its notification on %s', async (_name, action) => {
  const store = await startTimer();

  await dispatchAndFlush(store, action);

  expect(store.getState().timer).toBeNull();
  expect(store.notifications.timerNotification).toBeNull();
});

describe('a second dose', () => {
  it('moves the notification to the new end', async () => {
    const store = await startTimer();
    store.clock.advanceTime(10 * MINUTE_MS);

    await dispatchAndFlush(store, applyDose(store.getDose('muriatic_acid')));

    expect(store.notifications.timerNotification).toEqual({
      timestampMs: NOW_MS + 55 * MINUTE_MS,
      title: 'Jets timer finished',
      body: 'Time to re-test your water.',
    });
  });

  it('leaves no notification at the earlier end when scheduling fails', async () => {
    const store = await startTimer();
    store.clock.advanceTime(40 * MINUTE_MS);
    store.notifications.shouldFail = true;

    await dispatchAndFlush(store, applyDose(store.getDose('muriatic_acid')));

    expect(store.notifications.timerNotification).toBeNull();
  });
});
