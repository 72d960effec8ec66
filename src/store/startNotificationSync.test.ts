import { buildTest, HOUR_MS, MINUTE_MS } from '../../test/builders';
import { flushPromises, openTestStore } from '../../test/openTestStore';
import { LOW_SANITIZER_HIGH_PH } from '../../test/scenarios';
import { recordAddition } from './care/careThunks';
import { applyDose, skipDose, undoDose } from './plan/planThunks';
import { updateSettings } from './settingsSlice';
import { startNotificationSync } from './startNotificationSync';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

/** Opens a plan of chlorine and acid, and applies the chlorine `delayMs` after the test. */
async function startTimer(delayMs = 0) {
  const store = await openTestStore({ records: [buildTest({ values: LOW_SANITIZER_HIGH_PH })] });
  startNotificationSync(store);
  store.clock.advanceTime(delayMs);
  store.dispatch(applyDose(store.getDose('liquid_chlorine')));
  await flushPromises();
  return store;
}

async function getNotificationBody(store) {
  await flushPromises();
  return store.notifications.timerNotification.body;
}

describe('the timer notification', () => {
  it.each([
    ['it is skipped', (store) => skipDose(store.getDose('muriatic_acid'))],
    ['an addition locks the plan', () => recordAddition('baking_soda', 20)],
    ['a changed volume locks the plan', () => updateSettings({ volume: 300 })],
  ])('omits the next dose after %s', async (_name, createAction) => {
    const store = await startTimer();

    store.dispatch(createAction(store));

    expect(await getNotificationBody(store)).toBe('Time to re-test your water.');
  });

  it('omits the next dose when the plan expires before the timer ends', async () => {
    const store = await startTimer(12 * HOUR_MS - 30 * MINUTE_MS);

    expect(await getNotificationBody(store)).toBe('Time to re-test your water.');
  });

  it('says to wait for an addition that is still mixing when the timer ends', async () => {
    const store = await startTimer();
    store.clock.advanceTime(40 * MINUTE_MS);

    store.dispatch(recordAddition('baking_soda', 20));

    expect(await getNotificationBody(store)).toBe('Let your last addition mix first.');
  });

  it('names the next dose again after its skip is undone', async () => {
    const store = await startTimer();
    store.dispatch(skipDose(store.getDose('muriatic_acid')));
    await flushPromises();

    store.dispatch(undoDose(store.getDose('muriatic_acid')));

    expect(await getNotificationBody(store)).toBe('Add the next dose, or re-test.');
  });
});
