import type { ReactElement } from 'react';
import { convertToDisplayUnits } from '../chemistry/displayUnits';
import { roundToStep } from '../chemistry/numbers';
import type { Chemical } from '../chemistry/rateTable';
import type { VolumeUnit } from '../chemistry/settings';
import { formatAmount } from '../formatting/amounts';
import { getEntryUnit } from '../formatting/entryUnits';
import { joinParts } from '../formatting/text';
import { AppText } from './AppText';
import { Stepper } from './Stepper';

const MAX_AMOUNT_BASE = 5000;

interface Props {
  chemical: Chemical;
  volumeUnit: VolumeUnit;
  amountBase: number;
  onChange: (amountBase: number) => void;
}

/** Sets an amount of `chemical`, held in mL or grams, in the unit that the owner measures with. */
export function AmountStepper({ chemical, volumeUnit, amountBase, onChange }: Props): ReactElement {
  const { name, basePerUnit, increment, holdIncrement, formatValue } = getEntryUnit(
    chemical,
    volumeUnit,
  );
  const units = convertToDisplayUnits(chemical, amountBase);
  return (
    <>
      <Stepper
        fieldName="amount"
        value={Math.max(increment, roundToStep(amountBase / basePerUnit, increment))}
        unit={name}
        range={{ min: increment, max: roundToStep(MAX_AMOUNT_BASE / basePerUnit, 1) }}
        increment={increment}
        holdIncrement={holdIncrement}
        formatValue={formatValue}
        onChange={(value) => onChange(value * basePerUnit)}
      />
      <AppText variant="caption" isCentered>
        {joinParts(
          formatAmount(units, volumeUnit === 'L' ? 'gal' : 'L'),
          `Hold for ±${holdIncrement}`,
        )}
      </AppText>
    </>
  );
}
