import { getReadingLevel, TARGETS } from './targets';

it.each([
  ['chlorine', 'sanitizer', [2.8, 3, 5, 5.2]],
  ['chlorine', 'alkalinity', [40, 50, 80, 90]],
  ['chlorine', 'ph', [7.3, 7.4, 7.6, 7.7]],
  ['chlorine', 'cyanuricAcid', [20, 30, 50, 60]],
  ['bromine', 'sanitizer', [3.6, 4, 6, 6.3]],
  ['bromine', 'alkalinity', [70, 80, 120, 130]],
  ['bromine', 'calcium', [140, 150, 250, 260]],
])('includes both ends of the %s %s target', (sanitizer, parameter, values) => {
  const levels = values.map((value) => getReadingLevel(value, TARGETS[sanitizer][parameter]));

  expect(levels).toEqual(['low', 'ok', 'ok', 'high']);
});
