import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { StepsCard } from '../../components/StepsCard';
import { formatCount } from '../../formatting/numbers';
import type { ScreenProps } from '../../routes/types';
import {
  previewImport,
  previewImportText,
  type DateOrderQuestion,
  type ImportPreview,
} from '../../store/transfer/importThunks';
import { saveRecords } from '../../store/transfer/saveRecords';
import { ImportSummary } from './ImportSummary';
import { MessageCard } from '../../components/MessageCard';
import { TransferFrame, type FrameContent } from './TransferFrame';
import { useTransfer } from './useTransfer';

const DATE_ORDERS = ['mdy', 'dmy'] as const;
const STEPS = [
  'Save your log as a *CSV* file.',
  'Choose it here.',
  'Check what it adds, then import.',
];

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const transfer = useTransfer();
  const [result, setResult] = useState<ImportPreview | DateOrderQuestion | null>(null);

  function readFile(createThunk: typeof previewImport): void {
    transfer.runFileStep({ label: 'Reading your file', createThunk, onResult: setResult });
  }

  const chooseFile = (): void => readFile(previewImport);

  function importTests({ records }: ImportPreview): void {
    transfer.runStorageStep({
      label: 'Importing',
      createThunk: (onProgress) => saveRecords(records, onProgress),
      successMessage: {
        title: `${formatCount(records.length, 'test')} imported`,
        body: 'Open the Vault to see your history and trends.',
      },
      failureReason: 'save_failed',
    });
  }

  function getQuestionContent({ ambiguousDate, fileText }: DateOrderQuestion): FrameContent {
    const title = `Which day is ${ambiguousDate.text}?`;
    return {
      body: (
        <MessageCard
          icon="help"
          title={title}
          body="Your file doesn't show whether the day or the month comes first."
        />
      ),
      footer: DATE_ORDERS.map((dateOrder) => (
        <Button
          key={dateOrder}
          label={format(ambiguousDate[dateOrder], 'MMMM d, yyyy')}
          variant="secondary"
          onPress={() => readFile((monitor) => previewImportText(fileText, monitor, dateOrder))}
        />
      )),
      announcement: title,
    };
  }

  function getPreviewContent(preview: ImportPreview): FrameContent {
    return {
      body: <ImportSummary preview={preview} />,
      footer:
        preview.records.length > 0 ? (
          <Button
            label={`Import ${formatCount(preview.records.length, 'test')}`}
            onPress={() => importTests(preview)}
          />
        ) : (
          <Button label="Done" onPress={navigation.goBack} />
        ),
      announcement: 'File checked',
      hasOwnLayout: true,
    };
  }

  function getIdleContent(): FrameContent {
    if (result) {
      return 'ambiguousDate' in result ? getQuestionContent(result) : getPreviewContent(result);
    }
    return {
      body: (
        <>
          <MessageCard
            icon="download"
            title="Bring in your old tests"
            body="From Pool Math, Dropwise or your own spreadsheet."
          />
          <StepsCard steps={STEPS} />
        </>
      ),
      footer: <Button label="Choose a file" onPress={chooseFile} />,
    };
  }

  return (
    <TransferFrame
      title="Import"
      transfer={transfer}
      restartLabel="Choose a file"
      onRestart={chooseFile}
      idleContent={getIdleContent()}
    />
  );
}
