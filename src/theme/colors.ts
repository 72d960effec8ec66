export const colors = {
  background: '#06131A',
  backgroundGlow: '#0D3442',
  surface: '#0E212B',
  surfaceRaised: '#16303D',
  surfaceSelected: '#123843',
  border: '#21404F',
  scrim: 'rgba(0, 4, 7, 0.72)',
  textPrimary: '#F1F8FA',
  textSecondary: '#9AB4C0',
  textOnAccent: '#032027',
  accent: '#4ADDE9',
  accentMuted: '#1F6470',
  danger: '#FF7070',
  low: '#FF9F57',
  ok: '#48E0A0',
  high: '#FFD466',
  scaling: '#C29BFF',
  illustrationOutline: '#CFE3EA',
} as const;

export type ColorName = keyof typeof colors;

export const bandColorNames = {
  corrosive: 'danger',
  slightly_corrosive: 'low',
  balanced: 'ok',
  slightly_scaling: 'high',
  scaling: 'scaling',
} as const satisfies Record<string, ColorName>;

/** The colors of a water sample in the illustrations. */
export const sampleColors = {
  pink: '#FF5FA8',
  green: '#37C77F',
  red: '#F2505A',
  blue: '#4F8DFF',
  clear: '#2B414C',
  cloudy: '#C4D2D8',
} as const;

/** Phenol red from pH 6.8 to 8.2, in steps of 0.1. */
export const phenolRedColors = [
  '#F6C94C',
  '#F6B845',
  '#F5A545',
  '#F49A47',
  '#F39049',
  '#F0834F',
  '#EF7556',
  '#ED675B',
  '#EA5A62',
  '#E64E6C',
  '#E04478',
  '#D93B84',
  '#D0348F',
  '#C62F99',
  '#BB2CA3',
] as const;

/** Returns a six-digit hex color with `opacity`, from 0 to 1, appended as its alpha channel. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
