import fc from 'fast-check';
import {
  applyAllDoses,
  buildImportedRecord,
  buildQuickCheck,
  buildSettings,
  buildSoak,
  buildTest,
  buildTimestamp,
  NOW_MS,
} from '../../../test/builders';
import {
  buildBackup,
  buildBackupText,
  buildDailyTests,
  POOL_MATH_CSV,
} from '../../../test/fixtures/transferFiles';
import { UNBALANCED } from '../../../test/scenarios';
import { runTaskSync } from '../task';
import { parseBackup } from './parseBackup';
import { serializeBackup } from './serializeBackup';

const TEST = buildTest({ id: 'a', values: UNBALANCED, note: '}]"{ \\ é' });
const [DOSE] = TEST.doses;
const TEXT = buildBackupText({ records: [TEST] });

function parseText(text) {
  return runTaskSync(parseBackup(text, NOW_MS));
}

it.each([
  ['as written', TEXT],
  ['with a byte order mark', `\ufeff${TEXT}`],
  [
    'indented, with its keys reordered',
    JSON.stringify({ records: [], ...JSON.parse(TEXT) }, null, 2),
  ],
])('reads a backup %s', (_name, text) => {
  expect(parseText(text)).toEqual({
    backup: buildBackup({ records: [TEST] }),
    rejectedRecords: [],
  });
});

it.each([
  ['an empty file', '', 'not_backup'],
  ['a CSV file', POOL_MATH_CSV, 'not_backup'],
  ['other JSON', '{"version":1,"records":[]}', 'not_backup'],
  ['a truncated backup', TEXT.slice(0, -50), 'damaged_backup'],
  [
    'an invalid volume',
    buildBackupText({ settings: buildSettings({ volume: 40_000 }) }),
    'damaged_backup',
  ],
  ['a newer version', '{"format":"dropwise-backup","version":2}', 'newer_version'],
])('refuses %s', (_name, text, failure) => {
  expect(parseText(text)).toEqual({ failure });
});

it.each([
  ['that is not an object', 7, 'invalid'],
  ['with an invalid field', { ...TEST, ph: '7.5' }, 'invalid'],
  ['with an overlong note', { ...TEST, note: 'a'.repeat(20_000) }, 'invalid'],
  ['dated February 31', { ...TEST, createdAt: '2026-02-31T00:00:00.000Z' }, 'invalid'],
  ["with another record's dose", { ...TEST, doses: [{ ...DOSE, sessionId: 'b' }] }, 'invalid'],
  ['with a repeated dose id', { ...TEST, doses: [DOSE, DOSE] }, 'invalid'],
  ['that is imported but has a dose', buildImportedRecord({ id: 'a', doses: [DOSE] }), 'invalid'],
  ['created in the future', { ...TEST, createdAt: buildTimestamp(1) }, 'future_date'],
  ['with a dose applied in the future', applyAllDoses(TEST, buildTimestamp(1)), 'future_date'],
])('rejects only the record %s', (_name, record, reason) => {
  expect(parseText(buildBackupText({ records: [record, buildTest({ id: 'b' })] }))).toMatchObject({
    backup: { records: [{ id: 'b' }] },
    rejectedRecords: [{ recordNumber: 1, reason }],
  });
});

it('reports increasing progress up to 1', () => {
  const fractions = [...parseBackup(buildBackupText({ records: buildDailyTests(500) }), NOW_MS)];

  expect(fractions.length).toBeGreaterThan(5);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

it('fits ten years of daily tests, checks and soaks with full notes in 50 MB', () => {
  const values = { sanitizer: 0, alkalinity: 20, ph: 8.2, calcium: 1 };
  const records = [buildTest({ values }), buildQuickCheck({ values }), buildSoak()].map(
    (record) => ({ ...applyAllDoses(record), note: 'a'.repeat(500) }),
  );

  expect(buildBackupText({ records }).length * 3653).toBeLessThan(50_000_000);
});

it('writes no backup that is too large to restore', () => {
  const records = Array(51).fill({ note: 'a'.repeat(1_000_000) });

  expect(runTaskSync(serializeBackup(buildBackup({ records })))).toEqual({
    failure: 'backup_too_large',
  });
});

it('never throws, whatever is spliced into a backup', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    fc.stringMatching(/^[{}[\]",:\\0-9]*$/),
  );

  fc.assert(
    fc.property(
      fc.constantFrom('', TEXT),
      fc.nat(TEXT.length),
      fc.nat(9),
      fragment,
      (text, index, length, insertedText) => {
        parseText(text.slice(0, index) + insertedText + text.slice(index + length));
      },
    ),
    { seed: 7, numRuns: 2000 },
  );
});
