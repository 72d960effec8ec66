import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { colors } from '../theme/colors';
import { radii, targetSizes } from '../theme/layout';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const REPEAT_INTERVAL_MS = 350;

interface Props {
  direction: 'increase' | 'decrease';
  /** Completes the label "Increase …" or "Decrease …". */
  fieldName: string;
  onPress: () => void;
  /** Called repeatedly during a long press. Without it, a long press counts as one press. */
  onRepeat?: () => void;
  isDisabled: boolean;
  isEmphasized?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StepperKey({
  direction,
  fieldName,
  onPress,
  onRepeat,
  isDisabled,
  isEmphasized,
  style,
}: Props): ReactElement {
  const { haptics } = useServices();
  const [isHeld, setIsHeld] = useState(false);
  // A key that becomes disabled while held receives no press-out event.
  if (isHeld && isDisabled) setIsHeld(false);

  function repeatStep(): void {
    haptics.playTick();
    onRepeat?.();
  }
  const handleInterval = useEffectEvent(repeatStep);

  useEffect(() => {
    if (!isHeld) return undefined;
    const intervalId = setInterval(() => handleInterval(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  function startRepeating(): void {
    setIsHeld(true);
    repeatStep();
  }

  return (
    <Touchable
      aria-label={`${direction === 'increase' ? 'Increase' : 'Decrease'} ${fieldName}`}
      allowsDoubleTap
      disabled={isDisabled}
      onPress={() => {
        haptics.playTick();
        onPress();
      }}
      onLongPress={onRepeat && startRepeating}
      onPressOut={() => setIsHeld(false)}
      style={[styles.key, isEmphasized && styles.emphasized, isDisabled && styles.disabled, style]}
    >
      <Icon
        name={direction === 'increase' ? 'plus' : 'minus'}
        color={isEmphasized ? 'accent' : 'textPrimary'}
        size={isEmphasized ? 52 : 40}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    // Yoga adds `minWidth` to the `flex` share, which would narrow the neighboring items.
    minWidth: 0,
    minHeight: targetSizes.counterKey,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  emphasized: {
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surfaceSelected,
  },
  disabled: { opacity: 0.45 },
});
