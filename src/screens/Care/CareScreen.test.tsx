import { screen } from '@testing-library/react-native';
import {
  applyAllDoses,
  buildBorateAddition,
  buildSettings,
  buildSoak,
  buildTest,
  buildTimestamp,
  buildWaterChange,
  DAY_MS,
  MINUTE_MS,
} from '../../../test/builders';
import {
  advanceTime,
  chooseOption,
  enterSteps,
  expectNoText,
  expectTexts,
  getButton,
  pressButtons,
  renderApp,
  stepValue,
} from '../../../test/renderApp';

async function openCare(records = [], settings = {}) {
  const services = await renderApp({ records, settings: buildSettings(settings) });
  await pressButtons('Care');
  return services;
}

const YESTERDAY = buildTimestamp(-DAY_MS);

describe('a quick check', () => {
  it('asks for sanitizer and pH only, and gives the sanitizer dose', async () => {
    await openCare();
    await pressButtons(/^Quick check/);

    await enterSteps({ 'free chlorine': 2, pH: 0 });
    expectTexts("Don't soak yet");

    await pressButtons('See dose plan');
    expectTexts('0.9 fl oz · 25 mL');
  });

  it('blocks the dose at pH 6.9, and leads to a full test', async () => {
    await openCare();
    await pressButtons(/^Quick check/);
    await enterSteps({ 'free chlorine': 2, pH: -6 });

    await pressButtons('See dose plan');
    expectTexts('Raise pH first', 'pH needs a full test');

    await pressButtons('Start a full test');
    expectTexts('Step 1 of 6');
  });
});

describe('after a soak', () => {
  async function openSoak(testValues = {}, settings = {}) {
    const services = await openCare(
      [buildTest({ values: testValues, createdAt: YESTERDAY })],
      settings,
    );
    await pressButtons(/^After a soak/);
    return services;
  }

  it('gives 3¼ tsp of dichlor in full for one person-hour in 350 gal', async () => {
    await openSoak({}, { volume: 350, dichlorPhase: 'dichlor' });
    await stepValue('people', -1);
    await stepValue('minutes', 6);

    await pressButtons('See dose');

    expect(screen.getAllByLabelText('Dichlor')[0]).toHaveTextContent(
      /Add now \(50%\)1¾ tsp.*Full 3¼ tsp/,
    );
  });

  it('stages at most 10 ppm, and shows the excess', async () => {
    await openSoak();
    await stepValue('people', 10);

    await pressButtons('See dose');

    expect(screen.getAllByLabelText('Liquid chlorine')[0]).toHaveTextContent(
      /4\.2 fl oz · 126 mL.*7\.2 fl oz · 212 mL is held back/,
    );
  });

  it('offers the second half, or a quick check, only when the timer ends', async () => {
    await openSoak();
    await pressButtons('See dose', 'Start jets timer');
    expectTexts(/^Wait 45:00/);

    await advanceTime(45 * MINUTE_MS);

    expectTexts('Next: second half', 'You can add it now', 'Quick check');
  });

  it('edits the saved soak instead of adding another', async () => {
    await openSoak();
    await pressButtons('See dose', /^Soak saved/);
    await stepValue('people', 1);

    await pressButtons('See dose', 'Back', 'Care');

    expectTexts('3 of 133 bathers');
  });

  it('asks for a quick check first after a dosed soak is deleted', async () => {
    await openCare([applyAllDoses(buildSoak()), buildTest({ createdAt: YESTERDAY })]);
    await pressButtons('Back', 'Vault', /Soak/, 'Delete', 'Delete soak', 'Back');

    await pressButtons('Care', /^After a soak/);

    expectTexts('Do a quick check first');
  });

  it('makes Home ask for a test before the next soak', async () => {
    await openSoak();

    await pressButtons('See dose', 'Back');

    expectTexts('Test before the next soak');
  });

  it('asks for a quick check first after a sanitizer reading over 10 ppm', async () => {
    await openSoak({ sanitizer: 21 });

    expectTexts('Do a quick check first');
    expectNoText('See dose');
  });

  it('continues after the quick check that supplies a recent pH, without dosing twice', async () => {
    await openCare();
    await pressButtons(/^After a soak/, 'Quick check');
    await enterSteps({ 'free chlorine': 1, pH: 0 });
    expectNoText('See dose plan');

    await pressButtons('Log your soak');

    expect(getButton('See dose')).toBeEnabled();
  });

  it('leads to the advice when that quick check reads over 10 ppm', async () => {
    await openCare();
    await pressButtons(/^After a soak/, 'Quick check');
    await enterSteps({ 'free chlorine': 21, pH: 0 });

    await pressButtons('See dose plan');

    expectTexts('Chlorine is high');
  });
});

describe('a water change', () => {
  const usedWater = [
    buildSoak({ createdAt: YESTERDAY }),
    buildBorateAddition({ boratePpm: 40, createdAt: YESTERDAY }),
  ];

  it('resets age, bathers and borates at a fresh fill', async () => {
    await openCare(usedWater);
    expectTexts('2 of 133 bathers', '40 ppm in this water');

    await pressButtons('I changed the water', 'Save', 'Back');

    expectTexts('Filled Jan 10 · 0 of 133 bathers', '90', 'None in this water');
  });

  it('scales borates at a partial change', async () => {
    await openCare(usedWater);

    await pressButtons('I changed the water');
    await chooseOption('Partial');
    await pressButtons('Save', 'Back');

    expectTexts('30 ppm in this water');
  });

  it('leads from a partial change to a full test', async () => {
    await openCare();
    await pressButtons('I changed the water');
    await chooseOption('Partial');

    await pressButtons('Save');

    expectTexts('25% new water', 'Start Test');
  });

  it('asks before saving a second change on one day', async () => {
    await openCare([buildWaterChange()]);

    await pressButtons('I changed the water', 'Save');

    expectTexts('A water change is already saved for today.');
  });

  it('asks about the bromide reserve for a change on an earlier day', async () => {
    await openCare([], { sanitizer: 'bromine' });
    await pressButtons('I changed the water');

    await stepValue('days ago', 1);

    expectTexts('Did you add the bromide reserve?');
  });

  it('counts the age from a fill on an earlier day', async () => {
    await openCare();

    await pressButtons('I changed the water');
    await stepValue('days ago', 3);
    await pressButtons('Save');

    expectTexts(/^Filled Jan 7/, '87');
  });

  it('leads from a chlorine fill to a full test', async () => {
    await openCare();

    await pressButtons('I changed the water', 'Save', 'Start Test');

    expectTexts('Step 1 of 6');
  });

  it('leads from a bromine fill through two halves of bromide to a full test', async () => {
    await openCare([], { sanitizer: 'bromine', volume: 450 });
    await pressButtons('I changed the water', 'Save', 'See the bromide dose');
    expect(screen.getAllByText(/^Full .* 51 g$/)).toHaveLength(2);

    await pressButtons('Start jets timer');
    await advanceTime(45 * MINUTE_MS);
    await pressButtons(/^Next: second half/, 'Start jets timer');
    await advanceTime(45 * MINUTE_MS);
    await pressButtons('Start Test');

    expectTexts('Step 1 of 5');
  });
});

describe('an addition', () => {
  async function logAcid() {
    await openCare([buildTest({ values: { calcium: 10 } })]);
    await pressButtons(/^Log an addition/, /^Muriatic acid/);
    await stepValue('amount', 5);
    await pressButtons('Log it');
  }

  it('is recorded with its amount', async () => {
    await logAcid();

    expectTexts('Muriatic acid · 1.5 fl oz');
  });

  it('expires the verdict', async () => {
    await logAcid();

    await pressButtons('Back', 'Back');

    expectTexts('Test before you soak');
  });

  it('locks the open plan', async () => {
    await logAcid();

    await pressButtons('Back', 'Back');

    expectTexts('Start Test');
    expectNoText('Open dose plan');
  });
});

it('records borates on the water', async () => {
  await openCare();

  await pressButtons(/^Borates/);
  await stepValue('borates', 10);
  await pressButtons('Save');

  expectTexts('50 ppm in this water');
});

describe('with dichlor', () => {
  const settings = { volume: 350, dichlorPhase: 'dichlor' };
  const buildHistory = (soakCount) => [
    ...Array.from({ length: soakCount }, () =>
      applyAllDoses(buildSoak({ settings, createdAt: YESTERDAY })),
    ),
    buildTest({ settings, values: { cyanuricAcid: 20 }, createdAt: YESTERDAY }),
  ];

  it('estimates CYA from the last reading and the doses since', async () => {
    await openCare(buildHistory(1), settings);

    expectTexts('about 26 ppm');
    expectNoText('Time to switch to liquid chlorine');
  });

  it('switches new doses to liquid chlorine once CYA reaches 30 ppm', async () => {
    await openCare(buildHistory(2), settings);

    await pressButtons('Use liquid chlorine', /^After a soak/, 'See dose');

    expect(screen.getAllByLabelText('Liquid chlorine')).toHaveLength(2);
  });
});
