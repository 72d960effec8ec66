import {
  buildQuickCheck,
  buildSoak,
  buildTest,
  buildTimestamp,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '../../../test/builders';
import { openTestStore } from '../../../test/openTestStore';
import {
  HIGH_ALKALINITY_LOW_PH,
  LOW_SANITIZER,
  LOW_SANITIZER_HIGH_PH,
  UNBALANCED,
} from '../../../test/scenarios';
import { startTest } from '../draft/startDraft';
import { stopJetsTimer } from '../timer/timerThunks';
import { isAerationPending } from './doseQueue';
import {
  applyDose,
  correctDoseAmount,
  resolvePendingDoses,
  skipDose,
  startAeration,
  undoDose,
} from './planThunks';

function openPlan(values = LOW_SANITIZER_HIGH_PH) {
  return openTestStore({ records: [buildTest({ id: 'test', values })] });
}

async function openAfterFirstHalf() {
  const store = await openTestStore({ records: [buildSoak({ id: 'soak' })] });
  store.dispatch(applyDose(store.getDose('liquid_chlorine')));
  return store;
}

function listStatuses(store) {
  return store.getNewestRecord().doses.map(({ status }) => status);
}

describe('applyDose', () => {
  it('records the time and starts a 45-minute timer', async () => {
    const store = await openPlan();

    store.dispatch(applyDose(store.getDose('liquid_chlorine')));

    expect(store.getDose('liquid_chlorine')).toMatchObject({
      status: 'applied',
      appliedAt: buildTimestamp(),
    });
    expect(store.getState().timer).toMatchObject({
      sessionId: 'test',
      endsAt: buildTimestamp(45 * MINUTE_MS),
    });
  });
});

describe('skipDose', () => {
  it('ignores the required dose', async () => {
    const store = await openPlan(UNBALANCED);

    store.dispatch(skipDose(store.getDose('baking_soda')));

    expect(store.getDose('baking_soda').status).toBe('recommended');
  });

  it('skips the second half with the first', async () => {
    const store = await openTestStore({ records: [buildSoak()] });

    store.dispatch(skipDose(store.getDose('liquid_chlorine')));

    expect(listStatuses(store)).toEqual(['skipped', 'skipped']);
  });
});

describe('undoDose', () => {
  it.each([
    ['test', buildTest({ values: UNBALANCED })],
    ['quick check', buildQuickCheck({ values: LOW_SANITIZER })],
    ['soak', buildSoak()],
  ])('restores the plan of a %s and stops the timer', async (_type, record) => {
    const store = await openTestStore({ records: [record] });
    store.dispatch(applyDose(record.doses[0]));
    store.dispatch(correctDoseAmount(record.doses[0], 99));

    store.dispatch(undoDose(store.getNewestRecord().doses[0]));

    expect(store.getNewestRecord().doses).toEqual(
      record.doses.map((dose) => ({ ...dose, id: expect.any(String) })),
    );
    expect(store.getState().timer).toBeNull();
  });

  it('times the jets from the preceding dose again', async () => {
    const store = await openPlan();
    store.dispatch(applyDose(store.getDose('liquid_chlorine')));
    store.clock.advanceTime(10 * MINUTE_MS);
    store.dispatch(applyDose(store.getDose('muriatic_acid')));

    store.dispatch(undoDose(store.getDose('muriatic_acid')));

    expect(store.getState().timer.endsAt).toBe(buildTimestamp(45 * MINUTE_MS));
  });

  it('fits a reverted second half to a corrected first half', async () => {
    const store = await openAfterFirstHalf();
    const [firstHalf, secondHalf] = store.getNewestRecord().doses;
    store.dispatch(applyDose(secondHalf));
    store.dispatch(correctDoseAmount(firstHalf, 60));

    store.dispatch(undoDose(store.getNewestRecord().doses[1]));

    expect(store.getNewestRecord().doses[1].displayUnits.mL).toBe(18);
  });

  it('leaves another dose skipped', async () => {
    const store = await openPlan();
    store.dispatch(skipDose(store.getDose('liquid_chlorine')));
    store.dispatch(applyDose(store.getDose('muriatic_acid')));

    store.dispatch(undoDose(store.getDose('muriatic_acid')));

    expect(listStatuses(store)).toEqual(['skipped', 'recommended']);
  });
});

describe('correctDoseAmount', () => {
  // The full amount for this soak is 77.5 mL.
  it.each([
    ['keeps the second half after a smaller first half', 20, 39],
    ['reduces the second half after a larger first half', 60, 18],
    ['leaves no second half once the full amount is applied', 100, 0],
  ])('%s', async (_name, firstAmountMl, expectedAmountMl) => {
    const store = await openAfterFirstHalf();

    store.dispatch(correctDoseAmount(store.getDose('liquid_chlorine'), firstAmountMl));

    expect(store.getNewestRecord().doses[1].displayUnits.mL).toBe(expectedAmountMl);
  });
});

describe('resolvePendingDoses', () => {
  it('leaves the second half pending after an applied first half', async () => {
    const store = await openAfterFirstHalf();

    store.dispatch(resolvePendingDoses('soak', []));

    expect(listStatuses(store)).toEqual(['applied', 'recommended']);
  });

  it('skips the second half with a first half that was not applied', async () => {
    const store = await openTestStore({ records: [buildSoak({ id: 'soak' })] });

    store.dispatch(resolvePendingDoses('soak', []));

    expect(listStatuses(store)).toEqual(['skipped', 'skipped']);
  });

  it('applies the listed doses, skips the other pending ones and leaves gated ones', async () => {
    const store = await openPlan(UNBALANCED);

    store.dispatch(resolvePendingDoses('test', [store.getDose('baking_soda').id]));

    expect(listStatuses(store)).toEqual(['applied', 'skipped', 'deferred']);
  });

  it.each([
    ['now in an open plan', HOUR_MS, buildTimestamp(HOUR_MS)],
    ['at the test in an expired plan', DAY_MS, buildTimestamp()],
  ])('dates the dose %s', async (_name, elapsedMs, expectedTimestamp) => {
    const store = await openPlan();
    store.clock.advanceTime(elapsedMs);

    store.dispatch(resolvePendingDoses('test', [store.getDose('liquid_chlorine').id]));

    expect(store.getDose('liquid_chlorine').appliedAt).toBe(expectedTimestamp);
  });
});

describe('startAeration', () => {
  async function openDuringAeration() {
    const store = await openPlan(HIGH_ALKALINITY_LOW_PH);
    store.dispatch(startAeration('test'));
    return store;
  }

  it('is undone by stopping the timer early', async () => {
    const store = await openDuringAeration();

    store.dispatch(stopJetsTimer());

    expect(isAerationPending(store.getNewestRecord())).toBe(true);
  });

  it('stays on record when the ended timer is cleared', async () => {
    const store = await openDuringAeration();
    store.clock.advanceTime(45 * MINUTE_MS);

    store.dispatch(stopJetsTimer());

    expect(store.getNewestRecord().aerationStartedAt).toBe(buildTimestamp());
  });

  it('stays on record after an early re-test', async () => {
    const store = await openDuringAeration();

    store.dispatch(startTest('test', 'test'));

    expect(store.getNewestRecord().aerationStartedAt).toBe(buildTimestamp());
  });
});
