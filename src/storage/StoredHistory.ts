import type { KeyValueStorage } from '../services/types';
import { listKeyIndexes } from './keys';
import { Partition } from './Partition';
import type { StoredItems } from './readItems';
import { runAllInOrder } from './runAllInOrder';
import type { HistoryRecord } from './schemas/records';
import { compareNewestFirst } from './timestamps';
import type { LoadProblem } from './types';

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
  /** Storage is known to hold exactly `records`. */
  private isUpToDate: boolean;

  constructor(
    private readonly storage: KeyValueStorage,
    items: StoredItems,
  ) {
    this.partitions = listKeyIndexes(items.keys(), ['sessions', 'doses']).map(
      (index) => new Partition(storage, index, items),
    );
    this.problems = this.partitions.flatMap(({ problems }) => problems);
    this.isUpToDate = !this.partitions.some(({ needsRepair }) => needsRepair);

    // A record saved while its partition was locked has a second copy. The newer one is loaded.
    const recordById = new Map<string, HistoryRecord>();
    for (const partition of this.partitions) {
      for (const record of partition.records) {
        const otherCopy = recordById.get(record.id);
        if (!otherCopy || record.updatedAt >= otherCopy.updatedAt) {
          recordById.set(record.id, record);
          this.partitionByRecordId.set(record.id, partition);
        }
      }
    }
    this.records = Array.from(recordById.values()).reverse().sort(compareNewestFirst);
  }

  /** Returns whether `records` has a version of record `recordId` that storage lacks. */
  isRecordUnsaved(recordId: string | null | undefined): boolean {
    const record = this.isUpToDate ? undefined : this.records.find(({ id }) => id === recordId);
    return (
      record !== undefined && !this.partitionByRecordId.get(record.id)?.records.includes(record)
    );
  }

  /** Attempts every changed partition, and rejects if any of them failed. */
  async saveRecords(records: HistoryRecord[]): Promise<void> {
    if (this.isUpToDate && records === this.records) {
      return;
    }
    this.records = records;
    this.isUpToDate = false;

    // Finding the changes traverses every record, so a long history lets the tap render first.
    if (this.partitions.length > 1) {
      await yieldToEventLoop();
    }
    const changes = Array.from(this.assignRecords()).filter(
      ([partition, partitionRecords]) => !partition.isUpToDate(partitionRecords),
    );
    await runAllInOrder(
      changes.map(([partition, partitionRecords], changeIndex) => async () => {
        if (changeIndex > 0) {
          await yieldToEventLoop();
        }
        await partition.writeRecords(partitionRecords);
      }),
    );
    this.isUpToDate = true;
  }

  /** Returns the records that each partition must hold, oldest first. */
  private assignRecords(): Map<Partition, HistoryRecord[]> {
    const recordsByPartition = new Map<Partition, HistoryRecord[]>(
      this.partitions.map((partition) => [partition, []]),
    );
    const { partitionByRecordId } = this;
    for (const record of this.records.slice().reverse()) {
      const currentPartition = partitionByRecordId.get(record.id);
      const partition = currentPartition?.canUpdateRecord(record)
        ? currentPartition
        : this.reserveSlot();
      if (partition !== currentPartition) partitionByRecordId.set(record.id, partition);
      const partitionRecords = recordsByPartition.get(partition);
      if (partitionRecords) partitionRecords.push(record);
      else recordsByPartition.set(partition, [record]);
    }
    this.removeDeletedIds(recordsByPartition);

    // A superseded copy stays until the record is deleted: the write of its replacement may fail.
    for (const [partition, partitionRecords] of recordsByPartition) {
      const supersededCopies = partition.records.filter(
        ({ id }) => (partitionByRecordId.get(id) ?? partition) !== partition,
      );
      partitionRecords.push(...supersededCopies);
    }
    return recordsByPartition;
  }

  private removeDeletedIds(recordsByPartition: Map<Partition, HistoryRecord[]>): void {
    if (this.partitionByRecordId.size === this.records.length) return;
    this.partitionByRecordId.clear();
    recordsByPartition.forEach((records, partition) =>
      records.forEach(({ id }) => this.partitionByRecordId.set(id, partition)),
    );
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
