import {
  applyAllDoses,
  buildImportedRecord,
  buildTest,
  buildTimestamp,
  buildWaterChange,
  DAY_MS,
  HOUR_MS,
  NOW_MS,
} from '../../../test/builders';
import { UNBALANCED } from '../../../test/scenarios';
import { runTaskSync } from '../task';
import { planRestore } from './planRestore';

const OLD_TEST = buildTest({ id: 'a', values: UNBALANCED, createdAt: buildTimestamp(-DAY_MS) });
const EDITED_TEST = { ...OLD_TEST, note: 'Edited', updatedAt: buildTimestamp() };
const OPEN_TEST = buildTest({ values: UNBALANCED, createdAt: buildTimestamp(-HOUR_MS) });

function planRecords(backupRecords, localRecords = []) {
  return runTaskSync(planRestore(backupRecords, localRecords, NOW_MS));
}

it('replaces an older local copy', () => {
  expect(planRecords([EDITED_TEST], [OLD_TEST])).toEqual({
    records: [EDITED_TEST],
    replacedCount: 1,
    unchangedCount: 0,
  });
});

it('keeps a newer local copy', () => {
  expect(planRecords([OLD_TEST], [EDITED_TEST])).toEqual({
    records: [],
    replacedCount: 0,
    unchangedCount: 1,
  });
});

it('takes the newest of several copies in the backup', () => {
  expect(planRecords([OLD_TEST, EDITED_TEST, OLD_TEST]).records).toEqual([EDITED_TEST]);
});

it.each([
  ['has missing doses', { ...OLD_TEST, doses: [], hasMissingDoses: true }],
  ['came from a CSV export', buildImportedRecord({ id: 'a', createdAt: OLD_TEST.createdAt })],
])('replaces an equally new local copy that %s', (_name, localRecord) => {
  expect(planRecords([OLD_TEST], [localRecord]).records).toEqual([OLD_TEST]);
});

it('never replaces a test with its imported copy', () => {
  expect(planRecords([buildImportedRecord({ id: 'a' })], [OLD_TEST]).records).toEqual([]);
});

it.each([
  ['a recent test', OPEN_TEST],
  [
    'an old bromine fill',
    buildWaterChange({
      createdAt: buildTimestamp(-30 * DAY_MS),
      settings: { sanitizer: 'bromine' },
    }),
  ],
])('closes the open plan of %s', (_name, record) => {
  expect(planRecords([record]).records).toEqual([{ ...record, hasMissingDoses: true }]);
});

it('leaves a recent test unchanged when all its doses were applied', () => {
  const test = applyAllDoses(OPEN_TEST);

  expect(planRecords([test]).records).toEqual([test]);
});

it('leaves a plan open on the phone that made it', () => {
  expect(planRecords([OPEN_TEST], [OPEN_TEST]).records).toEqual([]);
});

it('does not reopen a closed plan on a second restore', () => {
  expect(planRecords([OPEN_TEST], planRecords([OPEN_TEST]).records).records).toEqual([]);
});

it.each([
  ['a test that is its own parent', { a: 'a' }, {}, [null]],
  ['a cycle below a valid link', { a: 'b', b: 'c', c: 'b' }, {}, ['b', 'c', null]],
  ['a cycle through a local test', { a: 'b' }, { b: 'a' }, [null]],
  ['two re-tests of one parent', { a: 'c', b: 'c', c: 'd' }, { d: null }, ['c', 'c', 'd']],
])('leaves no parent cycle after %s', (_name, backupLinks, localLinks, expectedParentIds) => {
  const buildTests = (links) =>
    Object.entries(links).map(([id, parentSessionId]) => buildTest({ id, parentSessionId }));

  const { records } = planRecords(buildTests(backupLinks), buildTests(localLinks));

  expect(records.map(({ parentSessionId }) => parentSessionId)).toEqual(expectedParentIds);
});
