import { secondsInDay } from 'date-fns/constants';
import { isExists } from 'date-fns/isExists';
import type { DateOrder } from './types';

/** Epoch milliseconds under each order; null where the date does not exist in that order. */
export type DateCandidates = Record<DateOrder, number | null>;

type CalendarDay = [year: number, month: number, day: number];

interface TimeOfDay {
  seconds: number;
  /** Null means local time. */
  utcOffsetMinutes: number | null;
}

const INVALID_DATE: DateCandidates = { dmy: null, mdy: null };
const MAX_DATE_LENGTH = 80;
const MIN_YEAR = 1970;

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const FILLER_WORD_PATTERN = /^(?:st|nd|rd|th|of|at|t|(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*)$/;

/** Captures hour, minute, second, a or p, and time zone. */
const TIME_PATTERN =
  /(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?(?:\s*([ap])\.? ?m\b\.?)?\s*((?:utc|gmt)?[+-]\d\d?(?::?\d\d)?$|z$|utc$|gmt$)?/;

/** Rewrites "7 pm", "7.15 pm", "19.15" and "19h15" with a colon. */
function normalizeTime(text: string): string {
  return text
    .replace(/(\s\d\d?)[.h](\d\d)(?=\s*[ap]\.?m|$)/, '$1:$2')
    .replace(/(\s\d\d?)(?=\s*[ap]\.?m\b)/, '$1:00');
}

function parseUtcOffsetMinutes(zone: string): number {
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d?):?(\d\d)?$/.exec(zone) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Returns midnight when `text` has no time, and null when its time does not exist. */
function parseTime(text: string): TimeOfDay | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return { seconds: 0, utcOffsetMinutes: null };

  const [, hourText, minuteText, secondText = 0, period, zone] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  const second = Number(secondText);
  if (hour > (period ? 12 : 23) || minute > 59 || second > 59) return null;

  const hourOfDay = (period ? hour % 12 : hour) + (period === 'p' ? 12 : 0);
  return {
    seconds: (hourOfDay * 60 + minute) * 60 + second,
    utcOffsetMinutes: zone ? parseUtcOffsetMinutes(zone) : null,
  };
}

/** Returns 1 to 12, or 0 when `word` is not an English month name or its abbreviation. */
function parseMonthName(word: string): number {
  return word.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(word)) + 1;
}

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length !== 2) return year;
  return year + (1900 + year >= MIN_YEAR ? 1900 : 2000);
}

function splitDateTokens(text: string): string[] {
  const dateText = text
    .replace(TIME_PATTERN, ' ')
    .replace(/^(\d{4})(\d\d)(\d\d)(?!\d)/, '$1-$2-$3');
  return (dateText.match(/\d+|[a-z]+/g) ?? []).filter((token) => !FILLER_WORD_PATTERN.test(token));
}

/** `order` applies only when neither a leading year nor a month name settles it. */
function parseCalendarDay(
  [first = '', second = '', third = '']: string[],
  order: DateOrder,
): CalendarDay {
  if (/^\d{4}$/.test(first)) {
    return [Number(first), parseMonthName(second) || Number(second), Number(third)];
  }
  const isMonthFirst = parseMonthName(first) > 0 || (order === 'mdy' && !parseMonthName(second));
  const month = isMonthFirst ? first : second;
  const day = isMonthFirst ? second : first;
  return [parseYear(third), parseMonthName(month) || Number(month), Number(day)];
}

function calculateTimeMs([year, month, day]: CalendarDay, time: TimeOfDay): number | null {
  if (year < MIN_YEAR || year > 9999 || !isExists(year, month - 1, day)) return null;
  return time.utcOffsetMinutes === null
    ? new Date(year, month - 1, day, 0, 0, time.seconds).getTime()
    : Date.UTC(year, month - 1, day, 0, -time.utcOffsetMinutes, time.seconds);
}

/** A spreadsheet saves an unformatted date as days since December 30, 1899. */
function parseSerialDate(text: string): DateCandidates {
  const serialDays = Number(text.replace(',', '.'));
  const seconds = Math.round((serialDays % 1) * secondsInDay);
  const timeMs = new Date(1899, 11, 30 + Math.floor(serialDays), 0, 0, seconds).getTime();
  return { dmy: timeMs, mdy: timeMs };
}

/** Parses a date with an optional time. It is local time unless it names a UTC offset. */
export function parseDate(cell: string): DateCandidates {
  if (cell.length > MAX_DATE_LENGTH) return INVALID_DATE;
  if (/^[3-6]\d{4}(?:[.,]\d+)?$/.test(cell)) return parseSerialDate(cell);

  const text = normalizeTime(cell.toLowerCase());
  const time = parseTime(text);
  const tokens = splitDateTokens(text);
  if (!time || tokens.length !== 3) return INVALID_DATE;
  return {
    dmy: calculateTimeMs(parseCalendarDay(tokens, 'dmy'), time),
    mdy: calculateTimeMs(parseCalendarDay(tokens, 'mdy'), time),
  };
}

/**
 * Returns the order shown by the dates that exist in only one, or by a column name such as
 * "Date (dd/mm/yyyy)". Returns undefined when there is no evidence, or it conflicts.
 */
export function inferDateOrder(dates: DateCandidates[], columnName: string): DateOrder | undefined {
  const hasDayFirst =
    /d\Wm+\Wy/i.test(columnName) || dates.some(({ dmy, mdy }) => dmy !== null && mdy === null);
  const hasMonthFirst =
    /m\Wd+\Wy/i.test(columnName) || dates.some(({ dmy, mdy }) => dmy === null && mdy !== null);
  if (hasDayFirst === hasMonthFirst) return undefined;
  return hasDayFirst ? 'dmy' : 'mdy';
}

/**
 * Returns whether dates such as "26-11-02" may start with their year. A log's year changes least,
 * so the evidence is a first field with fewer distinct values than the last.
 */
export function hasLeadingShortYear(dateTexts: string[]): boolean {
  const matches = dateTexts
    .map((text) => /^(\d\d)\W\d\d?\W(\d\d)(?!\d)/.exec(text))
    .filter((match) => match !== null);
  const countDistinctValues = (groupIndex: number): number =>
    new Set(matches.map((match) => match[groupIndex])).size;
  return countDistinctValues(1) < countDistinctValues(2);
}
