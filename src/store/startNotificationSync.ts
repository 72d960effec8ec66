import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { AppStore } from './openStore';
import { selectReminderSettings, syncReminders } from './reminders/reminderThunks';
import { selectTimerNextAction, syncTimerNotification } from './timer/timerThunks';
import type { RootState } from './types';

function getReminderInputs(state: RootState): unknown[] {
  const reminders = selectReminderSettings(state);
  return reminders.isDrainEnabled ? [reminders, state.settings, state.records] : [reminders];
}

/** The thunks that start and clear the timer synchronize its notification themselves. */
function hasTimerTextChanged(previous: RootState, current: RootState): boolean {
  return (
    previous.timer === current.timer &&
    selectTimerNextAction(previous) !== selectTimerNextAction(current)
  );
}

/**
 * Keeps the scheduled notifications synchronized with `store`, and returns the function that stops it.
 * It runs at launch, because a force-stop clears alarms, and on each return to the foreground,
 * because permissions or the time zone may have changed.
 */
export function startNotificationSync(store: AppStore): () => void {
  function syncAll(): void {
    void store.dispatch(syncTimerNotification());
    void store.dispatch(syncReminders());
  }

  syncAll();
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') syncAll();
  });

  let currentState = store.getState();
  const unsubscribeFromStore = store.subscribe(() => {
    const previousState = currentState;
    currentState = store.getState();
    const haveRemindersChanged = !shallowEqual(
      getReminderInputs(previousState),
      getReminderInputs(currentState),
    );
    if (hasTimerTextChanged(previousState, currentState)) {
      void store.dispatch(syncTimerNotification());
    }
    if (haveRemindersChanged) void store.dispatch(syncReminders());
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromStore();
  };
}
