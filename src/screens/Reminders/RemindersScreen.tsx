import { getDay } from 'date-fns/getDay';
import { Fragment, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { Field } from '../../components/Field';
import { FigureCard } from '../../components/Figure';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Stepper } from '../../components/Stepper';
import { formatHour } from '../../formatting/dates';
import {
  formatReminderDay,
  formatReminderTime,
  REMINDER_MESSAGES,
} from '../../formatting/reminders';
import { lowercaseFirst } from '../../formatting/text';
import type { ScreenProps } from '../../routes/types';
import { useCurrentMinuteMs } from '../../services/clockHooks';
import { useServices } from '../../services/ServicesContext';
import type { ReminderId, ReminderSettings } from '../../storage/schemas/preferences';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { remindersChanged } from '../../store/preferencesSlice';
import {
  enableReminder,
  selectReminderSettings,
  syncReminders,
} from '../../store/reminders/reminderThunks';
import { usePlannedReminders } from '../../store/reminders/usePlannedReminders';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const WEEKLY_REMINDERS = [
  { id: 'test', field: 'testWeekday' },
  { id: 'filter', field: 'filterWeekday' },
] as const;

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>): ReactElement {
  const dispatch = useAppDispatch();
  const nowMs = useCurrentMinuteMs();
  const reminders = useAppSelector(selectReminderSettings);
  const plannedReminders = usePlannedReminders();
  const [nextReminder] = plannedReminders;
  const isAnyEnabled =
    reminders.isDrainEnabled || WEEKLY_REMINDERS.some(({ field }) => reminders[field] !== null);

  function toggleReminder(isEnabled: boolean, changes: Partial<ReminderSettings>): void {
    if (isEnabled) void dispatch(enableReminder(changes));
    else dispatch(remindersChanged(changes));
  }

  function formatNextTime(id: ReminderId): string | undefined {
    const reminder = plannedReminders.find((planned) => planned.id === id);
    return reminder && `Due ${formatReminderTime(reminder.timestampMs, nowMs)}`;
  }

  return (
    <Screen
      header={<ScreenHeader title="Reminders" onBack={navigation.goBack} />}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      {isAnyEnabled && <DeliveryProblemRow />}
      {WEEKLY_REMINDERS.map(({ id, field }) => {
        const weekday = reminders[field];
        return (
          <Fragment key={id}>
            <CheckRow
              title={REMINDER_MESSAGES[id].title}
              subtitle={formatNextTime(id) ?? 'Once a week'}
              isChecked={weekday !== null}
              onChange={(isChecked) =>
                toggleReminder(isChecked, { [field]: isChecked ? getDay(nowMs) : null })
              }
            />
            {weekday !== null && (
              <Card>
                <Stepper
                  fieldName={`${id} day`}
                  value={weekday}
                  formatValue={(value) => WEEKDAY_NAMES[value] ?? ''}
                  unit="each week"
                  range={{ min: 0, max: 6 }}
                  increment={1}
                  onChange={(value) => dispatch(remindersChanged({ [field]: value }))}
                />
              </Card>
            )}
          </Fragment>
        );
      })}
      <CheckRow
        title={REMINDER_MESSAGES.drain.title}
        subtitle={formatNextTime('drain') ?? 'When your recorded fill is due'}
        isChecked={reminders.isDrainEnabled}
        onChange={(isDrainEnabled) => toggleReminder(isDrainEnabled, { isDrainEnabled })}
      />
      <Field label="Time of day">
        <Card>
          <Stepper
            fieldName="hour"
            value={reminders.hour}
            formatValue={(hour) => String(hour % 12 || 12)}
            unit={reminders.hour < 12 ? 'AM' : 'PM'}
            range={{ min: 0, max: 23 }}
            increment={1}
            onChange={(hour) => dispatch(remindersChanged({ hour }))}
          />
        </Card>
      </Field>
      {nextReminder ? (
        <FigureCard
          caption={`Next: ${lowercaseFirst(REMINDER_MESSAGES[nextReminder.id].title)}`}
          value={formatHour(nextReminder.timestampMs)}
          label={formatReminderDay(nextReminder.timestampMs, nowMs)}
        />
      ) : (
        <FigureCard caption="Coming up" value="0" label="reminders" />
      )}
    </Screen>
  );
}

function DeliveryProblemRow(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const status = useAppSelector((state) => state.notificationStatus.reminders);
  const warning = { icon: 'warning', iconColor: 'high' } as const;

  if (status === 'denied') {
    return (
      <ListRow
        {...warning}
        title="Notifications are off"
        subtitle="Turn them on to get reminders"
        onPress={() => void notifications.openNotificationSettings()}
      />
    );
  }
  if (status === 'failed') {
    return (
      <ListRow
        {...warning}
        title="Couldn't set your reminders"
        subtitle="Tap to try again"
        onPress={() => void dispatch(syncReminders())}
      />
    );
  }
  return null;
}
