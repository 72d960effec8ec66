import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createKeyValueStorage } from './keyValueStorage';

const mockDatabase = { setItem: jest.fn() };

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(() => mockDatabase),
}));

it('writes to the database named dropwise', async () => {
  await createKeyValueStorage().setItem('settings', '{}');

  expect(createAsyncStorage).toHaveBeenLastCalledWith('dropwise');
  expect(mockDatabase.setItem).toHaveBeenLastCalledWith('settings', '{}');
});
