import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatJetsInstruction } from '../../formatting/jets';
import { useCloseWhenMissing, useRootNavigation } from '../../routes/navigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getDoseQueue } from '../../store/plan/doseQueue';
import { useNextAction } from '../../store/plan/useNextAction';
import { usePlanLock } from '../../store/plan/usePlanLock';
import { stopJetsTimer } from '../../store/timer/timerThunks';
import { useActiveTimer, type ActiveTimer } from '../../store/timer/useActiveTimer';
import { FollowUpActions } from '../shared/FollowUpActions';
import { AppliedDosesCard } from './AppliedDosesCard';
import { NextDoseRow } from './NextDoseRow';
import { NotificationProblemRow } from './NotificationProblemRow';
import { TimerDial } from './TimerDial';
import { TimerWater } from './TimerWater';

export function JetsTimerScreen(): ReactElement | null {
  const timer = useActiveTimer();
  useCloseWhenMissing(timer === null);
  return timer && <JetsTimer timer={timer} />;
}

function JetsTimer({
  timer: { record, endsAtMs, hasEnded },
}: {
  timer: ActiveTimer;
}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const [nextDose] = usePlanLock(record) === null ? getDoseQueue(record) : [];
  const isAlertScheduled = useAppSelector((state) => state.notificationStatus.timer === 'exact');
  const nextAction = useNextAction(record);
  const stopTimer = (): void => dispatch(stopJetsTimer());
  useAnnouncement(hasEnded ? `Jets timer finished. ${nextAction}.` : null);

  const stopButton = (
    <Button
      label={hasEnded ? 'Clear' : 'Stop'}
      variant="secondary"
      flex={1}
      onPress={hasEnded ? stopTimer : () => setIsConfirmingStop(true)}
    />
  );
  const homeButton = (
    <IconButton icon="home" label="Home" color="textSecondary" onPress={navigation.popToTop} />
  );

  return (
    <Screen
      header={<ScreenHeader title="Jets Timer" onBack={navigation.goBack} action={homeButton} />}
      footer={
        <FollowUpActions
          record={record}
          isPrimary={nextDose === undefined}
          leadingButton={stopButton}
        />
      }
    >
      <View style={styles.dialArea}>
        <TimerDial endsAtMs={endsAtMs} endLabel={record.type === 'test' ? 'Re-test at' : 'Ends at'}>
          <TimerWater isMoving={!hasEnded} hasBubbles={record.isAerationOn && !hasEnded} />
        </TimerDial>
      </View>
      {!hasEnded && <NotificationProblemRow />}
      {hasEnded ? (
        <Notice
          icon="bell"
          color="ok"
          title={nextAction}
          body="The jets have run for 45 minutes."
        />
      ) : (
        <Notice icon="bubbles" {...formatJetsInstruction(record)} />
      )}
      {nextDose && <NextDoseRow dose={nextDose} record={record} />}
      <AppliedDosesCard record={record} />
      {!hasEnded && isAlertScheduled && (
        <AppText variant="caption" isCentered>
          You can lock your phone. We'll tell you when it's time.
        </AppText>
      )}
      {isConfirmingStop && (
        <ConfirmSheet
          title="Stop the timer?"
          body="What you added stays on record, but you won't be told when the water has mixed."
          confirmLabel="Stop timer"
          cancelLabel="Keep running"
          onConfirm={stopTimer}
          onCancel={() => setIsConfirmingStop(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dialArea: { flexGrow: 1, justifyContent: 'center' },
});
