import { openRepository } from '../../src/storage/openRepository';

function createPredicate(condition) {
  return typeof condition === 'function' ? condition : () => condition;
}

/** Returns an in-memory `KeyValueStorage` that logs its writes and injects faults. */
export function createFakeStorage(initialItems = {}) {
  const items = { ...initialItems };
  const writes = [];
  let shouldFailWrite = createPredicate(false);
  let shouldFailRead = createPredicate(false);
  let shouldFailKeyListing = createPredicate(false);
  let waitBeforeWrite = null;

  async function writeItem(key, value) {
    await waitBeforeWrite?.(key);
    if (shouldFailWrite(key, value)) {
      throw new Error(`Write failed for key "${key}"`);
    }
    applyWrite(items, { key, value });
    writes.push({ key, value });
  }

  return {
    /** The stored text by key. */
    items,
    /** Each completed write as `{ key, value }`, in order. A removal has the value null. */
    writes,

    async getAllKeys() {
      if (shouldFailKeyListing()) {
        throw new Error('Key listing failed');
      }
      return Object.keys(items);
    },
    async getItem(key) {
      if (shouldFailRead(key)) {
        throw new Error(`Read failed for key "${key}"`);
      }
      return items[key] ?? null;
    },
    setItem: (key, value) => writeItem(key, value),
    removeItem: (key) => writeItem(key, null),

    /** `condition` is a boolean or `(key, value) => boolean`. It applies to removals too. */
    failWrites(condition) {
      shouldFailWrite = createPredicate(condition);
    },
    /** `condition` is a boolean or `(key) => boolean`. It applies to `getItem` only. */
    failReads(condition) {
      shouldFailRead = createPredicate(condition);
    },
    /** `condition` is a boolean or `() => boolean`. It applies to `getAllKeys`. */
    failKeyListing(condition) {
      shouldFailKeyListing = createPredicate(condition);
    },
    /** `delay` is a duration in ms, a `(key) => Promise` that each write awaits, or 0 for none. */
    delayWrites(delay) {
      const waitForTimeout = () => new Promise((resolve) => setTimeout(resolve, delay));
      const wait = typeof delay === 'function' ? delay : waitForTimeout;
      waitBeforeWrite = delay ? wait : null;
    },
    /** Returns the items as they stood after the first `writeCount` entries of `writes`. */
    getItemsAfter(writeCount) {
      return writes.slice(0, writeCount).reduce(applyWrite, { ...initialItems });
    },
  };
}

function applyWrite(items, { key, value }) {
  if (value === null) {
    delete items[key];
  } else {
    items[key] = value;
  }
  return items;
}

/** Saves `data`, a `PersistedData`, through the real repository. */
export async function seedStorage(storage, data) {
  const { repository } = await openRepository(storage);
  await repository.saveData(data);
}
