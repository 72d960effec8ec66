import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { applyOpacity, colors } from '../theme/colors';
import { radii, spacing } from '../theme/layout';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[cardStyles.card, style]} />;
}

/** For a `Touchable` that looks like a card. */
export const cardStyles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: applyOpacity(colors.border, 0.6),
    backgroundColor: colors.surface,
  },
  /** Takes the free height of a screen, with its content at the top and bottom. */
  expanded: { flexGrow: 1, justifyContent: 'space-between' },
  highlighted: { borderColor: colors.accent },
});
