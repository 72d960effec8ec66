import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { AppText } from './AppText';
import { Row } from './Row';

/** Numbered instructions. Text between asterisks is bold. */
export function NumberedList({ items }: { items: string[] }): ReactElement {
  return (
    <View style={styles.list}>
      {items.map((item, itemIndex) => (
        <Row key={item} accessible style={styles.item}>
          <View style={styles.number}>
            <AppText variant="captionStrong" color="accent" isCentered>
              {itemIndex + 1}
            </AppText>
          </View>
          <AppText>
            {item.split('*').map((part, partIndex) =>
              partIndex % 2 === 0 ? (
                part
              ) : (
                <AppText key={partIndex} variant="bodyStrong">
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
  list: { gap: spacing.sm },
  item: { alignItems: 'flex-start' },
  number: {
    minWidth: 24,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
});
