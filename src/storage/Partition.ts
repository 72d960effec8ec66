import type { KeyValueStorage } from '../services/types';
import { decodeDoses, encodeDoses, type DosesByRecordId } from './dosesFormat';
import { isKeyLocked } from './envelope';
import { formatKey } from './keys';
import { KeyWriter } from './KeyWriter';
import type { StoredItems } from './readItems';
import type { Dose } from './schemas/dose';
import type { HistoryRecord } from './schemas/records';
import { decodeSessions, encodeSessions, type DoseReferences } from './sessionsFormat';
import type { LoadProblem } from './types';

const MAX_RECORD_COUNT = 200;

/** The `sessions` key and the `doses` key that share one index. */
export class Partition {
  /** The records that the `sessions` key holds. */
  records: HistoryRecord[] = [];
  readonly problems: (LoadProblem | null)[];
  /** When read, the keys held corrupt text, or the doses of a write that did not complete. */
  readonly needsRepair: boolean;

  /** The doses that the `doses` key holds. */
  private dosesByRecordId: DosesByRecordId;
  /** Either key is locked, so no dose can be written. */
  private readonly isLocked: boolean;
  /** Written back unchanged, so that the records regain their doses once those can be read. */
  private readonly lockedReferences = new Map<string, DoseReferences>();
  private freeSlotCount: number;
  private readonly sessionsWriter: KeyWriter;
  private readonly dosesWriter: KeyWriter;

  constructor(
    storage: KeyValueStorage,
    readonly index: number,
    items: StoredItems = new Map(),
  ) {
    this.sessionsWriter = new KeyWriter(storage, formatKey('sessions', index));
    this.dosesWriter = new KeyWriter(storage, formatKey('doses', index));
    const sessions = decodeSessions(items, this.sessionsWriter.key);
    const doses = decodeDoses(items, this.dosesWriter.key);
    this.dosesByRecordId = doses.dosesByRecordId;
    this.problems = [sessions.problem, doses.problem];
    this.isLocked = this.problems.some(isKeyLocked);
    this.freeSlotCount = this.isLocked ? 0 : MAX_RECORD_COUNT - sessions.entries.length;

    for (const { record, references } of sessions.entries) {
      this.loadRecord(record, references);
    }
    const isCorrupt = this.problems.includes('corrupt');
    if (isCorrupt) {
      // Both keys are copied, since recovering either one needs the other.
      this.sessionsWriter.markCorrupt(items);
      this.dosesWriter.markCorrupt(items);
    }
    this.needsRepair = !this.isLocked && (isCorrupt || this.hasUnlistedDoses());
  }

  /** Reserves capacity for one more record. Returns false when there is none. */
  reserveSlot(): boolean {
    if (this.freeSlotCount <= 0) {
      return false;
    }
    this.freeSlotCount -= 1;
    return true;
  }

  /** Returns false when `record`, a version of one of `records`, needs a locked key written. */
  canUpdateRecord(record: HistoryRecord): boolean {
    if (!this.isLocked) {
      return true;
    }
    const storedRecord = this.records.find(({ id }) => id === record.id);
    return (
      storedRecord !== undefined &&
      record.doses.length === 0 &&
      getDoseReferences(record).hasMissingDoses === getDoseReferences(storedRecord).hasMissingDoses
    );
  }

  /** After each write, the `doses` key holds every dose that the `sessions` key lists. */
  async writeRecords(records: HistoryRecord[]): Promise<void> {
    await this.writeDoses(this.addListedDoses(groupDoses(records)));
    await this.writeSessions(records);
    await this.writeDoses(groupDoses(records));
  }

  private loadRecord(record: HistoryRecord, references: DoseReferences): void {
    const storedDoses = this.dosesByRecordId.get(record.id) ?? [];
    record.doses = references.doseIds
      .map((doseId) => findDoseById(storedDoses, doseId))
      .filter((dose) => dose !== undefined);
    const hasMissingDoses = record.doses.length < references.doseIds.length;
    if (hasMissingDoses && record.type !== 'imported') {
      record.hasMissingDoses = true;
    }

    this.records.push(record);
    if (this.isLocked) {
      this.lockedReferences.set(record.id, references);
    } else if (hasMissingDoses) {
      this.problems.push('corrupt');
    }
  }

  private hasUnlistedDoses(): boolean {
    const listedCount = this.records.reduce((count, { doses }) => count + doses.length, 0);
    return Array.from(this.dosesByRecordId.values()).flat().length > listedCount;
  }

  /** Adds the stored doses that the `sessions` key still lists and `dosesByRecordId` lacks. */
  private addListedDoses(dosesByRecordId: DosesByRecordId): DosesByRecordId {
    for (const storedRecord of this.records) {
      const doses = dosesByRecordId.get(storedRecord.id) ?? [];
      const listedDoses = (this.dosesByRecordId.get(storedRecord.id) ?? []).filter(
        ({ id }) => findDoseById(storedRecord.doses, id) && !findDoseById(doses, id),
      );
      if (listedDoses.length > 0) {
        dosesByRecordId.set(storedRecord.id, [...doses, ...listedDoses]);
      }
    }
    return dosesByRecordId;
  }

  /** Returns whether the `doses` key holds exactly `dosesByRecordId`. */
  private hasDoses(dosesByRecordId: DosesByRecordId): boolean {
    return (
      !this.dosesWriter.isCorrupt &&
      dosesByRecordId.size === this.dosesByRecordId.size &&
      Array.from(dosesByRecordId).every(([recordId, doses]) =>
        haveSameElements(doses, this.dosesByRecordId.get(recordId) ?? []),
      )
    );
  }

  private async writeDoses(dosesByRecordId: DosesByRecordId): Promise<void> {
    if (this.isLocked || this.hasDoses(dosesByRecordId)) {
      return;
    }
    await (dosesByRecordId.size > 0
      ? this.dosesWriter.writeData(encodeDoses(dosesByRecordId))
      : this.dosesWriter.removeKey());
    this.dosesByRecordId = dosesByRecordId;
  }

  private async writeSessions(records: HistoryRecord[]): Promise<void> {
    if (!this.sessionsWriter.isCorrupt && haveSameElements(records, this.records)) {
      return;
    }
    const entries = records.map((record) => ({
      record,
      references: this.lockedReferences.get(record.id) ?? getDoseReferences(record),
    }));
    await (entries.length > 0
      ? this.sessionsWriter.writeData(encodeSessions(entries))
      : this.sessionsWriter.removeKey());
    this.records = records;
  }
}

function getDoseReferences(record: HistoryRecord): DoseReferences {
  return {
    doseIds: record.doses.map(({ id }) => id),
    hasMissingDoses: record.type === 'imported' ? undefined : record.hasMissingDoses,
  };
}

function groupDoses(records: HistoryRecord[]): DosesByRecordId {
  return new Map(
    records.filter(({ doses }) => doses.length > 0).map(({ id, doses }) => [id, doses]),
  );
}

function findDoseById(doses: Dose[], doseId: string): Dose | undefined {
  return doses.find(({ id }) => id === doseId);
}

function haveSameElements<Element>(first: Element[], second: Element[]): boolean {
  return (
    first.length === second.length && first.every((element, index) => element === second[index])
  );
}
