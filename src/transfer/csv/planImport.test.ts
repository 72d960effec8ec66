import * as v from 'valibot';
import { buildSettings, buildTest, buildTimestamp, NOW_MS } from '../../../test/builders';
import { POOL_MATH_CSV, SPREADSHEET_CSV } from '../../../test/fixtures/transferFiles';
import { historyRecordSchema } from '../../storage/schemas/records';
import { parseTestLogCsv } from '../parseTestLogCsv';
import { runTaskSync } from '../task';
import { planImport } from './planImport';
import { serializeCsv } from './serializeCsv';

const LOCAL_RECORDS = [buildTest({ id: 'local', createdAt: buildTimestamp(-12_345) })];
const OWN_EXPORT = runTaskSync(serializeCsv(LOCAL_RECORDS, buildSettings({ tempUnit: 'C' }))).text;

function planFile(text, localRecords = []) {
  return runTaskSync(planImport(parseTestLogCsv(text, { nowMs: NOW_MS }).records, localRecords));
}

describe.each([
  ['the Pool Math export', POOL_MATH_CSV],
  ['the spreadsheet log', SPREADSHEET_CSV],
  ['tests of one day', 'Date,pH,Note\n2026-11-02,7.5,am\n2026-11-02,7.5,pm\n2026-11-02,7.6,'],
])('%s', (_name, text) => {
  it('becomes valid records with distinct ids', () => {
    const records = v.parse(v.array(historyRecordSchema), planFile(text).records);

    expect(new Set(records.map(({ id }) => id)).size).toBe(3);
  });

  it('adds nothing the second time', () => {
    expect(planFile(text, planFile(text).records)).toEqual({ records: [], duplicateCount: 3 });
  });
});

it.each([
  ['unchanged', OWN_EXPORT],
  ['from another time zone', OWN_EXPORT.replace('17:04', '12:04')],
  ['without seconds or ids', OWN_EXPORT.replace('17:04:47', '17:04').replace('local', '')],
])("adds nothing from the phone's own export, %s", (_name, text) => {
  expect(planFile(text, LOCAL_RECORDS)).toEqual({ records: [], duplicateCount: 1 });
});

it('adds an exported row that was copied to enter another test', () => {
  const copiedRow = OWN_EXPORT.split('\n')[1].replace('2027-01-10', '2027-01-09');

  expect(planFile(OWN_EXPORT + copiedRow, LOCAL_RECORDS).records).toHaveLength(1);
});

it('orders the later of two rows with one date first', () => {
  const { records } = planFile('Date,pH\n2026-11-02,7.2\n2026-11-02,7.5');

  expect(records.map(({ ph }) => ph)).toEqual([7.5, 7.2]);
});
