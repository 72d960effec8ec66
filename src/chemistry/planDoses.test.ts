import { buildReadings, buildSettings } from '../../test/builders';
import { isTreatmentFinished, planDoses } from './planDoses';

function buildPlan(readings, settings = {}, previousCycles = []) {
  return planDoses(buildReadings(readings), buildSettings(settings), previousCycles);
}

describe('planDoses', () => {
  it('plans nothing for balanced water', () => {
    expect(buildPlan({})).toEqual({
      doses: [],
      advice: [],
      isAerationOn: false,
      isAerationRequired: false,
    });
  });

  it('plans required baking soda, then chlorine, with pH deferred', () => {
    expect(buildPlan({ sanitizerPpm: 1, taPpm: 40, ph: 7.2 }).doses).toMatchObject([
      { chemical: 'baking_soda', isRequired: true, displayUnits: { tsp: 6.25 } },
      { chemical: 'liquid_chlorine', status: 'recommended', displayUnits: { floz: 0.9, mL: 25 } },
      { chemical: 'soda_ash', status: 'deferred' },
    ]);
  });

  it('follows the test order when no dose is required', () => {
    const { doses } = buildPlan({ sanitizerPpm: 1, taPpm: 150, ph: 8, chPpm: 100 });

    expect(doses.map(({ parameter }) => parameter)).toEqual(['FC', 'TA', 'pH', 'CH']);
  });

  it('recommends acid for alkalinity and defers it for pH', () => {
    expect(buildPlan({ taPpm: 150, ph: 8 }).doses).toMatchObject([
      { parameter: 'TA', status: 'recommended' },
      { parameter: 'pH', status: 'deferred' },
    ]);
  });

  it.each([
    [true, { taPpm: 90 }],
    [true, { ph: 6.8 }],
    [false, { ph: 7 }],
    [false, { ph: 8 }],
  ])('sets isAerationOn to %s at %j', (expected, readings) => {
    expect(buildPlan(readings).isAerationOn).toBe(expected);
  });

  it('requires aeration when pH blocks the acid that alkalinity needs', () => {
    expect(buildPlan({ taPpm: 150, ph: 7.1 }).isAerationRequired).toBe(true);
  });

  it('ignores CYA and combined chlorine in bromine mode', () => {
    const plan = buildPlan({ cyaPpm: 100, combinedChlorinePpm: 2 }, { sanitizer: 'bromine' });

    expect(plan).toMatchObject({ doses: [], advice: [] });
  });

  it('ignores calcium in Basic mode', () => {
    expect(buildPlan({ chPpm: 50 }, { surface: 'basic' }).doses).toEqual([]);
  });

  it('replaces the cycle estimate with the cause of a stall', () => {
    const readings = buildReadings({ taPpm: 200, ph: 7.1 });
    const cycle = { before: readings, after: readings, isAerationOn: true, expectedTaChangePpm: 0 };

    expect(buildPlan(readings, {}, [cycle, cycle]).advice).toEqual([
      { kind: 'stalled', cause: 'weak_aeration' },
    ]);
  });

  it('diagnoses no stall once the treatment is finished', () => {
    const cycle = {
      before: buildReadings({ taPpm: 20 }),
      after: buildReadings(),
      expectedTaChangePpm: 22.5,
    };

    expect(buildPlan({}, {}, [cycle]).advice).toEqual([]);
  });
});

describe('isTreatmentFinished', () => {
  it.each([
    [true, 'only advice', { sanitizerPpm: 8, chPpm: 400 }, {}],
    [true, 'a dose of 0 mL', { ph: 7.7, taPpm: 50 }, { volume: 50 }],
    [false, 'a recommended dose', { sanitizerPpm: 1 }, {}],
    [false, 'a deferred dose', { sanitizerPpm: 15, ph: 8 }, {}],
    [false, 'aeration', { taPpm: 150, ph: 7.1 }, {}],
  ])('returns %s when %s remains', (expected, _description, readings, settings) => {
    expect(isTreatmentFinished(buildPlan(readings, settings))).toBe(expected);
  });
});
