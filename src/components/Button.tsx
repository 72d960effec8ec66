import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { radii, spacing, targetSizes } from '../theme/layout';
import { maxFontScales } from '../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, color: 'textOnAccent' },
  secondary: { backgroundColor: colors.surfaceRaised, color: 'textPrimary' },
  inset: { backgroundColor: colors.background, color: 'textPrimary' },
  danger: { backgroundColor: colors.danger, color: 'textOnAccent' },
  secondaryDanger: { backgroundColor: colors.surfaceRaised, color: 'danger' },
  text: { backgroundColor: 'transparent', color: 'accent' },
} as const satisfies Record<string, { backgroundColor: string; color: ColorName }>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  /** The button's share of the width of a `Row`. */
  flex?: number;
  /** A second line, such as what a disabled button waits for. */
  hint?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  flex,
  hint,
}: Props): ReactElement {
  const { backgroundColor } = VARIANTS[variant];
  const color = isDisabled ? 'textSecondary' : VARIANTS[variant].color;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={label}
      accessibilityHint={hint}
      style={[styles.button, { backgroundColor, flex }, isDisabled && styles.disabled]}
    >
      {icon && <Icon name={icon} color={color} size={22} />}
      <View style={styles.text}>
        <AppText
          variant={variant === 'text' ? 'bodyStrong' : 'button'}
          color={color}
          isCentered
          maxFontSizeMultiplier={maxFontScales.control}
        >
          {label}
        </AppText>
        {hint !== undefined && (
          <AppText variant="caption" isCentered maxFontSizeMultiplier={maxFontScales.control}>
            {hint}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    // Yoga adds `minWidth` to the `flex` share, which would narrow the neighboring items.
    minWidth: 0,
    minHeight: targetSizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.button,
  },
  text: { flexShrink: 1 },
  disabled: { backgroundColor: 'transparent', borderWidth: 1, borderColor: colors.border },
});
