import type { ReactElement } from 'react';
import { convertToDisplayUnits, isLiquidUnits, type DisplayUnits } from '../chemistry/displayUnits';
import { roundToStep } from '../chemistry/numbers';
import { RATE_TABLE, type Chemical } from '../chemistry/rateTable';
import type { VolumeUnit } from '../chemistry/settings';
import { ML_PER_FL_OZ } from '../chemistry/units';
import { formatAmount } from '../formatting/amounts';
import { formatFixed, formatNumber, formatQuarters } from '../formatting/numbers';
import { joinParts } from '../formatting/text';
import { AppText } from './AppText';
import { Stepper } from './Stepper';

const MAX_AMOUNT_BASE = 5000;

interface EntryUnit {
  name: string;
  basePerUnit: number;
  increment: number;
  holdIncrement: number;
  formatValue: (value: number) => string;
}

function getEntryUnit(chemical: Chemical, volumeUnit: VolumeUnit): EntryUnit {
  const { gramsPerTsp } = RATE_TABLE[chemical];
  if (volumeUnit === 'L') {
    const name = gramsPerTsp === null ? 'mL' : 'grams';
    return { name, basePerUnit: 1, increment: 1, holdIncrement: 10, formatValue: formatNumber };
  }
  return gramsPerTsp === null
    ? {
        name: 'fl oz',
        basePerUnit: ML_PER_FL_OZ,
        increment: 0.1,
        holdIncrement: 1,
        formatValue: (value) => formatFixed(value, 1),
      }
    : {
        name: 'tsp',
        basePerUnit: gramsPerTsp,
        increment: 0.25,
        holdIncrement: 3,
        formatValue: formatQuarters,
      };
}

/** Returns a round starting amount: 1 fl oz, 1 tbsp, 10 mL or 10 g. */
export function getDefaultAmountBase(chemical: Chemical, volumeUnit: VolumeUnit): number {
  const { holdIncrement, basePerUnit } = getEntryUnit(chemical, volumeUnit);
  return holdIncrement * basePerUnit;
}

/** Returns the mL or grams that `units` shows in the unit of entry, with its rounding. */
export function getDisplayedAmountBase(
  chemical: Chemical,
  units: DisplayUnits,
  volumeUnit: VolumeUnit,
): number {
  if (volumeUnit === 'L') return isLiquidUnits(units) ? units.mL : units.grams;
  return (
    (isLiquidUnits(units) ? units.floz : units.tsp) * getEntryUnit(chemical, volumeUnit).basePerUnit
  );
}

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
