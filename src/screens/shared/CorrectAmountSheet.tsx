import { useState, type ReactElement } from 'react';
import type { VolumeUnit } from '../../chemistry/settings';
import { AmountStepper } from '../../components/AmountStepper';
import { FormSheet } from '../../components/FormSheet';
import { CHEMICAL_NAMES } from '../../formatting/chemicals';
import { getDisplayedAmountBase } from '../../formatting/entryUnits';
import { lowercaseFirst } from '../../formatting/text';
import { getAppliedAmountBase, getAppliedDisplayUnits } from '../../storage/appliedAmount';
import type { Dose } from '../../storage/schemas/dose';
import { useAppDispatch } from '../../store/hooks';
import { correctDoseAmount } from '../../store/plan/planThunks';

interface Props {
  dose: Dose;
  volumeUnit: VolumeUnit;
  onClose: () => void;
}

export function CorrectAmountSheet({ dose, volumeUnit, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const initialAmountBase =
    getDisplayedAmountBase(dose.chemical, getAppliedDisplayUnits(dose), volumeUnit) ||
    getAppliedAmountBase(dose);
  const [amountBase, setAmountBase] = useState(initialAmountBase);

  function saveAmount(): void {
    if (amountBase !== initialAmountBase) dispatch(correctDoseAmount(dose, amountBase));
    onClose();
  }

  return (
    <FormSheet
      title="How much went in?"
      body={`Set the ${lowercaseFirst(CHEMICAL_NAMES[dose.chemical])} you really added.`}
      submitLabel="Save amount"
      onSubmit={saveAmount}
      onCancel={onClose}
    >
      <AmountStepper
        chemical={dose.chemical}
        volumeUnit={volumeUnit}
        amountBase={amountBase}
        onChange={setAmountBase}
      />
    </FormSheet>
  );
}
