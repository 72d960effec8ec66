import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  color?: ColorName;
  onPress: () => void;
}

export function IconButton({ icon, label, color, onPress }: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
