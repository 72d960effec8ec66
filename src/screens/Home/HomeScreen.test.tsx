import { screen, within } from '@testing-library/react-native';
import {
  applyAllDoses,
  buildDraft,
  buildImportedRecord,
  buildQuickCheck,
  buildTest,
  buildTimestamp,
  buildWaterChange,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '../../../test/builders';
import {
  advanceTime,
  expectNoText,
  expectTexts,
  getButton,
  pressButtons,
  pressElement,
  renderApp,
  returnToForeground,
} from '../../../test/renderApp';
import { LOW_SANITIZER } from '../../../test/scenarios';
import { buildDosedTest, buildTimer } from '../../../test/storageHelpers';

it('shows the verdict, date, index and readings of the latest test', async () => {
  await renderApp({ records: [buildTest()] });

  expectTexts('Ready to soak', /^Tested today, 5:05 PM/, '−0.08', 'Balanced');
  for (const name of ['Chlorine 4.0, OK', 'Alkalinity 80, OK', 'pH 7.5, OK']) {
    expect(getButton(name)).toBeOnTheScreen();
  }
  expectNoText('Open dose plan');
});

it('warns against soaking, with the reason and the open plan', async () => {
  await renderApp({ records: [buildTest({ values: LOW_SANITIZER })] });

  expectTexts("Don't soak yet", /Chlorine is too low/, 'Open dose plan', 'Next: liquid chlorine');
});

it('labels a Basic index as an estimate', async () => {
  await renderApp({ records: [buildTest({ settings: { surface: 'basic' } })] });

  expectTexts('Saturation index · estimate');
});

it('takes the verdict from a newer quick check, and dates the older index', async () => {
  const test = buildTest({ createdAt: buildTimestamp(-DAY_MS) });

  await renderApp({ records: [buildQuickCheck({ values: LOW_SANITIZER }), test] });

  expectTexts("Don't soak yet", 'Saturation index · yesterday');
  expect(getButton('Chlorine 1.0, Low')).toBeOnTheScreen();
});

it('labels an index from before a water change', async () => {
  await renderApp({ records: [buildWaterChange(), buildTest()] });

  expectTexts('Saturation index · old water');
});

it('gives no verdict from imported readings', async () => {
  await renderApp({ records: [buildImportedRecord()] });

  expectTexts('Your log is in the Vault');
  expectNoText('Ready to soak');
});

it('expires the verdict and the open plan on a return the next day', async () => {
  await renderApp({ records: [buildTest({ values: { calcium: 10 } })] });
  expectTexts('Ready to soak', 'Open dose plan');

  await advanceTime(12 * HOUR_MS);
  await returnToForeground();

  expectTexts('Test before you soak', /^Tested yesterday, 5:05 PM/);
  expectNoText('Open dose plan');
});

it('expires the verdict once a dose is applied', async () => {
  await renderApp({ records: [buildTest({ values: { calcium: 10 } })] });

  await pressButtons(/^Open dose plan/, 'Start jets timer', 'Home');

  expectTexts('Test before you soak', 'Jets running');
});

it('shows an ended timer until it is cleared', async () => {
  await renderApp({ records: [applyAllDoses(buildDosedTest('test'))], timer: buildTimer('test') });
  await pressButtons('Home');
  await advanceTime(45 * MINUTE_MS);

  await pressButtons(/^Jets timer finished/, 'Clear');

  expectTexts('Start Test');
  expectNoText('Jets timer finished');
});

it('shows the age of the water, and then that it is due', async () => {
  await renderApp({ records: [buildWaterChange({ createdAt: buildTimestamp(-89 * DAY_MS) })] });
  expectTexts('Water is 89 days old', 'Drain by Jan 11');

  await advanceTime(DAY_MS);

  expectTexts('Time to change the water');
});

it('does not offer the bromide of a fill after a switch to chlorine', async () => {
  await renderApp({ records: [buildWaterChange({ settings: { sanitizer: 'bromine' } })] });

  expectNoText('Next: sodium bromide');
});

describe('Start Test with an unfinished test', () => {
  async function openQuestion() {
    await renderApp({ draft: buildDraft({ currentStep: 'alkalinity' }) });
    await pressButtons('Start Test');
    return within(screen.getByLabelText('You have an unfinished test'));
  }

  it.each([
    ['Resume test', 'Step 3 of 6'],
    ['Discard it', 'Step 1 of 6'],
    ['Cancel', 'Step 3 of 6 · Total alkalinity'],
  ])('leads from "%s" to "%s"', async (name, expectedText) => {
    const sheet = await openQuestion();

    await pressElement(sheet.getByRole('button', { name }));

    expectTexts(expectedText);
    expectNoText('You have an unfinished test');
  });
});

it('leads to About, which has the disclaimer, kit, privacy and version but no links', async () => {
  await renderApp({});

  await pressButtons('About');

  expectTexts(
    /does not replace professional testing/,
    /not affiliated with Taylor/,
    /collects no data/,
    /^Version \d/,
  );
  expect(screen.queryByRole('link')).toBeNull();
});

it('shows no reading of the water before a fresh fill', async () => {
  await renderApp({
    records: [
      buildQuickCheck(),
      buildWaterChange({ createdAt: buildTimestamp(-HOUR_MS) }),
      buildTest({ createdAt: buildTimestamp(-DAY_MS) }),
    ],
  });

  expect(getButton('pH 7.5, OK')).toBeOnTheScreen();
  expectNoText('Alkalinity');
});
