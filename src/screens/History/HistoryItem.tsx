import { isSameMonth } from 'date-fns/isSameMonth';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatMonth } from '../../formatting/dates';
import { useCurrentMinuteMs } from '../../services/clockHooks';
import type { HistoryRecord } from '../../storage/schemas/records';
import { spacing } from '../../theme/layout';
import { RecordRow } from '../shared/RecordRow';
import { SwipeToDelete } from './SwipeToDelete';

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
  const requestDeletion = (): void => onDelete(record);

  return (
    <View style={styles.item}>
      {startsMonth && (
        <AppText role="heading" variant="heading" style={styles.month}>
          {formatMonth(record.createdAt, nowMs)}
        </AppText>
      )}
      <SwipeToDelete onDelete={requestDeletion}>
        <RecordRow record={record} onDelete={requestDeletion} />
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm },
  month: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
});
