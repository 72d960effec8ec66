import { useState, type ReactElement } from 'react';
import { calculateBatherDemand } from '../../chemistry/carePlans';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FigureCard } from '../../components/Figure';
import { MessageCard } from '../../components/MessageCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Stepper } from '../../components/Stepper';
import { formatNumber } from '../../formatting/numbers';
import { openAboveHome } from '../../routes/navigation';
import type { ScreenProps } from '../../routes/types';
import { recordSoak } from '../../store/care/careThunks';
import type { SoakDoseBlocker } from '../../store/care/soakDoseBlocker';
import { useSoakDoseBlocker } from '../../store/care/useSoakDoseBlocker';
import { selectRecord } from '../../store/history/historySelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { selectWaterState } from '../../store/water/waterState';
import { useIsCompact } from '../../theme/layout';
import { useTestLauncher } from '../shared/useTestLauncher';

const BLOCKER_MESSAGES: Record<SoakDoseBlocker, string> = {
  no_recent_ph:
    "Sanitizer isn't safe to add at low pH, and this water has no pH reading from the last 7 days.",
  sanitizer_too_high:
    'Your last sanitizer reading was over 10 ppm, so the water may not need any more.',
  sanitizer_added: 'What you added since your last reading may have taken sanitizer over 10 ppm.',
  recent_soak_dose: 'You added sanitizer in the last 2 hours, so the water may not need any more.',
};

export function SoakScreen({ navigation, route }: ScreenProps<'Soak'>): ReactElement {
  const dispatch = useAppDispatch();
  const isCompact = useIsCompact();
  const { launchTest, launchSheet } = useTestLauncher();
  const settings = useAppSelector(selectSettings);
  const { lastPh } = useAppSelector(selectWaterState);
  const blocker = useSoakDoseBlocker();
  const editedRecord = useAppSelector((state) =>
    selectRecord(state, route.params?.recordId ?? null),
  );
  const editedSoak = editedRecord?.type === 'soak' ? editedRecord : undefined;
  const [load, setLoad] = useState({
    batherCount: editedSoak?.batherCount ?? 2,
    durationMinutes: editedSoak?.durationMinutes ?? 30,
  });
  const header = <ScreenHeader title="After a soak" onBack={navigation.goBack} />;

  if (blocker || !lastPh) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            label="Quick check"
            icon="drop"
            onPress={() => launchTest({ type: 'quick_check' })}
          />
        }
      >
        <MessageCard
          icon="drop"
          title="Do a quick check first"
          body={BLOCKER_MESSAGES[blocker ?? 'no_recent_ph']}
        />
        {launchSheet}
      </Screen>
    );
  }

  const openDose = (): void =>
    openAboveHome(navigation, 'DosePlan', {
      recordId: dispatch(recordSoak(load, lastPh.value, editedSoak)),
    });

  return (
    <Screen header={header} footer={<Button label="See dose" onPress={openDose} />}>
      <AppText role="heading" variant={isCompact ? 'bodyStrong' : 'title'}>
        Who was in,{isCompact ? ' ' : '\n'}and for how long?
      </AppText>
      <Card>
        <Stepper
          fieldName="people"
          value={load.batherCount}
          unit={load.batherCount === 1 ? 'person' : 'people'}
          range={{ min: 1, max: 12 }}
          increment={1}
          onChange={(batherCount) => setLoad({ ...load, batherCount })}
        />
      </Card>
      <Card>
        <Stepper
          fieldName="minutes"
          value={load.durationMinutes}
          unit="minutes"
          range={{ min: 5, max: 180 }}
          increment={5}
          holdIncrement={15}
          onChange={(durationMinutes) => setLoad({ ...load, durationMinutes })}
        />
      </Card>
      <FigureCard
        caption="That used about"
        value={formatNumber(calculateBatherDemand(load, settings), 1)}
        label={`ppm of ${settings.sanitizer}`}
      />
    </Screen>
  );
}
