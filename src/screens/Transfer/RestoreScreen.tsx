import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { StepsCard } from '../../components/StepsCard';
import { formatCount } from '../../formatting/numbers';
import type { ScreenProps } from '../../routes/types';
import {
  applyRestore,
  previewRestore,
  type RestorePreview,
} from '../../store/transfer/restoreThunks';
import { RestoreSummary } from './RestoreSummary';
import { MessageCard } from '../../components/MessageCard';
import { TransferFrame, type FrameContent } from './TransferFrame';
import { useRootRouteInsertion } from './useRootRouteInsertion';
import { useTransfer } from './useTransfer';

const STEPS = ['Choose your *dropwise-backup* file.', 'Check what it adds.', 'Tap *Restore*.'];

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactElement {
  const transfer = useTransfer();
  const [currentPreview, setPreview] = useState<RestorePreview | null>(null);
  useRootRouteInsertion();

  function chooseFile(): void {
    transfer.runFileStep({
      label: 'Checking your backup',
      createThunk: previewRestore,
      onResult: setPreview,
    });
  }

  function restoreBackup(preview: RestorePreview): void {
    const countText = formatCount(preview.records.length, 'entry', 'entries');
    transfer.runStorageStep({
      label: 'Restoring',
      createThunk: (onProgress) => applyRestore(preview, onProgress),
      successMessage: {
        title: 'Backup restored',
        body: `${preview.setup ? 'Your setup and ' : ''}${countText} came back. Test the water before you add anything.`,
      },
      failureReason: 'save_failed',
    });
  }

  function getPreviewContent(preview: RestorePreview): FrameContent {
    return {
      body: <RestoreSummary preview={preview} />,
      footer:
        preview.records.length > 0 || preview.setup ? (
          <Button label="Restore" onPress={() => restoreBackup(preview)} />
        ) : (
          <Button label="Done" onPress={navigation.goBack} />
        ),
      announcement: 'Backup checked',
      hasOwnLayout: true,
    };
  }

  const introduction: FrameContent = {
    body: (
      <>
        <MessageCard
          icon="undo"
          title="Bring your history back"
          body="Nothing on this phone is deleted."
        />
        <StepsCard steps={STEPS} />
      </>
    ),
    footer: <Button label="Choose a file" onPress={chooseFile} />,
  };

  return (
    <TransferFrame
      title="Restore"
      transfer={transfer}
      restartLabel="Choose a file"
      onRestart={chooseFile}
      idleContent={currentPreview ? getPreviewContent(currentPreview) : introduction}
    />
  );
}
