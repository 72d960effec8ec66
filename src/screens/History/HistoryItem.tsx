import { isSameMonth } from 'date-fns/isSameMonth';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { formatMonth } from '../../formatting/dates';
import { useCurrentMinuteMs } from '../../services/clockHooks';
import type { HistoryRecord } from '../../storage/schemas/records';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { RecordRow } from '../shared/RecordRow';

interface Props {
  record: HistoryRecord;
  /** The timestamp of the item above, which decides whether a month heading is due. */
  previousCreatedAt: string | undefined;
  onDelete: (record: HistoryRecord) => void;
}

/** Memoized, because the list re-renders its mounted items whenever it mounts more. */
export const HistoryItem = memo(function HistoryItem({
  record,
  previousCreatedAt,
  onDelete,
}: Props): ReactElement {
  const nowMs = useCurrentMinuteMs();
  const startsMonth =
    previousCreatedAt === undefined || !isSameMonth(previousCreatedAt, record.createdAt);

  return (
    <View style={styles.item}>
      {startsMonth && (
        <AppText role="heading" variant="heading" style={styles.month}>
          {formatMonth(record.createdAt, nowMs)}
        </AppText>
      )}
      <ReanimatedSwipeable
        overshootRight={false}
        renderRightActions={(_progress, _translation, swipeable) => (
          // Screen readers use the row's own Delete action instead of this covered button.
          <Touchable
            aria-hidden
            tabIndex={-1}
            onPress={() => {
              swipeable.close();
              onDelete(record);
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
        <RecordRow record={record} onDelete={() => onDelete(record)} />
      </ReanimatedSwipeable>
    </View>
  );
});

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm },
  month: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
  deleteButton: {
    minWidth: 96,
    marginLeft: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
});
