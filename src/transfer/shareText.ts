import type { Settings } from '../chemistry/settings';
import { listReadings } from '../chemistry/testSteps';
import { formatDualAmount } from '../formatting/amounts';
import { CHEMICAL_NAMES, formatStrength } from '../formatting/chemicals';
import { formatFullDateTime } from '../formatting/dates';
import { formatNumber } from '../formatting/numbers';
import {
  BAND_LABELS,
  formatLsi,
  formatLsiCaption,
  formatReading,
  formatVolume,
  getReadingName,
  SANITIZER_NAMES,
} from '../formatting/readings';
import { getAppliedDisplayUnits, isDoseApplied } from '../storage/appliedAmount';
import { getRecordSanitizer, type ReadingRecord } from '../storage/readingRecords';
import type { MeasurementRecord, TestRecord } from '../storage/schemas/records';

function formatIndexLines({ boratePpm, lsi, lsiBand, settingsSnapshot }: TestRecord): string[] {
  return [
    ...(boratePpm > 0 ? [`Borates: ${formatNumber(boratePpm)} ppm`] : []),
    `${formatLsiCaption(settingsSnapshot)}: ${formatLsi(lsi)} (${BAND_LABELS[lsiBand]})`,
  ];
}

function formatDoseLines(record: MeasurementRecord): string[] {
  const settings = record.settingsSnapshot;
  const lines = record.doses.filter(isDoseApplied).map((dose) => {
    const strength = formatStrength(dose.chemical, settings);
    const amount = formatDualAmount(getAppliedDisplayUnits(dose), settings.volumeUnit);
    return `${CHEMICAL_NAMES[dose.chemical]}${strength ? ` ${strength}` : ''}: ${amount}`;
  });
  if (record.hasMissingDoses) lines.push('Some doses may not be recorded');
  return lines.length > 0 ? ['Added:', ...lines] : ['Added: nothing'];
}

/** Formats a test as plain text. `currentSettings` applies to an imported test, which has none. */
export function formatShareText(record: ReadingRecord, currentSettings: Settings): string {
  const settings = record.type === 'imported' ? currentSettings : record.settingsSnapshot;
  const sanitizer = getRecordSanitizer(record) ?? settings.sanitizer;
  return [
    `Hot tub test, ${formatFullDateTime(record.createdAt)}`,
    `Volume: ${formatVolume(settings.volume, settings.volumeUnit)}`,
    `Sanitizer: ${SANITIZER_NAMES[sanitizer]}`,
    '',
    ...listReadings(record).map(
      ({ step, value }) =>
        `${getReadingName(step, sanitizer)}: ${formatReading(step, value, settings.tempUnit)}`,
    ),
    ...(record.type === 'test' ? formatIndexLines(record) : []),
    ...(record.type === 'imported' ? [] : ['', ...formatDoseLines(record)]),
  ].join('\n');
}
