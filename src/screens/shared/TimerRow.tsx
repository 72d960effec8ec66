import type { ReactElement } from 'react';
import { Countdown } from '../../components/Countdown';
import { ListRow } from '../../components/ListRow';
import { useRootNavigation } from '../../routes/navigation';
import { useNextAction } from '../../store/plan/useNextAction';
import type { ActiveTimer } from '../../store/timer/useActiveTimer';

/** The state of the jets timer, as a link to its screen. */
export function TimerRow({
  timer: { record, endsAtMs, hasEnded },
}: {
  timer: ActiveTimer;
}): ReactElement {
  const navigation = useRootNavigation();
  const nextAction = useNextAction(record);
  const countdown = (
    <>
      <Countdown deadlineMs={endsAtMs} /> left · air {record.isAerationOn ? 'on' : 'off'}
    </>
  );
  return (
    <ListRow
      icon={hasEnded ? 'bell' : 'timer'}
      title={hasEnded ? 'Jets timer finished' : 'Jets running'}
      subtitle={hasEnded ? nextAction : countdown}
      isHighlighted={hasEnded}
      onPress={() => navigation.navigate('JetsTimer')}
    />
  );
}
