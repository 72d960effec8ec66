import type { KeyValueStorage } from '../services/types';
import { eraseKeys } from './eraseKeys';
import { markUnreadable, readItems, type StoredItems } from './readItems';
import { StoredData } from './StoredData';
import type { OpenedRepository, PersistedData, Repository } from './types';

/** Loads all stored data. Never rejects: what cannot be loaded is reported in `problems`. */
export async function openRepository(storage: KeyValueStorage): Promise<OpenedRepository> {
  const items = await readItems(storage).catch(() => null);
  if (!items) {
    const emptyData = new StoredData(storage, new Map()).getData();
    return {
      repository: createRepository(storage, null),
      data: emptyData,
      problems: ['read_failed'],
    };
  }

  const storedData = new StoredData(storage, items);
  const repository = createRepository(storage, storedData);
  const data = storedData.getData();
  // Replaces corrupt text and completes an interrupted save. On failure, the next save does both.
  await Promise.allSettled([repository.saveData(data)]);
  return { repository, data, problems: storedData.getProblems() };
}

/** `loadedData` is null when the keys could not be listed. */
function createRepository(storage: KeyValueStorage, loadedData: StoredData | null): Repository {
  /** Null while the content of storage is unknown. */
  let storedData = loadedData;
  let hasStartedErase = false;
  let latestData: PersistedData;
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask(runTask: () => Promise<void>): Promise<void> {
    const result = queueTail.then(runTask);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  /**
   * Keys left by a failed erase are read, so that a save replaces them. Keys that the launch
   * could not list hold data that the caller never received, so they are locked.
   */
  async function discoverItems(): Promise<StoredItems> {
    return hasStartedErase ? readItems(storage) : markUnreadable(await storage.getAllKeys());
  }

  return {
    saveData(data) {
      latestData = data;
      return enqueueTask(async () => {
        storedData ??= new StoredData(storage, await discoverItems());
        await storedData.saveData(latestData);
      });
    },
    eraseData() {
      return enqueueTask(() => {
        storedData = null;
        hasStartedErase = true;
        return eraseKeys(storage);
      });
    },
  };
}
