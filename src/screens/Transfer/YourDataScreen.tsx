import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../routes/types';
import { selectRecords } from '../../store/history/historySelectors';
import { useAppSelector } from '../../store/hooks';
import { RecordCountCard } from './RecordCountCard';

export function YourDataScreen({ navigation }: ScreenProps<'YourData'>): ReactElement {
  const records = useAppSelector(selectRecords);
  return (
    <Screen
      header={<ScreenHeader title="Your data" onBack={navigation.goBack} />}
      footer={
        <Button label="Back up" icon="upload" onPress={() => navigation.navigate('Backup')} />
      }
    >
      <RecordCountCard
        records={records}
        label={`${records.length === 1 ? 'entry' : 'entries'} on this phone`}
      />
      <ListRow
        icon="undo"
        title="Restore a backup"
        subtitle="Adds to what's here"
        onPress={() => navigation.navigate('Restore')}
      />
      <ListRow
        icon="download"
        title="Import tests"
        subtitle="From Pool Math or a spreadsheet"
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        icon="file"
        title="Export a spreadsheet"
        subtitle="Readings and doses, as CSV"
        onPress={() => navigation.navigate('Export')}
      />
      <ListRow
        icon="trash"
        iconColor="danger"
        title="Erase all data"
        subtitle="History, setup and reminders"
        onPress={() => navigation.navigate('Erase')}
      />
    </Screen>
  );
}
