import { openRepository } from '../src/storage/openRepository';
import { DEFAULT_PREFERENCES } from '../src/storage/schemas/preferences';
import {
  applyAllDoses,
  buildDraft,
  buildImportedRecord,
  buildPersistedData,
  buildSettings,
  buildTest,
  buildTimestamp,
  HOUR_MS,
  MINUTE_MS,
} from './builders';
import { createFakeStorage, seedStorage } from './fakes/fakeStorage';

/** Returns a test whose plan is one dose of liquid chlorine. */
export function buildDosedTest(id, options = {}) {
  return buildTest({ id, values: { sanitizer: 2 }, ...options });
}

/** Returns imported records `${idPrefix}0` onward, newest first, one hour apart. */
export function buildPastRecords(recordCount, idPrefix = 'record-') {
  return Array.from({ length: recordCount }, (_, index) =>
    buildImportedRecord({
      id: `${idPrefix}${index}`,
      createdAt: buildTimestamp(-(index + 1) * HOUR_MS),
    }),
  );
}

export function buildTimer(sessionId) {
  return { sessionId, endsAt: buildTimestamp(45 * MINUTE_MS), notificationId: null };
}

export const EVERY_KEY = [
  'settings:0',
  'preferences:0',
  'draft:0',
  'timer:0',
  'sessions:0',
  'doses:0',
];

/** Returns data that fills `EVERY_KEY`. Its one record has the id `test` and an applied dose. */
export function buildDataForEveryKey() {
  return buildPersistedData({
    preferences: { ...DEFAULT_PREFERENCES, hasSeenNotificationPrompt: true },
    records: [applyAllDoses(buildDosedTest('test'))],
    draft: buildDraft(),
    timer: buildTimer('test'),
  });
}

/** Returns `data` with a new test, whose id is `new`, and a new value in every other field. */
export function changeEveryField(data) {
  return {
    settings: buildSettings({ volume: 500 }),
    preferences: { ...data.preferences, reminders: { ...data.preferences.reminders, hour: 7 } },
    records: [applyAllDoses(buildDosedTest('new')), ...data.records],
    draft: buildDraft(),
    timer: buildTimer('new'),
  };
}

/** Returns the stored items of `buildPersistedData(overrides)`. */
export async function buildItems(overrides = {}) {
  const storage = createFakeStorage();
  await seedStorage(storage, buildPersistedData(overrides));
  return storage.items;
}

/** Returns a copy of `items` in which `mutateData` has edited the data of `key`. */
export function editItem(items, key, mutateData) {
  const envelope = JSON.parse(items[key]);
  mutateData(envelope.data);
  return { ...items, [key]: JSON.stringify(envelope) };
}

/**
 * Opens a copy of `items`, after `injectFaults(storage)`. As the store does, `saveChanges` merges
 * its argument into the latest data and saves the whole.
 */
export async function openItems(items, injectFaults = undefined) {
  const storage = createFakeStorage(items);
  injectFaults?.(storage);
  const opened = await openRepository(storage);
  let latestData = opened.data;
  const saveChanges = (changes = {}) => {
    latestData = { ...latestData, ...changes };
    return opened.repository.saveData(latestData);
  };
  return { ...opened, storage, saveChanges };
}

export async function openSeededRepository(overrides = {}) {
  return openItems(await buildItems(overrides));
}

/** Returns the data that the next launch loads from `storage`. */
export async function reloadData(storage) {
  return (await openItems(storage.items)).data;
}

/** Returns the result of opening `storage` after 0, 1, 2 and so on of its logged writes. */
export function openAfterEachWrite(storage) {
  const writeCounts = Array.from({ length: storage.writes.length + 1 }, (_, count) => count);
  return Promise.all(writeCounts.map((count) => openItems(storage.getItemsAfter(count))));
}

export function listWrittenKeys(storage) {
  return storage.writes.map(({ key }) => key);
}

export function listRecordIds(data) {
  return data.records.map(({ id }) => id);
}
