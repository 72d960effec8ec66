import { isSameDay } from 'date-fns/isSameDay';
import { useState, type ReactElement } from 'react';
import { getDisplayVolume } from '../../chemistry/volume';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceCards } from '../../components/ChoiceCards';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Field } from '../../components/Field';
import { FigureCard } from '../../components/Figure';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Stepper } from '../../components/Stepper';
import { formatNumber } from '../../formatting/numbers';
import type { ScreenProps } from '../../routes/types';
import { useServices } from '../../services/ServicesContext';
import { recordWaterChange } from '../../store/care/careThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLatestWaterChange } from '../../store/plan/planSelectors';
import { selectSettings } from '../../store/settingsSlice';

const EXTENT_OPTIONS = [
  { value: true, label: 'Fresh fill', description: 'Drained and refilled.' },
  { value: false, label: 'Partial', description: 'Replaced some of the water.' },
];

export function WaterChangeScreen({ navigation }: ScreenProps<'WaterChange'>): ReactElement {
  const dispatch = useAppDispatch();
  const { sanitizer, volume, volumeUnit } = useAppSelector(selectSettings);
  const { clock } = useServices();
  const latestChange = useAppSelector(selectLatestWaterChange);
  const [isConfirmingRepeat, setIsConfirmingRepeat] = useState(false);
  const [isFreshFill, setIsFreshFill] = useState(true);
  const [replacedPercent, setReplacedPercent] = useState(25);
  const [ageDays, setAgeDays] = useState(0);
  const replacedFraction = isFreshFill ? 1 : replacedPercent / 100;

  function saveWaterChange(): void {
    const recordId = dispatch(recordWaterChange(replacedFraction, ageDays));
    setIsConfirmingRepeat(false);
    if (ageDays === 0) navigation.replace('NewWater', { recordId });
    else navigation.goBack();
  }

  function submitForm(): void {
    // A change that is entered twice would dose the bromide reserve twice.
    if (ageDays === 0 && latestChange && isSameDay(latestChange.createdAt, clock.getNowMs())) {
      setIsConfirmingRepeat(true);
    } else saveWaterChange();
  }

  return (
    <Screen
      header={<ScreenHeader title="Water change" onBack={navigation.goBack} />}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <ChoiceCards
        label="How much?"
        options={EXTENT_OPTIONS}
        value={isFreshFill}
        onChange={setIsFreshFill}
      />
      {!isFreshFill && (
        <Card>
          <Stepper
            fieldName="percent replaced"
            value={replacedPercent}
            formatValue={(percent) => `${percent}%`}
            unit="replaced"
            range={{ min: 5, max: 95 }}
            increment={5}
            onChange={setReplacedPercent}
          />
        </Card>
      )}
      <Field label="When? Leave at 0 for today">
        <Card>
          <Stepper
            fieldName="days ago"
            value={ageDays}
            unit={ageDays === 1 ? 'day ago' : 'days ago'}
            range={{ min: 0, max: 365 }}
            increment={1}
            holdIncrement={7}
            onChange={setAgeDays}
          />
        </Card>
      </Field>
      {sanitizer === 'bromine' && ageDays > 0 && (
        <Notice
          title="Did you add the bromide reserve?"
          body="An earlier change gets no dose here. If none went in, follow the label and log it in Care."
        />
      )}
      <FigureCard
        caption="That's about"
        value={formatNumber(getDisplayVolume(volume * replacedFraction, volumeUnit))}
        label={`${volumeUnit} of new water`}
      />
      {isConfirmingRepeat && (
        <ConfirmSheet
          title="Changed it again?"
          body="A water change is already saved for today."
          confirmLabel="Save another"
          cancelLabel="Cancel"
          onConfirm={saveWaterChange}
          onCancel={() => setIsConfirmingRepeat(false)}
        />
      )}
    </Screen>
  );
}
