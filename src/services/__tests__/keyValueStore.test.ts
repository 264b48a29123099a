import AsyncStorage from '@react-native-async-storage/async-storage';

import { keyValueStore } from '../keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

test('get reads a value from AsyncStorage', async () => {
  await AsyncStorage.setItem('settings', '{}');

  expect(await keyValueStore.get('settings')).toBe('{}');
});

test('get resolves to null for a missing key', async () => {
  expect(await keyValueStore.get('settings')).toBeNull();
});

test('set writes a value to AsyncStorage', async () => {
  await keyValueStore.set('matchIndex', '[]');

  expect(await AsyncStorage.getItem('matchIndex')).toBe('[]');
});

test('set rejects when the write fails', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(keyValueStore.set('matchIndex', '[]')).rejects.toThrow('SQLITE_FULL');
});

test('remove deletes only the given key', async () => {
  await AsyncStorage.setItem('match:1', '{}');
  await AsyncStorage.setItem('match:2', '{}');

  await keyValueStore.remove('match:1');

  expect(await keyValueStore.getAllKeys()).toEqual(['match:2']);
});
