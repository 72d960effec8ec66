import { createHistoryFold } from './createHistoryFold';

const [first, second, third] = ['a', 'b', 'c'].map((id) => ({ id }));

function createIdFold() {
  const appendId = jest.fn((ids, { id }) => ids + id);
  return { appendId, foldIds: createHistoryFold('', appendId) };
}

it('reduces the oldest record first', () => {
  expect(createIdFold().foldIds([third, second, first])).toBe('abc');
});

it('applies only a new record on the next call', () => {
  const { appendId, foldIds } = createIdFold();
  foldIds([second, first]);
  appendId.mockClear();

  foldIds([third, second, first]);

  expect(appendId.mock.calls).toEqual([['ab', third]]);
});

it.each([
  ['the newest record is deleted', [second, first], 'ab'],
  ['the oldest record is deleted', [third, second], 'bc'],
  ['a record is replaced', [third, { id: 'x' }, first], 'axc'],
  ['every record is deleted', [], ''],
])('discards the cached values after %s', (_name, records, expectedIds) => {
  const { foldIds } = createIdFold();
  foldIds([third, second, first]);

  expect(foldIds(records)).toBe(expectedIds);
});
