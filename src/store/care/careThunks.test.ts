import {
  buildQuickCheck,
  buildSettings,
  buildSoak,
  buildTest,
  buildTimestamp,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '../../../test/builders';
import { openTestStore } from '../../../test/openTestStore';
import { recordAddition, recordSoak, recordWaterChange } from './careThunks';

const ONE_PERSON_HOUR = { batherCount: 2, durationMinutes: 30 };

function openWithSettings(overrides, records = []) {
  return openTestStore({ settings: buildSettings(overrides), records });
}

describe('recordSoak', () => {
  it('plans 7 ppm of dichlor, in two halves, for one person-hour in 350 gal', async () => {
    const store = await openWithSettings({ volume: 350, dichlorPhase: 'dichlor' });

    store.dispatch(recordSoak(ONE_PERSON_HOUR, 7.5));

    expect(store.getNewestRecord().doses).toMatchObject([
      { isSecondHalf: false },
      { isSecondHalf: true },
    ]);
    expect(store.getDose('dichlor').fullAmountBase).toBeCloseTo(16.7, 1);
  });

  it('blocks the dose when the last pH is below 7.0', async () => {
    const store = await openTestStore();

    store.dispatch(recordSoak(ONE_PERSON_HOUR, 6.9));

    expect(store.getNewestRecord().doses).toMatchObject([{ status: 'blocked' }]);
  });

  it('follows the last test although the clock was set back', async () => {
    const store = await openTestStore({ records: [buildTest()] });
    store.clock.advanceTime(-HOUR_MS);

    store.dispatch(recordSoak(ONE_PERSON_HOUR, 7.5));

    expect(store.getNewestRecord().type).toBe('soak');
  });
});

it('records the whole amount of an addition as applied', async () => {
  const store = await openTestStore();

  store.dispatch(recordAddition('muriatic_acid', 300));

  expect(store.getDose('muriatic_acid')).toMatchObject({
    status: 'applied',
    appliedAt: buildTimestamp(),
    displayUnits: { mL: 300 },
  });
});

describe('recordWaterChange', () => {
  it('plans 51 g of sodium bromide, in two halves, for 450 gal', async () => {
    const store = await openWithSettings({ volume: 450, sanitizer: 'bromine' });

    store.dispatch(recordWaterChange(1, 0));

    const expectedHalf = { chemical: 'sodium_bromide', stagedAmountBase: expect.closeTo(25.5, 0) };
    expect(store.getNewestRecord().doses).toMatchObject([expectedHalf, expectedHalf]);
  });

  it('inserts an earlier fill by its date, with no dose', async () => {
    const store = await openWithSettings({ sanitizer: 'bromine' }, [buildTest()]);

    store.dispatch(recordWaterChange(1, 5));

    expect(store.getState().records[1]).toMatchObject({
      type: 'water_change',
      createdAt: buildTimestamp(-5 * DAY_MS),
      doses: [],
    });
  });

  it.each([
    [1, 'dichlor'],
    [0.5, 'liquid'],
  ])(
    'with fraction %d leaves the dichlor method in the %s phase',
    async (fraction, expectedPhase) => {
      const store = await openWithSettings({ dichlorPhase: 'liquid' });

      store.dispatch(recordWaterChange(fraction, 0));

      expect(store.getState().settings.dichlorPhase).toBe(expectedPhase);
    },
  );

  it('does not return to dichlor for an earlier fill whose CYA has since reached 30 ppm', async () => {
    const store = await openWithSettings({ dichlorPhase: 'liquid' }, [buildTest()]);

    store.dispatch(recordWaterChange(1, 20));

    expect(store.getState().settings.dichlorPhase).toBe('liquid');
  });
});

it('dates an edited soak now, so that no later record locks its plan', async () => {
  const soak = buildSoak({ id: 'soak' });
  const store = await openTestStore({ records: [buildQuickCheck(), soak] });
  store.clock.advanceTime(MINUTE_MS);

  store.dispatch(recordSoak({ batherCount: 3, durationMinutes: 30 }, 7.5, soak));

  expect(store.getState().records).toMatchObject([
    { id: 'soak', batherCount: 3 },
    { type: 'quick_check' },
  ]);
});
