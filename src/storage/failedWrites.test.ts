import { applyAllDoses, buildDraft, buildSettings } from '../../test/builders';
import {
  buildDataForEveryKey,
  buildDosedTest,
  buildPastRecords,
  buildTimer,
  listRecordIds,
  listWrittenKeys,
  openItems,
  openSeededRepository,
  reloadData,
} from '../../test/storageHelpers';

const FULL_DATA = buildDataForEveryKey();

async function saveWithFailingKey({ storage, saveChanges }, failingKey, changes) {
  storage.failWrites((key) => key === failingKey);
  await expect(saveChanges(changes)).rejects.toThrow(failingKey);
  storage.failWrites(false);
}

describe.each([
  ['settings:0', ['settings:0']],
  ['preferences:0', ['preferences:0']],
  ['draft:0', ['draft:0']],
  ['timer:0', ['timer:0']],
  ['sessions:0', ['sessions:0', 'timer:0']],
  ['doses:0', ['doses:0', 'sessions:0', 'timer:0']],
])('when the write of %s fails', (failingKey, expectedRetriedKeys) => {
  it('stores everything on retry', async () => {
    const opened = await openItems({});
    await saveWithFailingKey(opened, failingKey, FULL_DATA);

    await opened.saveChanges();

    expect(await reloadData(opened.storage)).toStrictEqual(FULL_DATA);
  });

  it('leaves only that key and its dependents for the retry', async () => {
    const opened = await openItems({});
    await saveWithFailingKey(opened, failingKey, FULL_DATA);
    const writeCount = opened.storage.writes.length;

    await opened.saveChanges();

    expect(listWrittenKeys(opened.storage).slice(writeCount)).toEqual(expectedRetriedKeys);
  });

  it('rejects each save until the key is written', async () => {
    const { storage, saveChanges } = await openItems({});
    storage.failWrites((key) => key === failingKey);

    const results = await Promise.allSettled([saveChanges(FULL_DATA), saveChanges()]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  });
});

it.each([
  ['cleared', null],
  ['replaced', buildDraft({ id: 'next' })],
])('keeps the stored draft from being %s while its record is unsaved', async (_, draft) => {
  const opened = await openSeededRepository({ draft: buildDraft({ id: 'test' }) });

  await saveWithFailingKey(opened, 'sessions:0', { draft, records: [buildDosedTest('test')] });

  expect((await reloadData(opened.storage)).draft.id).toBe('test');
});

it('does not store a re-test draft while its parent is unsaved', async () => {
  const opened = await openSeededRepository();
  const draft = buildDraft({ parentSessionId: 'test' });

  await saveWithFailingKey(opened, 'sessions:0', { draft, records: [buildDosedTest('test')] });

  expect((await reloadData(opened.storage)).draft).toBeNull();
});

it('stores a new test, its timer and the settings while an older partition fails', async () => {
  const opened = await openSeededRepository({ records: buildPastRecords(200) });

  await saveWithFailingKey(opened, 'sessions:0', {
    settings: buildSettings({ volume: 500 }),
    records: [buildDosedTest('test'), ...opened.data.records.slice(1)],
    timer: buildTimer('test'),
  });

  const data = await reloadData(opened.storage);
  expect(listRecordIds(data)[0]).toBe('test');
  expect(data).toMatchObject({ settings: { volume: 500 }, timer: { sessionId: 'test' } });
});

it('keeps the stored doses, and accumulates no others, over repeated failed corrections', async () => {
  const opened = await openSeededRepository({ records: [buildDosedTest('test')] });

  for (const sanitizer of [3, 4, 5]) {
    const records = [buildDosedTest('test', { values: { sanitizer } })];
    await saveWithFailingKey(opened, 'sessions:0', { records });
  }

  expect(await reloadData(opened.storage)).toStrictEqual(opened.data);
  expect(JSON.parse(opened.storage.items['doses:0']).data.rowCount).toBe(2);
});

it('reverts a stored dose when its half-written change is reverted', async () => {
  const opened = await openSeededRepository({ records: [buildDosedTest('test')] });
  const { records } = opened.data;
  await saveWithFailingKey(opened, 'sessions:0', { records: [applyAllDoses(records[0])] });

  await opened.saveChanges({ records });

  expect((await reloadData(opened.storage)).records[0].doses[0].status).toBe('recommended');
});
