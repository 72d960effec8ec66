import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampToRange, roundToStep, type Range } from '../chemistry/numbers';
import { formatNumber } from '../formatting/numbers';
import { useIsCompact } from '../theme/layout';
import { maxFontScales, type TextVariant } from '../theme/typography';
import { AppText } from './AppText';
import { Row } from './Row';
import { StepperKey } from './StepperKey';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  /** Completes the key labels "Increase …" and "Decrease …". */
  fieldName: string;
  value: number;
  /** Shown under the value, and announced with it. */
  unit: string;
  range: Range;
  increment: number;
  /** The change per repetition while a key is held. */
  holdIncrement?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

/** Returns the largest size at which `valueText` fits between the keys. */
function getValueVariant(valueText: string, isCompact: boolean): TextVariant {
  if (isCompact) return valueText.length > 3 ? 'title' : 'figure';
  return valueText.length > 2 ? 'figure' : 'score';
}

/** A number between its − and + keys. */
export function Stepper({
  fieldName,
  value,
  unit,
  range,
  increment,
  holdIncrement = increment,
  formatValue = formatNumber,
  onChange,
}: Props): ReactElement {
  const isCompact = useIsCompact();
  const valueText = formatValue(value);
  useAnnouncement(`${valueText} ${unit}`);

  const changeValue = (delta: number): void =>
    onChange(clampToRange(roundToStep(value + delta, 0.001), range));
  const keyProps = { fieldName, style: isCompact ? styles.narrowKey : styles.key };

  return (
    <Row gap="xs">
      <StepperKey
        {...keyProps}
        direction="decrease"
        isDisabled={value <= range.min}
        onPress={() => changeValue(-increment)}
        onRepeat={() => changeValue(-holdIncrement)}
      />
      <View accessible style={styles.value}>
        <AppText
          variant={getValueVariant(valueText, isCompact)}
          isCentered
          isNumeric
          maxFontSizeMultiplier={maxFontScales.numeral}
        >
          {valueText}
        </AppText>
        <AppText variant="caption" isCentered>
          {unit}
        </AppText>
      </View>
      <StepperKey
        {...keyProps}
        direction="increase"
        isDisabled={value >= range.max}
        onPress={() => changeValue(increment)}
        onRepeat={() => changeValue(holdIncrement)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  key: { flex: 2, maxWidth: 120 },
  narrowKey: { width: 68 },
  value: { flex: 3 },
});
