import { fireEvent, screen } from '@testing-library/react-native';
import { buildPastTest, buildSoak, buildTest } from '../../../test/builders';
import {
  chooseOption,
  expectTexts,
  pressButtons,
  pressElement,
  pressHardwareBack,
  renderApp,
} from '../../../test/renderApp';

// The Vault's list and tabs set timeouts, which would otherwise fire outside `act`.
jest.useFakeTimers();

/** Opens Trends through the pH tile on Home. */
async function openTrends(records) {
  await renderApp({ records });
  await pressButtons(/^pH \d/);
}

it('needs two tests to show a trend', async () => {
  await openTrends([buildTest(), buildSoak()]);

  expectTexts('Need two tests to show a trend');
});

it('charts the tests of the chosen period', async () => {
  await openTrends([0, 5, 20, 60, 100].map((ageDays) => buildPastTest(ageDays)));
  expect(screen.getByLabelText(/^pH chart, 3 points/)).toBeOnTheScreen();

  await chooseOption('10 days');
  expect(screen.getByLabelText(/^pH chart, 2 points/)).toBeOnTheScreen();

  await chooseOption('90 days');
  expect(screen.getByLabelText(/^pH chart, 4 points/)).toBeOnTheScreen();
});

it('points to History when the tests are older than the period', async () => {
  await openTrends([buildPastTest(40), buildPastTest(50)]);

  expectTexts(/older tests are in History/);
});

it('summarizes a reading chart for screen readers', async () => {
  await openTrends([buildTest(), buildPastTest(5, { values: { ph: 8 } })]);

  expect(
    screen.getByLabelText('pH chart, 2 points, from 8.0 to 7.5, 1 on target'),
  ).toBeOnTheScreen();
});

it('summarizes the index chart, off-scale points included', async () => {
  await openTrends([buildTest(), buildPastTest(5, { values: { calcium: 0 } })]);

  expect(
    screen.getByLabelText(
      'Saturation index chart, 2 points, from Off the scale to −0.08, 1 on target',
    ),
  ).toBeOnTheScreen();
});

it('shows the value and date of a touched point, and leads to its test', async () => {
  await openTrends([buildTest(), buildPastTest(5, { values: { ph: 8 } })]);
  const chart = screen.getByLabelText(/^pH chart/);

  await fireEvent(chart, 'pressIn', { nativeEvent: { locationX: 0, locationY: 0 } });
  await pressElement(chart);
  await pressButtons(/^pH.*8\.0.*Jan 5, 5:05 PM/);

  expectTexts('+0.42', 'Add a note');
});

it("returns to Home on Android's back button", async () => {
  await openTrends([buildTest()]);

  await pressHardwareBack();

  expectTexts('Start Test');
});
