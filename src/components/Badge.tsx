import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, type ColorName } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { maxFontScales } from '../theme/typography';
import { AppText } from './AppText';

export function Badge({ label, color }: { label: string; color: ColorName }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(colors[color], 0.14) }]}>
      <AppText
        variant="captionStrong"
        color={color}
        isCentered
        maxFontSizeMultiplier={maxFontScales.control}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
