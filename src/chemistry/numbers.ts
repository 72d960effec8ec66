/** An inclusive range. */
export interface Range {
  min: number;
  max: number;
}

/** Absorbs binary floating-point error, so that 2.9999999999 rounds down to 3. */
const EPSILON = 1e-9;

function removeFloatError(value: number): number {
  return Math.round(value * 1e6) / 1e6;
}

/** Rounds to the nearest multiple of `step`. Never returns −0. */
export function roundToStep(value: number, step: number): number {
  return removeFloatError(Math.round(value / step + EPSILON) * step) + 0;
}

export function floorToStep(value: number, step: number): number {
  return removeFloatError(Math.floor(value / step + EPSILON) * step);
}

export function clampToRange(value: number, range: Range): number {
  return Math.min(range.max, Math.max(range.min, value));
}

export function isInRange(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}

export function getMidpoint(range: Range): number {
  return (range.min + range.max) / 2;
}

export type Point = readonly [x: number, y: number];

/** Returns y at `x` on the line through two points, extended beyond them. */
export function interpolateLinearly(x: number, [x1, y1]: Point, [x2, y2]: Point): number {
  return y1 + ((x - x1) * (y2 - y1)) / (x2 - x1);
}
