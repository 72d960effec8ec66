import { screen } from '@testing-library/react-native';
import {
  applyAllDoses,
  buildSettings,
  buildSoak,
  buildTest,
  buildTimestamp,
  buildWaterChange,
  HOUR_MS,
  MINUTE_MS,
} from '../../../test/builders';
import {
  advanceTime,
  chooseOption,
  expectNoText,
  expectTexts,
  getButton,
  getCard,
  pressButtons,
  pressHardwareBack,
  renderApp,
  stepValue,
} from '../../../test/renderApp';
import {
  HIGH_ALKALINITY,
  HIGH_ALKALINITY_LOW_PH,
  LOW_SANITIZER,
  LOW_SANITIZER_HIGH_PH,
  UNBALANCED,
} from '../../../test/scenarios';
import { reloadData } from '../../../test/storageHelpers';

async function openPlan(values, settings = {}) {
  const services = await renderApp({
    settings: buildSettings(settings),
    records: [buildTest({ values, settings })],
  });
  await pressButtons(/^Tested/, 'See dose plan');
  return services;
}

function applyActiveDose() {
  return pressButtons('Start jets timer', 'Back');
}

function getTimerButton(cardName) {
  return getCard(cardName).getByRole('button', { name: 'Start jets timer' });
}

describe('a card', () => {
  it('gives the measure, every unit, the full amount, the target and what to expect', async () => {
    await openPlan({ alkalinity: 4 });

    expectTexts(
      '2 tbsp + ¼ tsp',
      '6¼ tsp · 2.1 tbsp · 0.13 cup · 32 g',
      'Full 12¾ tsp · 64 g',
      'Alkalinity 40 → 65 ppm',
      'Expect about 50 ppm',
      'Sprinkle slowly over moving water.',
      /air off/,
    );
  });

  it('gives the primary amount in grams and mL when liters are chosen', async () => {
    await openPlan(UNBALANCED, { volumeUnit: 'L' });

    expectTexts('32 g', '25 mL · 0.9 fl oz');
  });

  it('for acid repeats the strength, alkalinity and pH that it relies on', async () => {
    await openPlan(HIGH_ALKALINITY);

    expectTexts(
      /400 gal at 31\.45% strength, alkalinity 200 and pH 7\.8/,
      /air on/,
      /needs about \d+ rounds/,
    );
  });

  it('that rounds to 0 tsp says "No dose needed", with the grams to weigh', async () => {
    await openPlan({ sanitizer: 5 }, { volume: 50, doseFormat: 'granular' });

    expectTexts('No dose needed', /weigh 0\.4 g/);
  });

  it('is recorded as applied by its timer button', async () => {
    await openPlan(LOW_SANITIZER);

    await applyActiveDose();

    expectTexts('Added', '0.9 fl oz at 5:05 PM', 'Jets running');
    expectNoText('Start jets timer');
  });

  it('is undone only after a confirmation, which also stops the timer', async () => {
    const { notifications } = await openPlan(LOW_SANITIZER);
    await applyActiveDose();

    await pressButtons('Undo', 'Keep as added');
    expectTexts('Added');

    await pressButtons('Undo', "I didn't add it");
    expectTexts('Add now (50%)');
    expect(notifications.timerNotification).toBeNull();
  });

  it('takes the amount that was really applied', async () => {
    await openPlan(LOW_SANITIZER);
    await applyActiveDose();

    await pressButtons('Change amount');
    await stepValue('amount', 3);
    await pressButtons('Save amount');

    expectTexts('1.2 fl oz at 5:05 PM');
  });

  it('activates the next one while it is skipped', async () => {
    await openPlan(LOW_SANITIZER_HIGH_PH);

    await pressButtons('Skip');
    expect(getTimerButton('Muriatic acid')).toBeEnabled();

    await pressButtons('Undo');
    expect(getTimerButton('Liquid chlorine')).toBeEnabled();
    expect(getTimerButton('Muriatic acid')).toBeDisabled();
  });
});

describe('the dose interval', () => {
  it('is shown on the second card before the first is applied', async () => {
    await openPlan(LOW_SANITIZER_HIGH_PH);

    expectTexts('Add now (50%)', 'Wait until 10 minutes after the liquid chlorine');
    expect(getCard('Muriatic acid').queryByRole('button', { disabled: false })).toBeNull();
  });

  it('counts down 10 minutes from the last addition', async () => {
    await openPlan(LOW_SANITIZER_HIGH_PH);
    await applyActiveDose();
    expectTexts('Wait 9:59 to add this');

    await advanceTime(10 * MINUTE_MS - 2000);
    expectNoText('Add now (50%)');
    expect(getTimerButton('Muriatic acid')).toBeDisabled();

    await advanceTime(1000);
    expect(getTimerButton('Muriatic acid')).toBeEnabled();
  });

  it('lets the owner record a dose that was already applied', async () => {
    await openPlan(LOW_SANITIZER_HIGH_PH);
    await applyActiveDose();

    await pressButtons('I already added it');

    expectTexts('45:00', 'Liquid chlorine', 'Muriatic acid');
  });

  it('applies after a dose of an earlier record', async () => {
    const soak = applyAllDoses(buildSoak({ createdAt: buildTimestamp(-5 * MINUTE_MS) }));
    await renderApp({ records: [buildTest({ values: { ph: 8 } }), soak] });

    await pressButtons(/^Open dose plan/);

    expectTexts('Wait 4:59 to add this');
  });
});

describe('the required baking soda', () => {
  it('disables the other cards and the re-test until it is applied', async () => {
    await openPlan(UNBALANCED);
    expect(getTimerButton('Liquid chlorine')).toBeDisabled();
    expect(getButton('Done, re-test')).toBeDisabled();

    await applyActiveDose();

    expect(getButton('Done, re-test')).toBeEnabled();
  });

  it('stays required but releases only the sanitizer when the owner has none', async () => {
    await openPlan({ ...UNBALANCED, calcium: 10 });

    await pressButtons("I don't have any");

    expect(getTimerButton('Liquid chlorine')).toBeEnabled();
    expect(getTimerButton('Calcium increaser')).toBeDisabled();
    expect(getButton('Done, re-test')).toBeDisabled();
  });

  it('can be added after the sanitizer that it released', async () => {
    await openPlan(UNBALANCED);
    await pressButtons("I don't have any");
    await applyActiveDose();

    await advanceTime(10 * MINUTE_MS);

    expect(getTimerButton('Baking soda')).toBeEnabled();
  });
});

describe('high alkalinity at a low pH', () => {
  it('blocks acid and starts the aeration', async () => {
    await openPlan(HIGH_ALKALINITY_LOW_PH);
    expectTexts('pH is too low for acid', 'Raise pH with air');

    await pressButtons('Start jets timer');

    expectTexts('45:00', /air on/, 'No chemicals, only air.');
  });

  it('offers the aeration again after its timer is stopped', async () => {
    await openPlan(HIGH_ALKALINITY_LOW_PH);

    await pressButtons('Start jets timer', 'Stop', 'Stop timer');

    expect(getTimerButton('Raise pH with air')).toBeEnabled();
  });
});

describe('a plan with no dose', () => {
  it('says that balanced water needs nothing, and leads Home', async () => {
    await openPlan({});
    expectTexts('Nothing to add', 'Your water is balanced.');

    await pressButtons('Done');

    expectTexts('Start Test');
  });

  it('gives advice for a reading that no product corrects', async () => {
    await openPlan({ calcium: 40 });

    expectTexts(/Replace about 50% of the water \(200 gal\)/);
    expectNoText('Your water is balanced.');
  });
});

describe('a read-only plan', () => {
  it('has no pending dose after 12 hours, but keeps its re-test', async () => {
    await openPlan(UNBALANCED);

    await advanceTime(12 * HOUR_MS);

    expectTexts('This plan is closed');
    expectNoText(/fl oz|tsp|Start jets timer/);
    expect(getButton('Done, re-test')).toBeEnabled();
  });

  it('has no re-test once the water is changed', async () => {
    await renderApp({ records: [buildWaterChange(), buildTest({ values: UNBALANCED })] });

    await pressButtons(/^Tested/, 'See dose plan');

    expectTexts('The water has been changed since.', 'Back to Home');
    expectNoText('Done, re-test');
  });
});

describe('"Done, re-test" with open cards', () => {
  async function listStoredStatuses(storage) {
    return (await reloadData(storage)).records[0].doses.map(({ status }) => status);
  }

  it('records which of them were applied', async () => {
    const { storage } = await openPlan(LOW_SANITIZER_HIGH_PH);

    await pressButtons('Done, re-test');
    await chooseOption(/^Muriatic acid/, 'checkbox');
    await pressButtons('Continue');

    expectTexts('Re-test · Step 1 of 6');
    expect(await listStoredStatuses(storage)).toEqual(['skipped', 'applied']);
  });

  it('changes nothing when the question is dismissed', async () => {
    const { storage } = await openPlan(LOW_SANITIZER);

    await pressButtons('Done, re-test');
    await chooseOption(/^Liquid chlorine/, 'checkbox');
    await pressHardwareBack();

    expectNoText('Which did you add?');
    expect(await listStoredStatuses(storage)).toEqual(['recommended']);
  });
});

it.each([
  ['offers', LOW_SANITIZER, 1],
  ['does not offer', LOW_SANITIZER_HIGH_PH, 0],
])('%s a quick check after the chlorine for %j', async (_name, values, expectedCount) => {
  await openPlan(values);

  await applyActiveDose();

  expect(screen.queryAllByText('Quick check')).toHaveLength(expectedCount);
});
