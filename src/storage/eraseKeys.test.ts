import { buildPersistedData, buildSettings } from '../../test/builders';
import {
  buildDataForEveryKey,
  buildItems,
  changeEveryField,
  openAfterEachWrite,
  openItems,
  openSeededRepository,
  reloadData,
} from '../../test/storageHelpers';

const EMPTY_DATA = buildPersistedData({ settings: null });

it('removes every key, including locked, unknown and recovery keys', async () => {
  const { storage, repository } = await openItems({
    ...(await buildItems(buildDataForEveryKey())),
    'sessions:1': '{"version":2}',
    'recovery:timer:0:0': '{',
    unknown: 'text',
  });

  await repository.eraseData();
  await repository.saveData(EMPTY_DATA);

  expect(storage.items).toEqual({});
});

it('runs after a slow save that was queued earlier', async () => {
  const { storage, repository, data, saveChanges } = await openSeededRepository();
  storage.delayWrites(1);

  await Promise.all([saveChanges(changeEveryField(data)), repository.eraseData()]);

  expect(storage.items).toEqual({});
});

it('stores the same data again after an erase', async () => {
  const { storage, repository, data } = await openSeededRepository(buildDataForEveryKey());
  await repository.eraseData();

  await repository.saveData(data);

  expect(await reloadData(storage)).toStrictEqual(data);
});

it('opens with whole records, and with settings until the end, after a stop at any removal', async () => {
  const { storage, repository } = await openSeededRepository(buildDataForEveryKey());

  await repository.eraseData();

  const stops = await openAfterEachWrite(storage);
  expect(stops.flatMap(({ problems }) => problems)).toEqual([]);
  expect(stops.map(({ data }) => data.records.length)).toEqual([1, 1, 1, 0, 0, 0, 0]);
  expect(stops.findIndex(({ data }) => data.settings === null)).toBe(6);
});

it('never exposes superseded settings', async () => {
  const buildSettingsText = async (volume) =>
    (await buildItems({ settings: buildSettings({ volume }) }))['settings:0'];
  const { storage, repository } = await openItems({
    'settings:10': await buildSettingsText(300),
    'settings:9': await buildSettingsText(2000),
  });

  await repository.eraseData();

  const stops = await openAfterEachWrite(storage);
  expect(stops.map(({ data }) => data.settings?.volume)).toEqual([300, 300, undefined]);
});

it.each(['timer:0', 'sessions:0', 'doses:0', 'settings:0'])(
  'restores the removed keys at the next save when the removal of %s fails',
  async (failingKey) => {
    const { storage, repository, data } = await openSeededRepository(buildDataForEveryKey());
    storage.failWrites((key) => key === failingKey);
    await expect(repository.eraseData()).rejects.toThrow(failingKey);
    storage.failWrites(false);

    await repository.saveData(data);

    expect(await reloadData(storage)).toStrictEqual(data);
    expect(Object.keys(storage.items)).toHaveLength(6);
  },
);
