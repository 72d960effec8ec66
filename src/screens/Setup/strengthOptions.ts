import type { Settings } from '../../chemistry/settings';
import type { Option } from '../../components/SegmentedControl';

export function createStrengthOptions<const Percent extends number>(
  strengths: Percent[],
): Option<Percent>[] {
  return strengths.map((value) => ({ value, label: `${value}%` }));
}

/** Household bleach is any strength under that of pool-store liquid chlorine. */
export function isBleachUsed({ chlorineStrength }: Settings): boolean {
  return chlorineStrength < 10;
}
