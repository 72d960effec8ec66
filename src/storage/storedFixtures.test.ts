import allRecordsFixture from '../../test/fixtures/storage-v1-all-records.json';
import testsFixture from '../../test/fixtures/storage-v1-tests.json';
import { changeEveryField, openItems, reloadData } from '../../test/storageHelpers';

/** A fixture maps each key to its parsed value. Never edit one: installed apps hold such data. */
function openFixture(fixture) {
  const entries = Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]);
  return openItems(Object.fromEntries(entries));
}

describe.each([
  ['storage-v1-tests.json', testsFixture],
  ['storage-v1-all-records.json', allRecordsFixture],
])('%s', (_, fixture) => {
  it('opens with no problem', async () => {
    expect((await openFixture(fixture)).problems).toEqual([]);
  });

  it('keeps its records when a new test is saved', async () => {
    const { storage, data, saveChanges } = await openFixture(fixture);

    await saveChanges(changeEveryField(data));

    expect((await reloadData(storage)).records.slice(1)).toStrictEqual(data.records);
  });
});

describe('version 1 without optional fields', () => {
  it('loads the tests with their own settings, targets and doses', async () => {
    const { data } = await openFixture(testsFixture);

    expect(data.records).toMatchObject([
      {
        id: 'retest',
        parentSessionId: 'test',
        ph: 7.9,
        lsi: 0.32,
        doses: [{ chemical: 'muriatic_acid', appliedAt: '2027-01-02T18:05:00.000Z' }],
      },
      {
        id: 'test',
        createdAt: '2027-01-02T17:00:00.000Z',
        note: 'Cloudy after the party',
        tempF: 102,
        sanitizerPpm: 1,
        taPpm: 40,
        ph: 7.2,
        chPpm: 200,
        cyaPpm: 30,
        lsi: -0.75,
        settingsSnapshot: { sanitizer: 'chlorine', surface: 'pro' },
        targets: { alkalinity: { min: 50, max: 80 } },
        doses: [
          { chemical: 'baking_soda', status: 'applied', isRequired: true },
          { chemical: 'liquid_chlorine', status: 'applied', displayUnits: { floz: 0.9, mL: 25 } },
          { chemical: 'soda_ash', status: 'deferred', reason: 'alkalinity_out_of_target' },
        ],
      },
      {
        id: 'bromine-test',
        sanitizerPpm: 4.5,
        chPpm: null,
        settingsSnapshot: { sanitizer: 'bromine', surface: 'basic' },
        targets: { alkalinity: { min: 80, max: 120 } },
        doses: [],
      },
    ]);
  });

  it('loads the settings, draft and timer', async () => {
    const { data } = await openFixture(testsFixture);

    expect(data).toMatchObject({
      settings: { volume: 400, chlorineStrength: 12.5, acidStrength: 31.45 },
      draft: { parentSessionId: 'retest', currentStep: 'alkalinity', values: { alkalinity: 5 } },
      timer: { sessionId: 'retest', endsAt: '2027-01-02T18:50:00.000Z' },
    });
  });

  it('gives the optional fields their defaults', async () => {
    const { data } = await openFixture(testsFixture);

    expect(data.settings).toMatchObject({ calciumStrength: 77, dichlorPhase: 'off' });
    expect(data.records[0]).toMatchObject({
      combinedChlorineDrops: null,
      combinedChlorinePpm: null,
      boratePpm: 0,
      isCyaConfirmed: true,
      settingsSnapshot: { bromineKit: 'k2006', isCombinedChlorineTested: false },
      doses: [{ correctedAmountBase: null }],
    });
  });
});

describe('version 1 with every record type', () => {
  it('loads each record', async () => {
    const { data } = await openFixture(allRecordsFixture);

    expect(data.records).toMatchObject([
      { type: 'quick_check', sanitizerPpm: 1, ph: 7.4, hasMissingDoses: true },
      {
        type: 'soak',
        batherCount: 2,
        durationMinutes: 30,
        doses: [{ chemical: 'dichlor', correctedAmountBase: 10 }, { status: 'skipped' }],
      },
      {
        type: 'test',
        combinedChlorinePpm: 1,
        boratePpm: 50,
        isCyaConfirmed: false,
        advice: [
          { kind: 'combined_chlorine_high' },
          { kind: 'replace_water', fraction: 0.5 },
          { kind: 'adjust_index', change: { targetValue: 7.6 } },
        ],
      },
      { type: 'addition', doses: [{ chemical: 'baking_soda', stagedAmountBase: 22.226008 }] },
      { type: 'addition', boratePpm: 50, doses: [] },
      {
        type: 'water_change',
        replacedFraction: 0.5,
        doses: [{ chemical: 'sodium_bromide' }, { isSecondHalf: true }],
      },
      { type: 'imported', note: 'From a spreadsheet', tempF: null, taPpm: 80 },
    ]);
  });

  it('loads the optional settings and the preferences', async () => {
    const { data } = await openFixture(allRecordsFixture);

    expect(data).toMatchObject({
      settings: { calciumStrength: 94, bromineKit: 'k2106', dichlorPhase: 'dichlor' },
      preferences: {
        hasSeenNotificationPrompt: true,
        reminders: { hour: 9, testWeekday: 6, filterWeekday: 0, isDrainEnabled: true },
      },
    });
  });
});
