import { JETS_DURATION_MS } from '../../chemistry/dose';
import { formatNextAction, formatTimerNotification } from '../../formatting/jets';
import type { NotificationScheduler, ScheduledNotification } from '../../services/types';
import { createTimestamp, parseTimestamp } from '../../storage/timestamps';
import { selectPlanRecord } from '../history/historySelectors';
import { updateRecord } from '../history/updateRecord';
import { saveState } from '../persistence';
import { isDoseMixing } from '../plan/doseQueue';
import { hasPlanExpired, selectPlanLock } from '../plan/planLock';
import { selectLastAppliedDose } from '../plan/planSelectors';
import type { AppThunk, RootState } from '../types';
import { timerNotificationSynced, type NotificationOutcome } from '../notificationStatusSlice';
import { timerCleared, timerSet } from './timerSlice';

const FAILED_OUTCOME: NotificationOutcome = { status: 'failed', notificationId: null };

/** Starts the single timer. It is saved before the permission prompt, during which the process can be killed. */
export function startJetsTimer(sessionId: string, startedAtMs: number): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifications }) => {
    dispatch(timerSet({ sessionId, endsAt: createTimestamp(startedAtMs + JETS_DURATION_MS) }));
    await dispatch(saveState());
    try {
      // If scheduling fails, the notification of a previous timer would announce the end too early.
      await notifications.cancelTimerNotification();
      if (!getState().preferences.hasSeenNotificationPrompt) {
        await notifications.requestPermission();
      }
      await dispatch(syncTimerNotification());
    } catch {
      dispatch(timerNotificationSynced(FAILED_OUTCOME));
    }
  };
}

export function clearJetsTimer(): AppThunk {
  return (dispatch, getState) => {
    if (getState().timer === null) return;
    dispatch(timerCleared());
    void dispatch(syncTimerNotification());
  };
}

/** Clears the timer at the owner's request. An unfinished aeration step becomes pending again. */
export function stopJetsTimer(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const { timer } = getState();
    if (timer === null) return;
    dispatch(clearJetsTimer());

    const record = selectPlanRecord(getState(), timer.sessionId);
    if (record?.aerationStartedAt && clock.getNowMs() < parseTimestamp(timer.endsAt)) {
      dispatch(updateRecord({ ...record, aerationStartedAt: null }));
    }
  };
}

/** After an undo, times the jets from the last remaining step of the record, or stops the timer. */
export function rewindJetsTimer(recordId: string): AppThunk {
  return (dispatch, getState) => {
    const record = selectPlanRecord(getState(), recordId);
    if (!record || getState().timer?.sessionId !== recordId) return;

    const startTimesMs = [record.aerationStartedAt, ...record.doses.map((dose) => dose.appliedAt)]
      .filter((timestamp) => timestamp !== null)
      .map(parseTimestamp);
    dispatch(clearJetsTimer());
    if (startTimesMs.length > 0) void dispatch(startJetsTimer(recordId, Math.max(...startTimesMs)));
  };
}

async function scheduleIfPermitted(
  notifications: NotificationScheduler,
  notification: ScheduledNotification,
): Promise<NotificationOutcome> {
  const status = await notifications.getDeliveryStatus('timer');
  if (status === 'denied') return { status, notificationId: null };
  return { status, notificationId: await notifications.scheduleTimerNotification(notification) };
}

/** Returns what to do when the timer ends, or null when there is no timer. */
export function selectTimerNextAction(state: RootState): string | null {
  const record = selectPlanRecord(state, state.timer?.sessionId ?? null);
  if (!state.timer || !record) return null;
  const endsAtMs = parseTimestamp(state.timer.endsAt);
  return formatNextAction(record, {
    isLocked: selectPlanLock(state, record, hasPlanExpired(record, endsAtMs)) !== null,
    isMixing: isDoseMixing(selectLastAppliedDose(state), endsAtMs),
  });
}

/** Makes the system notification match the timer. It is idempotent, and never rejects. */
export function syncTimerNotification(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, notifications }) => {
    const { timer } = getState();
    const nextAction = selectTimerNextAction(getState());
    try {
      if (!timer || nextAction === null) {
        await notifications.cancelTimerNotification();
      } else if (parseTimestamp(timer.endsAt) > clock.getNowMs()) {
        const timestampMs = parseTimestamp(timer.endsAt);
        const notification = { timestampMs, ...formatTimerNotification(nextAction) };
        dispatch(timerNotificationSynced(await scheduleIfPermitted(notifications, notification)));
      }
    } catch {
      if (timer) dispatch(timerNotificationSynced(FAILED_OUTCOME));
    }
    // The timer or its plan may have changed while the calls above were pending.
    const isCurrent =
      getState().timer?.endsAt === timer?.endsAt &&
      selectTimerNextAction(getState()) === nextAction;
    if (!isCurrent) await dispatch(syncTimerNotification());
  };
}
