import { buildDraft, buildTest, NOW_MS } from '../../../test/builders';
import { flushPromises, openTestStore } from '../../../test/openTestStore';
import { LOW_SANITIZER } from '../../../test/scenarios';
import { openRepository } from '../../storage/openRepository';
import { selectPersistedData } from '../persistence';
import { enableReminder } from '../reminders/reminderThunks';
import { startJetsTimer } from '../timer/timerThunks';
import { eraseAllData } from './eraseAllData';

async function openPopulatedStore() {
  const store = await openTestStore({
    records: [buildTest({ id: 'a', values: LOW_SANITIZER })],
    draft: buildDraft(),
  });
  await store.dispatch(startJetsTimer('a', NOW_MS));
  await store.dispatch(enableReminder({ testWeekday: 3 }));
  await flushPromises();
  return store;
}

it('leaves no stored key and no state', async () => {
  const { dispatch, getState, storage } = await openPopulatedStore();

  await dispatch(eraseAllData());
  await flushPromises();

  expect(storage.items).toEqual({});
  expect(getState()).toMatchObject({ settings: null, records: [], draft: null, timer: null });
});

it('cancels the timer notification and the reminders', async () => {
  const { dispatch, notifications } = await openPopulatedStore();
  expect([notifications.timerNotification !== null, notifications.reminders.size]).toEqual([
    true,
    1,
  ]);

  await dispatch(eraseAllData());

  expect([notifications.timerNotification, notifications.reminders.size]).toEqual([null, 0]);
});

it('stores everything again when the erase fails partway', async () => {
  const { dispatch, getState, storage } = await openPopulatedStore();
  const expectedData = selectPersistedData(getState());
  storage.failWrites((key, value) => key === 'settings:0' && value === null);

  expect(await dispatch(eraseAllData())).toBe(false);

  expect((await openRepository(storage)).data).toEqual(expectedData);
});
