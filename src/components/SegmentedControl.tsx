import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { maxFontScales } from '../theme/typography';
import { AppText } from './AppText';
import { Field } from './Field';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Uses a darker track, which stays visible on a card or sheet. */
  isOnSurface?: boolean;
}

/** A single choice whose `label` is for screen readers only. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isOnSurface,
}: Props<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isOnSurface && styles.darkTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            accessibilityHint={label}
            onPress={() => {
              if (!isSelected) onChange(option.value);
            }}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'accent' : 'textSecondary'}
                isCentered
                maxFontSizeMultiplier={maxFontScales.control}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A `SegmentedControl` under its visible label. */
export function SegmentedField<Value>(props: Props<Value>): ReactElement {
  return (
    <Field label={props.label}>
      <SegmentedControl {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.button, backgroundColor: colors.surface },
  darkTrack: { backgroundColor: colors.background },
  segment: { flex: 1, padding: spacing.xs },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radii.medium,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selectedThumb: { borderColor: colors.accent, backgroundColor: colors.surfaceSelected },
});
