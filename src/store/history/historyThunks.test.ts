import {
  applyAllDoses,
  buildSoak,
  buildTest,
  buildTimestamp,
  buildWaterChange,
  DAY_MS,
  HOUR_MS,
} from '../../../test/builders';
import { flushPromises, openTestStore } from '../../../test/openTestStore';
import { LOW_SANITIZER } from '../../../test/scenarios';
import { buildTimer, listRecordIds, reloadData } from '../../../test/storageHelpers';
import { saveState } from '../persistence';
import { selectLastAppliedDose } from '../plan/planSelectors';
import { selectRetests, selectTestChain } from './historySelectors';
import { deleteRecord, saveNote } from './historyThunks';

const records = [
  buildTest({ id: 'third', parentSessionId: 'second' }),
  buildTest({ id: 'second', parentSessionId: 'first', createdAt: buildTimestamp(-HOUR_MS) }),
  buildTest({ id: 'first', createdAt: buildTimestamp(-2 * HOUR_MS) }),
];

describe('deleteRecord', () => {
  it('deletes re-tests at every depth on request', async () => {
    const store = await openTestStore({ records, timer: buildTimer('third') });

    store.dispatch(deleteRecord('first', { includesRetests: true }));

    expect(store.getState()).toMatchObject({ records: [], timer: null });
  });

  it("links a kept re-test to the deleted test's parent", async () => {
    const store = await openTestStore({ records });

    store.dispatch(deleteRecord('second', { includesRetests: false }));

    expect(listRecordIds(store.getState())).toEqual(['third', 'first']);
    expect(store.getNewestRecord().parentSessionId).toBe('first');
  });

  it('unlinks only the direct re-test of a deleted original', async () => {
    const store = await openTestStore({ records });

    store.dispatch(deleteRecord('first', { includesRetests: false }));

    expect(store.getState().records.map((test) => test.parentSessionId)).toEqual(['second', null]);
  });

  it('keeps the timer of another record', async () => {
    const store = await openTestStore({ records, timer: buildTimer('third') });

    store.dispatch(deleteRecord('first', { includesRetests: false }));

    expect(store.getState().timer.sessionId).toBe('third');
  });
});

describe('deleting the newest record', () => {
  const recentTest = buildTest({ values: LOW_SANITIZER, createdAt: buildTimestamp(-HOUR_MS) });

  async function deleteNewestRecord(...history) {
    const store = await openTestStore({ records: history });
    store.dispatch(deleteRecord(history[0].id, { includesRetests: false }));
    await flushPromises();
    return store;
  }

  it('closes only the unexpired records that its dose followed, permanently', async () => {
    const expiredTest = buildTest({ createdAt: buildTimestamp(-DAY_MS) });

    const { storage } = await deleteNewestRecord(
      applyAllDoses(buildSoak()),
      recentTest,
      expiredTest,
    );

    const stored = await reloadData(storage);
    expect(stored.records.map((test) => test.hasMissingDoses)).toEqual([true, undefined]);
  });

  it('reopens the previous plan when nothing was applied', async () => {
    const store = await deleteNewestRecord(buildSoak(), recentTest);

    expect(store.getNewestRecord()).toEqual(recentTest);
  });

  it('makes a re-test confirm the values that predate its dose', async () => {
    const store = await deleteNewestRecord(applyAllDoses(buildSoak()), recentTest);

    expect(store.submitTest({}, recentTest.id)).toEqual({
      kind: 'expired_prefill',
      step: 'sanitizer',
    });
  });

  it('does not offer the bromide of a fill that was recorded twice', async () => {
    const settings = { sanitizer: 'bromine' };

    const store = await deleteNewestRecord(
      applyAllDoses(buildWaterChange({ settings })),
      buildWaterChange({ settings, createdAt: buildTimestamp(-DAY_MS) }),
    );

    expect(store.getNewestRecord().hasMissingDoses).toBe(true);
  });

  it.each([
    ['retains a dose applied now', buildTimestamp(), buildTimestamp()],
    ['discards a dose dated in the future', buildTimestamp(DAY_MS), undefined],
  ])('%s', async (_name, createdAt, expectedAppliedAt) => {
    const store = await deleteNewestRecord(applyAllDoses(buildSoak({ createdAt })));

    expect(selectLastAppliedDose(store.getState())?.appliedAt).toBe(expectedAppliedAt);
  });

  it.each([
    ['retains the dose across a restart', 0, buildTimestamp()],
    ['discards the dose at a launch 12 hours later', 12 * HOUR_MS, undefined],
  ])('%s', async (_name, elapsedMs, expectedAppliedAt) => {
    const { storage, clock, dispatch } = await deleteNewestRecord(applyAllDoses(buildSoak()));
    await dispatch(saveState());
    clock.advanceTime(elapsedMs);

    const { getState } = await openTestStore(null, { storage, clock });

    expect(selectLastAppliedDose(getState())?.appliedAt).toBe(expectedAppliedAt);
  });
});

it('saves a note without reordering the history', async () => {
  const store = await openTestStore({ records });

  store.dispatch(saveNote('first', 'Cloudy'));

  expect(store.getState().records[2]).toMatchObject({
    id: 'first',
    note: 'Cloudy',
    updatedAt: buildTimestamp(),
  });
});

it('terminates on a cycle of parent links', () => {
  const state = {
    records: [
      buildTest({ id: 'a', parentSessionId: 'b' }),
      buildTest({ id: 'b', parentSessionId: 'a' }),
    ],
  };

  expect(selectTestChain(state, 'a')).toHaveLength(2);
  expect(selectRetests(state, 'a')).toHaveLength(1);
});
