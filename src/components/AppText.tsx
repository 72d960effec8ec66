import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { getMaxFontScale, textStyles, type TextVariant } from '../theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  /** Defaults to secondary for captions, and to primary for the rest. */
  color?: ColorName;
  isCentered?: boolean;
  /** Uses tabular figures, so that a changing number keeps its width. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  color = variant === 'caption' ? 'textSecondary' : 'textPrimary',
  isCentered,
  isNumeric,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        variantStyles[variant],
        styles.base,
        { color: colors[color] },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(textStyles);

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
