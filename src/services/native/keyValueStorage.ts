import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../types';

/** Names the SQLite file on the device. Changing it makes all saved data unreachable. */
const DATABASE_NAME = 'dropwise';

export function createKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
