import {
  applyAllDoses,
  buildDraft,
  buildQuickCheck,
  buildSettings,
  buildTest,
  buildTimestamp,
  buildWaterChange,
  DAY_MS,
} from '../../../test/builders';
import {
  chooseOption,
  enterSteps,
  expectNoText,
  expectTexts,
  getButton,
  pressButtons,
  renderApp,
} from '../../../test/renderApp';
import { LOW_SANITIZER } from '../../../test/scenarios';

const OLD_SETUP_MESSAGE = 'Its amounts were for your old setup. Test again for new ones.';

describe('after a change in Setup', () => {
  async function changeStrengthAndOpenPlan() {
    await renderApp({ records: [buildTest({ values: LOW_SANITIZER })] });
    await pressButtons('Setup');
    await chooseOption('10%');
    await pressButtons('Save', /Dose plan closed/);
  }

  it('withdraws the amount of an open plan', async () => {
    await changeStrengthAndOpenPlan();

    expectTexts(OLD_SETUP_MESSAGE);
    expectNoText(/fl oz/);
  });

  it('gives the new amount after a re-test', async () => {
    await changeStrengthAndOpenPlan();

    await pressButtons('Done, re-test', 'None of these', ...Array(6).fill('Next'), 'See dose plan');

    expectTexts(/1\.1 fl oz · 32 mL/);
  });

  it('offers no amount for a test that was in progress', async () => {
    const draft = buildDraft({ values: LOW_SANITIZER, currentStep: 'cyanuricAcid' });
    await renderApp({ settings: buildSettings({ volume: 200 }), draft });

    await pressButtons(/Resume test/, 'Next', 'See dose plan');

    expectTexts(OLD_SETUP_MESSAGE);
    expectNoText(/fl oz/);
  });

  it('says how to plan the bromide reserve again', async () => {
    const settings = buildSettings({ sanitizer: 'bromine', volume: 200 });
    await renderApp({
      settings,
      records: [buildWaterChange({ settings: { sanitizer: 'bromine' } })],
    });

    await pressButtons(/Dose plan closed/);

    expectTexts(/Delete this water change in the Vault, then record it again/);
  });

  it('withdraws a verdict that was for the other sanitizer', async () => {
    await renderApp({ settings: buildSettings({ sanitizer: 'bromine' }), records: [buildTest()] });

    expectTexts('Test before you soak', 'You have changed sanitizer since this test.');
  });
});

async function openQuickCheckPlan(...answers) {
  await pressButtons('Care', /Quick check/, ...answers);
  await enterSteps({ 'free chlorine': 2, pH: 0 });
  await pressButtons('See dose plan');
}

it('keeps the dose interval after the dosed record is deleted', async () => {
  await renderApp({ records: [applyAllDoses(buildTest({ values: { ph: 8 } }))] });
  await pressButtons('Vault', /^Today/, 'Delete', 'Delete test', 'Back');

  await openQuickCheckPlan('Test now anyway');

  expect(getButton('Start jets timer')).toBeDisabled();
});

it('opens a plan that a future record closed, once the owner confirms the date', async () => {
  await renderApp({ records: [buildQuickCheck({ createdAt: buildTimestamp(30 * DAY_MS) })] });
  expectTexts('Is it Jan 10, 2027, 5:05 PM?');
  await openQuickCheckPlan();

  await pressButtons('Yes, move 1 entry');

  expect(getButton('Start jets timer')).toBeEnabled();
  expectNoText(/^Is it/);
});

it('shows no timer that was started while the clock was ahead', async () => {
  const createdAt = buildTimestamp(30 * DAY_MS);
  const timer = { sessionId: 'test', endsAt: createdAt, notificationId: null };

  await renderApp({ records: [buildTest({ id: 'test', createdAt })], timer });

  expectTexts('Start Test');
  expectNoText('Jets running');
});
