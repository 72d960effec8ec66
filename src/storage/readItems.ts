import type { KeyValueStorage } from '../services/types';
import { parseKey } from './keys';

export const READ_FAILED = Symbol('READ_FAILED');

/** The text of each key, as read at one moment. */
export type StoredItems = Map<string, string | null | typeof READ_FAILED>;

function retryOnce<Result>(read: () => Promise<Result>): Promise<Result> {
  return read().catch(read);
}

/** Reads every key of the known families. Rejects only when the keys cannot be listed. */
export async function readItems(storage: KeyValueStorage): Promise<StoredItems> {
  const keys = await retryOnce(() => storage.getAllKeys());
  const items = markUnreadable(keys.filter(parseKey));
  await Promise.allSettled(
    Array.from(items.keys(), async (key) => {
      items.set(key, await retryOnce(() => storage.getItem(key)));
    }),
  );
  return items;
}

export function markUnreadable(keys: string[]): StoredItems {
  return new Map(keys.map((key) => [key, READ_FAILED]));
}
