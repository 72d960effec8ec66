import { BALANCED_VALUES, buildDraft, MINUTE_MS } from '../../test/builders';
import { createFakeClock } from '../../test/fakes/fakeClock';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { flushPromises, openTestStore } from '../../test/openTestStore';
import { UNBALANCED } from '../../test/scenarios';
import { buildPastRecords, listRecordIds, reloadData } from '../../test/storageHelpers';
import { valueStepped } from './draft/draftSlice';
import { startTest } from './draft/startDraft';
import { submitDraft } from './draft/submitDraft';
import { deleteRecord, saveNote } from './history/historyThunks';
import { saveState, selectPersistedData } from './persistence';
import { applyDose, resolvePendingDoses, undoDose } from './plan/planThunks';
import { updateSettings } from './settingsSlice';

/** The owner's actions from Setup to a finished re-test, whose parent is then deleted. */
const FLOW_STEPS = [
  ({ dispatch }) => dispatch(updateSettings({ volume: 400, surface: 'pro' })),
  ({ dispatch }) => dispatch(startTest('test')),
  ({ enterValues }) => enterValues({ ...BALANCED_VALUES, ...UNBALANCED }),
  ({ dispatch }) => dispatch(submitDraft()),
  ({ dispatch, getDose }) => dispatch(applyDose(getDose('baking_soda'))),
  ({ correctReading }) => correctReading('calcium', 10),
  ({ dispatch, getDose }) => dispatch(applyDose(getDose('liquid_chlorine'))),
  ({ dispatch, getDose }) => dispatch(undoDose(getDose('liquid_chlorine'))),
  ({ dispatch, getNewestRecord }) => dispatch(saveNote(getNewestRecord().id, 'Cloudy')),
  ({ dispatch, getDose }) => {
    const { id, sessionId } = getDose('liquid_chlorine');
    dispatch(resolvePendingDoses(sessionId, [id]));
    dispatch(startTest('test', sessionId));
  },
  ({ enterValues }) => enterValues({ ...BALANCED_VALUES, ph: 7.3 }),
  ({ dispatch }) => dispatch(submitDraft()),
  ({ dispatch, getNewestRecord }) =>
    dispatch(deleteRecord(getNewestRecord().parentSessionId, { includesRetests: false })),
];

function getData(store) {
  return selectPersistedData(store.getState());
}

function listRecordFields({ records }) {
  return records.map((record) => ({ ...record, doses: undefined }));
}

function listDoses({ records }) {
  return records.flatMap(({ doses }) => doses);
}

/** Runs `FLOW_STEPS` on an empty `storage`, and awaits `afterStep(store, previousData)` after each. */
async function runFlow(storage, afterStep = undefined) {
  const store = await openTestStore(null, { storage });
  for (const runStep of FLOW_STEPS) {
    const previousData = getData(store);
    store.clock.advanceTime(10 * MINUTE_MS);
    runStep(store);
    await flushPromises();
    await afterStep?.(store, previousData);
  }
  return store;
}

/** Returns a store relaunched after each single write, with the data before and after its step. */
async function relaunchAfterEachWrite() {
  const storage = createFakeStorage();
  const relaunches = [];
  await runFlow(storage, async (store, before) => {
    while (relaunches.length < storage.writes.length) {
      const relaunched = await openTestStore(null, {
        storage: createFakeStorage(storage.getItemsAfter(relaunches.length + 1)),
        clock: createFakeClock(store.clock.getNowMs()),
      });
      relaunches.push({ state: relaunched.getState(), before, after: getData(store) });
    }
  });
  return relaunches;
}

it('saves every step of the flow', async () => {
  const storage = createFakeStorage();

  const store = await runFlow(storage, async (currentStore) => {
    expect(await reloadData(storage)).toEqual(getData(currentStore));
  });

  expect(getData(store)).toMatchObject({
    records: [{ ph: 7.3, taPpm: 80 }],
    draft: null,
    timer: null,
  });
});

describe('a stop after any single write', () => {
  let relaunches;
  beforeAll(async () => {
    relaunches = await relaunchAfterEachWrite();
  });

  it('reports no unreadable data', () => {
    expect(relaunches.length).toBeGreaterThan(FLOW_STEPS.length);
    for (const { state } of relaunches) expect(state.storageStatus.loadProblems).toEqual([]);
  });

  it('leaves the settings, records and doses each as they were before or after the step', () => {
    for (const { state, before, after } of relaunches) {
      expect([before.settings, after.settings]).toContainEqual(state.settings);
      expect([before, after].map(listRecordFields)).toContainEqual(listRecordFields(state));
      expect([before, after].map(listDoses)).toContainEqual(listDoses(state));
    }
  });

  it('keeps a started test as either the draft or a record, never both', () => {
    for (const { state, before } of relaunches.filter((relaunch) => relaunch.before.draft)) {
      const ids = [state.draft?.id, ...listRecordIds(state)];
      expect(ids.filter((id) => id === before.draft.id)).toHaveLength(1);
    }
  });

  it('leaves no timer without an applied dose', () => {
    for (const { state } of relaunches.filter((relaunch) => relaunch.state.timer)) {
      const record = state.records.find(({ id }) => id === state.timer.sessionId);
      expect(record.doses.map(({ status }) => status)).toContain('applied');
    }
  });
});

describe('failed writes', () => {
  it('are reported and then stored by a retry, whichever write fails first', async () => {
    const { storage: referenceStorage } = await runFlow(createFakeStorage());

    for (const writeIndex of referenceStorage.writes.keys()) {
      const storage = createFakeStorage();
      storage.failWrites(() => storage.writes.length === writeIndex);
      let reportCount = 0;

      await runFlow(storage, async (store) => {
        if (!store.getState().storageStatus.hasSaveFailed) return;
        reportCount += 1;
        storage.failWrites(false);
        await store.dispatch(saveState());
        expect(await reloadData(storage)).toEqual(getData(store));
      });

      expect(reportCount).toBe(1);
    }
  });

  it('keep the whole flow in memory until one retry succeeds', async () => {
    const storage = createFakeStorage();
    storage.failWrites(true);
    const store = await runFlow(storage);

    storage.failWrites(false);
    await store.dispatch(saveState());

    expect(await reloadData(storage)).toEqual(getData(store));
  });

  it('stay reported while other keys are written', async () => {
    const storage = createFakeStorage();
    storage.failWrites((key) => key === 'settings:0');

    await runFlow(storage, (store) => {
      expect(store.getState().storageStatus.hasSaveFailed).toBe(true);
    });
  });
});

it('stores the last state when writes are slow and released newest first', async () => {
  const storage = createFakeStorage();
  const pendingWrites = [];
  storage.delayWrites(() => new Promise((resolve) => pendingWrites.push(resolve)));

  const store = await runFlow(storage, () => pendingWrites.pop()?.());
  await flushPromises();
  while (pendingWrites.length > 0) {
    pendingWrites.pop()();
    await flushPromises();
  }

  expect(await reloadData(storage)).toEqual(getData(store));
});

it('writes under 2 KB, to the draft key alone, for a drop tap with 5,000 records', async () => {
  const draft = buildDraft({ currentStep: 'sanitizer' });
  const { dispatch, storage } = await openTestStore({ draft, records: buildPastRecords(5000) });
  const seedWriteCount = storage.writes.length;

  dispatch(valueStepped(1));
  await flushPromises();

  const writes = storage.writes.slice(seedWriteCount);
  expect(writes).toMatchObject([{ key: 'draft:0' }]);
  expect(Buffer.byteLength(writes[0].value)).toBeLessThan(2048);
});
