import { millisecondsInMinute } from 'date-fns/constants';
import { roundToStep } from '../../chemistry/numbers';
import type { PartialReadings } from '../../chemistry/testSteps';
import { isReadingRecord } from '../../storage/readingRecords';
import type { HistoryRecord, ImportedHistoryRecord } from '../../storage/schemas/records';
import { parseTimestamp } from '../../storage/timestamps';
import { scaleProgress, visitInChunks, type Task } from '../task';
import type { ImportedRecord } from './types';

export interface ImportPlan {
  /** The records to save. Among equal timestamps, the later test comes first. */
  records: ImportedHistoryRecord[];
  /** The rows that are already in the history, or repeat an earlier row exactly. */
  duplicateCount: number;
}

type DatedReadings = PartialReadings & { createdAt: string };

const KEY_FIELDS = ['sanitizerPpm', 'ph', 'taPpm', 'chPpm', 'cyaPpm', 'tempF'] as const;

function joinReadings(readings: PartialReadings): string {
  return KEY_FIELDS.map((field) => {
    const value = readings[field];
    return typeof value === 'number' ? roundToStep(value, 0.01) : '';
  }).join(':');
}

/** Ignores seconds, which a spreadsheet drops when it saves a file again. */
function createContentKey(record: DatedReadings): string {
  return `${record.createdAt.slice(0, 'yyyy-MM-ddTHH:mm'.length)}:${joinReadings(record)}`;
}

/** Uses the wall-clock time, so that a row has the same id in every time zone. */
function createContentId(record: DatedReadings): string {
  const timeMs = parseTimestamp(record.createdAt);
  const wallClockMs = timeMs - new Date(timeMs).getTimezoneOffset() * millisecondsInMinute;
  return `import:${wallClockMs}:${joinReadings(record)}`;
}

function incrementCount(counts: Map<string, number>, key: string): number {
  const count = (counts.get(key) ?? 0) + 1;
  counts.set(key, count);
  return count;
}

/** Returns the rows that the history lacks. Planning again after they are saved returns none. */
export function* planImport(
  rows: ImportedRecord[],
  localRecords: HistoryRecord[],
): Task<ImportPlan> {
  const localIds = new Set<string>();
  const localKeys = new Set<string>();
  const indexing = visitInChunks(localRecords, (record) => {
    localIds.add(record.id);
    if (isReadingRecord(record)) localKeys.add(createContentKey(record));
  });
  yield* scaleProgress(0, 0.5, indexing);

  const sourceIdCounts = new Map<string, number>();
  for (const { sourceId } of rows) if (sourceId) incrementCount(sourceIdCounts, sourceId);

  const records: ImportedHistoryRecord[] = [];
  const visitedRows = new Set<string>();
  const contentIdCounts = new Map<string, number>();
  const matching = visitInChunks(rows, ({ sourceId, ...row }) => {
    const contentId = createContentId(row);
    const rowKey = `${contentId}:${row.note}`;
    if (visitedRows.has(rowKey)) return;
    visitedRows.add(rowKey);

    // A repeated source id means that an exported row was copied to enter another test.
    const hasOwnId = sourceId !== undefined && sourceIdCounts.get(sourceId) === 1;
    const id = hasOwnId ? sourceId : `${contentId}:${incrementCount(contentIdCounts, contentId)}`;
    if (localIds.has(id) || localKeys.has(createContentKey(row))) return;
    records.push({ type: 'imported', id, updatedAt: row.createdAt, doses: [], ...row });
  });
  yield* scaleProgress(0.5, 1, matching);

  const isNewestFirst = (rows[0]?.createdAt ?? '') > (rows[rows.length - 1]?.createdAt ?? '');
  return {
    records: isNewestFirst ? records : records.reverse(),
    duplicateCount: rows.length - records.length,
  };
}
