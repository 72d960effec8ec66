import { formatCount, formatFixed, formatNumber, formatQuarters } from './numbers';

it.each([
  [-0.75, 2, '−0.75'],
  [-0.004, 2, '0.00'],
  [4.05, 1, '4.1'],
  [7570, 0, '7,570'],
])('formats %d with exactly %d decimals as %s', (value, digitCount, expectedText) => {
  expect(formatFixed(value, digitCount)).toBe(expectedText);
});

it.each([
  [100, 0, '100'],
  [10, 1, '10'],
  [0.1, 2, '0.1'],
  [1000.05, 2, '1,000.05'],
])('formats %d with at most %d decimals as %s', (value, digitCount, expectedText) => {
  expect(formatNumber(value, digitCount)).toBe(expectedText);
});

it('formats quarters as mixed fractions', () => {
  expect([0, 0.25, 1, 2.5, 12.75].map(formatQuarters)).toEqual(['0', '¼', '1', '2½', '12¾']);
});

it('uses the singular for a count of 1 only', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'day'))).toEqual([
    '0 days',
    '1 day',
    '2 days',
  ]);
});
