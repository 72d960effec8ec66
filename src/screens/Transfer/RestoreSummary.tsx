import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { formatRelativeDateTime } from '../../formatting/dates';
import { formatCount, formatNumber } from '../../formatting/numbers';
import { formatVolume, SANITIZER_NAMES } from '../../formatting/readings';
import { joinParts, type Message } from '../../formatting/text';
import { useCurrentMinuteMs } from '../../services/clockHooks';
import type { RestorePreview } from '../../store/transfer/restoreThunks';
import type { RejectedRecord } from '../../transfer/backup/parseBackup';
import { CountsCard } from './CountsCard';
import { PreviewList } from './PreviewList';
import { RecordCountCard } from './RecordCountCard';

const REJECTION_MESSAGES: Record<RejectedRecord['reason'], string> = {
  invalid: "It's damaged and can't be read.",
  future_date: "It's dated in the future. Check this phone's date and time, then restore again.",
};

function formatRejection({ recordNumber, reason }: RejectedRecord): Message {
  return { title: `Entry ${formatNumber(recordNumber)}`, body: REJECTION_MESSAGES[reason] };
}

export function RestoreSummary({ preview }: { preview: RestorePreview }): ReactElement {
  const { records, rejectedRecords, setup } = preview;
  const dateText = formatRelativeDateTime(preview.backupCreatedAt, useCurrentMinuteMs());
  const rejectionsText = `${formatCount(rejectedRecords.length, 'entry', 'entries')} left out`;

  return (
    <PreviewList rejections={rejectedRecords} formatRejection={formatRejection}>
      <RecordCountCard
        records={records}
        label={`${records.length === 1 ? 'entry' : 'entries'} to restore`}
        emptyMessage={{
          title: 'No new history',
          body: 'This backup has no entries to add to this phone.',
        }}
        warning={rejectedRecords.length > 0 && rejectionsText}
      />
      {setup && (
        <Notice
          icon="sliders"
          title={joinParts(
            formatVolume(setup.settings.volume, setup.settings.volumeUnit),
            SANITIZER_NAMES[setup.settings.sanitizer],
          )}
          body="This setup comes back too. Every dose depends on it, so check that it's your spa."
        />
      )}
      <CountsCard
        caption={`Backup from ${dateText}`}
        records={records}
        extraCounts={[
          { name: 'Replacing older copies', count: preview.replacedCount },
          { name: 'Already on this phone', count: preview.unchangedCount },
        ]}
      />
    </PreviewList>
  );
}
