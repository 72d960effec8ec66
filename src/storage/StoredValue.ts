import type * as v from 'valibot';
import type { KeyValueStorage } from '../services/types';
import { isKeyLocked, parseItem } from './envelope';
import { formatKey, listKeyIndexes, type KeyFamily } from './keys';
import { KeyWriter } from './KeyWriter';
import type { StoredItems } from './readItems';
import type { LoadProblem } from './types';

interface ValueDefinition<Value> {
  family: KeyFamily;
  schema: v.GenericSchema<unknown, Value>;
  defaultValue: Value;
}

/**
 * A single value, held by the highest index of its key family. When that key is locked, a changed
 * value goes to the next index.
 */
export class StoredValue<Value> {
  /** The value last read or written. */
  value: Value;
  readonly problem: LoadProblem | null;
  private readonly writer: KeyWriter;

  constructor(
    storage: KeyValueStorage,
    items: StoredItems,
    { family, schema, defaultValue }: ValueDefinition<Value>,
  ) {
    const index = listKeyIndexes(items.keys(), [family]).pop() ?? 0;
    const { data, problem } = parseItem(items, formatKey(family, index), schema);
    const writableIndex = isKeyLocked(problem) ? index + 1 : index;

    this.value = data ?? defaultValue;
    this.problem = problem;
    this.writer = new KeyWriter(storage, formatKey(family, writableIndex));
    if (problem === 'corrupt') {
      this.writer.markCorrupt(items);
    }
  }

  /** Null is written like any value: removing the key would expose a lower index. */
  async saveValue(value: Value): Promise<void> {
    if (this.writer.isCorrupt || JSON.stringify(value) !== JSON.stringify(this.value)) {
      await this.writer.writeData(value);
      this.value = value;
    }
  }
}
