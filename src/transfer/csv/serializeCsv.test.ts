import Papa from 'papaparse';
import { applyAllDoses, buildSettings, buildSoak, buildTest, NOW_MS } from '../../../test/builders';
import { LOW_SANITIZER } from '../../../test/scenarios';
import { parseTestLogCsv } from '../parseTestLogCsv';
import { runTaskSync } from '../task';
import { serializeCsv } from './serializeCsv';

function exportText(records, settings = {}) {
  return runTaskSync(serializeCsv(records, buildSettings(settings))).text;
}

function exportRow(record, settings = {}) {
  return Papa.parse(exportText([record], settings), { header: true }).data[0];
}

it('starts with a byte order mark and ends each row with CRLF', () => {
  expect(exportText([buildTest()])).toMatch(/^\ufeffDate,.*\r\n.*\r\n$/);
});

it('writes readings as plain numbers under headers with units', () => {
  expect(exportRow(buildTest(), { tempUnit: 'C' })).toMatchObject({
    Date: '2027-01-10 17:05:00',
    'Temperature (°C)': '38.889',
    'Free chlorine (ppm)': '4',
    'Total bromine (ppm)': '',
    'Saturation index': '-0.08',
    'Volume (gal)': '400',
  });
});

it('writes the corrected amount of an applied dose', () => {
  const test = applyAllDoses(buildTest({ values: LOW_SANITIZER }));
  test.doses[0].correctedAmountBase = 25;

  expect(exportRow(test)['Liquid chlorine added (mL)']).toBe('25');
});

it('omits a dose that was not applied', () => {
  expect(exportRow(buildTest({ values: LOW_SANITIZER }))['Liquid chlorine added (mL)']).toBe('');
});

describe.each(['=1+1', '+1', '-5', '@home', '=A1\nsecond line', "'=quoted"])(
  'the note %j',
  (note) => {
    it('is exported as text', () => {
      expect(exportRow(buildTest({ note })).Notes).toBe(`'${note}`);
    });

    it('is imported unchanged', () => {
      const { records } = parseTestLogCsv(exportText([buildTest({ note })]), { nowMs: NOW_MS });

      expect(records[0].note).toBe(note);
    });
  },
);

it('imports its tests and skips its other rows without an error', () => {
  const text = exportText([buildSoak(), buildTest({ note: 'a\0b' })], { tempUnit: 'C' });

  expect(parseTestLogCsv(text, { nowMs: NOW_MS })).toMatchObject({
    records: [
      { tempF: 102, sanitizerPpm: 4, taPpm: 80, ph: 7.5, chPpm: 200, cyaPpm: 30, note: 'ab' },
    ],
    errors: [],
  });
});
