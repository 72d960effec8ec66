import type { KeyValueStorage } from '../services/types';
import { serializeItem } from './envelope';
import { findUnusedRecoveryKey } from './keys';
import type { StoredItems } from './readItems';

/** Writes one key, and copies its corrupt text to a recovery key before replacing it. */
export class KeyWriter {
  /** True from `markCorrupt` until the text is replaced. */
  isCorrupt = false;
  private uncopiedText: string | null = null;

  constructor(
    private readonly storage: KeyValueStorage,
    readonly key: string,
  ) {}

  markCorrupt(items: StoredItems): void {
    const text = items.get(this.key);
    if (typeof text === 'string') {
      this.isCorrupt = true;
      this.uncopiedText = text;
    }
  }

  async writeData(data: unknown): Promise<void> {
    await this.copyCorruptText();
    await this.storage.setItem(this.key, serializeItem(data));
    this.isCorrupt = false;
  }

  async removeKey(): Promise<void> {
    await this.copyCorruptText();
    await this.storage.removeItem(this.key);
    this.isCorrupt = false;
  }

  private async copyCorruptText(): Promise<void> {
    if (this.uncopiedText !== null) {
      const recoveryKey = findUnusedRecoveryKey(this.key, await this.storage.getAllKeys());
      await this.storage.setItem(recoveryKey, this.uncopiedText);
      this.uncopiedText = null;
    }
  }
}
