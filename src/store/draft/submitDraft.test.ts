import {
  BALANCED_VALUES,
  buildBorateAddition,
  buildDraft,
  buildSettings,
  buildTest,
  buildTimestamp,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '../../../test/builders';
import { openTestStore } from '../../../test/openTestStore';
import { LOW_SANITIZER, UNBALANCED } from '../../../test/scenarios';
import { recordAddition, recordSoak, recordWaterChange } from '../care/careThunks';
import { applyDose } from '../plan/planThunks';
import { updateSettings } from '../settingsSlice';
import { draftRenewed, sampleSizeChanged } from './draftSlice';
import { submitDraft } from './submitDraft';

async function submitSeededDraft(draftOptions) {
  const store = await openTestStore({ draft: buildDraft(draftOptions) });
  store.dispatch(submitDraft());
  return store;
}

it('replaces the draft with a completed test', async () => {
  const store = await submitSeededDraft({ values: UNBALANCED });

  expect(store.getState().draft).toBeNull();
  expect(store.getNewestRecord()).toMatchObject({
    status: 'completed',
    sanitizerPpm: 1,
    taPpm: 40,
    correctedTa: 30,
    lsi: -0.75,
    lsiBand: 'corrosive',
  });
});

it.each([
  [{ fcSampleMl: 10 }, 4],
  [{ fcSampleMl: 25 }, 1.6],
  [{ fcSampleMl: 10, sanitizer: 'bromine' }, 9],
  [{ fcSampleMl: 25, sanitizer: 'bromine', bromineKit: 'k2106' }, 4],
])('reads 8 drops with %j as %d ppm', async (settings, expectedPpm) => {
  const store = await submitSeededDraft({ settings });

  expect(store.getNewestRecord().sanitizerPpm).toBe(expectedPpm);
});

it('gives a quick check a sanitizer dose but no index or pH dose', async () => {
  const store = await submitSeededDraft({ type: 'quick_check', values: { sanitizer: 2, ph: 8 } });

  expect(store.getNewestRecord()).not.toHaveProperty('lsi');
  expect(store.getNewestRecord().doses).toMatchObject([{ chemical: 'liquid_chlorine' }]);
});

it('plans a shock dose for combined chlorine over 0.5 ppm', async () => {
  const store = await submitSeededDraft({
    settings: { isCombinedChlorineTested: true },
    values: { combinedChlorine: 2 },
  });

  expect(store.getDose('liquid_chlorine').targetValue).toBe(10);
});

it('multiplies the acid by about 3.6 when the water holds 50 ppm of borates', async () => {
  const plainStore = await openTestStore();
  const borateStore = await openTestStore({ records: [buildBorateAddition()] });

  plainStore.submitTest({ ...BALANCED_VALUES, ph: 8, calcium: 15 });
  borateStore.submitTest({ ...BALANCED_VALUES, ph: 8, calcium: 15 });

  const [plainMl, borateMl] = [plainStore, borateStore].map(
    ({ getDose }) => getDose('muriatic_acid').fullAmountBase,
  );
  expect(borateMl / plainMl).toBeCloseTo(3.6, 1);
});

it('diagnoses a stall after two acid cycles that leave pH at 8.0', async () => {
  const store = await openTestStore({ records: [buildTest({ values: { ph: 8 } })] });

  for (let cycleIndex = 0; cycleIndex < 2; cycleIndex += 1) {
    store.dispatch(applyDose(store.getDose('muriatic_acid')));
    store.clock.advanceTime(HOUR_MS);
    store.submitTest({ ph: 8 }, store.getNewestRecord().id);
  }

  expect(store.getNewestRecord().advice).toContainEqual({
    kind: 'stalled',
    cause: 'unintended_aeration',
  });
});

it('saves the sample size to the settings', async () => {
  const store = await openTestStore({ draft: buildDraft() });
  store.dispatch(sampleSizeChanged(25));

  store.dispatch(submitDraft());

  expect(store.getState().settings.fcSampleMl).toBe(25);
});

describe('a change in Setup', () => {
  const changes = { volume: 800, sanitizer: 'bromine', doseFormat: 'granular', tempUnit: 'C' };

  it('alters no past test', async () => {
    const test = buildTest({ values: UNBALANCED });
    const store = await openTestStore({ records: [test] });

    store.dispatch(updateSettings(changes));

    expect(store.getNewestRecord()).toEqual(test);
  });

  it('does not apply to the test in progress, which does not revert it either', async () => {
    const store = await openTestStore({ draft: buildDraft({ values: LOW_SANITIZER }) });

    store.dispatch(updateSettings(changes));
    store.dispatch(submitDraft());

    expect(store.getNewestRecord().settingsSnapshot).toEqual(buildSettings());
    expect(store.getDose('liquid_chlorine').displayUnits).toEqual({ floz: 0.9, mL: 25 });
    expect(store.getState().settings).toMatchObject(changes);
  });
});

describe('a stale draft', () => {
  it('is not saved 12 hours after it was started', async () => {
    const store = await openTestStore({ draft: buildDraft() });
    store.clock.advanceTime(12 * HOUR_MS);

    expect(store.dispatch(submitDraft())).toEqual({ kind: 'stale_draft' });
    expect(store.getState().records).toEqual([]);
  });

  it.each([
    ['an addition', recordAddition('liquid_chlorine', 30)],
    ['a soak', recordSoak({ batherCount: 2, durationMinutes: 30 }, 7.5)],
    ['a water change', recordWaterChange(1, 0)],
  ])('is not saved after %s', async (_name, recordEvent) => {
    const store = await openTestStore({ draft: buildDraft() });
    store.clock.advanceTime(MINUTE_MS);
    store.dispatch(recordEvent);

    expect(store.dispatch(submitDraft()).kind).toBe('stale_draft');
  });

  it('is saved once it is renewed', async () => {
    const store = await openTestStore({
      draft: buildDraft({ createdAt: buildTimestamp(-DAY_MS) }),
    });

    store.dispatch(draftRenewed(buildTimestamp()));

    expect(store.dispatch(submitDraft())).toBeNull();
  });
});

describe('after the clock is set back', () => {
  it('saves a test although a record is dated in the future', async () => {
    const store = await openTestStore({ records: [buildTest()] });
    store.clock.advanceTime(-30 * DAY_MS);

    expect(store.submitTest(BALANCED_VALUES)).toBeNull();
  });

  it('keeps the last test as the newest record', async () => {
    const store = await openTestStore({ records: [buildTest()] });
    store.clock.advanceTime(-HOUR_MS);

    store.submitTest({ ...BALANCED_VALUES, sanitizer: 0 });

    expect(store.getNewestRecord().sanitizerPpm).toBe(0);
  });
});
