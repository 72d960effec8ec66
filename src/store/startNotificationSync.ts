import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { AppStore } from './openStore';
import { selectReminderSettings, syncReminders } from './reminders/reminderThunks';
import { syncTimerNotification } from './timer/timerThunks';
import type { RootState } from './types';

function getReminderInputs(state: RootState): unknown[] {
  const reminders = selectReminderSettings(state);
  return reminders.isDrainEnabled ? [reminders, state.settings, state.records] : [reminders];
}

/**
 * Keeps the scheduled notifications in step with `store`, and returns the function that stops it.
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

  let previousInputs = getReminderInputs(store.getState());
  const unsubscribeFromStore = store.subscribe(() => {
    const currentInputs = getReminderInputs(store.getState());
    if (shallowEqual(currentInputs, previousInputs)) return;
    previousInputs = currentInputs;
    void store.dispatch(syncReminders());
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromStore();
  };
}
