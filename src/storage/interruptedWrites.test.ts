import { applyAllDoses, buildDraft, buildTest, buildTimestamp } from '../../test/builders';
import {
  buildDosedTest,
  buildItems,
  buildTimer,
  editItem,
  listRecordIds,
  openAfterEachWrite,
  openItems,
  openSeededRepository,
  reloadData,
} from '../../test/storageHelpers';

/** Returns `summarizeData(data)` at each stop, and checks that no stop reports a problem. */
async function summarizeEachStop(storage, summarizeData) {
  const stops = await openAfterEachWrite(storage);
  expect(stops.flatMap(({ problems }) => problems)).toEqual([]);
  return stops.map(({ data }) => summarizeData(data));
}

const countDoses = ({ records }) => records.map(({ doses }) => doses.length);
const summarizeDoseAndTimer = ({ records, timer }) => [records[0].doses[0].status, timer !== null];

function openWithRunningTimer() {
  return openSeededRepository({
    records: [applyAllDoses(buildDosedTest('test'))],
    timer: buildTimer('test'),
  });
}

describe('finishing a test', () => {
  async function finishTest() {
    const { storage, saveChanges } = await openSeededRepository({
      draft: buildDraft({ id: 'test' }),
    });
    await saveChanges({ draft: null, records: [buildDosedTest('test')] });
    return storage;
  }

  it('opens with either the draft or the whole record', async () => {
    const storage = await finishTest();

    const stops = await summarizeEachStop(storage, (data) => [data.draft?.id, countDoses(data)]);

    expect(stops).toEqual([
      ['test', []],
      ['test', []],
      [undefined, [1]],
      [undefined, [1]],
    ]);
  });

  it('does not restore the leftover draft when its record is deleted', async () => {
    const itemsWithDraftAndRecord = (await finishTest()).getItemsAfter(2);
    const { storage, saveChanges } = await openItems(itemsWithDraftAndRecord);

    await saveChanges({ records: [] });

    expect(await summarizeEachStop(storage, ({ draft }) => draft)).toEqual([
      null,
      null,
      null,
      null,
    ]);
  });

  it('ignores the leftover doses when the test is finished again', async () => {
    const itemsWithDosesOnly = (await finishTest()).getItemsAfter(1);
    const { storage, saveChanges } = await openItems(itemsWithDosesOnly);

    await saveChanges({ draft: null, records: [buildTest({ id: 'test' })] });

    expect(countDoses(await reloadData(storage))).toEqual([0]);
  });
});

describe('the timer', () => {
  it('is stored after the applied dose', async () => {
    const { storage, data, saveChanges } = await openSeededRepository({
      records: [buildDosedTest('test')],
    });

    await saveChanges({ records: [applyAllDoses(data.records[0])], timer: buildTimer('test') });

    expect(await summarizeEachStop(storage, summarizeDoseAndTimer)).toEqual([
      ['recommended', false],
      ['applied', false],
      ['applied', false],
      ['applied', true],
    ]);
  });

  it('is cleared before the dose is undone', async () => {
    const { storage, data, saveChanges } = await openWithRunningTimer();
    const [test] = data.records;
    const doses = [{ ...test.doses[0], status: 'recommended', appliedAt: null }];

    await saveChanges({ records: [{ ...test, doses }], timer: null });

    expect(await summarizeEachStop(storage, summarizeDoseAndTimer)).toEqual([
      ['applied', true],
      ['applied', false],
      ['recommended', false],
      ['recommended', false],
    ]);
  });

  it('is dropped on load when its record is absent', async () => {
    const { data } = await openSeededRepository({ timer: buildTimer('absent') });

    expect(data.timer).toBeNull();
  });
});

describe('deleting a record', () => {
  it('never opens the record without its doses', async () => {
    const { storage, saveChanges } = await openWithRunningTimer();

    await saveChanges({ records: [], timer: null });

    expect(await summarizeEachStop(storage, countDoses)).toEqual([[1], [1], [], []]);
  });

  it('removes the leftover doses at the next launch', async () => {
    const { storage, saveChanges } = await openSeededRepository({
      records: [buildDosedTest('test')],
    });
    await saveChanges({ records: [] });

    const nextLaunch = await openItems(storage.getItemsAfter(1));

    expect(nextLaunch.storage.writes).toEqual([{ key: 'doses:0', value: null }]);
  });
});

describe('correcting readings', () => {
  it('opens each version of the readings with its own doses', async () => {
    const { storage, data, saveChanges } = await openSeededRepository({
      records: [buildTest({ id: 'test', values: { sanitizer: 2, calcium: 10 } })],
    });
    const correctedTest = buildTest({ id: 'test', values: { ph: 8 } });
    const doses = [data.records[0].doses[0], ...correctedTest.doses];

    await saveChanges({ records: [{ ...correctedTest, doses }] });

    const stops = await summarizeEachStop(storage, ({ records: [test] }) => [
      test.ph,
      ...test.doses.map(({ chemical }) => chemical),
    ]);
    expect(stops).toEqual([
      [7.5, 'liquid_chlorine', 'calcium_increaser'],
      [7.5, 'liquid_chlorine', 'calcium_increaser'],
      [8, 'liquid_chlorine', 'muriatic_acid'],
      [8, 'liquid_chlorine', 'muriatic_acid'],
    ]);
  });

  it('drops a stored correction draft on load', async () => {
    const items = editItem(await buildItems({ draft: buildDraft() }), 'draft:0', (draft) => {
      draft.isCorrection = true;
    });

    expect((await openItems(items)).data.draft).toBeNull();
  });
});

describe('adding records in bulk', () => {
  it('opens with the existing record and whole partitions of the added ones', async () => {
    const { storage, data, saveChanges } = await openSeededRepository({
      records: [buildDosedTest('test')],
    });
    const addedRecords = Array.from({ length: 410 }, (_, index) =>
      buildDosedTest(`added-${index}`, { createdAt: buildTimestamp(-1 - index) }),
    );

    await saveChanges({ records: [...data.records, ...addedRecords] });

    const stops = await summarizeEachStop(storage, (stop) => [
      listRecordIds(stop)[0],
      stop.records.flatMap(({ doses }) => doses).length,
    ]);
    expect(stops).toEqual([1, 1, 200, 200, 400, 400, 411].map((doseCount) => ['test', doseCount]));
  });
});
