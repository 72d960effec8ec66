import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { formatRecordKind } from '../../formatting/records';
import { useCloseWhenMissing, useRootNavigation } from '../../routes/navigation';
import type { ScreenProps } from '../../routes/types';
import { isReadingRecord } from '../../storage/readingRecords';
import type { HistoryRecord } from '../../storage/schemas/records';
import { selectRecord, selectRetests, selectTestChain } from '../../store/history/historySelectors';
import { useAppSelector } from '../../store/hooks';
import { DeleteSheet } from '../shared/DeleteSheet';
import { ReadingsCard } from '../shared/ReadingsCard';
import { RecordRow } from '../shared/RecordRow';
import { DoseHistory } from './DoseHistory';
import { ShareRow } from './ShareRow';
import { SummaryCard } from './SummaryCard';

export function SessionDetailScreen({ route }: ScreenProps<'SessionDetail'>): ReactElement | null {
  const record = useAppSelector((state) => selectRecord(state, route.params.recordId));
  useCloseWhenMissing(record === undefined);
  return record ? <SessionDetail record={record} /> : null;
}

function SessionDetail({ record }: { record: HistoryRecord }): ReactElement {
  const navigation = useRootNavigation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const chain = useAppSelector((state) => selectTestChain(state, record.id));
  const retests = useAppSelector((state) => selectRetests(state, record.id));
  const parent = chain.at(-2);

  return (
    <Screen
      header={
        <ScreenHeader
          title={formatRecordKind(record, chain.length - 1)}
          onBack={navigation.goBack}
        />
      }
    >
      <SummaryCard record={record} />
      {isReadingRecord(record) && <ReadingsCard record={record} />}
      {record.type !== 'imported' && <DoseHistory record={record} />}
      <ListRow
        icon="edit"
        title={record.note === '' ? 'Add a note' : 'Edit note'}
        subtitle={record.note || 'Anything worth remembering'}
        onPress={() => navigation.navigate('Note', { recordId: record.id })}
      />
      {isReadingRecord(record) && <ShareRow record={record} />}
      {parent && (
        <Field label="Re-test of">
          <RecordRow record={parent} />
        </Field>
      )}
      {retests.length > 0 && (
        <Field label="Re-tests">
          {retests.map((retest) => (
            <RecordRow key={retest.id} record={retest} />
          ))}
        </Field>
      )}
      <Button
        label="Delete"
        icon="trash"
        variant="secondaryDanger"
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <DeleteSheet record={record} onClose={() => setIsConfirmingDelete(false)} />
      )}
    </Screen>
  );
}
