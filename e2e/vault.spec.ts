import { expect } from '@playwright/test';
import { buildTest, buildTimestamp, DAY_MS } from '../test/builders';
import { test } from './support/AppDriver';
import { swipeLeft } from './support/swipeLeft';

const records = [7.5, 7.8, 7.2].map((ph, ageDays) =>
  buildTest({ values: { ph }, createdAt: buildTimestamp(-ageDays * DAY_MS) }),
);

test.beforeEach(async ({ app }) => {
  await app.launchApp({ data: { records } });
  await app.tapControl('Vault');
});

test('deletes a test by swiping, permanently', async ({ app, page }) => {
  await swipeLeft(page.getByRole('button', { name: /^Today/ }));
  await app.advanceTime(1000);
  await app.getText('Delete').tap();
  await app.tapControl('Delete test');

  await app.restartApp();
  await app.tapControl('Vault');

  await expect(page.getByRole('button', { name: /Chlorine · Pro/ })).toContainText([
    /Yesterday/,
    /Jan 8/,
  ]);
});

test('opens the test of a touched chart point', async ({ app, page }) => {
  await app.tapControl('Trends', 'tab');

  await page.getByRole('img', { name: /^pH chart/ }).tap();
  await app.tapControl(/^pH 7\.8 Yesterday/);

  await expect(page.getByRole('group', { name: /^pH 7\.8, High/ })).toBeVisible();
});
