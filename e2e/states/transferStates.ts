import {
  buildSoak,
  buildTest,
  buildTimestamp,
  buildWaterChange,
  DAY_MS,
} from '../../test/builders';
import {
  AMBIGUOUS_CSV,
  buildBackupText,
  buildCsvText,
  buildDailyTests,
  PARTLY_VALID_CSV,
  POOL_MATH_CSV,
} from '../../test/fixtures/transferFiles';
import {
  createStateOpener,
  failStorageMethod,
  openHistory,
  openSample,
  scrollToText,
  type StateOpener,
} from './openers';

const YOUR_DATA = ['Setup', /Your data/];
const RESTORE = [...YOUR_DATA, /Restore a backup/];
const IMPORT = [...YOUR_DATA, /Import tests/];
const EXPORT = [...YOUR_DATA, /Export a spreadsheet/];
const ERASE = [...YOUR_DATA, /Erase all data/];

const TESTS = buildDailyTests(42);
const BACKUP = buildBackupText({
  records: [
    ...TESTS,
    buildSoak({ createdAt: buildTimestamp(-43 * DAY_MS) }),
    buildWaterChange({ createdAt: buildTimestamp(-44 * DAY_MS) }),
  ],
});
const PARTLY_VALID_BACKUP = buildBackupText({
  records: [buildTest({ createdAt: buildTimestamp(DAY_MS) }), buildTest({ ph: 'high' }), ...TESTS],
});

function waitForText(text: string | RegExp): StateOpener {
  return (app) => app.expectText(text);
}

export function chooseFile(content: string | Buffer, expectedText: string | RegExp): StateOpener {
  return async (app) => {
    const chooser = app.page.waitForEvent('filechooser');
    await app.tapControl('Choose a file');
    await (
      await chooser
    ).setFiles({ name: 'file', mimeType: 'text/plain', buffer: Buffer.from(content) });
    await app.expectText(expectedText);
  };
}

/** Drops the first zero-delay timeout after 40% progress, which suspends the running task. */
const suspendTask: StateOpener = (app) =>
  app.page.evaluate(() => {
    const originalSetTimeout = window.setTimeout;
    window.setTimeout = (callback, delayMs) => {
      const percent = Number(document.querySelector('[role=progressbar]')?.ariaValueNow ?? 0);
      if (delayMs !== 0 || percent < 40) return originalSetTimeout(callback, delayMs);
      window.setTimeout = originalSetTimeout;
      return 0;
    };
  });

/** The states of Your data and of each transfer. */
export const TRANSFER_STATES: Record<string, StateOpener> = {
  'data-setup-row': openSample('Setup', scrollToText('Your data')),
  'data-first-launch-row': createStateOpener({}, scrollToText('Restore a backup')),
  'data-menu': openSample(...YOUR_DATA),
  'data-menu-empty': openHistory([], ...YOUR_DATA),

  'data-backup': openSample(...YOUR_DATA, 'Back up'),
  'data-backup-done': openSample(
    ...YOUR_DATA,
    'Back up',
    'Save backup',
    waitForText('Backup saved'),
  ),
  'data-export': openSample(...EXPORT),
  'data-export-empty': openHistory([], ...EXPORT),
  'data-export-done': openSample(...EXPORT, 'Save spreadsheet', waitForText('Spreadsheet saved')),

  'data-restore': openHistory([], ...RESTORE),
  'data-restore-preview': openHistory(
    TESTS.slice(30),
    ...RESTORE,
    chooseFile(BACKUP, 'entries to restore'),
  ),
  'data-restore-first-launch': createStateOpener(
    {},
    /Restore a backup/,
    chooseFile(BACKUP, 'entries to restore'),
  ),
  'data-restore-partly-readable': openHistory(
    [],
    ...RESTORE,
    chooseFile(PARTLY_VALID_BACKUP, '2 entries left out'),
  ),
  'data-restore-refused': openHistory(
    [],
    ...RESTORE,
    chooseFile(buildBackupText({ version: 2 }), /newer Dropwise/),
  ),
  'data-restore-done': createStateOpener(
    {},
    /Restore a backup/,
    chooseFile(BACKUP, 'entries to restore'),
    'Restore',
    waitForText('Backup restored'),
  ),
  'data-restore-failed': openHistory(
    [],
    ...RESTORE,
    chooseFile(BACKUP, 'entries to restore'),
    failStorageMethod('put'),
    'Restore',
    waitForText("Couldn't save everything"),
  ),

  'data-import': openHistory([], ...IMPORT),
  'data-import-progress': openHistory(
    [],
    ...IMPORT,
    suspendTask,
    chooseFile(buildCsvText(1000), /^[45]\d%$/),
  ),
  'data-import-cancelled': openHistory(
    [],
    ...IMPORT,
    suspendTask,
    chooseFile(buildCsvText(1000), 'Reading your file'),
    'Cancel',
  ),
  'data-import-refused': openHistory(
    [],
    ...IMPORT,
    chooseFile(Buffer.from(POOL_MATH_CSV, 'utf16le'), /CSV UTF-8/),
  ),
  'data-import-date-order': openHistory([], ...IMPORT, chooseFile(AMBIGUOUS_CSV, /^Which day/)),
  'data-import-preview': openHistory([], ...IMPORT, chooseFile(POOL_MATH_CSV, 'tests to add')),
  'data-import-partly-readable': openHistory(
    [],
    ...IMPORT,
    chooseFile(PARTLY_VALID_CSV, '3 rows left out'),
  ),
  'data-import-all-rejected': openHistory(
    [],
    ...IMPORT,
    chooseFile('Date,pH\nNov 3,7.5\nNov 4,7.6', '2 rows left out'),
  ),
  'data-import-nothing-new': openHistory(
    [buildTest({ type: 'quick_check' })],
    ...IMPORT,
    chooseFile(buildCsvText(1), '1 test already here'),
  ),
  'data-import-done': openHistory(
    [],
    ...IMPORT,
    chooseFile(POOL_MATH_CSV, 'tests to add'),
    'Import 3 tests',
    waitForText('3 tests imported'),
  ),

  'data-erase': openSample(...ERASE),
  'data-erase-confirmation': openSample(...ERASE, 'Erase all data'),
  'data-erase-done': openSample(
    ...ERASE,
    'Erase all data',
    'Erase everything',
    waitForText('Everything is erased'),
  ),
  'data-erase-failed': openSample(
    ...ERASE,
    failStorageMethod('delete'),
    'Erase all data',
    'Erase everything',
    waitForText("Couldn't erase your data"),
  ),
};
