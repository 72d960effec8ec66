import { isInRange, roundToStep, type Range } from '../../chemistry/numbers';
import type { TemperatureUnit } from '../../chemistry/settings';
import { convertToFahrenheit } from '../../chemistry/units';
import type { ReadingKind } from './findHeader';

/** The finest step of any reading that the app records. */
export const READING_RESOLUTION = 0.001;

const MAX_UNLABELED_CELSIUS = 45;
const SANITIZER_RANGE: Range = { min: 0, max: 200 };

/** In ppm, pH or °F. Wider than any kit reads, so that only a typing error falls outside. */
const PLAUSIBLE_RANGES: Record<ReadingKind, Range> = {
  chlorine: SANITIZER_RANGE,
  bromine: SANITIZER_RANGE,
  sanitizer: SANITIZER_RANGE,
  ph: { min: 4, max: 11 },
  alkalinity: { min: 0, max: 1000 },
  calcium: { min: 0, max: 3000 },
  cyanuricAcid: { min: 0, max: 500 },
  temperature: { min: 32, max: 125 },
};

const NUMBER_PATTERN = /^'?([+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?)\s*(\D*)$/i;
const MAX_CELL_LENGTH = 40;
const TEMPERATURE_UNIT_PATTERN = /^(?:[°º˚]|deg(?:rees)?\.?)?\s*(?:f|c|fahrenheit|celsius|℉|℃)?$/i;
const CONCENTRATION_UNIT_PATTERN = /^(?:ppm|mg\/l|ph)?$/i;

function findTemperatureUnit(text: string): TemperatureUnit | null {
  if (/℉|fahrenheit|f[^a-z]*$/i.test(text)) return 'F';
  return /℃|celsius|c[^a-z]*$/i.test(text) ? 'C' : null;
}

/** Returns the reading in ppm, pH or °F. A unit in `cell` overrides one in `columnName`. */
export function parseReading(
  cell: string,
  kind: ReadingKind,
  columnName: string,
): number | 'invalid_number' | 'out_of_range' {
  const match = cell.length <= MAX_CELL_LENGTH ? NUMBER_PATTERN.exec(cell) : null;
  const digits = match?.[1];
  const unitText = match?.[2] ?? '';
  const unitPattern =
    kind === 'temperature' ? TEMPERATURE_UNIT_PATTERN : CONCENTRATION_UNIT_PATTERN;
  if (digits === undefined || !unitPattern.test(unitText)) return 'invalid_number';

  // Only calcium passes 1,000 ppm, and no kit reads it to three decimals.
  const hasGroupSeparator = kind === 'calcium' && /^[1-9][.,]\d{3}$/.test(digits);
  let value = Number(digits.replace(/[.,]/, hasGroupSeparator ? '' : '.'));
  if (kind === 'temperature') {
    const defaultUnit = value <= MAX_UNLABELED_CELSIUS ? 'C' : 'F';
    const unit = findTemperatureUnit(unitText) ?? findTemperatureUnit(columnName) ?? defaultUnit;
    value = convertToFahrenheit(value, unit);
  }
  return isInRange(value, PLAUSIBLE_RANGES[kind])
    ? roundToStep(value, READING_RESOLUTION)
    : 'out_of_range';
}
