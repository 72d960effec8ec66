import { calculateChange, isAcid } from '../../chemistry/rateTable';
import type { Readings } from '../../chemistry/readings';
import type { TreatmentCycle } from '../../chemistry/stall';
import { getAppliedAmountBase, isDoseApplied } from '../../storage/appliedAmount';
import type { TestRecord } from '../../storage/schemas/records';
import { hasStartedTreatment } from '../plan/doseQueue';

function calculateExpectedTaChange({ doses, settingsSnapshot }: TestRecord): number {
  return doses
    .filter((dose) => isDoseApplied(dose) && dose.parameter === 'TA')
    .reduce((totalPpm, dose) => {
      const changePpm = calculateChange(
        dose.chemical,
        getAppliedAmountBase(dose),
        settingsSnapshot,
      );
      return totalPpm + (isAcid(dose.chemical) ? -changePpm : changePpm);
    }, 0);
}

/** Returns one cycle for each treated test of `chain`, which `latestReadings` continues. */
export function getTreatmentCycles(
  chain: TestRecord[],
  latestReadings: Readings,
): TreatmentCycle[] {
  return chain.flatMap((test, index) =>
    hasStartedTreatment(test)
      ? {
          before: test,
          after: chain[index + 1] ?? latestReadings,
          isAerationOn: test.isAerationOn,
          isAcidApplied: test.doses.some((dose) => isDoseApplied(dose) && isAcid(dose.chemical)),
          expectedTaChangePpm: calculateExpectedTaChange(test),
        }
      : [],
  );
}
