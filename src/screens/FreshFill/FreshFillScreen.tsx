import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { MessageCard } from '../../components/MessageCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StepsCard } from '../../components/StepsCard';
import type { ScreenProps } from '../../routes/types';
import { selectPlanRecord } from '../../store/history/historySelectors';
import { useAppSelector } from '../../store/hooks';
import { getDoseQueue } from '../../store/plan/doseQueue';
import { FollowUpActions } from '../shared/FollowUpActions';

const BROMIDE_STEP =
  'Add the *bromide reserve*, in two halves. No test reads it, so add it once per fill.';

export function FreshFillScreen({
  navigation,
  route,
}: ScreenProps<'FreshFill'>): ReactElement | null {
  const record = useAppSelector((state) => selectPlanRecord(state, route.params.recordId));
  if (!record) return null;

  const steps = [
    'Put in a clean filter, then start the *pump and heater*.',
    ...(record.doses.length > 0 ? [BROMIDE_STEP] : []),
    'Run a *full test* and follow its dose plan.',
    'Wait for *Ready to soak* before anyone gets in.',
  ];

  return (
    <Screen
      header={<ScreenHeader title="Fresh fill" onBack={navigation.goBack} />}
      footer={
        getDoseQueue(record).length > 0 ? (
          <Button
            label="See the bromide dose"
            onPress={() => navigation.navigate('DosePlan', route.params)}
          />
        ) : (
          <FollowUpActions record={record} isPrimary />
        )
      }
    >
      <MessageCard
        icon="waves"
        title="A fresh start"
        body="Age, bathers, cyanuric acid and borates are back to zero."
      />
      <StepsCard steps={steps} />
    </Screen>
  );
}
