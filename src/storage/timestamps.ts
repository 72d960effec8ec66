import type { HistoryRecord } from './schemas/records';

/** Returns the stored form of an instant: ISO 8601 in UTC, with milliseconds. */
export function createTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** Parses the stored form only, which is the one format that every engine must accept. */
export function parseTimestamp(timestamp: string): number {
  return Date.parse(timestamp);
}

export function compareNewestFirst(
  first: { createdAt: string },
  second: { createdAt: string },
): number {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt > second.createdAt ? -1 : 1;
}

export function listTimestamps(record: HistoryRecord): string[] {
  return [
    record.createdAt,
    record.updatedAt,
    record.type === 'imported' ? null : record.aerationStartedAt,
    ...record.doses.map((dose) => dose.appliedAt),
  ].filter((timestamp) => timestamp !== null);
}
