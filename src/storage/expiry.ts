import { READING_VALIDITY_MS } from '../chemistry/dose';
import { parseTimestamp } from './timestamps';

/** The distance is absolute, so that setting the clock back cannot keep old readings valid. */
export function hasExpired(timestamp: string, nowMs: number): boolean {
  return Math.abs(nowMs - parseTimestamp(timestamp)) >= READING_VALIDITY_MS;
}
