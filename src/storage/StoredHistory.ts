import type { KeyValueStorage } from '../services/types';
import { diffRecords } from './diffRecords';
import { listKeyIndexes } from './keys';
import { Partition } from './Partition';
import type { StoredItems } from './readItems';
import { runAllInOrder } from './runAllInOrder';
import type { HistoryRecord } from './schemas/records';
import { compareNewestFirst } from './timestamps';
import type { LoadProblem } from './types';

/** Encoding more records can take a frame, so the screen renders first. */
const MAX_IMMEDIATE_RECORD_COUNT = 50;

type RecordById = Map<string, HistoryRecord>;

/**
 * The history, spread over partitions. A record stays in the partition to which it was first
 * assigned, whatever its date, so a change rewrites only the partitions of the changed records.
 */
export class StoredHistory {
  /** The records last read or passed to `saveRecords`, newest first. */
  records: HistoryRecord[];
  readonly problems: (LoadProblem | null)[];

  private readonly partitions: Partition[];
  private readonly partitionByRecordId = new Map<string, Partition>();
  /** A record saved while its partition was locked leaves an older copy there. */
  private readonly supersededCopies: { recordId: string; partition: Partition }[] = [];
  /** The records, oldest first, of each partition that storage does not yet hold. */
  private readonly pendingWrites = new Map<Partition, RecordById>();

  constructor(
    private readonly storage: KeyValueStorage,
    items: StoredItems,
  ) {
    this.partitions = listKeyIndexes(items.keys(), ['sessions', 'doses']).map(
      (index) => new Partition(storage, index, items),
    );
    this.problems = this.partitions.flatMap(({ problems }) => problems);
    this.partitions
      .filter(({ needsRepair }) => needsRepair)
      .forEach((partition) => this.queueWrite(partition));

    // Of two copies of a record, the newer one is loaded.
    const recordById: RecordById = new Map();
    for (const partition of this.partitions) {
      for (const record of partition.records) {
        const otherCopy = recordById.get(record.id);
        if (otherCopy && record.updatedAt < otherCopy.updatedAt) {
          this.supersededCopies.push({ recordId: record.id, partition });
        } else {
          recordById.set(record.id, record);
          this.assignPartition(record.id, partition);
        }
      }
    }
    this.records = Array.from(recordById.values()).reverse().sort(compareNewestFirst);
  }

  /** Returns whether `records` has a version of record `recordId` that storage lacks. */
  isRecordUnsaved(recordId: string | null | undefined): boolean {
    const partition = recordId && this.partitionByRecordId.get(recordId);
    if (!partition) return false;
    const record = this.pendingWrites.get(partition)?.get(recordId);
    return record !== undefined && !partition.records.includes(record);
  }

  /** Attempts every changed partition, and rejects if any of them failed. */
  async saveRecords(records: HistoryRecord[]): Promise<void> {
    if (records !== this.records) {
      const { savedRecords, deletedIds } = diffRecords(this.records, records);
      this.records = records;
      savedRecords.reverse().forEach((record) => this.queueSave(record));
      if (deletedIds.size > 0) this.queueDeletion(deletedIds);
    }

    const writes = Array.from(this.pendingWrites).sort(
      ([first], [second]) => first.index - second.index,
    );
    await runAllInOrder(
      writes.map(([partition, recordById]) => async () => {
        if (recordById.size > MAX_IMMEDIATE_RECORD_COUNT) await yieldToEventLoop();
        await partition.writeRecords(Array.from(recordById.values()));
        this.pendingWrites.delete(partition);
      }),
    );
  }

  /** Queues a write of `partition`, and returns the records that it will hold. */
  private queueWrite(partition: Partition): RecordById {
    const recordById =
      this.pendingWrites.get(partition) ??
      new Map(partition.records.map((record) => [record.id, record]));
    this.pendingWrites.set(partition, recordById);
    return recordById;
  }

  private queueSave(record: HistoryRecord): void {
    const currentPartition = this.partitionByRecordId.get(record.id);
    const partition = currentPartition?.canUpdateRecord(record)
      ? currentPartition
      : this.reserveSlot();
    this.assignPartition(record.id, partition);
    this.queueWrite(partition).set(record.id, record);
  }

  /** A copy in another partition stays until the record is deleted: its replacement may fail. */
  private assignPartition(recordId: string, partition: Partition): void {
    const previousPartition = this.partitionByRecordId.get(recordId);
    if (previousPartition && previousPartition !== partition) {
      this.supersededCopies.push({ recordId, partition: previousPartition });
    }
    this.partitionByRecordId.set(recordId, partition);
  }

  private queueDeletion(recordIds: Set<string>): void {
    for (const recordId of recordIds) {
      const partition = this.partitionByRecordId.get(recordId);
      if (partition) this.queueWrite(partition).delete(recordId);
      this.partitionByRecordId.delete(recordId);
    }
    for (const { recordId, partition } of this.supersededCopies) {
      if (recordIds.has(recordId)) this.queueWrite(partition).delete(recordId);
    }
  }

  /** Returns the partition for one more record: the last one, or else a new one. */
  private reserveSlot(): Partition {
    let partition = this.partitions[this.partitions.length - 1];
    while (!partition?.reserveSlot()) {
      partition = new Partition(this.storage, partition ? partition.index + 1 : 0);
      this.partitions.push(partition);
    }
    return partition;
  }
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
