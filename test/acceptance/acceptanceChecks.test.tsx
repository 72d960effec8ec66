import { screen } from '@testing-library/react-native';
import { buildDraft, buildSettings, buildTest, buildTimestamp, MINUTE_MS } from '../builders';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeNotifications } from '../fakes/fakeNotifications';
import {
  advanceTime,
  chooseOption,
  enterSteps,
  expectNoText,
  expectTexts,
  getButton,
  getCard,
  invokeDeleteAction,
  pressButtons,
  pressElement,
  renderApp,
  restartApp,
  stepValue,
} from '../renderApp';

// The other screen tests stub this library for speed. Only here does its native prop parsing run.
jest.unmock('react-native-svg');

// The Vault's list and tabs set timeouts, which would otherwise fire outside `act`.
jest.useFakeTimers();

/** Finishes a test of the wizard `values`, which opens Results. */
async function openResults(values, settings = {}, serviceOverrides = {}) {
  const draft = buildDraft({ values, settings, currentStep: 'cyanuricAcid' });
  await renderApp({ settings: buildSettings(settings), draft }, serviceOverrides);
  await pressButtons(/^Resume test/, 'Next');
}

async function openDosePlan(...options) {
  await openResults(...options);
  await pressButtons('See dose plan');
}

function listCardTitles() {
  return screen
    .getAllByLabelText(/^(Baking soda|Liquid chlorine|Muriatic acid|Soda ash)$/)
    .map((card) => card.props['aria-label']);
}

it('1: a fresh install opens Setup and has no Vault data', async () => {
  await renderApp();
  expectTexts('Set up your spa');

  await stepValue('volume', 5);
  await pressButtons('Save', 'Vault');

  expectTexts('Nothing here yet');
});

it('2: saving 0 gal shows the error and stays on Setup', async () => {
  await renderApp();
  expectTexts('0', 'gallons');

  await pressButtons('Save');

  expectTexts('Enter 50–2,000 gal', 'Set up your spa');
});

it('3: a chlorine Pro test has its six steps in order, and none can be skipped', async () => {
  const stepTitles = [
    'Temperature',
    'Free chlorine',
    'Total alkalinity',
    'pH',
    'Calcium hardness',
    'Cyanuric acid',
  ];
  await renderApp({});
  await pressButtons('Start Test');

  for (const [stepIndex, title] of stepTitles.entries()) {
    expectTexts(title, `Step ${stepIndex + 1} of 6`);
    expectNoText(/skip/i);
    await pressElement(screen.getByLabelText(/^Increase/));
    await pressButtons('Next');
  }

  expectTexts('Results');
});

it('4: a bromine test has no CYA step and shows the alkalinity target 80–120', async () => {
  await renderApp({ settings: buildSettings({ sanitizer: 'bromine' }) });
  await pressButtons('Start Test');

  await enterSteps({ temperature: 0, 'total bromine': 4 });
  expectTexts('Total alkalinity', 'Target 80–120');

  await enterSteps({ 'total alkalinity': 9, pH: 0, 'calcium hardness': 1 });
  expectTexts('Results', '80–120 ppm');
  expectNoText(/Cyanuric acid/);
});

// The specification's "about −0.30" contradicts its own formula, which gives −0.08.
it('5: pH 7.5, 102 °F, CH 200, TA 80 and CYA 30 give corrected TA 70 and −0.08, balanced', async () => {
  await openResults({ ph: 7.5, temperature: 102, calcium: 20, alkalinity: 8, cyanuricAcid: 30 });

  expectTexts('Corrected alkalinity 70 ppm', 'Balanced');
  expect(screen.getByText('−0.08')).toHaveStyle({ color: '#48E0A0' });
});

it('6: pH 6.8 blocks the chlorine card with "Raise pH first"', async () => {
  await openDosePlan({ sanitizer: 2, ph: 6.8 });

  const card = getCard('Liquid chlorine');
  expect(card.getByText('Blocked')).toBeOnTheScreen();
  expect(card.getByText('Raise pH first')).toBeOnTheScreen();
  expect(card.queryByText(/fl oz|mL/)).toBeNull();
  expect(card.queryByRole('button')).toBeNull();
});

it('7: TA 30 puts baking soda first, with no Skip, and blocks acid', async () => {
  await openDosePlan({ sanitizer: 2, alkalinity: 3, ph: 8 });

  expect(listCardTitles()).toEqual(['Baking soda', 'Liquid chlorine', 'Muriatic acid']);
  expect(getCard('Baking soda').queryByText('Skip')).toBeNull();
  expect(getButton('Done, re-test')).toBeDisabled();
  expect(getCard('Muriatic acid').getByText('Blocked')).toBeOnTheScreen();
});

it('8: muriatic acid for 300 gal is capped at 3 fl oz, and the excess is carried forward', async () => {
  await openDosePlan({ alkalinity: 20, ph: 7.8 }, { volume: 300 });

  expectTexts('Full 3 fl oz · 88 mL', /7\.5 fl oz · 223 mL is carried forward/);
});

it('9: TA 150 with pH 8.0 recommends the alkalinity card and defers the pH card', async () => {
  await openDosePlan({ alkalinity: 15, ph: 8 });

  const [alkalinityCard, phCard] = screen.getAllByLabelText('Muriatic acid');
  expect(alkalinityCard).toHaveTextContent(/Alkalinity 150 → 65 ppm.*Add now \(50%\)/);
  expect(phCard).toHaveTextContent(/Later.*Balance alkalinity first$/);
});

it.each([
  ['liquid', ['Full 1.7 fl oz · 51 mL', '0.9 fl oz · 25 mL']],
  ['granular', ['Full 1¾ tsp · 9.1 g', '1 tsp · 0.3 tbsp · 0.02 cup · 4.5 g']],
])(
  '10: a %s card stages half of the full amount, in each unit',
  async (doseFormat, expectedTexts) => {
    await openDosePlan({ sanitizer: 2 }, { doseFormat });

    expectTexts('Add now (50%)', ...expectedTexts);
  },
);

it.each([
  ['notifies its end when allowed', 'exact', 45 * MINUTE_MS],
  ['schedules nothing when denied', 'denied', null],
])('11: the jets timer counts down from 45:00 and %s', async (_name, status, expectedDelayMs) => {
  const notifications = createFakeNotifications(status);
  const clock = createFakeClock();
  await openDosePlan({ sanitizer: 2 }, {}, { notifications, clock });

  await pressButtons('Start jets timer');
  const startedAtMs = clock.getNowMs();
  expectTexts('45:00');

  await advanceTime(1000);
  expectTexts('44:59');
  const { timerNotification } = notifications;
  expect(timerNotification && timerNotification.timestampMs - startedAtMs).toBe(expectedDelayMs);
});

it('12: Trends charts three tests, and a deleted one is gone after a restart', async () => {
  const records = [0, 5, 10].map((ageMinutes) =>
    buildTest({ createdAt: buildTimestamp(-ageMinutes * MINUTE_MS) }),
  );
  await renderApp({ records });
  await pressButtons('Vault');
  await chooseOption('Trends', 'tab');
  expect(screen.getAllByLabelText(/chart, 3 points/)).toHaveLength(4);

  await chooseOption('History', 'tab');
  await invokeDeleteAction(/^Today, 5:00 PM/);
  await pressButtons('Delete test');
  await chooseOption('Trends', 'tab');
  expect(screen.getAllByLabelText(/chart, 2 points/)).toHaveLength(4);

  await restartApp();
  await pressButtons('Vault');
  expectTexts('Today, 5:05 PM', 'Today, 4:55 PM');
  expectNoText('Today, 5:00 PM');
});

it('the worked example leads from a fresh install to −0.75, baking soda and then chlorine', async () => {
  await renderApp();
  await stepValue('volume', 40);
  await chooseOption('Pro');
  await pressButtons('Save', 'Start Test');

  await enterSteps({
    temperature: 2,
    'free chlorine': 2,
    'total alkalinity': 4,
    pH: -3,
    'calcium hardness': 20,
    'cyanuric acid': 3,
  });
  expectTexts('Results', '−0.75', "Don't soak yet");

  await restartApp();
  await pressButtons(/^Open dose plan/);
  expect(listCardTitles()).toEqual(['Baking soda', 'Liquid chlorine', 'Soda ash']);
  expect(getCard('Baking soda').getByText('Required')).toBeOnTheScreen();
  expect(getCard('Baking soda').getByText('2 tbsp + ¼ tsp')).toBeOnTheScreen();
  expect(getCard('Liquid chlorine').getByText('0.9 fl oz · 25 mL')).toBeOnTheScreen();
  expect(getCard('Soda ash').getByText('Later')).toBeOnTheScreen();
});
