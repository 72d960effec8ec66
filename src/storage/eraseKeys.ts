import type { KeyValueStorage } from '../services/types';
import { parseKey, type KeyFamily } from './keys';

/**
 * A family precedes the families that it refers to. Settings are last, so that Setup opens only
 * after a complete erase.
 */
const ERASE_ORDER: Record<KeyFamily | 'other', number> = {
  timer: 0,
  draft: 1,
  sessions: 2,
  doses: 3,
  other: 4,
  preferences: 5,
  settings: 6,
};

/** Removes every key, and stops at the first failure. */
export async function eraseKeys(storage: KeyValueStorage): Promise<void> {
  const entries = (await storage.getAllKeys()).map((key) => {
    const parsedKey = parseKey(key);
    return { key, rank: ERASE_ORDER[parsedKey?.family ?? 'other'], index: parsedKey?.index ?? 0 };
  });
  // In ascending index order, a superseded value never becomes the highest index of its family.
  entries.sort((first, second) => first.rank - second.rank || first.index - second.index);
  for (const { key } of entries) {
    await storage.removeItem(key);
  }
}
