import {
  applyAllDoses,
  BALANCED_VALUES,
  buildSoak,
  buildTest,
  buildTimestamp,
  DAY_MS,
  HOUR_MS,
} from '../../../test/builders';
import { openTestStore } from '../../../test/openTestStore';
import { buildTimer, listRecordIds } from '../../../test/storageHelpers';
import { selectEventLock } from '../plan/planLock';
import { redateFutureRecords } from './futureDates';

const NEXT_MONTH = buildTimestamp(30 * DAY_MS);
const pastTest = buildTest({ id: 'past', createdAt: buildTimestamp(-DAY_MS) });

async function openRedatedStore(olderRecord = pastTest) {
  const records = [
    applyAllDoses(buildSoak({ id: 'soak', createdAt: buildTimestamp(31 * DAY_MS) })),
    buildTest({ id: 'test', createdAt: NEXT_MONTH, aerationStartedAt: NEXT_MONTH }),
    olderRecord,
  ];
  const store = await openTestStore({ records, timer: buildTimer('soak') });
  store.dispatch(redateFutureRecords());
  return store;
}

it('leaves no timestamp in the future', async () => {
  const { records } = (await openRedatedStore()).getState();

  expect(JSON.stringify(records)).not.toContain('2027-02');
});

it('clears the timer', async () => {
  expect((await openRedatedStore()).getState().timer).toBeNull();
});

it('dates readings 12 hours ago', async () => {
  const store = await openRedatedStore();

  expect(store.getNewestRecord().createdAt).toBe(buildTimestamp(-12 * HOUR_MS));
});

it('dates doses now', async () => {
  const store = await openRedatedStore();

  expect(store.getDose('liquid_chlorine').appliedAt).toBe(buildTimestamp());
});

it('keeps the order of the records', async () => {
  const state = (await openRedatedStore()).getState();

  expect(listRecordIds(state)).toEqual(['soak', 'test', 'past']);
});

it('alters no past record', async () => {
  const state = (await openRedatedStore()).getState();

  expect(state.records[2]).toEqual(pastTest);
});

it('closes a recent test that preceded a moved dose', async () => {
  const store = await openRedatedStore(buildTest({ createdAt: buildTimestamp(-HOUR_MS) }));

  expect(selectEventLock(store.getState(), store.getNewestRecord())).toBe('missing_doses');
});

it('leaves the plan of the next test open', async () => {
  const store = await openRedatedStore();

  store.submitTest({ ...BALANCED_VALUES, sanitizer: 2 });

  expect(store.getNewestRecord().sanitizerPpm).toBe(1);
  expect(selectEventLock(store.getState(), store.getNewestRecord())).toBeNull();
});
