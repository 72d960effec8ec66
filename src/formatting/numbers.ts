import { roundToStep, type Range } from '../chemistry/numbers';

/** Formats with exactly `digitCount` decimals, thousands separators and a true minus sign. */
export function formatFixed(value: number, digitCount: number): string {
  return roundToStep(value, 10 ** -digitCount)
    .toFixed(digitCount)
    .replace(/\B(?=(\d{3})+(?!\d))/g, ',')
    .replace('-', '−');
}

/** Formats with at most `maxDigitCount` decimals. */
export function formatNumber(value: number, maxDigitCount: number = 0): string {
  return formatFixed(value, maxDigitCount).replace(/\.0+$|(\.\d*[1-9])0+$/, '$1');
}

export function formatRange({ min, max }: Range): string {
  return `${formatNumber(min, 1)}–${formatNumber(max, 1)}`;
}

export function formatPercent(fraction: number): string {
  return `${formatNumber(fraction * 100)}%`;
}

const QUARTER_GLYPHS = ['', '¼', '½', '¾'];

/** Formats a multiple of 0.25 as a mixed fraction, such as "6¼". */
export function formatQuarters(value: number): string {
  const wholePart = Math.floor(value);
  const glyph = QUARTER_GLYPHS[Math.round((value - wholePart) * 4)] ?? '';
  return wholePart === 0 && glyph !== '' ? glyph : `${formatNumber(wholePart)}${glyph}`;
}

export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
