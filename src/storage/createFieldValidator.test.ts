import * as v from 'valibot';
import { createFieldValidator } from './createFieldValidator';

const ENTRIES = { name: v.string(), count: v.optional(v.number(), 3) };

it('rejects an invalid value each time it occurs', () => {
  const inputs = [{ name: 7 }, { name: 7 }];

  expect(inputs.map(createFieldValidator(ENTRIES))).toEqual([false, false]);
});

it('rejects a value that was valid only in another field', () => {
  const inputs = [{ name: 'a', count: 7 }, { name: 7 }];

  expect(inputs.map(createFieldValidator(ENTRIES))).toEqual([true, false]);
});

it('writes a default into every input that lacks the field', () => {
  const inputs = [{ name: 'a' }, { name: 'a' }];

  inputs.forEach(createFieldValidator(ENTRIES));

  expect(inputs.map(({ count }) => count)).toEqual([3, 3]);
});

it.each([[null], ['text'], [[]], [{}]])('rejects %j', (input) => {
  expect(createFieldValidator(ENTRIES)(input)).toBe(false);
});
