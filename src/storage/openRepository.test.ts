import {
  applyAllDoses,
  buildBorateAddition,
  buildDraft,
  buildImportedRecord,
  buildPersistedData,
  buildQuickCheck,
  buildSettings,
  buildSoak,
  buildTest,
  buildTimestamp,
  buildWaterChange,
} from '../../test/builders';
import {
  buildDosedTest,
  buildItems,
  buildPastRecords,
  buildTimer,
  listRecordIds,
  listWrittenKeys,
  openItems,
  openSeededRepository,
  reloadData,
} from '../../test/storageHelpers';
import { DEFAULT_PREFERENCES } from './schemas/preferences';

describe('loading', () => {
  it('returns empty data on a fresh install', async () => {
    const { data, problems } = await openItems({});

    expect(data).toStrictEqual(buildPersistedData({ settings: null }));
    expect(problems).toEqual([]);
  });

  it('returns exactly the data that was saved', async () => {
    const expectedData = buildPersistedData({
      preferences: { ...DEFAULT_PREFERENCES, hasSeenNotificationPrompt: true },
      records: [
        applyAllDoses(buildDosedTest('test', { note: 'Cloudy "again" 🛁' })),
        buildQuickCheck({ settings: { sanitizer: 'bromine' } }),
        buildSoak({ settings: { volume: 350 } }),
        buildBorateAddition(),
        buildWaterChange(),
        buildImportedRecord(),
      ],
      draft: buildDraft({ parentSessionId: 'test' }),
      timer: buildTimer('test'),
    });

    const { data, problems } = await openSeededRepository(expectedData);

    expect(data).toStrictEqual(expectedData);
    expect(problems).toEqual([]);
  });

  it('writes nothing when storage is intact', async () => {
    const { storage } = await openSeededRepository({ records: [buildDosedTest('test')] });

    expect(storage.writes).toEqual([]);
  });

  it('orders a record with an old date by its date', async () => {
    const { storage, data, saveChanges } = await openSeededRepository({
      records: [buildDosedTest('new')],
    });

    await saveChanges({ records: [...data.records, ...buildPastRecords(1, 'old-')] });

    expect(listRecordIds(await reloadData(storage))).toEqual(['new', 'old-0']);
  });

  it('orders equal timestamps by last added first, across partitions', async () => {
    const { storage, saveChanges } = await openSeededRepository();
    const records = Array.from({ length: 202 }, () => buildImportedRecord());

    await saveChanges({ records: records.slice(3) });
    await saveChanges({ records });

    expect((await reloadData(storage)).records).toEqual(records);
  });
});

describe('write volume', () => {
  it('writes only the draft, in under 2 KB, for a drop tap', async () => {
    const { storage, saveChanges } = await openSeededRepository({ records: buildPastRecords(500) });

    await saveChanges({ draft: buildDraft() });

    expect(listWrittenKeys(storage)).toEqual(['draft:0']);
    expect(Buffer.byteLength(storage.writes[0].value)).toBeLessThan(2000);
  });

  it('does not read the records for a drop tap', async () => {
    const { saveChanges } = await openSeededRepository();
    const getProperty = jest.fn(Reflect.get);
    await saveChanges({ records: new Proxy(buildPastRecords(3), { get: getProperty }) });
    getProperty.mockClear();

    await saveChanges({ draft: buildDraft({ parentSessionId: 'record-0' }) });

    expect(getProperty).not.toHaveBeenCalled();
  });

  it('writes nothing for a correction draft', async () => {
    const { storage, saveChanges } = await openSeededRepository({
      records: [buildDosedTest('test')],
    });

    await saveChanges({ draft: buildDraft({ id: 'test', isCorrection: true }) });

    expect(storage.writes).toEqual([]);
  });

  it('writes only the last partition for a new test', async () => {
    const { storage, data, saveChanges } = await openSeededRepository({
      records: buildPastRecords(420),
    });

    await saveChanges({ records: [buildDosedTest('test'), ...data.records] });

    expect(listWrittenKeys(storage)).toEqual(['doses:2', 'sessions:2']);
  });

  it('writes only one sessions key for a note', async () => {
    const records = [buildDosedTest('test'), ...buildPastRecords(210)];
    const { storage, data, saveChanges } = await openSeededRepository({ records });
    const [test, ...olderRecords] = data.records;

    await saveChanges({ records: [{ ...test, note: 'Cloudy' }, ...olderRecords] });

    expect(listWrittenKeys(storage)).toEqual(['sessions:1']);
  });

  it('leaves later partitions alone when the oldest record is deleted', async () => {
    const { storage, data, saveChanges } = await openSeededRepository({
      records: buildPastRecords(420),
    });

    await saveChanges({ records: data.records.slice(0, -1) });

    expect(listWrittenKeys(storage)).toEqual(['sessions:0']);
  });

  it('stores equal settings snapshots once in a partition', async () => {
    const records = [400, 350, 400].map((volume) => buildTest({ settings: { volume } }));

    const { tables } = JSON.parse((await buildItems({ records }))['sessions:0']).data;

    expect(tables.test.columns.settingsSnapshot.values).toMatchObject([
      { volume: 400 },
      { volume: 350 },
    ]);
  });

  it('keeps values under 1.6 MB when every dose of the largest records is replaced', async () => {
    const padId = (id) => id.padEnd(128, '_');
    // Equal values are stored once, so every id, note, timestamp and amount differs.
    function buildLargestDose(dose, id, doseNumber) {
      const amount = doseNumber + 1 / 3;
      return {
        ...dose,
        id: padId(id),
        fullAmountBase: amount,
        stagedAmountBase: amount,
        excessAmountBase: amount,
        correctedAmountBase: amount,
        currentValue: amount,
        targetValue: amount,
        expectedValue: amount,
        displayUnits: { tsp: amount, tbsp: amount, cup: amount, grams: amount },
        appliedAt: buildTimestamp(doseNumber),
      };
    }
    const buildLargestRecords = (revision) =>
      Array.from({ length: 200 }, (_, index) => {
        const settings = { updatedAt: buildTimestamp(index) };
        const note = String(index).padEnd(500, '\0');
        const test = buildDosedTest(padId(`${index}`), { settings, note });
        const doses = Array.from({ length: 8 }, (_, order) => {
          const doseNumber = revision * 10_000 + index * 8 + order;
          return buildLargestDose(test.doses[0], `${doseNumber}`, doseNumber);
        });
        return { ...test, doses };
      });
    const { storage, saveChanges } = await openSeededRepository({
      records: buildLargestRecords(1),
    });

    await saveChanges({ records: buildLargestRecords(2) });

    const sizesBytes = storage.writes.map(({ value }) => Buffer.byteLength(value));
    expect(Math.max(...sizesBytes)).toBeLessThan(1_600_000);
  });
});

describe('adding 10,000 records with old dates', () => {
  async function openAndBuildRecords() {
    const existingRecords = Array.from({ length: 420 }, () => buildImportedRecord());
    const opened = await openSeededRepository({ records: existingRecords });
    return { ...opened, records: [...opened.data.records, ...buildPastRecords(10_000)] };
  }

  it('writes each partition once and no full partition', async () => {
    const { storage, records, saveChanges } = await openAndBuildRecords();

    await saveChanges({ records });

    const expectedKeys = Array.from({ length: 51 }, (_, index) => `sessions:${index + 2}`);
    expect(listWrittenKeys(storage)).toEqual(expectedKeys);
    expect(listRecordIds(await reloadData(storage))).toEqual(listRecordIds({ records }));
  });

  it('lets a timeout run after the first partition', async () => {
    const { storage, records, saveChanges } = await openAndBuildRecords();
    const writeCount = new Promise((resolve) =>
      storage.delayWrites(() => void setTimeout(() => resolve(storage.writes.length))),
    );

    await saveChanges({ records });

    expect(await writeCount).toBe(1);
  });
});

describe('slow writes', () => {
  it('stores the last value when an earlier write is slower', async () => {
    const { storage, saveChanges } = await openSeededRepository();
    storage.delayWrites(20);
    const slowSave = saveChanges({ settings: buildSettings({ volume: 300 }) });
    await new Promise(setImmediate);
    storage.delayWrites(0);

    await Promise.all([slowSave, saveChanges({ settings: buildSettings({ volume: 500 }) })]);

    expect((await reloadData(storage)).settings.volume).toBe(500);
  });

  it('merges the taps made during a write into one write', async () => {
    const { storage, saveChanges } = await openSeededRepository();
    const saveDropCount = (sanitizer) =>
      saveChanges({ draft: buildDraft({ values: { sanitizer } }) });
    storage.delayWrites(20);
    const firstSave = saveDropCount(1);
    await new Promise(setImmediate);

    await Promise.all([firstSave, ...[2, 3, 4].map(saveDropCount)]);

    const dropCounts = storage.writes.map(({ value }) => JSON.parse(value).data.values.sanitizer);
    expect(dropCounts).toEqual([1, 4]);
  });
});
