import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import type { DoseParameter } from '../../chemistry/dose';
import type { Range } from '../../chemistry/numbers';
import { BALANCED_LSI } from '../../chemistry/saturationIndex';
import type { Sanitizer } from '../../chemistry/settings';
import { TARGETS } from '../../chemistry/targets';
import { formatNumber } from '../../formatting/numbers';
import {
  BAND_LABELS,
  formatLsi,
  formatReading,
  formatReadingValue,
  getReadingName,
  LEVEL_LABELS,
} from '../../formatting/readings';
import type { HistoryRecord } from '../../storage/schemas/records';
import { createTimestamp, parseTimestamp } from '../../storage/timestamps';
import { getReadingPoint, type TrendStep } from '../../store/history/readingPoint';
import { bandColorNames, type ColorName } from '../../theme/colors';

export interface TrendPoint {
  recordId: string;
  timeMs: number;
  /** Null for an index that is off the scale. */
  value: number | null;
  statusLabel: string;
  color: ColorName;
}

export interface TrendSeries {
  title: string;
  /** Oldest first. */
  points: TrendPoint[];
  /** The band to draw. Each point is colored against the target of its own record. */
  target: Range;
  doseTimesMs: number[];
  waterChangeTimesMs: number[];
  formatValue: (value: number) => string;
  formatTick: (value: number) => string;
}

/** Returns the records of the last `dayCount` calendar days, oldest first. */
export function getWindowRecords(
  records: HistoryRecord[],
  dayCount: number,
  nowMs: number,
): HistoryRecord[] {
  const windowStart = createTimestamp(startOfDay(subDays(nowMs, dayCount - 1)).getTime());
  const endIndex = records.findIndex(({ createdAt }) => createdAt < windowStart);
  return records.slice(0, endIndex === -1 ? records.length : endIndex).reverse();
}

function getEventTimes(
  records: HistoryRecord[],
  parameters: DoseParameter[],
): Pick<TrendSeries, 'doseTimesMs' | 'waterChangeTimesMs'> {
  return {
    doseTimesMs: records
      .flatMap(({ doses }) => doses)
      .flatMap(({ parameter, appliedAt }) =>
        appliedAt && parameters.includes(parameter) ? parseTimestamp(appliedAt) : [],
      ),
    waterChangeTimesMs: records
      .filter(({ type }) => type === 'water_change')
      .map(({ createdAt }) => parseTimestamp(createdAt)),
  };
}

function getPointIdentity({
  id,
  createdAt,
}: HistoryRecord): Pick<TrendPoint, 'recordId' | 'timeMs'> {
  return { recordId: id, timeMs: parseTimestamp(createdAt) };
}

function buildIndexSeries(records: HistoryRecord[]): TrendSeries {
  return {
    title: 'Saturation index',
    points: records
      .filter((record) => record.type === 'test')
      .map((test) => ({
        ...getPointIdentity(test),
        value: test.lsi,
        statusLabel: BAND_LABELS[test.lsiBand],
        color: bandColorNames[test.lsiBand],
      })),
    target: BALANCED_LSI,
    ...getEventTimes(records, ['TA', 'pH', 'CH']),
    formatValue: formatLsi,
    formatTick: (value) => `${value > 0 ? '+' : ''}${formatNumber(value, 2)}`,
  };
}

function buildReadingSeries(
  records: HistoryRecord[],
  step: TrendStep,
  sanitizer: Sanitizer,
  parameters: DoseParameter[],
): TrendSeries {
  return {
    title: getReadingName(step, sanitizer),
    points: records.flatMap((record) => {
      const reading = getReadingPoint(record, step, sanitizer);
      if (!reading) return [];
      const { value, level } = reading;
      return { ...getPointIdentity(record), value, statusLabel: LEVEL_LABELS[level], color: level };
    }),
    target: TARGETS[sanitizer][step],
    ...getEventTimes(records, parameters),
    formatValue: (value) => formatReading(step, value, 'F'),
    formatTick: (value) => formatReadingValue(step, value, 'F'),
  };
}

/** Returns the series that have points. Chlorine and bromine each get their own. */
export function buildTrendSeries(
  records: HistoryRecord[],
  currentSanitizer: Sanitizer,
): TrendSeries[] {
  return [
    buildIndexSeries(records),
    buildReadingSeries(records, 'ph', currentSanitizer, ['pH', 'TA']),
    buildReadingSeries(records, 'alkalinity', currentSanitizer, ['TA']),
    buildReadingSeries(records, 'sanitizer', 'chlorine', ['FC']),
    buildReadingSeries(records, 'sanitizer', 'bromine', ['BR']),
  ].filter(({ points }) => points.length > 0);
}
