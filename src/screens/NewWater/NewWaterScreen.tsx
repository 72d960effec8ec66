import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { MessageCard } from '../../components/MessageCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StepsCard } from '../../components/StepsCard';
import { formatPercent } from '../../formatting/numbers';
import { formatRecordKind, formatRecordSummary } from '../../formatting/records';
import type { ScreenProps } from '../../routes/types';
import { isFreshFill } from '../../storage/schemas/records';
import { selectPlanRecord } from '../../store/history/historySelectors';
import { useAppSelector } from '../../store/hooks';
import { getDoseQueue } from '../../store/plan/doseQueue';
import { FollowUpActions } from '../shared/FollowUpActions';

const BROMIDE_STEP =
  'Add the *bromide reserve*, in two halves. No test reads it, so add it only once.';

/** The steps that follow a water change made today. */
export function NewWaterScreen({
  navigation,
  route,
}: ScreenProps<'NewWater'>): ReactElement | null {
  const record = useAppSelector((state) => selectPlanRecord(state, route.params.recordId));
  if (record?.type !== 'water_change') return null;

  const isFresh = isFreshFill(record);
  const steps = [
    `${isFresh ? 'Put in a clean filter, then start' : 'Start'} the *pump and heater*.`,
    ...(record.doses.length > 0 ? [BROMIDE_STEP] : []),
    'Run a *full test* and follow its dose plan.',
    'Wait for *Ready to soak* before anyone gets in.',
  ];

  return (
    <Screen
      header={<ScreenHeader title={formatRecordKind(record)} onBack={navigation.goBack} />}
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
        title={isFresh ? 'A fresh start' : formatRecordSummary(record)}
        body={`Age, bathers, cyanuric acid and borates are ${isFresh ? 'back to zero' : `down by ${formatPercent(record.replacedFraction)}`}.`}
      />
      <StepsCard steps={steps} />
    </Screen>
  );
}
