import { applyAllDoses, buildTest, buildTimestamp, HOUR_MS } from '../../../test/builders';
import { openTestStore } from '../../../test/openTestStore';
import { LOW_SANITIZER, UNBALANCED } from '../../../test/scenarios';
import { setDoseUnavailable, skipDose, undoDose } from '../plan/planThunks';

function openWithTest(options) {
  return openTestStore({ records: [buildTest(options)] });
}

function openWithAppliedDoses(values) {
  return openTestStore({ records: [applyAllDoses(buildTest({ values }))] });
}

describe('correcting a reading', () => {
  it('updates the same record, and keeps its time and note', async () => {
    const store = await openWithTest({ id: 'test', note: 'Cloudy' });
    store.clock.advanceTime(HOUR_MS);

    store.correctReading('ph', 7.6);

    expect(store.getState().records).toMatchObject([
      { id: 'test', createdAt: buildTimestamp(), note: 'Cloudy', ph: 7.6, lsi: 0.02 },
    ]);
  });

  it('recalculates a pending dose', async () => {
    const store = await openWithTest({ values: { sanitizer: 0 } });

    store.correctReading('sanitizer', 2);

    expect(store.getDose('liquid_chlorine').displayUnits.mL).toBe(25);
  });

  it('keeps an applied dose and does not plan it again', async () => {
    const store = await openWithAppliedDoses(LOW_SANITIZER);

    store.correctReading('sanitizer', 0);

    expect(store.getNewestRecord().doses).toMatchObject([
      { status: 'applied', displayUnits: { mL: 25 } },
    ]);
  });

  it('defers a new dose whose reading an applied dose has changed', async () => {
    const store = await openWithAppliedDoses({ ph: 8 });

    store.correctReading('alkalinity', 15);

    expect(store.getNewestRecord().doses).toMatchObject([
      { parameter: 'pH', status: 'applied' },
      { parameter: 'TA', status: 'deferred', reason: 'retest_required' },
    ]);
  });

  it('keeps an unchanged dose skipped', async () => {
    const store = await openWithTest({ values: { calcium: 10 } });
    store.dispatch(skipDose(store.getDose('calcium_increaser')));

    store.correctReading('temperature', 100);

    expect(store.getDose('calcium_increaser').status).toBe('skipped');
  });

  it('keeps an unchanged required dose unavailable', async () => {
    const store = await openWithTest({ values: UNBALANCED });
    store.dispatch(setDoseUnavailable(store.getDose('baking_soda'), true));

    store.correctReading('temperature', 100);

    expect(store.getDose('baking_soda').isUnavailable).toBe(true);
  });

  it('blocks a skipped dose that a gate now forbids', async () => {
    const store = await openWithTest({ values: LOW_SANITIZER });
    store.dispatch(skipDose(store.getDose('liquid_chlorine')));

    store.correctReading('ph', 6.8);

    expect(store.getDose('liquid_chlorine').status).toBe('blocked');
  });

  it('needs confirmation of a default pH when the correction leads to acid', async () => {
    const store = await openWithTest({ isPhConfirmed: false });

    expect(store.correctReading('alkalinity', 20)).toEqual({ kind: 'default_ph', step: 'ph' });
  });
});

describe('undoing a dose after a correction', () => {
  it('does not offer acid that the corrected pH forbids', async () => {
    const store = await openWithAppliedDoses({ alkalinity: 15, ph: 8 });
    store.correctReading('ph', 7);

    store.dispatch(undoDose(store.getDose('muriatic_acid')));

    expect(store.getDose('muriatic_acid')).toMatchObject({
      status: 'blocked',
      reason: 'ph_too_low_for_acid',
    });
  });

  it('removes a dose that the corrected reading does not need', async () => {
    const store = await openWithAppliedDoses({ sanitizer: 0 });
    store.correctReading('sanitizer', 10);

    store.dispatch(undoDose(store.getDose('liquid_chlorine')));

    expect(store.getNewestRecord().doses).toEqual([]);
  });

  it('offers the amount for the corrected reading', async () => {
    const store = await openWithAppliedDoses({ sanitizer: 0 });
    store.correctReading('sanitizer', 2);

    store.dispatch(undoDose(store.getDose('liquid_chlorine')));

    expect(store.getDose('liquid_chlorine').displayUnits.mL).toBe(25);
  });

  it('releases the dose that was deferred behind it', async () => {
    const store = await openWithAppliedDoses({ ph: 8 });
    store.correctReading('alkalinity', 15);

    store.dispatch(undoDose(store.getDose('muriatic_acid')));

    expect(store.getNewestRecord().doses).toMatchObject([
      { parameter: 'TA', status: 'recommended' },
      { parameter: 'pH', status: 'deferred', reason: 'alkalinity_out_of_target' },
    ]);
  });
});
