import { expect } from '@playwright/test';
import { buildTest, MINUTE_MS } from '../test/builders';
import { UNBALANCED } from '../test/scenarios';
import { test } from './support/AppDriver';

const UNCHANGED_LAST_STEPS = { 'calcium hardness': 0, 'cyanuric acid': 0 };

test('takes a fresh install from Setup to a dose plan that survives a restart', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.stepValue('volume', 40);
  await app.tapControl('Pro', 'radio');
  await app.tapButtons('Save', 'Start Test');
  await app.enterSteps({
    temperature: 2,
    'free chlorine': 2,
    'total alkalinity': 4,
    pH: -3,
    'calcium hardness': 20,
    'cyanuric acid': 3,
  });
  await app.expectText('−0.75');

  await app.restartApp();
  await app.tapControl(/Open dose plan/);

  await expect(page.getByRole('group')).toContainText([
    /Baking soda.*Required.*2 tbsp \+ ¼ tsp/,
    /Liquid chlorine.*0\.9 fl oz · 25 mL/,
    /Soda ash.*Later/,
  ]);
});

test('reaches balanced water through two re-tests and a restart during the timer', async ({
  app,
}) => {
  await app.launchApp({ data: { records: [buildTest({ values: UNBALANCED })] } });
  await app.tapButtons(/Open dose plan/, 'Start jets timer');

  await app.advanceTime(12 * MINUTE_MS);
  await app.restartApp();
  await app.expectText('33:00');

  await app.tapButtons(/Next: liquid chlorine/, 'Start jets timer');
  await app.finishTimer();
  await app.tapControl('Done, re-test');
  await app.enterSteps({
    temperature: 0,
    'free chlorine': 7,
    'total alkalinity': 6,
    pH: 1,
    ...UNCHANGED_LAST_STEPS,
  });
  await app.tapButtons('See dose plan', 'Start jets timer');
  await app.expectText('Soda ash');

  await app.finishTimer();
  await app.tapControl('Done, re-test');
  await app.enterSteps({
    temperature: 0,
    'free chlorine': 7,
    'total alkalinity': 7,
    pH: 3,
    ...UNCHANGED_LAST_STEPS,
  });
  await app.tapControl('See dose plan');

  await app.expectText('Nothing more to add');
  await app.expectText('Balanced in 2 rounds.');
});

test('advances one step on a double tap of Next', async ({ app, page }) => {
  await app.launchApp({ data: {} });
  await app.tapControl('Start Test');
  await app.advanceTime(1000);

  await page.getByRole('button', { name: 'Next' }).dblclick();

  await app.expectText('Step 2 of 6');
});

test('repeats the volume key by 100 while it is held', async ({ app, page }) => {
  await app.launchApp();

  await page.getByRole('button', { name: 'Increase volume' }).hover();
  await page.mouse.down();

  await app.expectText(/^(1,)?[3-9]00$/);
});

test('keeps the countdown after a time zone change', async ({ app, page }) => {
  const session = await page.context().newCDPSession(page);
  await app.launchApp({ data: { records: [buildTest({ values: UNBALANCED })] } });
  await app.tapButtons(/Open dose plan/, 'Start jets timer');

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Chatham' });
  await app.advanceTime(5 * MINUTE_MS);

  await app.expectText('40:00');
});
