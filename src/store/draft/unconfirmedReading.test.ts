import {
  applyAllDoses,
  buildDraft,
  buildQuickCheck,
  buildSoak,
  buildTest,
  buildWaterChange,
  DAY_MS,
  HOUR_MS,
} from '../../../test/builders';
import { openTestStore } from '../../../test/openTestStore';
import { HIGH_ALKALINITY, LOW_SANITIZER } from '../../../test/scenarios';
import { recordAddition } from '../care/careThunks';
import { sampleSizeChanged, stepConfirmed } from './draftSlice';
import { startTest } from './startDraft';
import { submitDraft } from './submitDraft';

/** Opens a store one hour after the test `parent`, with every dose applied. */
async function openAfterTreatment(values) {
  const store = await openTestStore({
    records: [applyAllDoses(buildTest({ id: 'parent', values }))],
  });
  store.clock.advanceTime(HOUR_MS);
  return store;
}

describe('the default pH', () => {
  it('needs confirmation when the plan includes acid', async () => {
    const store = await openTestStore();

    const problem = store.submitTest({ sanitizer: 8, alkalinity: 20, calcium: 20 });

    expect(problem).toEqual({ kind: 'default_ph', step: 'ph' });
  });

  it('is accepted when the plan has no acid', async () => {
    const store = await openTestStore();

    expect(store.submitTest({ sanitizer: 2, alkalinity: 7, calcium: 20 })).toBeNull();
  });
});

describe('a prefilled value after a dose', () => {
  it.each([
    ['sanitizer', LOW_SANITIZER],
    ['alkalinity', { alkalinity: 4 }],
    ['alkalinity', HIGH_ALKALINITY],
    ['ph', { ph: 8 }],
    ['ph', { ph: 7.2 }],
    ['calcium', { calcium: 10 }],
  ])('needs confirmation of %s to repeat the dose for %j', async (step, values) => {
    const store = await openAfterTreatment(values);

    expect(store.submitTest({}, 'parent')).toEqual({ kind: 'repeated_dose', step });
    expect(store.getState().records).toHaveLength(1);
  });

  it('is accepted once it is confirmed', async () => {
    const store = await openAfterTreatment(LOW_SANITIZER);
    store.submitTest({}, 'parent');

    store.dispatch(stepConfirmed('sanitizer'));

    expect(store.dispatch(submitDraft())).toBeNull();
  });

  it('is accepted for the readings that the dose does not change', async () => {
    const store = await openAfterTreatment(LOW_SANITIZER);

    expect(store.submitTest({ sanitizer: 7 }, 'parent')).toBeNull();
  });

  it('needs confirmation of pH before more acid for alkalinity', async () => {
    const store = await openAfterTreatment(HIGH_ALKALINITY);

    expect(store.submitTest({ alkalinity: 18 }, 'parent')?.step).toBe('ph');
  });

  it('needs confirmation of the pH from before the acid to give a safe verdict', async () => {
    const store = await openAfterTreatment({ alkalinity: 9, ph: 7.4 });

    expect(store.submitTest({ alkalinity: 8 }, 'parent')?.step).toBe('ph');
  });

  it('needs confirmation after passing through a re-test in which its dose was blocked', async () => {
    const store = await openAfterTreatment(LOW_SANITIZER);
    store.submitTest({ ph: 6.9 }, 'parent');

    const problem = store.submitTest({ ph: 7.4 }, store.getNewestRecord().id);

    expect(problem).toEqual({ kind: 'repeated_dose', step: 'sanitizer' });
  });

  it('is accepted when an earlier re-test measured it after the dose', async () => {
    const store = await openAfterTreatment({ ph: 8 });
    store.submitTest({ sanitizer: 2, ph: 7.5 }, 'parent');

    expect(store.submitTest({ sanitizer: 7 }, store.getNewestRecord().id)).toBeNull();
  });

  it('needs confirmation when the dose was logged as an addition', async () => {
    const store = await openTestStore({
      records: [buildTest({ id: 'parent', values: LOW_SANITIZER })],
    });
    store.dispatch(recordAddition('liquid_chlorine', 25));

    expect(store.submitTest({}, 'parent')).toEqual({ kind: 'repeated_dose', step: 'sanitizer' });
  });
});

describe('a prefilled value with no dose since', () => {
  const parent = buildTest({ id: 'parent', values: { calcium: 10 } });

  it('is accepted within 12 hours', async () => {
    const store = await openTestStore({ records: [parent] });
    store.clock.advanceTime(HOUR_MS);

    expect(store.submitTest({}, 'parent')).toBeNull();
  });

  it.each([
    ['sanitizer', {}],
    ['ph', { sanitizer: 7 }],
    ['calcium', { sanitizer: 7, ph: 7.4 }],
  ])('needs confirmation of %s on the next day', async (step, enteredValues) => {
    const store = await openTestStore({ records: [parent] });
    store.clock.advanceTime(DAY_MS);

    expect(store.submitTest(enteredValues, 'parent')).toEqual({ kind: 'expired_prefill', step });
  });

  it.each([
    ['a soak', buildSoak()],
    ['a quick check', buildQuickCheck({ values: { sanitizer: 0 } })],
    ['a water change', buildWaterChange()],
  ])('needs confirmation of sanitizer after %s', async (_name, newerRecord) => {
    const store = await openTestStore({ records: [newerRecord, parent] });

    expect(store.submitTest({}, 'parent')).toEqual({ kind: 'expired_prefill', step: 'sanitizer' });
  });

  it('needs confirmation when the parent could not be loaded', async () => {
    const draft = buildDraft({
      values: LOW_SANITIZER,
      parentSessionId: 'missing',
      confirmedSteps: [],
    });
    const store = await openTestStore({ draft });

    expect(store.dispatch(submitDraft())).toEqual({ kind: 'expired_prefill', step: 'sanitizer' });
  });
});

describe('a prefilled value in a corrected re-test', () => {
  it.each([
    ['alkalinity', HIGH_ALKALINITY],
    ['sanitizer', LOW_SANITIZER],
  ])('needs confirmation of %s when the correction unblocks its dose', async (step, values) => {
    const store = await openAfterTreatment(values);
    store.submitTest({ ph: 6.9 }, 'parent');

    expect(store.correctReading('ph', 7.4)).toEqual({ kind: 'repeated_dose', step });
  });

  it('needs confirmation of sanitizer after a change of sample size rescaled it', async () => {
    const parent = buildTest({
      id: 'parent',
      values: { sanitizer: 7 },
      settings: { fcSampleMl: 25 },
    });
    const store = await openTestStore({ records: [applyAllDoses(parent)] });
    store.dispatch(startTest('test', 'parent'));
    store.dispatch(sampleSizeChanged(10));
    store.enterValues({ ph: 6.8 });
    store.dispatch(submitDraft());

    expect(store.correctReading('ph', 7.5)).toEqual({ kind: 'repeated_dose', step: 'sanitizer' });
  });

  it('is accepted when no dose has changed it', async () => {
    const store = await openAfterTreatment(LOW_SANITIZER);
    store.submitTest({ sanitizer: 7 }, 'parent');

    expect(store.correctReading('sanitizer', 6)).toBeNull();
  });
});
