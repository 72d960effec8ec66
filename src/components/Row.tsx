import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme/layout';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  /** Pushes the children to both ends, and wraps them when they do not fit. */
  isSpread?: boolean;
}

/** Lays out its children horizontally, centered on the cross axis. */
export function Row({ gap = 'md', isSpread, style, ...viewProps }: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[styles.row, { columnGap: spacing[gap] }, isSpread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
