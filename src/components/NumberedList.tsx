import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { AppText } from './AppText';
import { Row } from './Row';

interface Props {
  items: string[];
  /** For reading at arm's length. */
  isLarge?: boolean;
}

/** Numbered instructions. Text between asterisks is bold. */
export function NumberedList({ items, isLarge }: Props): ReactElement {
  const textStyle = isLarge && styles.largeText;
  return (
    <View style={{ gap: isLarge ? spacing.md : spacing.sm }}>
      {items.map((item, itemIndex) => (
        <Row key={item} accessible style={styles.item}>
          <View style={styles.number}>
            <AppText variant="captionStrong" color="accent" isCentered>
              {itemIndex + 1}
            </AppText>
          </View>
          <AppText style={textStyle}>
            {item.split('*').map((part, partIndex) =>
              partIndex % 2 === 0 ? (
                part
              ) : (
                <AppText key={partIndex} variant="bodyStrong" style={textStyle}>
                  {part}
                </AppText>
              ),
            )}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  largeText: { fontSize: 19 },
  item: { alignItems: 'flex-start' },
  number: {
    minWidth: 24,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
});
