import { buildDraft, buildTimestamp } from '../../test/builders';
import {
  buildDataForEveryKey,
  buildDosedTest,
  buildItems,
  changeEveryField,
  EVERY_KEY,
  listRecordIds,
  listWrittenKeys,
  openItems,
  reloadData,
} from '../../test/storageHelpers';

const SAVED_DATA = buildDataForEveryKey();
const [SAVED_TEST] = SAVED_DATA.records;

async function openWithFailedRead(failingKey) {
  const items = await buildItems(SAVED_DATA);
  return openItems(items, (storage) => storage.failReads((key) => key === failingKey));
}

async function openWithNewerVersion(key) {
  return openItems({ ...(await buildItems(SAVED_DATA)), [key]: '{"version":2,"rows":[]}' });
}

describe.each([
  ['read_failed', openWithFailedRead],
  ['newer_version', openWithNewerVersion],
])('%s', (expectedProblem, openWithLockedKey) => {
  it.each(EVERY_KEY)('is reported for %s', async (key) => {
    expect((await openWithLockedKey(key)).problems).toEqual([expectedProblem]);
  });

  it.each(EVERY_KEY)('keeps %s from being overwritten', async (key) => {
    const { storage, data, saveChanges } = await openWithLockedKey(key);

    await saveChanges(changeEveryField(data));
    await saveChanges({ records: [], draft: null, timer: null });

    expect(listWrittenKeys(storage)).not.toContain(key);
  });

  it.each(EVERY_KEY)('in %s lets new data survive the next launch', async (key) => {
    const { storage, data, saveChanges } = await openWithLockedKey(key);
    const { records, ...expectedValues } = changeEveryField(data);

    await saveChanges({ records, ...expectedValues });

    const reloadedData = await reloadData(storage);
    expect(reloadedData).toMatchObject(expectedValues);
    expect(reloadedData.records[0]).toStrictEqual(records[0]);
  });
});

describe('a failed read', () => {
  it.each(['failReads', 'failKeyListing'])('is retried when %s applies once', async (method) => {
    const shouldFail = jest.fn().mockReturnValueOnce(true);

    const opened = await openItems(await buildItems(SAVED_DATA), (storage) =>
      storage[method](shouldFail),
    );

    expect(opened).toMatchObject({ data: SAVED_DATA, problems: [] });
  });

  it.each(EVERY_KEY)('of %s loses nothing when a new test is saved', async (key) => {
    const { storage, data, saveChanges } = await openWithFailedRead(key);
    const newTest = buildDosedTest('new');

    await saveChanges({ records: [newTest, ...data.records] });

    expect(await reloadData(storage)).toStrictEqual({
      ...SAVED_DATA,
      records: [newTest, SAVED_TEST],
    });
  });

  it('does not restore a draft that a later test superseded', async () => {
    const { storage, saveChanges } = await openWithFailedRead('draft:0');

    await saveChanges({ draft: buildDraft() });
    await saveChanges({ draft: null });

    expect((await reloadData(storage)).draft).toBeNull();
  });
});

describe('a record whose doses key is locked', () => {
  it('keeps its readings and is flagged', async () => {
    const { data } = await openWithFailedRead('doses:0');

    expect(data.records).toStrictEqual([{ ...SAVED_TEST, doses: [], hasMissingDoses: true }]);
  });

  it('regains its doses after its note was edited', async () => {
    const { storage, data, saveChanges } = await openWithFailedRead('doses:0');

    await saveChanges({ records: [{ ...data.records[0], note: 'Cloudy' }] });

    expect((await reloadData(storage)).records).toStrictEqual([{ ...SAVED_TEST, note: 'Cloudy' }]);
  });

  it('can be deleted', async () => {
    const { storage, saveChanges } = await openWithFailedRead('doses:0');

    await saveChanges({ records: [] });

    expect((await reloadData(storage)).records).toEqual([]);
  });

  it.each([
    ['other doses', 4],
    ['no doses', 8],
  ])('can be replaced by a version with %s', async (_, sanitizer) => {
    const { storage, saveChanges } = await openWithFailedRead('doses:0');
    const records = [buildDosedTest('test', { values: { sanitizer } })];

    await saveChanges({ records });

    expect((await reloadData(storage)).records).toStrictEqual(records);
  });

  it('survives a failed write of its replacement', async () => {
    const { storage, saveChanges } = await openWithFailedRead('doses:0');
    storage.failWrites((key) => key === 'sessions:1');

    await expect(saveChanges({ records: [buildDosedTest('test')] })).rejects.toThrow();

    expect((await reloadData(storage)).records).toStrictEqual([SAVED_TEST]);
  });
});

describe('a record restored while its sessions key is locked', () => {
  async function openWithTwoCopies(updatedAt) {
    const { storage, saveChanges } = await openWithFailedRead('sessions:0');
    await saveChanges({ records: [{ ...SAVED_TEST, note: 'Restored', updatedAt }] });
    return openItems(storage.items);
  }

  it.each([
    [1, 'Restored'],
    [-1, ''],
  ])(
    'loads once, as the newer copy, when updatedAt differs by %d ms',
    async (offsetMs, expectedNote) => {
      const { data } = await openWithTwoCopies(buildTimestamp(offsetMs));

      expect(data.records.map(({ note }) => note)).toEqual([expectedNote]);
    },
  );

  it('loses both copies when deleted', async () => {
    const { storage, saveChanges } = await openWithTwoCopies(buildTimestamp(1));

    await saveChanges({ records: [] });

    expect((await reloadData(storage)).records).toEqual([]);
  });
});

describe('when the keys cannot be listed', () => {
  async function openWithoutKeys() {
    return openItems(await buildItems(SAVED_DATA), (storage) => storage.failKeyListing(true));
  }

  it('opens empty and reports a failed read', async () => {
    expect(await openWithoutKeys()).toMatchObject({
      data: { settings: null, records: [] },
      problems: ['read_failed'],
    });
  });

  it('rejects a save without writing', async () => {
    const { storage, data, saveChanges } = await openWithoutKeys();

    await expect(saveChanges(changeEveryField(data))).rejects.toThrow('Key listing failed');

    expect(storage.writes).toEqual([]);
  });

  it('saves a new test beside the unseen data once listing works', async () => {
    const { storage, saveChanges } = await openWithoutKeys();
    storage.failKeyListing(false);

    await saveChanges({ records: [buildDosedTest('new')] });

    const data = await reloadData(storage);
    expect(listRecordIds(data)).toEqual(['new', 'test']);
    expect(data.settings).toEqual(SAVED_DATA.settings);
  });
});
