import { STAGED_FRACTION, stageDose, type DoseRequest, type PlannedDose } from './dose';
import { calculateAcidDemand } from './equilibrium';
import { calculateAmountBase } from './rateTable';
import type { Readings } from './readings';
import type { Settings } from './settings';
import { ML_PER_FL_OZ } from './units';

/** The lowest pH that the staged amount of any acid dose may be predicted to leave. */
const MIN_PREDICTED_PH = 7.1;
/** The top of the comparator. A higher entry means only that the true pH is above this. */
const MAX_COMPARATOR_PH = 8.0;
const MURIATIC_ACID_CAP_ML_PER_GAL = ML_PER_FL_OZ / 100;
const DRY_ACID_CAP_TA_PPM = 38;

/** Stages acid that removes `request.change` ppm of alkalinity, within the cap and minimum pH. */
export function stageAcidDose(
  request: Omit<DoseRequest, 'chemical' | 'limit'>,
  readings: Readings,
  settings: Settings,
): PlannedDose {
  const chemical = settings.doseFormat === 'liquid' ? 'muriatic_acid' : 'dry_acid';

  const capAmountBase =
    chemical === 'muriatic_acid'
      ? MURIATIC_ACID_CAP_ML_PER_GAL * settings.volume
      : calculateAmountBase(chemical, DRY_ACID_CAP_TA_PPM, settings);

  const ph = Math.min(readings.ph, MAX_COMPARATOR_PH);
  const maxStagedPpm = calculateAcidDemand({ ...readings, ph }, MIN_PREDICTED_PH);
  const minPhAmountBase = calculateAmountBase(chemical, maxStagedPpm / STAGED_FRACTION, settings);

  const limit: DoseRequest['limit'] =
    capAmountBase <= minPhAmountBase
      ? { kind: 'acid_cap', maxFullAmountBase: capAmountBase }
      : { kind: 'min_predicted_ph', maxFullAmountBase: minPhAmountBase };

  return stageDose({ ...request, chemical, limit }, settings);
}
