import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { formatRelativeDateTime } from '../../formatting/dates';
import { formatCount } from '../../formatting/numbers';
import { formatRecordKind } from '../../formatting/records';
import { lowercaseFirst } from '../../formatting/text';
import { useCurrentMinuteMs } from '../../services/clockHooks';
import type { HistoryRecord } from '../../storage/schemas/records';
import { selectRetests } from '../../store/history/historySelectors';
import { deleteRecord } from '../../store/history/historyThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

interface Props {
  record: HistoryRecord;
  onClose: () => void;
}

export function DeleteSheet({ record, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const dateText = formatRelativeDateTime(record.createdAt, useCurrentMinuteMs());
  const retestCount = useAppSelector((state) => selectRetests(state, record.id)).length;
  const kind = lowercaseFirst(formatRecordKind(record));
  const consequence =
    retestCount > 0 ? `has ${formatCount(retestCount, 're-test')}` : 'will leave your history';
  const quantifier = retestCount === 1 ? 'both' : `all ${retestCount + 1}`;

  function confirmDeletion(includesRetests: boolean): void {
    onClose();
    dispatch(deleteRecord(record.id, { includesRetests }));
  }

  return (
    <Sheet
      title={`Delete this ${kind}?`}
      body={`The ${kind} from ${dateText} ${consequence}. This can't be undone.`}
      onDismiss={onClose}
      actions={
        <>
          <Button
            label={retestCount > 0 ? `Delete ${quantifier} tests` : `Delete ${kind}`}
            variant="danger"
            onPress={() => confirmDeletion(true)}
          />
          {retestCount > 0 && (
            <Button
              label="Delete only this test"
              variant="secondaryDanger"
              onPress={() => confirmDeletion(false)}
            />
          )}
          <Button label="Cancel" variant="secondary" onPress={onClose} />
        </>
      }
    />
  );
}
