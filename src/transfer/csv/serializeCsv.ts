import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';
import { roundToStep } from '../../chemistry/numbers';
import { CHEMICALS, isLiquid, type Chemical } from '../../chemistry/rateTable';
import type { Settings } from '../../chemistry/settings';
import {
  READING_FIELDS,
  TEST_STEPS,
  type PartialReadings,
  type TestStep,
} from '../../chemistry/testSteps';
import { convertFromFahrenheit } from '../../chemistry/units';
import { getDisplayVolume } from '../../chemistry/volume';
import { CHEMICAL_NAMES } from '../../formatting/chemicals';
import { getReadingName, getReadingUnit } from '../../formatting/readings';
import { formatRecordKind } from '../../formatting/records';
import { getAppliedAmountBase, isDoseApplied } from '../../storage/appliedAmount';
import { getRecordSanitizer, isReadingRecord } from '../../storage/readingRecords';
import type { HistoryRecord } from '../../storage/schemas/records';
import { parseTimestamp } from '../../storage/timestamps';
import { visitInChunks, type Task } from '../task';
import { FORMULA_PATTERN } from './formulaEscape';
import { READING_RESOLUTION } from './parseReading';
import { UNDECODED_CHARACTERS } from './splitRows';

type Cell = string | number | null;

interface Column {
  header: string;
  getCell: (record: HistoryRecord) => Cell;
}

/** Excel needs it to read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

function createReadingColumns(step: TestStep, { tempUnit }: Settings): Column[] {
  const unit = getReadingUnit(step, tempUnit);
  const sanitizers = step === 'sanitizer' ? (['chlorine', 'bromine'] as const) : [null];
  return sanitizers.map((sanitizer) => ({
    header: getReadingName(step, sanitizer) + (unit && ` (${unit})`),
    getCell(record) {
      if (sanitizer && sanitizer !== (getRecordSanitizer(record) ?? 'chlorine')) return null;
      const readings: PartialReadings = isReadingRecord(record) ? record : {};
      const value = readings[READING_FIELDS[step]];
      if (typeof value !== 'number') return null;
      const displayValue = step === 'temperature' ? convertFromFahrenheit(value, tempUnit) : value;
      return roundToStep(displayValue, READING_RESOLUTION);
    },
  }));
}

function createDoseColumn(chemical: Chemical): Column {
  const unit = isLiquid(chemical) ? 'mL' : 'g';
  return {
    header: `${CHEMICAL_NAMES[chemical]} added (${unit})`,
    getCell(record) {
      const doses = record.doses.filter(
        (dose) => dose.chemical === chemical && isDoseApplied(dose),
      );
      const amountBase = doses.reduce((total, dose) => total + getAppliedAmountBase(dose), 0);
      return doses.length > 0 ? roundToStep(amountBase, 0.1) : null;
    },
  };
}

function createColumns(settings: Settings): Column[] {
  return [
    {
      header: 'Date',
      getCell: ({ createdAt }) => lightFormat(parseTimestamp(createdAt), 'yyyy-MM-dd HH:mm:ss'),
    },
    { header: 'Type', getCell: formatRecordKind },
    ...TEST_STEPS.flatMap((step) => createReadingColumns(step, settings)),
    {
      header: 'Saturation index',
      getCell: (record) => (record.type === 'test' ? record.lsi : null),
    },
    {
      header: `Volume (${settings.volumeUnit})`,
      getCell: (record) =>
        record.type === 'imported'
          ? null
          : getDisplayVolume(record.settingsSnapshot.volume, settings.volumeUnit),
    },
    ...CHEMICALS.map(createDoseColumn),
    // An import refuses a file that has one of the removed characters.
    {
      header: 'Notes',
      getCell: ({ note }) =>
        UNDECODED_CHARACTERS.reduce((text, character) => text.split(character).join(''), note),
    },
    { header: 'Dropwise ID', getCell: ({ id }) => id },
  ];
}

function serializeRow(cells: Cell[]): string {
  return `${Papa.unparse([cells], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Returns one row per record, oldest first, in local time. `records` is newest first. */
export function* serializeCsv(
  records: HistoryRecord[],
  settings: Settings,
): Task<{ text: string }> {
  const columns = createColumns(settings);
  const lines = [BYTE_ORDER_MARK + serializeRow(columns.map(({ header }) => header))];
  yield* visitInChunks(records.slice().reverse(), (record) => {
    lines.push(serializeRow(columns.map(({ getCell }) => getCell(record))));
  });
  return { text: lines.join('') };
}
