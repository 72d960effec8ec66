import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SANITIZER_NAMES } from '../../formatting/readings';
import { formatReminderTime, REMINDER_MESSAGES } from '../../formatting/reminders';
import type { ScreenProps } from '../../routes/types';
import { useCurrentMinuteMs } from '../../services/clockHooks';
import { useAppSelector } from '../../store/hooks';
import { usePlannedReminders } from '../../store/reminders/usePlannedReminders';
import { selectSettings } from '../../store/settingsSlice';
import { DichlorNotice } from '../shared/DichlorNotice';
import { useTestLauncher } from '../shared/useTestLauncher';
import { BorateRow } from './BorateRow';
import { CyaEstimateCard } from './CyaEstimateCard';
import { WaterCard } from './WaterCard';

export function CareScreen({ navigation }: ScreenProps<'Care'>): ReactElement {
  const { sanitizer } = useAppSelector(selectSettings);
  const { launchTest, launchSheet } = useTestLauncher();
  const nowMs = useCurrentMinuteMs();
  const [nextReminder] = usePlannedReminders();

  return (
    <Screen header={<ScreenHeader title="Care" onBack={navigation.goBack} />}>
      <WaterCard />
      <DichlorNotice />
      <ListRow
        icon="drop"
        title="Quick check"
        subtitle={`${SANITIZER_NAMES[sanitizer]} and pH, in a minute`}
        onPress={() => launchTest({ type: 'quick_check' })}
      />
      <ListRow
        icon="bubbles"
        title="After a soak"
        subtitle={`Replace the ${sanitizer} you used`}
        onPress={() => navigation.navigate('Soak')}
      />
      <ListRow
        icon="plus"
        title="Log an addition"
        subtitle="Something you added yourself"
        onPress={() => navigation.navigate('Addition')}
      />
      <ListRow
        icon="bell"
        title="Reminders"
        subtitle={
          nextReminder
            ? `${REMINDER_MESSAGES[nextReminder.id].title} ${formatReminderTime(nextReminder.timestampMs, nowMs)}`
            : 'To test, clean the filter and drain'
        }
        onPress={() => navigation.navigate('Reminders')}
      />
      <BorateRow />
      <CyaEstimateCard />
      {launchSheet}
    </Screen>
  );
}
