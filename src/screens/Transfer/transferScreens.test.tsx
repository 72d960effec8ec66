import { act, screen } from '@testing-library/react-native';
import { buildTest } from '../../../test/builders';
import {
  AMBIGUOUS_CSV,
  buildBackupText,
  buildDailyTests,
  buildPickedFile,
  PARTLY_VALID_CSV,
  POOL_MATH_CSV,
} from '../../../test/fixtures/transferFiles';
import { chooseOption, pressButtons, renderApp, restartApp } from '../../../test/renderApp';
import { LOW_SANITIZER } from '../../../test/scenarios';

/** Transfers yield through real timeouts, which a busy machine delays. */
const FIND_OPTIONS = { timeout: 20_000 };

function waitForText(text) {
  return screen.findByText(text, {}, FIND_OPTIONS);
}

async function openTransfer(buttonName, data = {}) {
  const services = await renderApp(data);
  await pressButtons('Setup', /Your data/, buttonName);
  return services;
}

async function chooseFile({ fileAccess }, text, expectedText, overrides = {}) {
  fileAccess.pickFile.mockResolvedValue(buildPickedFile(text, overrides));
  await pressButtons('Choose a file');
  await waitForText(expectedText);
}

describe('Restore', () => {
  it('leads from first launch to Home, with the restored plan closed', async () => {
    const services = await renderApp();
    await pressButtons(/Restore a backup/);
    await chooseFile(
      services,
      buildBackupText({ records: [buildTest({ values: LOW_SANITIZER })] }),
      '400 gal · Chlorine',
    );

    await pressButtons('Restore');
    await waitForText('Backup restored');
    await pressButtons('Done');

    expect(screen.getByText('Start Test')).toBeOnTheScreen();
    expect(screen.queryByText('Open dose plan')).toBeNull();
  });

  it('reports success only once a failed save has been retried', async () => {
    const services = await openTransfer(/Restore a backup/);
    await chooseFile(
      services,
      buildBackupText({ records: buildDailyTests(2) }),
      'entries to restore',
    );
    services.storage.failWrites(true);
    await pressButtons('Restore');
    await waitForText("Couldn't save everything");

    services.storage.failWrites(false);
    await pressButtons('Try again');

    await waitForText('Backup restored');
    expect(services.storage.items['sessions:0']).toContain('test-1');
  });
});

describe('Import', () => {
  it('lists rejected rows and saves nothing before the confirmation', async () => {
    const services = await openTransfer(/Import tests/);

    await chooseFile(services, PARTLY_VALID_CSV, '3 rows left out');

    expect(screen.getByText(`pH "75" isn't a possible reading.`)).toBeOnTheScreen();
    expect(Object.keys(services.storage.items)).toEqual(['settings:0']);
  });

  it('saves the tests in the date order that the owner chooses', async () => {
    await chooseFile(await openTransfer(/Import tests/), AMBIGUOUS_CSV, 'Which day is 03/11/2026?');

    await pressButtons('November 3, 2026');
    await waitForText('tests to add');
    await pressButtons('Import 2 tests');
    await waitForText('2 tests imported');
    await restartApp();
    await pressButtons('Setup', /Your data/);

    expect(screen.getByText('Nov 3, 2026 to Nov 4, 2026')).toBeOnTheScreen();
  });

  it('refuses a file over 50 MB without reading it', async () => {
    const readText = jest.fn();

    await chooseFile(await openTransfer(/Import tests/), '', 'That file is too big', {
      sizeBytes: 50_000_001,
      readText,
    });

    expect(readText).not.toHaveBeenCalled();
  });

  it('asks for CSV UTF-8 when decoding fails', async () => {
    const readText = () => Promise.reject(new Error('Invalid UTF-8'));

    await chooseFile(await openTransfer(/Import tests/), '', /UTF-8/, { readText });

    expect(screen.getByText(/save it as CSV UTF-8/)).toBeOnTheScreen();
  });

  it('stays cancelled when the file arrives afterward', async () => {
    let resolveText;
    const readText = () => new Promise((resolve) => (resolveText = resolve));
    await chooseFile(await openTransfer(/Import tests/), '', 'Reading your file', { readText });

    await pressButtons('Cancel');
    await act(async () => resolveText(POOL_MATH_CSV));

    expect(screen.getByText('Nothing was saved or changed.')).toBeOnTheScreen();
  });
});

describe('Back up', () => {
  it.each([
    ['Backup saved', async () => 'saved'],
    ['Canceled', async () => 'cancelled'],
    ["Couldn't save the file", () => Promise.reject(new Error('No space left'))],
  ])('shows "%s" to match the save dialog', async (expectedText, saveFile) => {
    const { fileAccess } = await openTransfer('Back up');
    fileAccess.saveFile.mockImplementation(saveFile);

    await pressButtons('Save backup');

    expect(await waitForText(expectedText)).toBeOnTheScreen();
  });
});

it('exports a CSV file named for today', async () => {
  const { fileAccess } = await openTransfer(/Export a spreadsheet/, { records: [buildTest()] });

  await pressButtons('Save spreadsheet');

  await waitForText('It has 1 row.');
  expect(fileAccess.saveFile.mock.calls).toMatchObject([
    [{ name: 'dropwise-history-2027-01-10.csv', mimeType: 'text/csv' }],
  ]);
});

it('erases despite an unsaved change in Setup, and then opens first launch', async () => {
  await renderApp({ records: [buildTest()] });
  await pressButtons('Setup');
  await chooseOption('Bromine');

  await pressButtons(/Your data/, /Erase all data/, 'Erase all data', 'Erase everything');
  await waitForText('Everything is erased');
  await pressButtons('Done');

  expect(screen.getByText('Set up your spa')).toBeOnTheScreen();
});

describe('Share', () => {
  it('passes the test to the share sheet', async () => {
    const { shareSheet } = await renderApp({ records: [buildTest()] });

    await pressButtons('Vault', /^Today/, /Share this test/);

    expect(shareSheet.shareText).toHaveBeenCalledWith(expect.stringContaining('Volume: 400 gal'));
  });

  it('says when the share sheet fails', async () => {
    const { shareSheet } = await renderApp({ records: [buildTest()] });
    shareSheet.shareText.mockRejectedValue(new Error('No activity found'));

    await pressButtons('Vault', /^Today/, /Share this test/);

    expect(await waitForText("Couldn't open sharing. Try again.")).toBeOnTheScreen();
  });
});
