import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceCards } from '../../components/ChoiceCards';
import { Field } from '../../components/Field';
import { FigureCard } from '../../components/Figure';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Stepper } from '../../components/Stepper';
import { getDisplayVolume } from '../../chemistry/volume';
import { formatNumber } from '../../formatting/numbers';
import type { ScreenProps } from '../../routes/types';
import { recordWaterChange } from '../../store/care/careThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';

const EXTENT_OPTIONS = [
  { value: true, label: 'Fresh fill', description: 'Drained and refilled.' },
  { value: false, label: 'Partial', description: 'Replaced some of the water.' },
];

export function WaterChangeScreen({ navigation }: ScreenProps<'WaterChange'>): ReactElement {
  const dispatch = useAppDispatch();
  const { sanitizer, volume, volumeUnit } = useAppSelector(selectSettings);
  const [isFreshFill, setIsFreshFill] = useState(true);
  const [replacedPercent, setReplacedPercent] = useState(25);
  const [ageDays, setAgeDays] = useState(0);
  const replacedFraction = isFreshFill ? 1 : replacedPercent / 100;

  function saveWaterChange(): void {
    const recordId = dispatch(recordWaterChange(replacedFraction, ageDays));
    if (ageDays === 0 && isFreshFill) navigation.replace('FreshFill', { recordId });
    else if (ageDays === 0 && sanitizer === 'bromine') navigation.replace('DosePlan', { recordId });
    else navigation.goBack();
  }

  return (
    <Screen
      header={<ScreenHeader title="Water change" onBack={navigation.goBack} />}
      footer={<Button label="Save" onPress={saveWaterChange} />}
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
      <FigureCard
        caption="That's about"
        value={formatNumber(getDisplayVolume(volume * replacedFraction, volumeUnit))}
        label={`${volumeUnit} of new water`}
      />
    </Screen>
  );
}
