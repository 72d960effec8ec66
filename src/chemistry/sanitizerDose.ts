import { stageIncrease, type DoseRequest, type PlannedDose } from './dose';
import { findSanitizerGate } from './gates';
import type { Chemical } from './rateTable';
import type { SanitizerReadings } from './readings';
import type { Settings } from './settings';
import { COMBINED_CHLORINE_TARGET, TARGETS } from './targets';

const SHOCK_TARGET_PPM = 10;

function getSanitizerChemical({ sanitizer, dichlorPhase, doseFormat }: Settings): Chemical {
  if (sanitizer === 'bromine') return 'granular_bromine';
  if (dichlorPhase === 'dichlor') return 'dichlor';
  return dichlorPhase === 'liquid' || doseFormat === 'liquid' ? 'liquid_chlorine' : 'cal_hypo';
}

export function getSanitizerProduct(
  settings: Settings,
): Pick<DoseRequest, 'chemical' | 'parameter'> {
  return {
    chemical: getSanitizerChemical(settings),
    parameter: settings.sanitizer === 'bromine' ? 'BR' : 'FC',
  };
}

export function isShockRequired({ combinedChlorinePpm }: SanitizerReadings): boolean {
  return (combinedChlorinePpm ?? 0) > COMBINED_CHLORINE_TARGET.max;
}

/** Aims at the top of the range, because sanitizer decays; or at shock level for combined chlorine. */
export function planSanitizerDose(
  readings: SanitizerReadings,
  settings: Settings,
): PlannedDose | null {
  const target = isShockRequired(readings)
    ? { min: SHOCK_TARGET_PPM, max: SHOCK_TARGET_PPM }
    : TARGETS[settings.sanitizer].sanitizer;
  if (readings.sanitizerPpm >= target.min) return null;

  return stageIncrease(
    {
      ...getSanitizerProduct(settings),
      currentValue: readings.sanitizerPpm,
      targetValue: target.max,
      gate: findSanitizerGate(readings.ph),
    },
    settings,
  );
}
