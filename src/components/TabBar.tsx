import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme/colors';
import { spacing, targetSizes } from '../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  items: readonly { name: string; icon: IconName }[];
  selectedIndex: number;
  onSelect: (name: string) => void;
}

export function TabBar({ items, selectedIndex, onSelect }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {items.map(({ name, icon }, index) => {
        const color = index === selectedIndex ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            accessibilityHint={`Tab ${index + 1} of ${items.length}`}
            aria-selected={index === selectedIndex}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <Icon name={icon} color={color} />
            <AppText variant="captionStrong" color={color}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: targetSizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.sm,
  },
});
