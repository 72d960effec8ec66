import { useState, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../services/ServicesContext';
import type { ReadingRecord } from '../../storage/readingRecords';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { formatShareText } from '../../transfer/shareText';

const SHARE_FAILED_MESSAGE = "Couldn't open sharing. Try again.";

export function ShareRow({ record }: { record: ReadingRecord }): ReactElement {
  const { shareSheet } = useServices();
  const settings = useAppSelector(selectSettings);
  const [hasFailed, setHasFailed] = useState(false);
  useAnnouncement(hasFailed ? SHARE_FAILED_MESSAGE : null);

  function shareRecord(): void {
    setHasFailed(false);
    shareSheet.shareText(formatShareText(record, settings)).catch(() => setHasFailed(true));
  }

  return (
    <ListRow
      icon={hasFailed ? 'warning' : 'share'}
      iconColor={hasFailed ? 'high' : 'accent'}
      title="Share this test"
      subtitle={hasFailed ? SHARE_FAILED_MESSAGE : 'As text, for a forum or a dealer'}
      onPress={shareRecord}
    />
  );
}
