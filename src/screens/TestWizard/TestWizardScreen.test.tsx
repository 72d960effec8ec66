import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  applyAllDoses,
  buildDraft,
  buildTest,
  buildTimestamp,
  DAY_MS,
  HOUR_MS,
} from '../../../test/builders';
import {
  advanceTime,
  chooseOption,
  expectNoText,
  expectTexts,
  getButton,
  listRerenderedTexts,
  pressButtons,
  pressHardwareBack,
  pressImmediately,
  renderApp,
  restartApp,
  stepValue,
} from '../../../test/renderApp';
import { LOW_SANITIZER } from '../../../test/scenarios';

async function resumeAtStep(currentStep, draftOptions = {}) {
  const services = await renderApp({ draft: buildDraft({ currentStep, ...draftOptions }) });
  await pressButtons(/^Resume test/);
  return services;
}

function expectCounter(label) {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

describe('a step', () => {
  it.each([
    ['sanitizer', ['10 mL', 'R-0870', 'R-0871', 'Pink', 'Clear']],
    ['combinedChlorine', ['R-0003', 'R-0871', 'Step 3 of 7']],
    ['alkalinity', ['25 mL', 'R-0007', 'R-0008', 'R-0009', 'Green', 'Red']],
    ['ph', ['44 mL', 'R-0004', 'Yellower than 7.0?', 'Choose 6.8', 'Past 8.0?', 'Choose 8.2']],
    ['calcium', ['25 mL', 'R-0010', 'R-0011L', 'R-0012', 'Red', 'Blue']],
    ['cyanuricAcid', ['7 mL', 'R-0013', '14 mL', 'No dot']],
  ])('gives the sample, reagents and end point of %s', async (step, expectedTexts) => {
    await resumeAtStep(step, { settings: { isCombinedChlorineTested: true } });

    expectTexts(...expectedTexts);
  });

  it("has help, which Android's back button closes without leaving the step", async () => {
    await resumeAtStep('sanitizer');

    await pressButtons('Help');
    expectTexts(/flashes and fades/, "Your kit's card comes first");

    await pressHardwareBack();
    expectNoText(/flashes and fades/);
    expectTexts('Step 2 of 6');
  });
});

describe('the counter', () => {
  it('counts every rapid tap, with a haptic tick and an announcement', async () => {
    const { haptics } = await resumeAtStep('sanitizer', { values: { sanitizer: 0 } });

    await stepValue('free chlorine', 7);

    expectTexts('3.5 ppm');
    expect(haptics.playTick).toHaveBeenCalledTimes(7);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('7 drops');
  });

  it('counts 0.2 ppm a drop in a 25 mL sample', async () => {
    await resumeAtStep('sanitizer', { values: { sanitizer: 8 } });

    await chooseOption('25 mL sample');

    expectTexts('1.6 ppm', '25 mL');
  });

  it('disables + at 150 drops', async () => {
    await resumeAtStep('sanitizer', { values: { sanitizer: 149 } });

    await stepValue('free chlorine', 2);

    expectCounter('150 drops');
    expect(getButton('Increase free chlorine')).toBeDisabled();
  });

  it('disables − at 10 °C', async () => {
    await resumeAtStep('temperature', { settings: { tempUnit: 'C' }, values: { temperature: 11 } });

    await stepValue('temperature', -2);

    expectCounter('10 °C');
    expect(getButton('Decrease temperature')).toBeDisabled();
  });

  it('counts a long press as one drop', async () => {
    await resumeAtStep('alkalinity', { values: { alkalinity: 3 } });

    await userEvent.longPress(getButton('Increase total alkalinity'), { duration: 1000 });

    expectCounter('4 drops');
  });

  it('is the only part that a drop tap re-renders', async () => {
    await resumeAtStep('sanitizer');
    const texts = ['Step 2 of 6', 'R-0871', 'Target 3–5', 'Next', 'Start Test', 'Resume test'];

    expect(await listRerenderedTexts(texts, () => stepValue('free chlorine', 1))).toEqual([
      'Target 3–5',
    ]);
  });
});

describe('navigation', () => {
  it('advances one step on a double tap, and announces it', async () => {
    await resumeAtStep('temperature');

    await pressButtons('Next');
    await pressImmediately(getButton('Next'));

    expectTexts('Step 2 of 6');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Free chlorine');
  });

  it('stays on Results after a double tap on the last Next', async () => {
    const { haptics } = await resumeAtStep('cyanuricAcid');

    await pressButtons('Next');
    await pressImmediately(getButton('See dose plan'));

    expectTexts('Results');
    expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['Back', () => pressButtons('Back')],
    ["Android's back button", pressHardwareBack],
  ])('goes back one step with %s, and from the first to Home', async (_name, goBack) => {
    await resumeAtStep('sanitizer');

    await goBack();
    expectCounter('102 °F');

    await goBack();
    expectTexts('Resume test', 'Step 1 of 6 · Temperature');
  });

  it('resumes at the same step and count after a restart', async () => {
    await renderApp({});
    await pressButtons('Start Test', 'Next');
    await stepValue('free chlorine', 3);

    await restartApp();
    await pressButtons(/^Resume test/);

    expectTexts('Free chlorine');
    expectCounter('3 drops');
  });

  it('ends after pH in Basic mode', async () => {
    await resumeAtStep('ph', { settings: { surface: 'basic' } });
    expectTexts('Step 4 of 4');

    await pressButtons('Next');

    expectTexts('Results');
  });

  it.each(['Close test', 'Next'])(
    'keeps the screen awake until %s ends the last step',
    async (buttonName) => {
      const { keepAwake } = await resumeAtStep('cyanuricAcid');
      expect(keepAwake.setKeepAwake).toHaveBeenLastCalledWith(true);

      await pressButtons(buttonName);

      expect(keepAwake.setKeepAwake).toHaveBeenLastCalledWith(false);
    },
  );
});

describe('a question', () => {
  it.each([
    ['alkalinity', 'Step 3 of 6', 'Step 4 of 6'],
    ['calcium', 'Step 5 of 6', 'Step 6 of 6'],
  ])('requires confirmation of 0 drops of %s', async (step, currentText, nextText) => {
    await resumeAtStep(step, { values: { [step]: 0 } });

    await pressButtons('Next', 'No, let me count');
    expectTexts(currentText);

    await pressButtons('Next', 'Yes, 0 drops');
    expectTexts(nextText);
  });

  it.each([
    ['Test it now', 'Step 4 of 6'],
    ['I measured 7.5', 'Results'],
  ])('about an untouched pH before acid leads from "%s" to %s', async (answer, expectedText) => {
    const { haptics } = await resumeAtStep('cyanuricAcid', {
      values: { alkalinity: 20 },
      confirmedSteps: [],
    });
    await pressButtons('Next');
    expectTexts('Is pH really 7.5?');
    expect(haptics.playWarning).toHaveBeenCalledTimes(1);

    await pressButtons(answer);

    expectTexts(expectedText);
  });

  it.each([
    ['Start again', 'Step 1 of 6'],
    ['I just took them', 'Step 6 of 6'],
  ])(
    'on resuming a test from the day before leads from "%s" to %s',
    async (answer, expectedText) => {
      await resumeAtStep('cyanuricAcid', { createdAt: buildTimestamp(-DAY_MS) });

      await pressButtons(answer);

      expectTexts(expectedText);
    },
  );

  it('about stale readings clears their counts when the test starts again', async () => {
    await resumeAtStep('cyanuricAcid', { createdAt: buildTimestamp(-DAY_MS) });

    await pressButtons('Start again', 'Next');

    expectCounter('0 drops');
  });

  it('about stale readings appears when they expire during the test', async () => {
    await resumeAtStep('cyanuricAcid');

    await advanceTime(DAY_MS);

    expectTexts('Are these readings fresh?');
  });

  it("is not answered by Android's back button", async () => {
    await resumeAtStep('alkalinity', { values: { alkalinity: 0 } });
    await pressButtons('Next');

    await pressHardwareBack();

    expectNoText('Did it change color at once?');
    expectTexts('Step 3 of 6');
  });
});

describe('a re-test', () => {
  async function startRetestAfterChlorine() {
    const parent = applyAllDoses(
      buildTest({ values: LOW_SANITIZER, createdAt: buildTimestamp(-HOUR_MS) }),
    );
    await renderApp({ records: [parent] });
    await pressButtons(/^Tested/, 'See dose plan', 'Done, re-test', 'Next');
  }

  const pressThroughSteps = () => pressButtons('Next', 'Next', 'Next', 'Next', 'Next');

  it("shows last time's count, with one tap to count from 0", async () => {
    await startRetestAfterChlorine();
    expectCounter('Last time, 2 drops');

    await pressButtons('Count from 0');

    expectCounter('0 drops');
  });

  it("counts the first drop from 0, not from last time's count", async () => {
    await startRetestAfterChlorine();

    await stepValue('free chlorine', 3);

    expectCounter('3 drops');
  });

  it('does not repeat the dose when Next is pressed without changing a value', async () => {
    await startRetestAfterChlorine();

    await pressThroughSteps();
    await pressButtons('Test it now');
    await pressThroughSteps();

    expectTexts('Is free chlorine still 1.0 ppm?');
  });

  it('shows what changed, and ends with nothing more to add', async () => {
    await startRetestAfterChlorine();
    await pressButtons('Count from 0');
    await stepValue('free chlorine', 6);

    await pressThroughSteps();
    expectTexts('Since today, 4:05 PM', '1.0 → 3.0', 'Ready to soak');

    await pressButtons('See dose plan');
    expectTexts('Nothing more to add', 'Balanced in 1 round.');
  });
});
