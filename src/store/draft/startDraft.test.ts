import { buildSettings, buildTest, buildWaterChange } from '../../../test/builders';
import { openTestStore } from '../../../test/openTestStore';
import { UNBALANCED } from '../../../test/scenarios';
import { recordWaterChange } from '../care/careThunks';
import { deleteRecord } from '../history/historyThunks';
import { sampleSizeChanged } from './draftSlice';
import { restartTest, startTest } from './startDraft';

async function startDraft(data, parentId = null) {
  const store = await openTestStore(data);
  store.dispatch(startTest('test', parentId));
  return { ...store, getDraft: () => store.getState().draft };
}

describe('a new test', () => {
  it('starts at 100 °F, 0 drops, pH 7.5 and no CYA', async () => {
    const { getDraft } = await startDraft({});

    expect(getDraft().values).toEqual({
      temperature: 100,
      sanitizer: 0,
      combinedChlorine: 0,
      alkalinity: 0,
      ph: 7.5,
      calcium: 0,
      cyanuricAcid: 0,
    });
  });

  it('takes only temperature and CYA from the last test', async () => {
    const { getDraft } = await startDraft({ records: [buildTest({ values: UNBALANCED })] });

    expect(getDraft().values).toMatchObject({
      temperature: 102,
      sanitizer: 0,
      alkalinity: 0,
      ph: 7.5,
      cyanuricAcid: 30,
    });
  });

  it('converts the last temperature to the current unit', async () => {
    const settings = buildSettings({ tempUnit: 'C' });

    const { getDraft } = await startDraft({ settings, records: [buildTest()] });

    expect(getDraft().values.temperature).toBe(39);
  });

  it('starts CYA at 0 after a fresh fill', async () => {
    const { getDraft } = await startDraft({ records: [buildWaterChange(), buildTest()] });

    expect(getDraft().values.cyanuricAcid).toBe(0);
  });

  it.each([
    ['temperature', 50, 110],
    ['sanitizer', 0, 150],
    ['alkalinity', 0, 50],
    ['ph', 6.8, 8.2],
    ['calcium', 0, 100],
    ['cyanuricAcid', 0, 100],
  ])('clamps %s to %d–%d', async (step, expectedMin, expectedMax) => {
    const { enterValues, getDraft } = await startDraft({});

    enterValues({ [step]: -10 });
    expect(getDraft().values[step]).toBe(expectedMin);

    enterValues({ [step]: 200 });
    expect(getDraft().values[step]).toBe(expectedMax);
  });
});

describe('a re-test', () => {
  const records = [buildTest({ id: 'parent', values: UNBALANCED })];

  it('is linked to its parent and prefilled from it', async () => {
    const { getDraft } = await startDraft({ records }, 'parent');

    expect(getDraft()).toMatchObject({
      parentSessionId: 'parent',
      values: { sanitizer: 2, alkalinity: 4, ph: 7.2, calcium: 20 },
    });
  });

  it('restarts as a new test after a water change', async () => {
    const { dispatch, getDraft } = await startDraft({ records }, 'parent');
    dispatch(recordWaterChange(1, 0));

    dispatch(restartTest());

    expect(getDraft()).toMatchObject({ parentSessionId: null, values: { alkalinity: 0 } });
  });

  it('does not reuse chlorine drops as bromine', async () => {
    const settings = buildSettings({ sanitizer: 'bromine' });

    const { getDraft } = await startDraft({ records, settings }, 'parent');

    expect(getDraft().values.sanitizer).toBe(0);
  });

  it('keeps the prefilled ppm when the sample size changes', async () => {
    const { dispatch, getDraft } = await startDraft({ records }, 'parent');

    dispatch(sampleSizeChanged(25));

    expect(getDraft().values.sanitizer).toBe(5);
  });

  it('keeps counted drops when the sample size changes', async () => {
    const { dispatch, enterValues, getDraft } = await startDraft({ records }, 'parent');
    enterValues({ sanitizer: 12 });

    dispatch(sampleSizeChanged(25));

    expect(getDraft().values.sanitizer).toBe(12);
  });

  it('keeps only its counted values when its parent is deleted', async () => {
    const { dispatch, enterValues, getDraft } = await startDraft({ records }, 'parent');
    enterValues({ sanitizer: 7 });

    dispatch(deleteRecord('parent', { includesRetests: false }));

    expect(getDraft()).toMatchObject({
      parentSessionId: null,
      values: { sanitizer: 7, alkalinity: 0, ph: 7.5, calcium: 0 },
    });
  });
});
