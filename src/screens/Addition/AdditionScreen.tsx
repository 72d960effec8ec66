import { useState, type ReactElement } from 'react';
import { CHEMICALS, isLiquid, type Chemical } from '../../chemistry/rateTable';
import { AmountStepper } from '../../components/AmountStepper';
import { AppText } from '../../components/AppText';
import { FormSheet } from '../../components/FormSheet';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CHEMICAL_NAMES } from '../../formatting/chemicals';
import { getDefaultAmountBase } from '../../formatting/entryUnits';
import type { ScreenProps } from '../../routes/types';
import { recordAddition } from '../../store/care/careThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';

const PURPOSES: Record<Chemical, string> = {
  liquid_chlorine: 'Or plain household bleach',
  dichlor: 'Stabilized chlorine',
  cal_hypo: 'Calcium hypochlorite shock',
  granular_bromine: 'Raises bromine',
  sodium_bromide: 'Builds the bromide reserve',
  baking_soda: 'Raises alkalinity',
  soda_ash: 'Raises pH',
  muriatic_acid: 'Lowers pH and alkalinity',
  dry_acid: 'Lowers pH and alkalinity',
  calcium_increaser: 'Raises calcium hardness',
};

const BROMINE_CHEMICALS: Chemical[] = ['granular_bromine', 'sodium_bromide'];

export function AdditionScreen({ navigation }: ScreenProps<'Addition'>): ReactElement {
  const dispatch = useAppDispatch();
  const { sanitizer, volumeUnit } = useAppSelector(selectSettings);
  const [addition, setAddition] = useState<{ chemical: Chemical; amountBase: number } | null>(null);
  const chemicals = CHEMICALS.filter(
    (chemical) => sanitizer === 'bromine' || !BROMINE_CHEMICALS.includes(chemical),
  );

  return (
    <Screen header={<ScreenHeader title="Log an addition" onBack={navigation.goBack} />}>
      <AppText role="heading" variant="title">
        What did you add?
      </AppText>
      {chemicals.map((chemical) => (
        <ListRow
          key={chemical}
          icon={isLiquid(chemical) ? 'drop' : 'spoon'}
          title={CHEMICAL_NAMES[chemical]}
          subtitle={PURPOSES[chemical]}
          onPress={() =>
            setAddition({ chemical, amountBase: getDefaultAmountBase(chemical, volumeUnit) })
          }
        />
      ))}
      {addition && (
        <FormSheet
          title={CHEMICAL_NAMES[addition.chemical]}
          body="Set how much went into the water."
          submitLabel="Log it"
          onSubmit={() => {
            setAddition(null);
            navigation.replace('SessionDetail', {
              recordId: dispatch(recordAddition(addition.chemical, addition.amountBase)),
            });
          }}
          onCancel={() => setAddition(null)}
        >
          <AmountStepper
            {...addition}
            volumeUnit={volumeUnit}
            onChange={(amountBase) => setAddition({ ...addition, amountBase })}
          />
        </FormSheet>
      )}
    </Screen>
  );
}
