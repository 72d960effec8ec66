import { buildTest, buildTimestamp, HOUR_MS } from '../../../test/builders';
import { openTestStore } from '../../../test/openTestStore';
import { buildTimer, listRecordIds } from '../../../test/storageHelpers';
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
