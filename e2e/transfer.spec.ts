import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { chooseFile } from './states/transferStates';
import { test, type AppDriver } from './support/AppDriver';

async function saveFile(app: AppDriver, buttonName: string) {
  const download = app.page.waitForEvent('download');
  await app.tapButtons(buttonName, 'Done');
  return readFile(await (await download).path(), 'utf8');
}

test('backs up, erases, and restores the same history on first launch', async ({ app }) => {
  await app.launchApp({ query: 'sample=three-months' });
  await app.tapControl('Setup');
  // An unsaved change in Setup must not block the switch to first launch.
  await app.tapControl('Bromine', 'radio');
  await app.tapButtons(/Your data/, /Erase all data/, 'Erase all data', 'Back up first');
  const backupText = await saveFile(app, 'Save backup');
  await app.tapButtons('Erase all data', 'Erase everything');
  await app.expectText('Everything is erased');
  await app.tapControl('Done');
  await app.expectText('Set up your spa');

  await app.restartApp();
  await app.tapControl(/Restore a backup/);
  await chooseFile(backupText, '400 gal · Chlorine')(app);
  await app.tapButtons('Restore', 'Done');
  await app.expectText('Start Test');

  await app.restartApp();
  await app.tapButtons('Setup', /Your data/, 'Back up');
  const secondBackup = JSON.parse(await saveFile(app, 'Save backup'));
  expect(secondBackup).toEqual({ ...JSON.parse(backupText), createdAt: expect.any(String) });
});

test('finds nothing new in its own export', async ({ app }) => {
  await app.launchApp({ query: 'sample=three-months' });
  await app.tapButtons('Setup', /Your data/, /Export a spreadsheet/);
  const csvText = await saveFile(app, 'Save spreadsheet');

  await app.tapControl(/Import tests/);
  await chooseFile(csvText, 'No tests to add')(app);

  await app.expectText(/^\d+ tests already here$/);
});

test('renders only the rejected rows near the viewport', async ({ app, page }) => {
  await app.launchApp({ data: {} });
  await app.tapButtons('Setup', /Your data/, /Import tests/);

  await chooseFile(`Date,pH\n${'someday,7.5\n'.repeat(2000)}`, '2,000 rows left out')(app);

  expect(await page.getByText(/^Row \d/).count()).toBeLessThan(100);
});
