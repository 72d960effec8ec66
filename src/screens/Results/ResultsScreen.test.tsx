import { screen } from '@testing-library/react-native';
import { buildTest, HOUR_MS } from '../../../test/builders';
import {
  advanceTime,
  expectNoText,
  expectTexts,
  getButton,
  pressButtons,
  pressHardwareBack,
  renderApp,
  stepValue,
} from '../../../test/renderApp';
import { LOW_SANITIZER_HIGH_PH } from '../../../test/scenarios';

async function openResults(testOptions = {}) {
  const services = await renderApp({ records: [buildTest(testOptions)] });
  await pressButtons(/^(Tested|Checked)/);
  return services;
}

it.each([
  [7.2, '−0.38', 'Corrosive', '#FF7070'],
  [7.4, '−0.18', 'Slightly corrosive', '#FF9F57'],
  [7.6, '+0.02', 'Balanced', '#48E0A0'],
  [7.8, '+0.22', 'Slightly scaling', '#FFD466'],
  [8, '+0.42', 'Scaling', '#C29BFF'],
])('shows pH %d as %s, %s, in %s', async (ph, score, bandLabel, color) => {
  await openResults({ values: { ph } });

  expect(screen.getByLabelText(`Saturation index: ${score}, ${bandLabel}`)).toBeOnTheScreen();
  expect(screen.getByText(score)).toHaveStyle({ color });
});

it('marks each reading against its target', async () => {
  await openResults({ values: LOW_SANITIZER_HIGH_PH });

  expect(getButton('Free chlorine 1.0 ppm, Low, target 3–5 ppm')).toBeOnTheScreen();
  expect(getButton('Alkalinity 80 ppm, OK, target 50–80 ppm')).toBeOnTheScreen();
  expect(getButton('pH 8.0, High, target 7.4–7.6')).toBeOnTheScreen();
});

it('labels the index as an estimate in Basic mode', async () => {
  await openResults({ settings: { surface: 'basic' } });

  expectTexts('Saturation index', 'estimate');
  expectNoText('Calcium');
});

it.each([
  [{ alkalinity: 1 }, /no effective alkalinity/],
  [{ calcium: 0 }, /no calcium/],
])('says why %j is off the scale', async (values, expectedReason) => {
  await openResults({ values });

  expectTexts('Off the scale', expectedReason);
  expectNoText(/NaN|Infinity/);
});

it('warns against soaking although the index is balanced', async () => {
  await openResults({ values: { sanitizer: 0, temperature: 110 } });

  expectTexts('Balanced', "Don't soak yet", /Chlorine is too low.*hotter than 104 °F/);
});

it('says which reading to move when water on target is in the corrosive band', async () => {
  await openResults({ values: { ph: 7.4, alkalinity: 5, calcium: 15 } });

  expectTexts('−0.55', /^Keep alkalinity near 80 ppm/);
});

it('gives a quick check a verdict with its temperature condition, and no index', async () => {
  await openResults({ type: 'quick_check' });

  expectTexts('Ready to soak', /if the water is 104 °F or less/);
  expectNoText(/Saturation index/);
});

describe('correcting a reading', () => {
  async function lowerChlorineToOnePpm() {
    await openResults();
    await pressButtons(/^Free chlorine 4.0 ppm/);
    await stepValue('free chlorine', -6);
  }

  it('updates the verdict and the plan', async () => {
    await lowerChlorineToOnePpm();

    await pressButtons('Save');
    expectTexts('Results', "Don't soak yet");

    await pressButtons('See dose plan');
    expectTexts('0.9 fl oz · 25 mL');
  });

  it.each([
    ['Cancel', () => pressButtons('Cancel')],
    ['Close', () => pressButtons('Close test')],
    ["Android's back button", pressHardwareBack],
  ])('is abandoned by %s, and leaves no unfinished test', async (_name, leaveWizard) => {
    await lowerChlorineToOnePpm();

    await leaveWizard();
    expect(getButton(/^Free chlorine 4.0 ppm/)).toBeOnTheScreen();

    await pressButtons('Back', 'Start Test');
    expectTexts('Step 1 of 6');
  });

  it('is not offered once the plan is read-only', async () => {
    await openResults();

    await advanceTime(12 * HOUR_MS);

    expect(screen.queryByRole('button', { name: /^Free chlorine/ })).toBeNull();
  });
});
