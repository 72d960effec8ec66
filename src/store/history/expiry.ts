import { READING_VALIDITY_MS } from '../../chemistry/dose';
import { parseTimestamp } from '../../storage/timestamps';

/** The distance is absolute, so that setting the clock back cannot keep old readings valid. */
export function hasExpired({ createdAt }: { createdAt: string }, nowMs: number): boolean {
  return Math.abs(nowMs - parseTimestamp(createdAt)) >= READING_VALIDITY_MS;
}
