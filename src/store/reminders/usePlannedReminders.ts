import { useCurrentMinuteMs } from '../../services/clockHooks';
import { useAppSelector } from '../hooks';
import { useDrainStatus } from '../water/drainStatus';
import { planReminders, type PlannedReminder } from './reminderSchedule';
import { selectReminderSettings } from './reminderThunks';

/** Returns the reminders that will be delivered, soonest first; none while permission is denied. */
export function usePlannedReminders(): PlannedReminder[] {
  const isDenied = useAppSelector((state) => state.notificationStatus.reminders === 'denied');
  const reminders = planReminders(
    useAppSelector(selectReminderSettings),
    useDrainStatus(),
    useCurrentMinuteMs(),
  );
  return isDenied ? [] : reminders;
}
