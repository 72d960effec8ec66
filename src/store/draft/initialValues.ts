import type { Settings } from '../../chemistry/settings';
import { snapStepValue, type StepValues } from '../../chemistry/testSteps';
import { convertFromFahrenheit } from '../../chemistry/units';
import type { MeasurementRecord } from '../../storage/schemas/records';

export const FIRST_STEPS = { test: 'temperature', quick_check: 'sanitizer' } as const;

export const DEFAULT_TEMP_F = 100;

/** The values of a new test that do not depend on the history. */
export const BLANK_VALUES = {
  sanitizer: 0,
  combinedChlorine: 0,
  alkalinity: 0,
  ph: 7.5,
  calcium: 0,
};

export function getInitialValues(tempF: number, cyaPpm: number, settings: Settings): StepValues {
  const temperature = convertFromFahrenheit(tempF, settings.tempUnit);
  return {
    ...BLANK_VALUES,
    temperature: snapStepValue('temperature', temperature, settings),
    cyanuricAcid: snapStepValue('cyanuricAcid', cyaPpm, settings),
  };
}

/** Returns the values that were entered for `record`, for a draft that uses `settings`. */
export function getRecordedValues(record: MeasurementRecord, settings: Settings): StepValues {
  const hasSameDropValue =
    record.settingsSnapshot.sanitizer === settings.sanitizer &&
    record.settingsSnapshot.bromineKit === settings.bromineKit;
  const sanitizerValues = { sanitizer: hasSameDropValue ? record.fcDrops : 0, ph: record.ph };

  if (record.type === 'quick_check') {
    return { ...getInitialValues(DEFAULT_TEMP_F, 0, settings), ...sanitizerValues };
  }
  return {
    ...getInitialValues(record.tempF, record.cyaPpm ?? 0, settings),
    ...sanitizerValues,
    combinedChlorine: record.combinedChlorineDrops ?? 0,
    alkalinity: record.taDrops,
    calcium: record.chDrops ?? 0,
  };
}
