import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { formatFullDateTime } from '../../formatting/dates';
import { formatCount } from '../../formatting/numbers';
import { useCurrentMinuteMs } from '../../services/clockHooks';
import { redateFutureRecords } from '../../store/history/futureDates';
import { useFutureRecordCount } from '../../store/history/useFutureRecordCount';
import { useAppDispatch } from '../../store/hooks';

/** Appears while a stored timestamp is later than the clock. Either of the two may be wrong. */
export function FutureDateNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const nowMs = useCurrentMinuteMs();
  const recordCount = useFutureRecordCount();
  if (recordCount === 0) return null;

  return (
    <Notice
      icon="warning"
      color="high"
      title={`Is it ${formatFullDateTime(nowMs)}?`}
      body="Some of your history is dated later than that, which holds up new doses. If this phone's clock is wrong, correct it. If it's right, move those entries back. This can't be undone."
    >
      <Button
        label={`Yes, move ${formatCount(recordCount, 'entry', 'entries')}`}
        variant="secondary"
        onPress={() => dispatch(redateFutureRecords())}
      />
    </Notice>
  );
}
