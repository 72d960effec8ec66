import type { Chemical } from '../chemistry/rateTable';
import type { Settings } from '../chemistry/settings';

export const CHEMICAL_NAMES: Record<Chemical, string> = {
  baking_soda: 'Baking soda',
  muriatic_acid: 'Muriatic acid',
  liquid_chlorine: 'Liquid chlorine',
  cal_hypo: 'Cal-hypo',
  dry_acid: 'Dry acid',
  soda_ash: 'Soda ash',
  calcium_increaser: 'Calcium increaser',
  granular_bromine: 'Granular bromine',
  dichlor: 'Dichlor',
  sodium_bromide: 'Sodium bromide',
};

const GRANULAR_SANITIZER_HANDLING =
  'Use a clean, dry scoop kept for this product. Never mix it with another.';
const POWDER_HANDLING = 'Sprinkle slowly over moving water.';

export const HANDLING_INSTRUCTIONS: Record<Chemical, string> = {
  muriatic_acid:
    'Wear gloves and eye protection. Pour slowly into the water, never water into acid, and keep it away from chlorine.',
  dry_acid: 'Wear gloves. Add slowly to moving water, and keep it away from chlorine.',
  liquid_chlorine: 'Pour slowly into moving water. Never use the cup you use for acid.',
  cal_hypo: GRANULAR_SANITIZER_HANDLING,
  granular_bromine: GRANULAR_SANITIZER_HANDLING,
  dichlor: GRANULAR_SANITIZER_HANDLING,
  calcium_increaser: 'It gets hot when wet. Add slowly to moving water.',
  baking_soda: POWDER_HANDLING,
  soda_ash: POWDER_HANDLING,
  sodium_bromide: POWDER_HANDLING,
};

/** Returns the strength that amounts of `chemical` assume, such as "12.5%", where products vary. */
export function formatStrength(chemical: Chemical, settings: Settings): string | null {
  const strengths: Partial<Record<Chemical, number>> = {
    liquid_chlorine: settings.chlorineStrength,
    muriatic_acid: settings.acidStrength,
    calcium_increaser: settings.calciumStrength,
    cal_hypo: 65,
    dichlor: 56,
  };
  const strength = strengths[chemical];
  return strength === undefined ? null : `${strength}%`;
}
