import { buildTest } from '../../test/builders';
import {
  buildDataForEveryKey,
  buildDosedTest,
  buildItems,
  buildPastRecords,
  changeEveryField,
  editItem,
  EVERY_KEY,
  listRecordIds,
  openAfterEachWrite,
  openItems,
  reloadData,
} from '../../test/storageHelpers';

const truncateText = (text) => text.slice(0, -20);

async function buildCorruptItems(key, corruptText = truncateText) {
  const items = await buildItems(buildDataForEveryKey());
  return { ...items, [key]: corruptText(items[key]) };
}

describe.each(EVERY_KEY)('corruption of %s', (key) => {
  it.each([
    ['truncated JSON', truncateText],
    ['empty text', () => ''],
    ['JSON with no version', () => '[]'],
    ['data of the wrong type', () => '{"version":1,"data":7}'],
  ])('is reported and copied to a recovery key for %s', async (_, corruptText) => {
    const items = await buildCorruptItems(key, corruptText);

    const { storage, problems } = await openItems(items);

    expect(problems).toEqual(['corrupt']);
    expect(storage.items[`recovery:${key}:0`]).toBe(items[key]);
  });

  it('is not reported again, and the next launch loads the same data', async () => {
    const { storage, data } = await openItems(await buildCorruptItems(key));

    const nextLaunch = await openItems(storage.items);

    expect(nextLaunch.problems).toEqual([]);
    expect(nextLaunch.data).toStrictEqual(data);
  });

  it('lets new data survive the next launch', async () => {
    const { storage, data, saveChanges } = await openItems(await buildCorruptItems(key));
    const expectedData = changeEveryField(data);

    await saveChanges(expectedData);

    expect(await reloadData(storage)).toStrictEqual(expectedData);
  });

  it('is not replaced while the recovery copy fails', async () => {
    const items = await buildCorruptItems(key);
    const { storage, data, saveChanges } = await openItems(items, (fakeStorage) =>
      fakeStorage.failWrites((writtenKey) => writtenKey.startsWith('recovery:')),
    );

    await expect(saveChanges(changeEveryField(data))).rejects.toThrow('recovery:');

    expect(storage.items[key]).toBe(items[key]);
  });

  it('keeps the text and the loaded data when its repair stops after any write', async () => {
    const items = await buildCorruptItems(key);
    const { storage, data } = await openItems(items);

    for (const stop of await openAfterEachWrite(storage)) {
      expect(stop.storage.items[`recovery:${key}:0`]).toBe(items[key]);
      expect(stop.data).toStrictEqual(data);
    }
  });
});

it('keeps an earlier recovery copy of the same key', async () => {
  const { storage } = await openItems({ 'timer:0': 'second', 'recovery:timer:0:0': 'first' });

  expect(storage.items).toMatchObject({
    'recovery:timer:0:0': 'first',
    'recovery:timer:0:1': 'second',
  });
});

it('copies the intact doses of a corrupt sessions key', async () => {
  const items = await buildCorruptItems('sessions:0');

  const { storage } = await openItems(items);

  expect(storage.items['recovery:doses:0:0']).toBe(items['doses:0']);
});

it('loads the partitions beside a corrupt one', async () => {
  const items = await buildItems({ records: buildPastRecords(420) });

  const { data } = await openItems({ ...items, 'sessions:1': '{' });

  expect(data.records).toHaveLength(220);
});

describe.each([
  ['a field of the wrong type', ({ ph }) => (ph.values[1] = '7.6')],
  ['a null field', ({ ph }) => (ph.values[1] = null)],
  ['no dose list', ({ doses }) => (doses.values[1] = {})],
  ['a value index out of range', ({ ph }) => (ph.indexes[1] = 9)],
  [
    'an invalid settings snapshot',
    ({ settingsSnapshot }) => (settingsSnapshot.values[1].volume = 0),
  ],
])('a record with %s', (_, invalidateColumn) => {
  async function buildInvalidItems() {
    const middleTest = buildDosedTest('middle', { settings: { volume: 350 }, ph: 7.6 });
    const records = [buildDosedTest('last'), middleTest, buildDosedTest('first')];
    return editItem(await buildItems({ records }), 'sessions:0', ({ tables }) =>
      invalidateColumn(tables.test.columns),
    );
  }

  it('is reported and dropped without its neighbors', async () => {
    const { data, problems } = await openItems(await buildInvalidItems());

    expect(listRecordIds(data)).toEqual(['last', 'first']);
    expect(problems).toEqual(['corrupt']);
  });

  it('is copied to a recovery key with its partition', async () => {
    const items = await buildInvalidItems();

    const { storage } = await openItems(items);

    expect(storage.items['recovery:sessions:0:0']).toBe(items['sessions:0']);
  });
});

it.each([
  ['an unknown type', ({ types }) => types.push('unknown')],
  ['more types than rows', ({ types }) => types.push('test')],
  ['more rows than types', ({ types }) => types.pop()],
])('reports a sessions key with %s', async (_, invalidateTypes) => {
  const items = editItem(
    await buildItems({ records: [buildTest()] }),
    'sessions:0',
    invalidateTypes,
  );

  expect((await openItems(items)).problems).toEqual(['corrupt']);
});

describe('missing doses', () => {
  it('flags only the record that owns an invalid dose, and keeps its other doses', async () => {
    const records = [
      buildDosedTest('intact'),
      buildTest({ values: { sanitizer: 2, calcium: 10 } }),
    ];
    const items = editItem(await buildItems({ records }), 'doses:0', ({ columns }) => {
      columns.id.values[0] = 7;
    });

    const { data } = await openItems(items);

    expect(data.records).toStrictEqual([
      records[0],
      { ...records[1], doses: [records[1].doses[1]], hasMissingDoses: true },
    ]);
  });

  it('flags and reports a record whose doses key is absent', async () => {
    const { 'doses:0': removedText, ...items } = await buildItems(buildDataForEveryKey());

    const { data, problems } = await openItems(items);

    expect(data.records).toMatchObject([{ sanitizerPpm: 1, doses: [], hasMissingDoses: true }]);
    expect(problems).toEqual(['corrupt']);
  });
});
