import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radii, spacing, targetSizes } from '../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckRow({ title, subtitle, isChecked, onChange }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, isChecked && styles.checkedRow]}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption">{subtitle}</AppText>
      </View>
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="check" color="textOnAccent" size={20} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: targetSizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checkedRow: { borderColor: colors.accent, backgroundColor: colors.surfaceSelected },
  text: { flex: 1 },
  box: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
});
