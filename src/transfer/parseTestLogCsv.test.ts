import fc from 'fast-check';
import { NOW_MS } from '../../test/builders';
import {
  AMBIGUOUS_CSV,
  buildBackupText,
  buildCsvText,
  PARTLY_VALID_CSV,
  POOL_MATH_CSV,
  SPREADSHEET_CSV,
} from '../../test/fixtures/transferFiles';
import { parseTestLogCsv } from './parseTestLogCsv';

const EMPTY_FIELDS = {
  sanitizer: null,
  sanitizerPpm: null,
  tempF: null,
  taPpm: null,
  ph: null,
  chPpm: null,
  cyaPpm: null,
  note: '',
};

function parseCsv(text, options = {}) {
  return parseTestLogCsv(text, { nowMs: NOW_MS, ...options });
}

function buildRow(localTime, fields) {
  return { ...EMPTY_FIELDS, createdAt: new Date(localTime).toISOString(), ...fields };
}

function parseCells(names, cells, options = {}) {
  return parseCsv(`Date;${names}\n2026-11-02;${cells}`, options).records[0];
}

describe('reference files', () => {
  it('reads the Pool Math export', () => {
    expect(parseCsv(POOL_MATH_CSV)).toEqual({
      records: [
        buildRow('2026-11-02T19:15:20', {
          sanitizer: 'chlorine',
          sanitizerPpm: 4.5,
          ph: 7.6,
          taPpm: 70,
          chPpm: 160,
          cyaPpm: 30,
          tempF: 101,
        }),
        buildRow('2026-11-05T00:05:41', {
          sanitizer: 'chlorine',
          sanitizerPpm: 2,
          ph: 7.8,
          note: 'after guests, a bit cloudy',
        }),
        buildRow('2026-11-09T09:30', { ph: 7.4, taPpm: 60, tempF: 99 }),
      ],
      errors: [],
    });
  });

  it('reads the spreadsheet log', () => {
    const sanitizer = 'bromine';

    expect(parseCsv(SPREADSHEET_CSV).records).toEqual([
      buildRow('2026-11-03T00:00', {
        sanitizer,
        sanitizerPpm: 4.5,
        ph: 7.6,
        taPpm: 90,
        tempF: 100.4,
      }),
      buildRow('2026-11-14T00:00', {
        sanitizer,
        sanitizerPpm: 2.25,
        ph: 7.8,
        taPpm: 100,
        tempF: 101.3,
        note: 'filter rinsed',
      }),
      buildRow('2026-11-21T00:00', { sanitizer, sanitizerPpm: 5, ph: 7.5, tempF: 102.2 }),
    ]);
  });

  it.each([
    ['CRLF', (text) => text.replace(/\r?\n/g, '\r\n')],
    ['CR', (text) => text.replace(/\r?\n/g, '\r')],
    ['a byte order mark', (text) => `\ufeff${text}`],
    ['a title', (text) => `My pH, by date\n\n${text}`],
    ['empty rows', (text) => text.replace(/\n/g, '\n\n')],
    ['uppercase names', (text) => text.replace(/.*Date.*/, (line) => line.toUpperCase())],
    ['tabs', (text) => text.replace(/;|(?<="),(?=")/g, '\t')],
    ['NULL cells', (text) => text.replace(/""/g, 'NULL').replace('7,5;;', '7,5;NULL;')],
  ])('reads both the same with %s', (_name, transformText) => {
    for (const text of [POOL_MATH_CSV, SPREADSHEET_CSV]) {
      expect(parseCsv(transformText(text))).toEqual(parseCsv(text));
    }
  });
});

describe('columns', () => {
  it.each(['FC', 'free_chlorine', 'Chlorine (free), mg/L', 'Free Chlorine (FC)', 'FC (3-5 ppm)'])(
    'reads "%s" as free chlorine',
    (name) => {
      expect(parseCells(name, '3')).toMatchObject({ sanitizer: 'chlorine', sanitizerPpm: 3 });
    },
  );

  it.each([
    'Total chlorine',
    'Chlorine (total)',
    'TC',
    'CC',
    'Target FC',
    'pH target',
    'Ideal pH',
    'pH+',
    'Chlorine added',
    'Bromine (tsp)',
    'Hardness (°dH)',
  ])('takes no reading from "%s"', (name) => {
    expect(parseCells(`${name};TA`, '7;80')).toEqual(buildRow('2026-11-02T00:00', { taPpm: 80 }));
  });

  it('prefers free chlorine to a column named only Chlorine', () => {
    expect(parseCells('Chlorine;Free chlorine', '5;3').sanitizerPpm).toBe(3);
  });

  it('takes the configured sanitizer from a row with both', () => {
    expect(parseCells('FC;Bromine', '2;4.5', { sanitizer: 'bromine' }).sanitizerPpm).toBe(4.5);
  });

  it('applies a row of units under the header', () => {
    expect(parseCsv('Date,Chlorine,Temp\n,oz,°F\n2026-11-02,2,40')).toEqual({
      records: [buildRow('2026-11-02T00:00', { tempF: 40 })],
      errors: [],
    });
  });

  it('joins a time column to the date, in any column order', () => {
    const { records } = parseCsv('pH,Time,Day,Date\n7.5,7:15 pm,Mon,2026-11-02');

    expect(records).toEqual([buildRow('2026-11-02T19:15', { ph: 7.5 })]);
  });

  it.each([
    ['Temp', '45', { tempF: 113 }],
    ['Temp', '46', { tempF: 46 }],
    ['Temp (°F)', '40', { tempF: 40 }],
    ['Temp (°F)', '38 °C', { tempF: 100.4 }],
    ['TA', '80 ppm', { taPpm: 80 }],
    ['FC', '0', { sanitizerPpm: 0 }],
    ['Bromine', '1,125', { sanitizerPpm: 1.125 }],
    ['Calcium', '1,100', { chPpm: 1100 }],
    ['pH;Notes', `7.5;${'a'.repeat(600)}`, { note: `${'a'.repeat(499)}…` }],
  ])('converts a cell under "%s" (case %#)', (name, cell, expectedFields) => {
    expect(parseCells(name, cell)).toMatchObject(expectedFields);
  });
});

describe('date order', () => {
  it('imports nothing while the order is ambiguous', () => {
    expect(parseCsv(AMBIGUOUS_CSV)).toMatchObject({
      records: [],
      errors: [{ reason: 'ambiguous_date_order', message: expect.stringContaining('03/11/2026') }],
    });
  });

  it.each([
    ['the dmy option', AMBIGUOUS_CSV, 'dmy', '2026-11-03T00:00'],
    ['the mdy option', AMBIGUOUS_CSV, 'mdy', '2026-03-11T00:00'],
    ['a later row', `${AMBIGUOUS_CSV}04/13/2026,7.4`, undefined, '2026-03-11T00:00'],
    [
      'the header',
      AMBIGUOUS_CSV.replace('Date', 'Date (dd/mm/yyyy)'),
      undefined,
      '2026-11-03T00:00',
    ],
  ])('takes the order from %s', (_name, text, dateOrder, expectedTime) => {
    expect(parseCsv(text, { dateOrder }).records[0]).toEqual(buildRow(expectedTime, { ph: 7.5 }));
  });

  it('treats conflicting rows as ambiguous', () => {
    const { errors } = parseCsv(`${AMBIGUOUS_CSV}04/13/2026,7.4\n13/04/2026,7.4`);

    expect(errors).toMatchObject([{ reason: 'ambiguous_date_order' }]);
  });
});

describe('rejections', () => {
  it('names each rejected row and keeps the others', () => {
    expect(parseCsv(PARTLY_VALID_CSV)).toMatchObject({
      records: [{ ph: 7.5 }],
      errors: [
        { rowNumber: 3, message: `"last week" isn't a date with a day, month and year.` },
        { rowNumber: 4, message: `pH "75" isn't a possible reading.` },
        { rowNumber: 5, message: '"2031-11-09" is in the future.' },
      ],
    });
  });

  it.each([
    ['2026-11-02,<0.5,7.5', 'invalid_number'],
    ['2026-11-02,2 oz,7.5', 'invalid_number'],
    ['2026-11-02,-1,7.5', 'out_of_range'],
    ['2026-11-02,4,5,7,6', 'extra_cells'],
    ['2026-11-02,,', 'no_readings'],
    ['2026-11-02,"4,7.5', 'invalid_quotes'],
    ['2027-01-10 17:06,4,7.5', 'future_date'],
  ])('rejects the row %s as %s', (row, reason) => {
    expect(parseCsv(`Date,FC,pH\n\n${row}`).errors).toMatchObject([{ rowNumber: 3, reason }]);
  });

  it("accepts today's date with no time, just after midnight", () => {
    const nowMs = new Date('2027-01-10T00:01').getTime();

    expect(parseCsv('Date,pH\n2027-01-10,7.5', { nowMs }).records).toHaveLength(1);
  });

  it.each([
    ['no_header', ''],
    ['no_header', 'Date,Amount\n2026-11-02,4'],
    ['not_utf8', Buffer.from(SPREADSHEET_CSV, 'latin1').toString()],
    ['not_utf8', Buffer.from(POOL_MATH_CSV, 'utf16le').toString()],
    ['not_csv', buildBackupText()],
    ['duplicate_column', 'Date,pH,pH\n2026-11-02,7.5,7.8'],
    ['row_too_long', `Date,pH\n"${'a'.repeat(100_000)}`],
    ['too_many_rows', buildCsvText(10_001)],
  ])('refuses a file as %s (case %#)', (reason, text) => {
    expect(parseCsv(text)).toMatchObject({ records: [], errors: [{ reason, rowNumber: null }] });
  });
});

it('reads 10,000 multi-line rows across chunk boundaries', () => {
  const text = `Date,pH,Notes\r\n${'2026-11-02,7.50,"a,\r\n""b"""\r\n'.repeat(9999)}never,7.5,`;

  const { records, errors } = parseCsv(text);

  expect(records.filter(({ note }) => note === 'a,\n"b"')).toHaveLength(9999);
  expect(errors).toMatchObject([{ rowNumber: 10_001 }]);
});

it('never throws, whatever is spliced into a file', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[-0-9e:;,./"\r\n ]*$/),
  );
  const file = fc.constantFrom('', POOL_MATH_CSV, SPREADSHEET_CSV);

  fc.assert(
    fc.property(file, fc.nat(400), fc.nat(9), fragment, (text, index, length, insertedText) => {
      parseCsv(text.slice(0, index) + insertedText + text.slice(index + length));
    }),
    { seed: 7, numRuns: 2000 },
  );
});

describe('two-digit years', () => {
  it('refuses dates that may start with the year', () => {
    const { records, errors } = parseCsv('Date,pH\n26-11-02,7.5\n26-11-05,7.6');

    expect(records).toEqual([]);
    expect(errors[0].message).toMatch(/four-digit years/);
  });

  it('reads dates that end with the year', () => {
    const { records } = parseCsv('Date,pH\n14-11-26,7.5\n21-11-26,7.6');

    expect(records[0]).toEqual(buildRow('2026-11-14T00:00', { ph: 7.5 }));
  });
});
