import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { notificationPromptSeen } from '../../store/preferencesSlice';
import { syncTimerNotification } from '../../store/timer/timerThunks';

const RESTRICTED_STATUS_TEXT = {
  denied: {
    title: 'In-app timer only',
    subtitle: 'Turn on notifications to get an alert',
    promptTitle: 'Notifications are off',
    promptBody:
      "The timer keeps counting inside Dropwise, but it can't alert you when it ends. You can allow notifications in your phone's settings.",
  },
  inexact: {
    title: 'The alert may be late',
    subtitle: 'Allow alarms to get it on time',
    promptTitle: 'Get the alert on time',
    promptBody:
      'Android can delay the alert by up to half an hour. Allow "Alarms & reminders" for Dropwise to prevent that.',
  },
};

/** Says why the end of the timer may not be notified, and explains a restriction once. */
export function NotificationProblemRow(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const status = useAppSelector((state) => state.notificationStatus.timer);
  const hasSeenPrompt = useAppSelector((state) => state.preferences.hasSeenNotificationPrompt);

  if (status === 'unknown' || status === 'exact') return null;
  if (status === 'failed') {
    return (
      <ListRow
        icon="warning"
        iconColor="high"
        title="Couldn't set the alert"
        subtitle="The timer is still running here. Tap to try again."
        onPress={() => void dispatch(syncTimerNotification())}
      />
    );
  }

  const { title, subtitle, promptTitle, promptBody } = RESTRICTED_STATUS_TEXT[status];

  function closePrompt(): void {
    dispatch(notificationPromptSeen());
  }

  function openSettings(): void {
    closePrompt();
    void (status === 'denied'
      ? notifications.openNotificationSettings()
      : notifications.openAlarmSettings());
  }

  return (
    <>
      <ListRow
        icon="bell"
        iconColor="high"
        title={title}
        subtitle={subtitle}
        onPress={openSettings}
      />
      {!hasSeenPrompt && (
        <Sheet
          title={promptTitle}
          body={promptBody}
          onDismiss={closePrompt}
          actions={
            <>
              <Button label="Open settings" onPress={openSettings} />
              <Button label="Not now" variant="secondary" onPress={closePrompt} />
            </>
          }
        />
      )}
    </>
  );
}
