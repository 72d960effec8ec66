import { useWindowDimensions } from 'react-native';
import type { TextVariant } from './typography';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radii = { small: 12, medium: 16, button: 20, card: 24, pill: 999 } as const;

/** Minimum heights of touch targets. */
export const targetSizes = { minimum: 56, button: 64, counterKey: 96 } as const;

/** The centered column that holds the content of every screen and sheet. */
export const contentColumn = {
  width: '100%',
  maxWidth: 600,
  alignSelf: 'center',
  paddingHorizontal: spacing.xl,
} as const;

const COMPACT_WINDOW = { width: 360, height: 680 };

/** Returns whether the window is small for its text size, so that decoration is omitted. */
export function useIsCompact(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WINDOW.width || height < COMPACT_WINDOW.height;
}

const LARGE_WINDOW = { width: 600, height: 960 };

/** Returns whether the window is that of an upright tablet, so that figures and pictures grow. */
export function useIsLarge(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= LARGE_WINDOW.width && height >= LARGE_WINDOW.height;
}

/** Returns the text variant of a screen's main number. */
export function useFigureVariant(): TextVariant {
  const regularVariant = useIsLarge() ? 'counter' : 'score';
  return useIsCompact() ? 'figure' : regularVariant;
}

/** Returns the width inside the margins of `contentColumn`. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  return Math.min(width, contentColumn.maxWidth) - 2 * contentColumn.paddingHorizontal;
}
