import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';

interface Props {
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        // Screen readers use the row's own Delete action instead of this covered button.
        <Touchable
          aria-hidden
          tabIndex={-1}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
          style={styles.deleteButton}
        >
          <Icon name="trash" color="textOnAccent" />
          <AppText variant="captionStrong" color="textOnAccent">
            Delete
          </AppText>
        </Touchable>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  deleteButton: {
    minWidth: 96,
    marginLeft: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
});
