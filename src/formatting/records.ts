import { isDoseApplied } from '../storage/appliedAmount';
import { isFreshFill, type HistoryRecord } from '../storage/schemas/records';
import { formatAppliedAmount } from './doses';
import { CHEMICAL_NAMES } from './chemicals';
import { formatCount, formatPercent } from './numbers';
import { formatReading, MODE_NAMES, SANITIZER_NAMES } from './readings';
import { joinParts } from './text';

/** `retestNumber` is 0 for a test that is not a re-test. */
export function formatRecordKind(record: HistoryRecord, retestNumber: number = 0): string {
  switch (record.type) {
    case 'test':
      return retestNumber > 0 ? `Re-test ${retestNumber}` : 'Test';
    case 'quick_check':
      return 'Quick check';
    case 'imported':
      return 'Imported test';
    case 'soak':
      return 'Soak';
    case 'addition':
      return 'Addition';
    case 'water_change':
      return isFreshFill(record) ? 'Fresh fill' : 'Partial change';
  }
}

export function formatRecordSummary(record: HistoryRecord): string {
  switch (record.type) {
    case 'test': {
      const { sanitizer, surface } = record.settingsSnapshot;
      const doseCount = record.doses.filter(isDoseApplied).length;
      return joinParts(
        SANITIZER_NAMES[sanitizer],
        MODE_NAMES[surface],
        surface === 'basic' && 'estimate',
        doseCount > 0 && formatCount(doseCount, 'dose'),
      );
    }
    case 'quick_check':
    case 'imported':
      return joinParts(
        record.sanitizerPpm !== null && formatReading('sanitizer', record.sanitizerPpm, 'F'),
        record.ph !== null && `pH ${formatReading('ph', record.ph, 'F')}`,
      );
    case 'soak':
      return joinParts(
        formatCount(record.batherCount, 'person', 'people'),
        `${record.durationMinutes} min`,
      );
    case 'addition': {
      const { volumeUnit } = record.settingsSnapshot;
      return joinParts(
        record.boratePpm !== null && `Borates at ${record.boratePpm} ppm`,
        ...record.doses.flatMap((dose) => [
          CHEMICAL_NAMES[dose.chemical],
          formatAppliedAmount(dose, volumeUnit),
        ]),
      );
    }
    case 'water_change':
      return `${formatPercent(record.replacedFraction)} new water`;
  }
}
