import fc from 'fast-check';
import {
  applyAllDoses,
  buildBorateAddition,
  buildDraft,
  buildImportedRecord,
  buildQuickCheck,
  buildSettings,
  buildSoak,
  buildTest,
  buildTimestamp,
  buildWaterChange,
  DAY_MS,
  HOUR_MS,
} from '../../../test/builders';
import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import {
  buildBackupText,
  buildDailyTests,
  buildPickedFile,
} from '../../../test/fixtures/transferFiles';
import { flushPromises, openTestStore } from '../../../test/openTestStore';
import { LOW_SANITIZER } from '../../../test/scenarios';
import { openRepository } from '../../storage/openRepository';
import { saveBackupFile } from './fileThunks';
import { applyRestore, previewRestore } from './restoreThunks';

const MONITOR = { onProgress: () => {}, isCancelled: () => false };
const REMINDERS = { hour: 9, testWeekday: 3, filterWeekday: null, isDrainEnabled: false };

function previewText({ dispatch, fileAccess }, text, monitor = MONITOR) {
  fileAccess.pickFile.mockResolvedValue(buildPickedFile(text));
  return dispatch(previewRestore(monitor));
}

async function restoreText(store, text) {
  return store.dispatch(applyRestore(await previewText(store, text), MONITOR.onProgress));
}

/** Backs up `data`, restores it on a fresh install, and returns what that install has stored. */
async function transferData(data) {
  const source = await openTestStore(data);
  await source.dispatch(saveBackupFile(MONITOR));
  const target = await openTestStore(null);
  await restoreText(target, source.fileAccess.saveFile.mock.calls[0][0].text);
  return (await openRepository(target.storage)).data;
}

it('restores identical settings and records from any backup', async () => {
  const settingsArbitrary = fc.record({
    volume: fc.double({ min: 50, max: 2000, noNaN: true }),
    sanitizer: fc.constantFrom('chlorine', 'bromine'),
    doseFormat: fc.constantFrom('liquid', 'granular'),
    surface: fc.constantFrom('basic', 'pro'),
  });
  const valuesArbitrary = fc.record({
    sanitizer: fc.nat(150),
    alkalinity: fc.nat(50),
    calcium: fc.nat(100),
    ph: fc.constantFrom(6.8, 7.2, 7.5, 8.2),
  });
  const builderArbitrary = fc.constantFrom(
    buildTest,
    buildQuickCheck,
    buildSoak,
    buildBorateAddition,
    (options) => applyAllDoses(buildTest(options)),
    (options) => applyAllDoses(buildWaterChange(options)),
    ({ id, createdAt }) => buildImportedRecord({ id, createdAt, chPpm: null }),
  );
  const entryArbitrary = fc.tuple(
    builderArbitrary,
    settingsArbitrary,
    valuesArbitrary,
    fc.string({ unit: 'binary' }),
  );

  await fc.assert(
    fc.asyncProperty(
      settingsArbitrary.map(buildSettings),
      fc.array(entryArbitrary),
      async (currentSettings, entries) => {
        // Pairs of records share a timestamp.
        const records = entries.map(([buildRecord, settings, values, note], index) => {
          const createdAt = buildTimestamp(-Math.floor(1 + index / 2) * DAY_MS);
          return { ...buildRecord({ id: `id-${index}`, createdAt, settings, values }), note };
        });

        const restored = await transferData({ settings: currentSettings, records });

        expect([restored.settings, restored.records]).toEqual([currentSettings, records]);
      },
    ),
    { seed: 7, numRuns: 60 },
  );
});

it('restores reminders, but no timer, unfinished test or answered prompt', async () => {
  const restored = await transferData({
    records: [buildTest({ id: 'a' })],
    preferences: { hasSeenNotificationPrompt: true, reminders: REMINDERS },
    draft: buildDraft(),
    timer: { sessionId: 'a', endsAt: buildTimestamp(HOUR_MS), notificationId: null },
  });

  expect(restored).toMatchObject({
    preferences: { hasSeenNotificationPrompt: false, reminders: REMINDERS },
    draft: null,
    timer: null,
  });
});

it('asks for the permission that restored reminders need', async () => {
  const store = await openTestStore(null);

  await restoreText(store, buildBackupText({ reminders: REMINDERS }));
  await flushPromises();

  expect(store.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

it('keeps the settings and records of a phone that is set up', async () => {
  const store = await openTestStore({ records: [buildTest({ id: 'local' })] });

  await restoreText(
    store,
    buildBackupText({ settings: buildSettings({ volume: 900 }), records: buildDailyTests(1) }),
  );

  expect(store.getState()).toMatchObject({
    settings: { volume: 400 },
    records: [{ id: 'local' }, { id: 'test-0' }],
  });
});

it.each([
  ['on first launch', null],
  ['on a phone with a history', { records: [buildTest({ values: LOW_SANITIZER })] }],
])('completes a restore that stopped after any write %s', async (_name, data) => {
  const records = buildDailyTests(420, { values: LOW_SANITIZER });
  const localRecords = data?.records ?? [];
  const text = buildBackupText({ records });
  const store = await openTestStore(data);
  const firstWriteCount = store.storage.writes.length;
  await restoreText(store, text);

  for (
    let writeCount = firstWriteCount;
    writeCount < store.storage.writes.length;
    writeCount += 1
  ) {
    const storage = createFakeStorage(store.storage.getItemsAfter(writeCount));
    const reopenedStore = await openTestStore(null, { storage });
    expect(reopenedStore.getState().storageStatus.loadProblems).toEqual([]);

    await restoreText(reopenedStore, text);

    expect((await openRepository(storage)).data).toMatchObject({
      settings: { volume: 400 },
      records: [...localRecords, ...records],
    });
  }
});

it('stops validating after the chunk during which it is cancelled', async () => {
  const onProgress = jest.fn();
  const monitor = { onProgress, isCancelled: () => onProgress.mock.calls.length > 0 };

  const result = await previewText(
    await openTestStore(),
    buildBackupText({ records: buildDailyTests(300) }),
    monitor,
  );

  expect(result).toEqual({ failure: 'cancelled' });
  expect(onProgress).toHaveBeenCalledTimes(1);
});
