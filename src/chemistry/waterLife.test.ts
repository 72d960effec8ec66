import { buildSettings } from '../../test/builders';
import { calculateDichlorCyaPpm, calculateMaxBatherCount } from './waterLife';

it('allows 133 bathers in 400 gal', () => {
  expect(calculateMaxBatherCount(400)).toBe(133);
});

it('adds 9.1 ppm of CYA with the dichlor that gives 10 ppm of chlorine', () => {
  expect(calculateDichlorCyaPpm(27.33, buildSettings({ volume: 400 }))).toBeCloseTo(9.1);
});
