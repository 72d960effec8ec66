import {
  convertFromFahrenheit,
  convertFromGallons,
  convertToFahrenheit,
  convertToGallons,
} from './units';

it('converts 1,514 L to 400 gal', () => {
  expect(convertToGallons(1514, 'L')).toBeCloseTo(400);
});

it('converts 400 gal to 1,514 L', () => {
  expect(convertFromGallons(400, 'L')).toBeCloseTo(1514);
});

it('converts 40 °C to exactly the bathing limit of 104 °F', () => {
  expect(convertToFahrenheit(40, 'C')).toBe(104);
});

it('converts 50 °F to 10 °C', () => {
  expect(convertFromFahrenheit(50, 'C')).toBe(10);
});
