import { keepQuantitiesWhole } from './text';

it.each([
  ['7.5 fl oz is carried', '7.5\u00a0fl\u00a0oz is carried'],
  ['and pH 7.8', 'and pH\u00a07.8'],
  ['2 glasses', '2 glasses'],
])('keeps only the quantity in "%s" on one line', (text, expectedText) => {
  expect(keepQuantitiesWhole(text)).toBe(expectedText);
});
