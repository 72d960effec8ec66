import { useDeferredValue, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { HistoryRecord } from '../../storage/schemas/records';
import { selectRecords } from '../../store/history/historySelectors';
import { useAppSelector } from '../../store/hooks';
import { contentColumn, spacing } from '../../theme/layout';
import { DeleteSheet } from '../shared/DeleteSheet';
import { EmptyHistory } from './EmptyHistory';
import { HistoryItem } from './HistoryItem';

export function HistoryScreen(): ReactElement {
  // A deletion mounts another row off screen, which must not delay closing the sheet or going back.
  const records = useDeferredValue(useAppSelector(selectRecords));
  const [recordToDelete, setRecordToDelete] = useState<HistoryRecord | null>(null);

  return (
    <>
      <FlatList
        data={records}
        renderItem={({ item, index }) => (
          <HistoryItem
            record={item}
            previousCreatedAt={records[index - 1]?.createdAt}
            onDelete={setRecordToDelete}
          />
        )}
        ListEmptyComponent={EmptyHistory}
        // A swipeable row is slow to mount, so small batches keep the first frame and scrolling quick.
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={3}
        contentContainerStyle={styles.content}
      />
      {recordToDelete && (
        <DeleteSheet record={recordToDelete} onClose={() => setRecordToDelete(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1, paddingBottom: spacing.md },
});
