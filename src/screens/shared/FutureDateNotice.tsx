import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { formatFullDateTime } from '../../formatting/dates';
import { formatCount } from '../../formatting/numbers';
import { useCurrentMinuteMs } from '../../services/clockHooks';
import { redateFutureRecords, useFutureRecordCount } from '../../store/history/futureDates';
import { useAppDispatch } from '../../store/hooks';

/** Appears while the history runs ahead of the clock. Either of the two may be the wrong one. */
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
