import { convertToGallons } from './units';
import { estimateVolume, getDisplayVolume, isVolumeValid } from './volume';

it.each([
  ['gal', [49, 50, 2000, 2001]],
  ['L', [189, 190, 7570, 7571]],
])('accepts both limits in %s and nothing beyond them', (unit, volumes) => {
  const results = volumes.map((volume) => isVolumeValid(convertToGallons(volume, unit)));

  expect(results).toEqual([false, true, true, false]);
});

it('shows 50 gal as the minimum of 190 L', () => {
  expect(getDisplayVolume(50, 'L')).toBe(190);
});

it('shows an invalid volume unclamped', () => {
  expect(getDisplayVolume(0, 'L')).toBe(0);
});

it('estimates 400 gal for a rectangular tub of 78 × 78 × 28 in', () => {
  expect(estimateVolume({ shape: 'rectangular', width: 78, length: 78, depth: 28 }, 'gal')).toBe(
    400,
  );
});

it('estimates 970 L for a round tub of 180 × 70 cm', () => {
  expect(estimateVolume({ shape: 'round', width: 180, length: 0, depth: 70 }, 'L')).toBe(970);
});
