import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  applyAllDoses,
  buildSettings,
  buildTest,
  buildTimestamp,
  findDose,
  HOUR_MS,
} from '../../../test/builders';
import {
  expectNoText,
  expectTexts,
  pressButtons,
  pressHardwareBack,
  renderApp,
  stepValue,
} from '../../../test/renderApp';
import { LOW_SANITIZER, UNBALANCED } from '../../../test/scenarios';
import { reloadData } from '../../../test/storageHelpers';

// The Vault's list and tabs set timeouts, which would otherwise fire outside `act`.
jest.useFakeTimers();

/** Opens the detail of the record made at `NOW_MS`. */
async function openDetail(records, settings = {}) {
  const services = await renderApp({ records, settings: buildSettings(settings) });
  await pressButtons('Vault', /^Today, 5:05 PM/);
  return services;
}

it("shows the readings against the test's own targets and units", async () => {
  await openDetail([buildTest()], { sanitizer: 'bromine', tempUnit: 'C', volume: 800 });

  expectTexts('400 gal · Chlorine · Pro', 'Free chlorine', '50–80 ppm', '102 °F');
  expectNoText('Doses');
});

it('shows the status of each dose', async () => {
  const test = buildTest({ values: { ...UNBALANCED, calcium: 10 } });
  Object.assign(findDose(test, 'baking_soda'), { status: 'applied', appliedAt: test.createdAt });
  Object.assign(findDose(test, 'liquid_chlorine'), { status: 'skipped' });

  await openDetail([test]);

  expectTexts('2 tbsp + ¼ tsp at 5:05 PM', 'Skipped', 'Balance alkalinity first', 'Not added');
});

it('corrects the amount of an applied dose', async () => {
  await openDetail([applyAllDoses(buildTest({ values: LOW_SANITIZER }))]);

  await pressButtons(/^Liquid chlorine/);
  await stepValue('amount', -4);
  await pressButtons('Save amount');

  expectTexts('0.5 fl oz at 5:05 PM');
});

describe('in a chain of re-tests', () => {
  const chain = [
    buildTest({ parentSessionId: 'parent' }),
    buildTest({ id: 'parent', createdAt: buildTimestamp(-HOUR_MS) }),
  ];

  it('links to the parent and back to the re-test', async () => {
    await openDetail(chain);

    await pressButtons(/^Today, 4:05 PM/);
    expectTexts('Test', 'Re-tests');

    await pressButtons(/^Today, 5:05 PM/);
    expectTexts('Re-test 1', 'Re-test of');
  });

  it('returns to History past the detail of every deleted test', async () => {
    await openDetail(chain);

    await pressButtons(/^Today, 4:05 PM/, 'Delete', 'Delete both tests');

    expectTexts('Nothing here yet');
  });
});

describe('the note', () => {
  async function openNote() {
    const { storage } = await openDetail([buildTest()]);
    await pressButtons(/^Add a note/);
    return storage;
  }

  function typeNote(text) {
    return fireEvent.changeText(screen.getByLabelText('Note'), text);
  }

  it.each([
    ['Done', () => pressButtons('Done')],
    ["Android's back button", pressHardwareBack],
  ])('is saved by %s', async (_name, leaveNote) => {
    const storage = await openNote();
    await typeNote('Cloudy');

    await leaveNote();

    expectTexts('Edit note', 'Cloudy');
    expect((await reloadData(storage)).records[0].note).toBe('Cloudy');
  });

  it('is saved at a pause in typing', async () => {
    const storage = await openNote();

    await typeNote('Cloudy');
    await act(() => jest.advanceTimersByTime(1000));

    expect((await reloadData(storage)).records[0].note).toBe('Cloudy');
  });

  it('stops at 500 characters', async () => {
    const storage = await openNote();

    await typeNote('a'.repeat(501));
    expectTexts('500 of 500 · full');

    await pressButtons('Done');
    expect((await reloadData(storage)).records[0].note).toHaveLength(500);
  });
});
