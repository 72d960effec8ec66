import type { ReactElement } from 'react';
import { Countdown } from '../../components/Countdown';
import { ListRow } from '../../components/ListRow';
import { formatNextAction } from '../../formatting/jets';
import { useRootNavigation } from '../../routes/navigation';
import type { ActiveTimer } from '../../store/timer/useActiveTimer';

/** The state of the jets timer, as a link to its screen. */
export function TimerRow({
  timer: { record, endsAtMs, hasEnded },
}: {
  timer: ActiveTimer;
}): ReactElement {
  const navigation = useRootNavigation();
  const countdown = (
    <>
      <Countdown deadlineMs={endsAtMs} /> left · air {record.isAerationOn ? 'on' : 'off'}
    </>
  );
  return (
    <ListRow
      icon={hasEnded ? 'bell' : 'timer'}
      title={hasEnded ? 'Jets timer finished' : 'Jets running'}
      subtitle={hasEnded ? formatNextAction(record) : countdown}
      isHighlighted={hasEnded}
      onPress={() => navigation.navigate('JetsTimer')}
    />
  );
}
