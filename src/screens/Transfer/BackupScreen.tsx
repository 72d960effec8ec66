import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { selectRecords } from '../../store/history/historySelectors';
import { useAppSelector } from '../../store/hooks';
import { saveBackupFile } from '../../store/transfer/fileThunks';
import { CountsCard } from './CountsCard';
import { MessageCard } from '../../components/MessageCard';
import { TransferFrame } from './TransferFrame';
import { useTransfer } from './useTransfer';

export function BackupScreen(): ReactElement {
  const transfer = useTransfer();
  const records = useAppSelector(selectRecords);

  function saveBackup(): void {
    transfer.runFileStep({
      label: 'Making your backup',
      createThunk: saveBackupFile,
      onResult: () =>
        transfer.completeTransfer({
          title: 'Backup saved',
          body: 'Keep a copy somewhere other than this phone.',
        }),
    });
  }

  return (
    <TransferFrame
      title="Back up"
      transfer={transfer}
      onRestart={saveBackup}
      idleContent={{
        body: (
          <>
            <MessageCard
              icon="upload"
              title="Everything in one file"
              body="Your history, setup and reminders. Save it to a cloud folder, so it outlives this phone."
            />
            <CountsCard caption="In your backup" records={records} />
          </>
        ),
        footer: <Button label="Save backup" onPress={saveBackup} />,
      }}
    />
  );
}
