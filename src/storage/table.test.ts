import * as v from 'valibot';
import { decodeTable, encodeTable } from './table';

const ENTRIES = { name: v.string(), range: v.optional(v.nullable(v.array(v.number())), null) };

describe('encodeTable', () => {
  it('stores each distinct value once, and compares objects by content', () => {
    const rows = [[1], null, [1]].map((range) => ({ name: 'a', range }));

    expect(encodeTable(rows, ENTRIES).columns).toEqual({
      name: { values: ['a'] },
      range: { values: [[1], null], indexes: [0, 1, 0] },
    });
  });

  it('keeps null apart from the text "null"', () => {
    const entries = { note: v.nullable(v.string()) };
    const rows = [{ note: null }, { note: 'null' }];

    expect(decodeTable(encodeTable(rows, entries), entries)).toEqual(rows);
  });
});

describe('decodeTable', () => {
  function decodeNames(column) {
    const rows = decodeTable({ rowCount: 2, columns: { name: column } }, ENTRIES);
    return rows.map((row) => row && row.name);
  }

  it('gives an absent column its default', () => {
    const table = { rowCount: 1, columns: { name: { values: ['a'] } } };

    expect(decodeTable(table, ENTRIES)).toEqual([{ name: 'a', range: null }]);
  });

  it.each([
    ['an invalid first value', { values: [7, 'b'], indexes: [1, 0] }],
    ['an invalid later value', { values: ['b', 7], indexes: [0, 1] }],
    ['an index out of range', { values: ['b', 'c'], indexes: [0, 2] }],
    ['an index that is not a number', { values: ['b', 'c'], indexes: [0, 'length'] }],
    ['no index', { values: ['b', 'c'], indexes: [0] }],
  ])('rejects only the row with %s', (_name, column) => {
    expect(decodeNames(column)).toEqual(['b', null]);
  });

  it.each([
    ['is absent and has no default', undefined],
    ['has one invalid value', { values: [7] }],
    ['has several values and no indexes', { values: ['a', 'b'] }],
  ])('rejects every row when a column %s', (_name, column) => {
    expect(decodeNames(column)).toEqual([null, null]);
  });
});
