import type { ReactElement } from 'react';
import { listReadings } from '../../chemistry/testSteps';
import { Notice } from '../../components/Notice';
import { formatRelativeDate } from '../../formatting/dates';
import { formatCount, formatNumber } from '../../formatting/numbers';
import { formatReading, getShortReadingName } from '../../formatting/readings';
import type { Message } from '../../formatting/text';
import { useCurrentMinuteMs } from '../../services/clockHooks';
import { MAX_NOTE_LENGTH, type ImportedHistoryRecord } from '../../storage/schemas/records';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import type { ImportPreview } from '../../store/transfer/importThunks';
import type { RejectedRow } from '../../transfer/csv/types';
import { FactsCard } from './FactsCard';
import { PreviewList } from './PreviewList';
import { RecordCountCard } from './RecordCountCard';

const SAMPLE_CANDIDATE_COUNT = 20;

function formatRejection({ rowNumber, message }: RejectedRow): Message {
  return { title: `Row ${formatNumber(rowNumber)}`, body: message };
}

export function ImportSummary({ preview }: { preview: ImportPreview }): ReactElement {
  const { records, errors, duplicateCount, ignoredColumnNames, truncatedNoteCount } = preview;
  return (
    <PreviewList rejections={errors} formatRejection={formatRejection}>
      <RecordCountCard
        records={records}
        label={`${records.length === 1 ? 'test' : 'tests'} to add`}
        emptyMessage={{ title: 'No tests to add', body: 'Nothing in this file is new.' }}
        warning={errors.length > 0 && `${formatCount(errors.length, 'row')} left out`}
      />
      {records.length > 0 && <SampleCard records={records} />}
      {duplicateCount > 0 && (
        <Notice
          icon="check"
          color="ok"
          title={`${formatCount(duplicateCount, 'test')} already here`}
          body="Nothing is added twice."
        />
      )}
      {truncatedNoteCount > 0 && (
        <Notice
          icon="edit"
          title={`${formatCount(truncatedNoteCount, 'note')} shortened`}
          body={`A note holds ${MAX_NOTE_LENGTH} characters.`}
        />
      )}
      {ignoredColumnNames.length > 0 && (
        <Notice title="Columns not imported" body={ignoredColumnNames.join(', ')} />
      )}
    </PreviewList>
  );
}

/** Shows the recent row with the most readings, as a check on how the columns were read. */
function SampleCard({ records }: { records: ImportedHistoryRecord[] }): ReactElement {
  const { tempUnit } = useAppSelector(selectSettings);
  const nowMs = useCurrentMinuteMs();
  const record = records
    .slice(0, SAMPLE_CANDIDATE_COUNT)
    .reduce((best, next) => (listReadings(next).length > listReadings(best).length ? next : best));

  return (
    <FactsCard
      caption={`Your test from ${formatRelativeDate(record.createdAt, nowMs)}`}
      facts={listReadings(record).map(({ step, value }) => ({
        name: getShortReadingName(step, record.sanitizer),
        value: formatReading(step, value, tempUnit),
      }))}
    />
  );
}
