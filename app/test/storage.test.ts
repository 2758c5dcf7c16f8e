import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceStorage } from '../src/platform/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key),
    setItemAsync: async (key, value) => keychain.set(key, value),
  };
});

test('a session that the keychain kept through an uninstall is not restored', async () => {
  await deviceStorage.keepSession('token', { lasting: true });
  expect(await deviceStorage.readSession()).toBe('token');
  await AsyncStorage.clear();
  expect(await deviceStorage.readSession()).toBeNull();
});
