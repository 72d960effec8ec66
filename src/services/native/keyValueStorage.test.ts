import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createKeyValueStorage } from './keyValueStorage';

const mockDatabase = { getItem: jest.fn(), setItem: jest.fn() };

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(() => mockDatabase),
}));

it('writes to the database named dropwise', async () => {
  await createKeyValueStorage().setItem('settings', '{}');

  expect(createAsyncStorage).toHaveBeenLastCalledWith('dropwise');
  expect(mockDatabase.setItem).toHaveBeenLastCalledWith('settings', '{}');
});

it('rejects when a write fails', async () => {
  mockDatabase.setItem.mockRejectedValueOnce(new Error('disk is full'));

  await expect(createKeyValueStorage().setItem('settings', '{}')).rejects.toThrow('disk is full');
});

it('rejects a failed read instead of reporting a missing key', async () => {
  mockDatabase.getItem.mockRejectedValueOnce(new Error('database is locked'));

  await expect(createKeyValueStorage().getItem('settings')).rejects.toThrow('database is locked');
});
