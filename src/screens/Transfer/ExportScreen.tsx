import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { formatCount, formatNumber } from '../../formatting/numbers';
import { selectRecords } from '../../store/history/historySelectors';
import { useAppSelector } from '../../store/hooks';
import { saveCsvFile } from '../../store/transfer/fileThunks';
import { MAX_CSV_ROW_COUNT } from '../../transfer/limits';
import { CountsCard } from './CountsCard';
import { MessageCard } from '../../components/MessageCard';
import { TransferFrame } from './TransferFrame';
import { useTransfer } from './useTransfer';

function formatSummary(rowCount: number): string {
  const summary = `It has ${formatCount(rowCount, 'row')}.`;
  return rowCount > MAX_CSV_ROW_COUNT
    ? `${summary} Dropwise imports up to ${formatNumber(MAX_CSV_ROW_COUNT)} at a time, so use a backup to move to a new phone.`
    : summary;
}

export function ExportScreen(): ReactElement {
  const transfer = useTransfer();
  const records = useAppSelector(selectRecords);
  const isEmpty = records.length === 0;

  function saveCsv(): void {
    transfer.runFileStep({
      label: 'Making your spreadsheet',
      createThunk: saveCsvFile,
      onResult: ({ recordCount }) =>
        transfer.completeTransfer({
          title: 'Spreadsheet saved',
          body: formatSummary(recordCount),
        }),
    });
  }

  return (
    <TransferFrame
      title="Export"
      transfer={transfer}
      onRestart={saveCsv}
      idleContent={{
        body: (
          <>
            <MessageCard
              icon="file"
              title={isEmpty ? 'Nothing to export yet' : 'Your history in rows'}
              body="Each reading you take and dose you add goes in a CSV file that any spreadsheet opens."
            />
            <CountsCard caption="One row each" records={records} />
          </>
        ),
        footer: <Button label="Save spreadsheet" isDisabled={isEmpty} onPress={saveCsv} />,
      }}
    />
  );
}
