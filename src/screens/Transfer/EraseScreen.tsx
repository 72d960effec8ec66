import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import type { ScreenProps } from '../../routes/types';
import { selectRecords } from '../../store/history/historySelectors';
import { useAppSelector } from '../../store/hooks';
import { eraseAllData } from '../../store/transfer/eraseAllData';
import { CountsCard } from './CountsCard';
import { MessageCard } from '../../components/MessageCard';
import { TransferFrame } from './TransferFrame';
import { useRootRouteInsertion } from './useRootRouteInsertion';
import { useTransfer } from './useTransfer';

export function EraseScreen({ navigation }: ScreenProps<'Erase'>): ReactElement {
  const transfer = useTransfer();
  const records = useAppSelector(selectRecords);
  const [isConfirming, setIsConfirming] = useState(false);
  const openConfirmation = (): void => setIsConfirming(true);
  const closeConfirmation = (): void => setIsConfirming(false);
  useRootRouteInsertion();

  function openBackup(): void {
    closeConfirmation();
    navigation.navigate('Backup');
  }

  function eraseData(): void {
    closeConfirmation();
    transfer.runStorageStep({
      label: 'Erasing',
      createThunk: eraseAllData,
      successMessage: {
        title: 'Everything is erased',
        body: 'Files you saved or shared are not affected.',
      },
      failureReason: 'erase_failed',
    });
  }

  return (
    <>
      <TransferFrame
        title="Erase"
        transfer={transfer}
        onRestart={openConfirmation}
        idleContent={{
          body: (
            <>
              <MessageCard
                icon="trash"
                color="danger"
                title="Start again from nothing"
                body="Removes your history, setup, timer and reminders from this phone."
              />
              <CountsCard caption="You would lose" records={records} />
            </>
          ),
          footer: (
            <Button label="Erase all data" variant="secondaryDanger" onPress={openConfirmation} />
          ),
        }}
      />
      {isConfirming && (
        <Sheet
          title="Erase everything?"
          body="This can't be undone. Only a backup can bring your history back."
          onDismiss={closeConfirmation}
          actions={
            <>
              <Button label="Erase everything" variant="danger" onPress={eraseData} />
              <Button label="Back up first" onPress={openBackup} />
              <Button label="Cancel" variant="secondary" onPress={closeConfirmation} />
            </>
          }
        />
      )}
    </>
  );
}
