import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { spacing, useIsCompact } from '../theme/layout';
import { AppText } from './AppText';
import { cardStyles } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  subtitle: ReactNode;
  isHighlighted?: boolean;
  onPress: () => void;
}

/** A card that leads to another screen. */
export function ListRow({
  icon,
  iconColor = 'accent',
  title,
  subtitle,
  isHighlighted,
  onPress,
}: Props): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Touchable
      onPress={onPress}
      style={[cardStyles.card, styles.row, isHighlighted && cardStyles.highlighted]}
    >
      <IconTile>
        <Icon name={icon} color={iconColor} />
      </IconTile>
      <View style={styles.text}>
        <AppText variant="button">{title}</AppText>
        <AppText variant="caption">{subtitle}</AppText>
      </View>
      {!isCompact && <Icon name="forward" color="textSecondary" size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 76, padding: spacing.md },
  text: { flex: 1 },
});
