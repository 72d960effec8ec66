import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { maxFontScales } from '../theme/typography';
import { AppText } from './AppText';
import { cardStyles } from './Card';
import { Field } from './Field';
import { Icon } from './Icon';
import { Row } from './Row';
import type { Option } from './SegmentedControl';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly (Option<Value> & { description: string })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among options that each need a description. */
export function ChoiceCards<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const isStacked = useWindowDimensions().fontScale > maxFontScales.control;
  return (
    <Field label={label}>
      <Row
        role="radiogroup"
        aria-label={label}
        gap="sm"
        style={[styles.group, isStacked && styles.stackedGroup]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              accessibilityHint={option.description}
              onPress={() => onChange(option.value)}
              style={[
                cardStyles.card,
                styles.card,
                !isStacked && styles.column,
                isSelected && styles.selectedCard,
              ]}
            >
              <Row isSpread gap="xs">
                <AppText variant="button">{option.label}</AppText>
                {isSelected && <Icon name="check" color="accent" size={20} />}
              </Row>
              <AppText variant="caption">{option.description}</AppText>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'stretch' },
  stackedGroup: { flexDirection: 'column' },
  column: { flex: 1 },
  card: { gap: 2, padding: spacing.md, borderRadius: radii.button },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.surfaceSelected },
});
