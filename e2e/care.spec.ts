import { DAY_MS } from '../test/builders';
import { test, type AppDriver } from './support/AppDriver';

/** Logs 3 people for 60 minutes, which uses 18.4 ppm, and applies both halves of the dose. */
async function doseAfterSoak(app: AppDriver, expectedChemical: string) {
  await app.tapButtons('Care', /After a soak/);
  await app.stepValue('people', 1);
  await app.stepValue('minutes', 6);
  await app.tapButtons('See dose', 'Start jets timer');
  await app.expectText(expectedChemical);
  await app.finishTimer();
  await app.tapButtons(/Next: second half/, 'Start jets timer');
  await app.finishTimer();
}

test('follows a dichlor owner from a fresh fill to the next drain', async ({ app }) => {
  await app.launchApp({ data: {} });
  await app.tapButtons('Setup', /More options/);
  await app.tapControl(/^Dichlor/, 'checkbox');
  await app.tapButtons('Save', 'Care', 'I changed the water', 'Save', 'Start Test');
  await app.enterSteps({
    temperature: 0,
    'free chlorine': 0,
    'total alkalinity': 7,
    pH: 0,
    'calcium hardness': 18,
    'cyanuric acid': 0,
  });
  await app.tapButtons('See dose plan', 'Start jets timer');
  await app.expectText('Dichlor');
  await app.finishTimer();
  await app.tapControl('Home');

  for (let dayIndex = 0; dayIndex < 2; dayIndex += 1) {
    await app.advanceTime(DAY_MS);
    await doseAfterSoak(app, 'Dichlor');
    await app.tapControl('Home');
    await app.expectText('Test before the next soak');
  }
  await app.expectText('Time to switch to liquid chlorine');
  await app.tapControl('Use liquid chlorine');

  await app.advanceTime(DAY_MS);
  await doseAfterSoak(app, 'Liquid chlorine');
  await app.tapControl('Quick check');
  await app.enterSteps({ 'free chlorine': 8, pH: 1 });
  await app.expectText('Ready to soak');
  await app.tapControl('Done');

  await app.advanceTime(87 * DAY_MS);
  await app.expectText('Time to change the water');
});
